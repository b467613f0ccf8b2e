import type {
  Agenda,
  Count,
  DateKey,
  Marks,
  Routine,
  RoutineDay,
  RoutineStep,
  TimeOfDay,
} from '@/types/routine';

import { dayOn, isComplete } from './days';
import { isScheduled, markOf, nextDateOf } from './schedule';

const PLACE_IN_DAY: Record<TimeOfDay, number> = { morning: 0, any: 1, evening: 2 };

const byPlaceInDay = (a: RoutineStep, b: RoutineStep): number =>
  PLACE_IN_DAY[a.timeOfDay] - PLACE_IN_DAY[b.timeOfDay] || a.order - b.order;

/** Every step that is not paused, due today or not, as a day meets them. */
export const activeSteps = (steps: readonly RoutineStep[]): RoutineStep[] =>
  steps.filter((step) => step.active).sort(byPlaceInDay);

export const isAllPaused = (steps: readonly RoutineStep[]): boolean =>
  steps.length > 0 && !steps.some((step) => step.active);

/** Format 1 stored how many steps were due, but not which. These are the likeliest. */
function likelyDueIds({ steps, marks }: Routine, { date, done, total }: RoutineDay): string[] {
  const known = [...activeSteps(steps), ...steps].map(({ id }) => id);
  const ids = [...new Set([...known, ...Object.keys(marks)])];
  const deleted = Array.from({ length: total - done }, (_, place) => `deleted-${place}`);
  return [
    ...ids.filter((id) => markOf(marks, id, date) === 'done').slice(0, done),
    ...[...ids.filter((id) => !markOf(marks, id, date)), ...deleted].slice(0, total - done),
  ];
}

function dueIdsOn(routine: Routine, date: DateKey): string[] {
  const { steps, marks, days, today } = routine;
  const day = dayOn(days, date);
  if (date < today || isComplete(day)) return day.dueIds ?? likelyDueIds(routine, day);
  // A step that he has marked stays on the day, even if its schedule has changed since.
  const isKept = ({ id }: RoutineStep): boolean =>
    markOf(marks, id, date) !== null && !!day.dueIds?.includes(id);
  return activeSteps(steps)
    .filter((step) => isScheduled(step, date, marks) || isKept(step))
    .map(({ id }) => id);
}

export function countOf(dueIds: readonly string[], date: DateKey, marks: Marks): Count {
  const dueMarks = dueIds.map((id) => markOf(marks, id, date));
  return {
    done: dueMarks.filter((mark) => mark === 'done').length,
    total: dueMarks.filter((mark) => mark !== 'skipped').length,
  };
}

/**
 * The one answer to what is due on a date. A past or finished day is as it was stored. Any other
 * follows the schedules, and a later one supposes that nothing more is done until then.
 */
export function agendaOn(routine: Routine, date: DateKey): Agenda {
  const dueIds = dueIdsOn(routine, date);
  const due = new Set(dueIds);
  const steps = routine.steps.filter(({ id }) => due.has(id)).sort(byPlaceInDay);
  const left = steps.filter(({ id }) => !markOf(routine.marks, id, date));
  return { date, dueIds, steps, left, ...countOf(dueIds, date, routine.marks) };
}

/** What is left for this half of the day, or else all that is left, in the order to do it. */
export function stepsForNow({ left }: Agenda, isEvening: boolean): RoutineStep[] {
  const parts: TimeOfDay[] = [isEvening ? 'evening' : 'morning', 'any'];
  const fitting = parts.flatMap((part) => left.filter((step) => step.timeOfDay === part));
  return fitting.length > 0 ? fitting : left;
}

export const nextStep = (agenda: Agenda, isEvening: boolean): RoutineStep | null =>
  stepsForNow(agenda, isEvening)[0] ?? null;

interface UpcomingStep {
  step: RoutineStep;
  date: DateKey;
}

/** The active steps that are not on an agenda, each with its next day, soonest first. */
export function upcomingSteps({ steps, marks }: Routine, agenda: Agenda): UpcomingStep[] {
  return activeSteps(steps)
    .filter(({ id }) => !agenda.dueIds.includes(id))
    .map((step) => ({ step, date: nextDateOf(step, agenda.date, marks) }))
    .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}
