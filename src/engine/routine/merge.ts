import type { Marks, Routine, RoutineDay, RoutineStep } from '@/types/routine';

import { endsStreak, isComplete, joinDays, withDays } from './days';
import { daysAway } from './record';
import { markOf } from './schedule';
import { hasStepTitled } from './steps';

type Phone = Pick<Routine, 'steps' | 'days'>;

/** For each imported step that he has written again on this phone, its ID here. */
export function matchSteps(
  own: readonly RoutineStep[],
  imported: readonly RoutineStep[],
): Map<string, string> {
  const notIn = (steps: readonly RoutineStep[]) => (step: RoutineStep) =>
    !steps.some(({ id }) => id === step.id);
  const unmatched = new Set(own.filter(notIn(imported)));
  const twins = new Map<string, string>();
  for (const { id, title, timeOfDay } of imported.filter(notIn(own))) {
    const twin = [...unmatched].find(
      (step) => step.timeOfDay === timeOfDay && hasStepTitled([step], title),
    );
    if (!twin) continue;
    unmatched.delete(twin);
    twins.set(id, twin.id);
  }
  return twins;
}

const worthOf = (day: RoutineDay): number => (isComplete(day) ? 2 : endsStreak(day) ? 0 : 1);

/** The days from one phone's last to the other's first, if there are any. */
function daysUntil(earlier: Phone, later: Phone, marks: Marks): RoutineDay[] {
  const [last, first] = [earlier.days.at(-1), later.days[0]];
  return last && first ? daysAway({ ...earlier, marks }, last.date, first.date) : [];
}

/**
 * This phone's days with another's, given the marks of both. A date that both have stays as it is
 * here, unless it went better there and he has not taken those ticks back.
 */
export function mergeDays(own: Phone, other: Phone, marks: Marks): RoutineDay[] {
  const imported = { ...other, days: joinDays([], other.days) };
  const ownByDate = new Map(own.days.map((day) => [day.date, day]));
  const hasItsTicks = ({ date, done, dueIds }: RoutineDay): boolean =>
    (dueIds ?? Object.keys(marks)).filter((id) => markOf(marks, id, date) === 'done').length >=
    done;
  const gained = imported.days.filter((day) => {
    const rival = ownByDate.get(day.date);
    return !rival || (worthOf(day) > worthOf(rival) && hasItsTicks(day));
  });
  const between = [...daysUntil(imported, own, marks), ...daysUntil(own, imported, marks)];

  // The days before this phone's first keep their streaks, and the count goes on from them.
  const earlier = gained.filter(({ date }) => !own.days[0] || date < own.days[0].date);
  return withDays(earlier.length > 0 ? earlier : own.days, [...own.days, ...between, ...gained]);
}
