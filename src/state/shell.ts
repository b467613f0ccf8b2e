import { services } from '@/services/chosen';

export { loadFonts } from '@/services/fonts/fonts';
export { retryLaunch } from '@/services/relaunch/retryLaunch';

/** Anything that the services draw above the app. */
export const ServicesOverlay = services.Overlay;
