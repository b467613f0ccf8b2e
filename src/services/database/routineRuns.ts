import type { GuidedRun } from '@/types/routine';
import { routineRunsTable } from '@/types/stored/routine';

import type { Database } from './connection';
import { insertRows, selectRows } from './rows';

export async function readRun(db: Database): Promise<GuidedRun | null> {
  const [row] = await selectRows(db, routineRunsTable);
  if (!row) return null;
  const { skippedIds: passedIds, ...run } = row;
  return { ...run, passedIds };
}

/** There is one run at most, so this replaces any other. */
export async function writeRun(db: Database, run: GuidedRun | null): Promise<void> {
  await db.runAsync('DELETE FROM routineRuns');
  if (run) await insertRows(db, routineRunsTable, [{ ...run, skippedIds: run.passedIds }]);
}
