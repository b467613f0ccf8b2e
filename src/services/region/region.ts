import { getLocales } from 'expo-localization';

/** Such as "GB". It comes from the locale, so no location is read. */
export const readRegion = (): string | null => getLocales()[0].regionCode;
