import { services } from '@/services/chosen';

export { retryLaunch } from '@/services/relaunch/retryLaunch';

/** Anything that the services draw above the app. */
export const ServicesOverlay = services.Overlay;
