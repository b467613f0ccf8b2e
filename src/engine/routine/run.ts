import type { GuidedRun, RoutineStep } from '@/types/routine';

import { dateKeyOf } from './calendar';
import { dueSteps, progressOf, type Progress } from './progress';

const RUN_LIMIT_MS = 2 * 60 * 60 * 1000;
const EVENING_HOUR = 17;

/** A run over what is left today. Until evening it leaves evening steps out, if there are others. */
export function planRun(
  steps: readonly RoutineStep[],
  doneIds: readonly string[],
  now: Date,
): GuidedRun {
  const left = dueSteps(steps).filter(({ id }) => !doneIds.includes(id));
  const daytime = left.filter((step) => step.timeOfDay !== 'evening');
  const chosen = now.getHours() < EVENING_HOUR && daytime.length > 0 ? daytime : left;
  return {
    startedAt: now.toISOString(),
    date: dateKeyOf(now),
    stepIds: chosen.map(({ id }) => id),
    skippedIds: [],
    doneIds: [],
  };
}

export const runSteps = (steps: readonly RoutineStep[], run: GuidedRun): RoutineStep[] =>
  dueSteps(steps).filter(({ id }) => run.stepIds.includes(id));

/** Progress through the run's own steps. Its next step is the one he is on. */
export function runProgress(steps: readonly RoutineStep[], run: GuidedRun): Progress {
  const own = runSteps(steps, run);
  const { next } = progressOf(own, [...run.doneIds, ...run.skippedIds]);
  return { ...progressOf(own, run.doneIds), next };
}

export const runEndsAt = (run: GuidedRun): Date =>
  new Date(Date.parse(run.startedAt) + RUN_LIMIT_MS);

export const isRunOpen = (steps: readonly RoutineStep[], run: GuidedRun, now: Date): boolean =>
  now < runEndsAt(run) && runProgress(steps, run).next !== null;
