import type { Routine, RoutineDay } from '@/types/routine';

import { endsStreak, isComplete, joinDays, withDays } from './days';
import { daysAway } from './record';
import { markOf } from './schedule';

const worthOf = (day: RoutineDay): number => (isComplete(day) ? 2 : endsStreak(day) ? 0 : 1);

/**
 * This phone's days with another's. A date that both have stays as it is here, unless it went
 * better there and he has not taken those ticks back. `imported.marks` holds both phones' marks.
 */
export function mergeDays(
  own: readonly RoutineDay[],
  imported: Omit<Routine, 'today'>,
): RoutineDay[] {
  const [ownFirst] = own;
  const days = joinDays([], imported.days);
  const importedLast = days.at(-1);
  if (!ownFirst || !importedLast) return [...own, ...days];

  const ownByDate = new Map(own.map((day) => [day.date, day]));
  const hasItsTicks = ({ date, done, dueIds }: RoutineDay): boolean =>
    (dueIds ?? Object.keys(imported.marks)).filter(
      (id) => markOf(imported.marks, id, date) === 'done',
    ).length >= done;
  const gained = days.filter((day) => {
    const rival = ownByDate.get(day.date);
    return !rival || (worthOf(day) > worthOf(rival) && hasItsTicks(day));
  });
  // The days before this phone's first keep their streaks, and the count goes on from them.
  const earlier = gained.filter(({ date }) => date < ownFirst.date);
  const later = gained.filter(({ date }) => date >= ownFirst.date);
  if (earlier.length === 0) return withDays(own, later);
  const between = daysAway({ ...imported, days }, importedLast.date, ownFirst.date);
  return withDays(earlier, [...between, ...own, ...later]);
}
