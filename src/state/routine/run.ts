import { planRun } from '@/engine/routine/run';
import type { GuidedRun } from '@/types/routine';

import { markStep } from './marks';
import { changeRoutine } from './saving';

export const startRun = (): Promise<void> =>
  changeRoutine((routine, now) => ({ ...routine, run: planRun(routine, now) }));

export const endRun = (): Promise<void> => changeRoutine((routine) => ({ ...routine, run: null }));

const changePassed = (change: (passedIds: string[]) => string[]): Promise<void> =>
  changeRoutine(({ run, ...routine }) => ({
    ...routine,
    run: run && { ...run, passedIds: change(run.passedIds) },
  }));

/** Moves on, and leaves the step due. */
export const passStep = (stepId: string): Promise<void> => changePassed((ids) => [...ids, stepId]);

/** Takes back whatever he did with a step, which returns the run to it. */
export const returnToStep = ({ date, passedIds }: GuidedRun, stepId: string): Promise<void> =>
  passedIds.includes(stepId)
    ? changePassed((ids) => ids.filter((id) => id !== stepId))
    : markStep({ stepId, date, mark: null });
