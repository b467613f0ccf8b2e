import type { DateKey, DayCount, RoutineDay } from '@/types/routine';

import { shiftDate } from './calendar';

type Count = Pick<RoutineDay, 'done' | 'total'>;

export const isComplete = ({ done, total }: Count): boolean => total > 0 && done === total;

/** Gives each day its streak, counting on from the day before the first. Days are oldest first. */
export function chainStreaks(before: RoutineDay | null, days: readonly DayCount[]): RoutineDay[] {
  let last = before;
  return days.map((day) => {
    const carried = last?.date === shiftDate(day.date, -1) ? last.streak : 0;
    last = { ...day, streak: isComplete(day) ? carried + 1 : 0 };
    return last;
  });
}

/**
 * Every day of a span, from the recorded ones (oldest first). Each change of steps records its
 * day, so a day with no record had the steps of the last record before it, and none done.
 */
export function fillDays(
  recorded: readonly RoutineDay[],
  first: DateKey,
  last: DateKey,
): RoutineDay[] {
  const days: RoutineDay[] = [];
  for (let date = first; date <= last; date = shiftDate(date, 1)) {
    const latest = recorded.findLast((day) => day.date <= date);
    days.push(
      latest?.date === date ? latest : { date, done: 0, total: latest?.total ?? 0, streak: 0 },
    );
  }
  return days;
}

/** The streak as of the last of these days, which does not break it by being unfinished. */
export const currentStreak = (days: readonly RoutineDay[]): number =>
  Math.max(0, ...days.slice(-2).map((day) => day.streak));

/** Steps done over steps due, to two places. */
export function completionRate(days: readonly Count[]): number {
  const due = days.reduce((sum, day) => sum + day.total, 0);
  const done = days.reduce((sum, day) => sum + day.done, 0);
  return due === 0 ? 0 : Math.round((100 * done) / due) / 100;
}
