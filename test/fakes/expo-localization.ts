import { onUninstall } from '../support/device';

const AMERICAN_CALENDAR = { uses24hourClock: false, firstWeekday: 1, timeZone: null };
const AMERICAN_LOCALE = { regionCode: 'US', measurementSystem: 'us' };

/** The pretend phone's date and time settings. With no time zone, it has that of `Date`. */
export const calendar = { ...AMERICAN_CALENDAR };
export const locale = { ...AMERICAN_LOCALE };

onUninstall(() => {
  Object.assign(calendar, AMERICAN_CALENDAR);
  Object.assign(locale, AMERICAN_LOCALE);
});

export const getCalendars = () => [
  { ...calendar, timeZone: calendar.timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone },
];
export const getLocales = () => [locale];
