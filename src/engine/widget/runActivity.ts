import type { GuidedRun, RoutineStep } from '@/types/routine';
import type { RunActivity } from '@/types/widget';

import { runEndsAt, runProgress } from '../routine/run';

/** Null when there is no step to be on, which ends the live activity. */
export function runActivity(
  steps: readonly RoutineStep[],
  run: GuidedRun | null,
): RunActivity | null {
  if (!run) return null;
  const { done, total, next: current } = runProgress(steps, run);
  if (!current) return null;
  const { next } = runProgress(steps, { ...run, doneIds: [...run.doneIds, current.id] });
  return {
    done,
    total,
    title: current.title,
    detail: next ? `Then: ${next.title}` : 'Last step',
    endsAt: runEndsAt(run).getTime(),
  };
}
