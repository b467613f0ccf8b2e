import { counting } from '@/data/phrases';
import type { DatedReminder, DateKey } from '@/types/routine';
import { LONGEST_CUT_INTERVAL } from '@/types/stored/notebook';

import { daysBetween, shiftDate } from '../routine/calendar';
import { nameLaterDay } from '../routine/wording';

/** His rhythm is read from this many of his latest haircuts. */
export const RHYTHM_CUTS = 6;
const FEWEST_GAPS = 2;
const TOUCH_UP_DAYS = 3;
const REMINDER_LEAD_DAYS = 3;

export interface Interval {
  days: number;
  basis: 'style' | 'rhythm' | 'chosen';
}

export interface NextCut extends Interval {
  dueOn: DateKey;
}

/** `dates` are newest first. A quick return to have it fixed, or a long break, is not a rhythm. */
export function usualInterval(dates: readonly DateKey[], upkeepDays: number): Interval {
  const shortest = upkeepDays > 7 ? TOUCH_UP_DAYS + 1 : 1;
  const gaps = dates
    .slice(1)
    .map((date, index) => daysBetween(date, dates[index] ?? date))
    .filter((gap) => gap >= shortest && gap <= LONGEST_CUT_INTERVAL)
    .sort((a, b) => a - b);
  // The lower median, since a cut that he forgot to log can only lengthen a gap.
  const median = gaps[Math.floor((gaps.length - 1) / 2)];
  return median && gaps.length >= FEWEST_GAPS
    ? { days: median, basis: 'rhythm' }
    : { days: upkeepDays, basis: 'style' };
}

export function planNextCut(lastCut: DateKey, usual: Interval, chosenDays: number | null): NextCut {
  const interval: Interval = chosenDays ? { days: chosenDays, basis: 'chosen' } : usual;
  return { ...interval, dueOn: shiftDate(lastCut, interval.days) };
}

/** It can show on a locked screen, so it holds nothing that he wrote. */
export function remindOfCut({ dueOn, days }: NextCut): DatedReminder {
  const date = shiftDate(dueOn, -Math.min(REMINDER_LEAD_DAYS, Math.floor(days / 4)));
  return {
    id: `next cut ${dueOn}`,
    date,
    title: `Haircut due ${date === dueOn ? 'today' : nameLaterDay(dueOn, date)}`,
    body: 'Time to book. Open your card when you are in the chair.',
    opens: '/card',
  };
}

export function describeInterval(days: number): string {
  return days % 7 === 0 ? counting(days / 7, 'week') : counting(days, 'day');
}

export function describeDue(inDays: number): string {
  const days = Math.abs(inDays);
  const span = days < 14 ? counting(days, 'day') : `${Math.round(days / 7)} weeks`;
  if (inDays < 0) return `Next cut was due ${days === 1 ? 'yesterday' : `${span} ago`}`;
  return `Next cut ${['due today', 'due tomorrow'][inDays] ?? `in ${span}`}`;
}
