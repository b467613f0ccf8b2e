import type { Count, DateKey, RoutineDay } from '@/types/routine';

import { datesOf, shiftDate } from './calendar';

/** The first of the seven days that he can correct. */
export const weekStartOf = (today: DateKey): DateKey => shiftDate(today, -6);

export const isComplete = ({ done, total }: Count): boolean => total > 0 && done === total;

/** In format 1, a day with every step paused ended the streak too. */
export const endsStreak = (day: RoutineDay): boolean =>
  !isComplete(day) && day.excuse === null && (day.total > 0 || day.dueIds === null);

export const blankDay = (date: DateKey): RoutineDay => ({
  date,
  done: 0,
  total: 0,
  streak: 0,
  dueIds: [],
  excuse: null,
  utcOffset: null,
});

/** Of years without Pro or with nothing due, only the last is stored. Any other gap was missed. */
const isTimeOff = ({ utcOffset, dueIds, excuse }: RoutineDay): boolean =>
  utcOffset === null && (dueIds?.length === 0 || excuse === 'lapse');

/** Gives each day its streak, counting on from the day before the first. Days are oldest first. */
function chainStreaks(before: RoutineDay | null, days: readonly RoutineDay[]): RoutineDay[] {
  let last = before;
  return days.map((day) => {
    const followsOn = last?.date === shiftDate(day.date, -1) || isTimeOff(day);
    const carried = last && followsOn && !endsStreak(day) ? last.streak : 0;
    const streak = carried + (isComplete(day) ? 1 : 0);
    last = streak === day.streak ? day : { ...day, streak };
    return last;
  });
}

/**
 * One day, from the recorded ones (oldest first). Format 1 recorded only the days on which he
 * changed something, so any other had the steps of the last record before it, and none done.
 */
export function dayOn(recorded: readonly RoutineDay[], date: DateKey): RoutineDay {
  const latest = recorded.findLast((day) => day.date <= date);
  if (!latest) return blankDay(date);
  return latest.date === date ? latest : { ...blankDay(date), total: latest.total, dueIds: null };
}

export const fillDays = (
  recorded: readonly RoutineDay[],
  first: DateKey,
  last: DateKey,
): RoutineDay[] => datesOf(first, last).map((date) => dayOn(recorded, date));

/** Both lists as one, oldest first. Where they share a date, the second wins. */
export function joinDays(days: readonly RoutineDay[], over: readonly RoutineDay[]): RoutineDay[] {
  const byDate = new Map([...days, ...over].map((day) => [day.date, day]));
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Puts changed days in their places, and counts the streak again from the first of them. */
export function withDays(
  days: readonly RoutineDay[],
  changed: readonly RoutineDay[],
): RoutineDay[] {
  const joined = joinDays(days, changed);
  const first = joined.findIndex((day, place) => day !== days[place]);
  if (first < 0) return joined;
  return [
    ...joined.slice(0, first),
    ...chainStreaks(joined[first - 1] ?? null, joined.slice(first)),
  ];
}

/** The days to save. One that stays as it was stays the same object. */
export function changedDays(before: readonly RoutineDay[], after: RoutineDay[]): RoutineDay[] {
  const unchanged = new Set(before);
  return after.filter((day) => !unchanged.has(day));
}

/** The streak as of the last of these days, which does not break it by being unfinished. */
export const currentStreak = (days: readonly RoutineDay[]): number =>
  Math.max(0, ...days.slice(-2).map((day) => day.streak));

/** True when a lapse or a flight kept him from the rest of a day's steps. */
export const wasOutOfReach = ({ excuse }: RoutineDay): boolean =>
  excuse === 'lapse' || excuse === 'travel';

/** Steps done over the steps that he could have done and did not skip, to two places. */
export function completionRate(days: readonly RoutineDay[]): number {
  const due = days.reduce((sum, day) => sum + (wasOutOfReach(day) ? day.done : day.total), 0);
  const done = days.reduce((sum, day) => sum + day.done, 0);
  return due === 0 ? 0 : Math.round((100 * done) / due) / 100;
}
