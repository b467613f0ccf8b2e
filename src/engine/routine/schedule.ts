import type { DateKey, Mark, Marks, RoutineStep, Schedule } from '@/types/routine';
import { LONGEST_INTERVAL, SHORTEST_INTERVAL } from '@/types/stored/routine';

import { daysBetween, shiftDate, weekdayOf } from './calendar';

export const EVERY_DAY: Schedule = { kind: 'daily' };

export function findScheduleFault(schedule: Schedule): string | null {
  if (schedule.kind === 'daily') return null;
  if (schedule.kind === 'weekdays')
    return schedule.weekdays.length > 0 ? null : 'Choose at least one day.';
  const { days } = schedule;
  return Number.isInteger(days) && days >= SHORTEST_INTERVAL && days <= LONGEST_INTERVAL
    ? null
    : `Choose from ${SHORTEST_INTERVAL} to ${LONGEST_INTERVAL} days.`;
}

export const markOf = (marks: Marks, stepId: string, date: DateKey): Mark | null =>
  marks[stepId]?.[date] ?? null;

/** A step with an interval stays scheduled, day after day, until it is done. */
export function isScheduled(step: RoutineStep, date: DateKey, marks: Marks): boolean {
  const { schedule } = step;
  if (!step.active) return false;
  if (schedule.kind === 'daily') return true;
  if (schedule.kind === 'weekdays') return schedule.weekdays.includes(weekdayOf(date));
  return !Object.entries(marks[step.id] ?? {}).some(
    ([day, mark]) => mark === 'done' && day < date && daysBetween(day, date) < schedule.days,
  );
}

/** The first date after this one on which an active step is scheduled. */
export function nextDateOf(step: RoutineStep, after: DateKey, marks: Marks): DateKey {
  let days = 1;
  while (days < LONGEST_INTERVAL && !isScheduled(step, shiftDate(after, days), marks)) days++;
  return shiftDate(after, days);
}
