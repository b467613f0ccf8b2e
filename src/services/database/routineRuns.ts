import type { GuidedRun } from '@/types/routine';

import type { Database } from './connection';
import { insertRow } from './insertRow';

type RunRow = Record<'startedAt' | 'date' | 'stepIds' | 'skippedIds', string>;

export async function readRun(db: Database): Promise<GuidedRun | null> {
  const row = await db.getFirstAsync<RunRow>('SELECT * FROM routineRuns');
  if (!row) return null;
  const { startedAt, date, stepIds, skippedIds } = row;
  return { startedAt, date, stepIds: JSON.parse(stepIds), passedIds: JSON.parse(skippedIds) };
}

/** There is one run at most, so this replaces any other. */
export async function writeRun(db: Database, run: GuidedRun | null): Promise<void> {
  await db.runAsync('DELETE FROM routineRuns');
  if (!run) return;
  await insertRow<RunRow>(db, 'routineRuns', {
    startedAt: run.startedAt,
    date: run.date,
    stepIds: JSON.stringify(run.stepIds),
    skippedIds: JSON.stringify(run.passedIds),
  });
}
