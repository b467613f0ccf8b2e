import type { TimeSettings } from './timeSettings';

/** A browser has only its language to tell 12 hours from 24, and expo-localization gives null. */
export function readTimeSettings(): TimeSettings {
  const format = new Intl.DateTimeFormat(undefined, { hour: 'numeric' });
  const { timeZone, hour12 } = format.resolvedOptions();
  return { timeZone, uses24Hours: !hour12 };
}
