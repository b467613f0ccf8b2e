import { getCalendars } from 'expo-localization';

/** The phone's own 12 or 24 hour setting. */
export const uses24HourClock = (): boolean => getCalendars()[0].uses24hourClock ?? false;
