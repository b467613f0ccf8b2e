import { planRun } from '@/engine/routine/run';
import { services } from '@/services/chosen';
import { readRun, writeRun } from '@/services/database/routineRuns';
import { readDoneIds, readSteps } from '@/services/database/routineSteps';

import { recordTick } from './steps';
import { changeRoutine } from './store';

export function startRun(): Promise<void> {
  return changeRoutine(async (db, today) => {
    const [steps, doneIds] = await Promise.all([readSteps(db), readDoneIds(db, today)]);
    await writeRun(db, planRun(steps, doneIds, services.clock.now()));
  });
}

export const endRun = (): Promise<void> => changeRoutine((db) => writeRun(db, null));

/** "Waiting" takes back a tick or a skip, which returns the run to that step. */
export function markRunStep(id: string, mark: 'done' | 'skipped' | 'waiting'): Promise<void> {
  return changeRoutine(async (db, today) => {
    const run = await readRun(db);
    if (mark !== 'skipped') await recordTick(db, id, run?.date ?? today, mark === 'done');
    if (!run) return;
    const others = run.skippedIds.filter((skipped) => skipped !== id);
    await writeRun(db, { ...run, skippedIds: mark === 'skipped' ? [...others, id] : others });
  });
}
