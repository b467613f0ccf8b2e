import type { GuidedRun, Routine } from '@/types/routine';
import type { RunActivity } from '@/types/widget';

import { runEndsAt, runProgress } from '../routine/run';

/** Null when there is no step to be on, which ends the live activity. */
export function runActivity(routine: Routine, run: GuidedRun | null): RunActivity | null {
  if (!run) return null;
  const { done, total, ahead } = runProgress(routine, run);
  const [current, next] = ahead;
  if (!current) return null;
  return {
    done,
    total,
    title: current.title,
    detail: next ? `Then: ${next.title}` : 'Last step',
    endsAt: runEndsAt(run),
  };
}
