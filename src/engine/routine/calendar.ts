import type { ClockTime, DateKey } from '@/types/routine';

const DAY_MS = 86_400_000;

// Dates are counted in UTC, where no day is cut short or stretched by daylight saving.
const keyOfUtc = (milliseconds: number): DateKey =>
  new Date(milliseconds).toISOString().slice(0, 10);

/** The local calendar date of a moment. */
export const dateKeyOf = (moment: Date): DateKey =>
  keyOfUtc(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()));

export const shiftDate = (date: DateKey, days: number): DateKey =>
  keyOfUtc(Date.parse(date) + days * DAY_MS);

/** When the local clock shows this time. One that daylight saving skips falls just after the gap. */
export const momentOf = (date: DateKey, time: ClockTime = '00:00'): Date =>
  new Date(`${date}T${time}:00`);
