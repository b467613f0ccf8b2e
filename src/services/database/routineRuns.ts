import type { GuidedRun } from '@/types/routine';

import type { Database } from './connection';
import { insertRow } from './insertRow';
import { readDoneIds } from './routineSteps';

type RunRow = Record<Exclude<keyof GuidedRun, 'doneIds'>, string>;

export async function readRun(db: Database): Promise<GuidedRun | null> {
  const row = await db.getFirstAsync<RunRow>('SELECT * FROM routineRuns');
  if (!row) return null;
  return {
    ...row,
    stepIds: JSON.parse(row.stepIds),
    skippedIds: JSON.parse(row.skippedIds),
    doneIds: await readDoneIds(db, row.date),
  };
}

/** There is one run at most, so this replaces any other. */
export async function writeRun(db: Database, run: GuidedRun | null): Promise<void> {
  await db.runAsync('DELETE FROM routineRuns');
  if (!run) return;
  await insertRow<RunRow>(db, 'routineRuns', {
    startedAt: run.startedAt,
    date: run.date,
    stepIds: JSON.stringify(run.stepIds),
    skippedIds: JSON.stringify(run.skippedIds),
  });
}
