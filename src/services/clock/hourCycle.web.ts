/** A browser has only its language to go by, and expo-localization gives null there. */
export const uses24HourClock = (): boolean =>
  !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
