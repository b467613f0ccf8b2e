import { onUninstall } from '../support/device';

const AMERICAN = { uses24hourClock: false, firstWeekday: 1 };

/** The pretend phone's date and time settings. */
export const calendar = { ...AMERICAN };

onUninstall(() => Object.assign(calendar, AMERICAN));

export const getCalendars = () => [calendar];
