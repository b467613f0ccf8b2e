import type { RoutineStep } from '@/types/routine';
import { routineStepsTable } from '@/types/stored/routine';

import type { Database } from './connection';
import { insertRows, selectRows } from './rows';

export const readSteps = (db: Database): Promise<RoutineStep[]> =>
  selectRows(db, routineStepsTable, 'ORDER BY "order"');

/** Makes these, and no others, the steps. */
export async function writeSteps(db: Database, steps: readonly RoutineStep[]): Promise<void> {
  await db.runAsync('DELETE FROM routineSteps');
  await insertRows(db, routineStepsTable, steps);
}
