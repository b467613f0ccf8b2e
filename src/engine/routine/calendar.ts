import { millisecondsInDay } from 'date-fns/constants';

import type { ClockTime, DateKey } from '@/types/routine';

// Dates are counted in UTC, where no day is cut short or stretched by daylight saving.
const keyOfUtc = (milliseconds: number): DateKey =>
  new Date(milliseconds).toISOString().slice(0, 10);

/** The calendar date of a moment. The routine's own day comes from `localTimeAt`. */
export const dateKeyOf = (moment: Date): DateKey =>
  keyOfUtc(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()));

/** A `Date` that reads as this date and time, for formatting and for pickers. */
export const momentOf = (date: DateKey, time: ClockTime = '00:00'): Date =>
  new Date(`${date}T${time}:00`);

export const shiftDate = (date: DateKey, days: number): DateKey =>
  keyOfUtc(Date.parse(date) + days * millisecondsInDay);

export const daysBetween = (first: DateKey, last: DateKey): number =>
  (Date.parse(last) - Date.parse(first)) / millisecondsInDay;

/** Every date from the first to the last, or none if the last comes before it. */
export const datesOf = (first: DateKey, last: DateKey): DateKey[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, days) => shiftDate(first, days));

/** Sunday is 0. */
export const weekdayOf = (date: DateKey): number => new Date(date).getUTCDay();
