import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { ClockTime, DateKey } from '@/types/routine';

import { shiftDate } from './calendar';

// Hermes keeps the time zone that it started with, so after a flight the local fields of a `Date`
// are wrong. Everything here is given the zone instead.

export const DAY_START: ClockTime = '04:00';
export const EVENING_START: ClockTime = '17:00';

export interface LocalTime {
  /** Milliseconds since 1970. */
  at: number;
  timeZone: string;
  /** Minutes ahead of UTC. */
  utcOffset: number;
  /** The routine day, which until 4:00 is the day before. */
  date: DateKey;
  time: ClockTime;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formats.set(timeZone, format);
  return format;
}

function utcOffsetAt(at: number, timeZone: string): number {
  const fields = formatFor(timeZone).format(at).split(/\D+/).map(Number);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = fields;
  // Some engines call the first hour of the day 24.
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown / millisecondsInMinute - Math.floor(at / millisecondsInMinute);
}

export function localTimeAt(at: number, timeZone: string): LocalTime {
  const utcOffset = utcOffsetAt(at, timeZone);
  const shown = new Date(at + utcOffset * millisecondsInMinute).toISOString();
  const time = shown.slice(11, 16);
  const date = shiftDate(shown.slice(0, 10), time < DAY_START ? -1 : 0);
  return { at, timeZone, utcOffset, date, time };
}

/** What the calendar and the clock show at a time in a routine day. These sort as time passes. */
export const wallClockOf = (date: DateKey, time: ClockTime): string =>
  `${time < DAY_START ? shiftDate(date, 1) : date}T${time}`;

/** When a routine day reaches a time. One that daylight saving skips falls after the gap. */
export function instantOf(date: DateKey, time: ClockTime, timeZone: string): number {
  const shown = Date.parse(`${wallClockOf(date, time)}Z`);
  const withOffset = (offset: number): number => shown - offset * millisecondsInMinute;
  const fits = (offset: number): boolean => utcOffsetAt(withOffset(offset), timeZone) === offset;
  const before = utcOffsetAt(shown - millisecondsInDay, timeZone);
  if (fits(before)) return withOffset(before);
  const after = utcOffsetAt(shown + millisecondsInDay, timeZone);
  return withOffset(fits(after) ? after : before);
}

export const isEveningAt = (time: ClockTime): boolean => time >= EVENING_START || time < DAY_START;

/** When the evening begins, or the next day if it has. */
export const nextTurnAfter = (date: DateKey, isEvening: boolean, timeZone: string): number =>
  isEvening
    ? instantOf(shiftDate(date, 1), DAY_START, timeZone)
    : instantOf(date, EVENING_START, timeZone);
