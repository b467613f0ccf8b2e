import { getCalendars } from 'expo-localization';

export interface TimeSettings {
  timeZone: string;
  uses24Hours: boolean;
}

/** The phone's own, as they are now. Hermes knows only the time zone that it started in. */
export function readTimeSettings(): TimeSettings {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return { timeZone: timeZone ?? 'UTC', uses24Hours: uses24hourClock ?? false };
}
