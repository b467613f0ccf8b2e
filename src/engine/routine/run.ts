import { millisecondsInHour } from 'date-fns/constants';

import type { Count, GuidedRun, Routine, RoutineStep } from '@/types/routine';

import { agendaOn, countOf, stepsForNow } from './agenda';
import { isEveningAt, type LocalTime } from './localTime';

const RUN_LIMIT_MS = 2 * millisecondsInHour;

/** A run over what is left for this half of the day. */
export function planRun(routine: Routine, now: LocalTime): GuidedRun {
  const steps = stepsForNow(agendaOn(routine, routine.today), isEveningAt(now.time));
  return {
    startedAt: new Date(now.at).toISOString(),
    date: routine.today,
    stepIds: steps.map(({ id }) => id),
    passedIds: [],
  };
}

interface RunProgress extends Count {
  steps: RoutineStep[];
  /** The step that he is on, and those still to come. */
  ahead: RoutineStep[];
}

export function runProgress(routine: Routine, run: GuidedRun): RunProgress {
  const agenda = agendaOn(routine, run.date);
  const steps = run.stepIds.flatMap((id) =>
    agenda.steps.filter((step) => step.id === id && step.active),
  );
  const ids = steps.map(({ id }) => id);
  const ahead = steps.filter(
    (step) => agenda.left.includes(step) && !run.passedIds.includes(step.id),
  );
  return { steps, ahead, ...countOf(ids, run.date, routine.marks) };
}

export const runEndsAt = (run: GuidedRun): number => Date.parse(run.startedAt) + RUN_LIMIT_MS;

export const isRunOpen = (routine: Routine, run: GuidedRun, now: LocalTime): boolean =>
  now.at < runEndsAt(run) && run.date <= now.date && runProgress(routine, run).ahead.length > 0;
