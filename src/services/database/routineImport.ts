import { mergeDays } from '@/engine/routine/merge';
import { nextOrder } from '@/engine/routine/steps';
import type { RoutineDay, RoutineLog, RoutineStep } from '@/types/routine';

import type { Database } from './connection';
import { readDays, writeDays } from './routineDays';
import { readMarks } from './routineLogs';
import { readSteps, writeSteps } from './routineSteps';

interface ExportedRoutine {
  routineSteps: RoutineStep[];
  routineLogs: RoutineLog[];
  routineDays: RoutineDay[];
}

/** Adds another phone's routine, in the caller's transaction. His own steps and marks stay. */
export async function importRoutine(db: Database, exported: ExportedRoutine): Promise<void> {
  const { routineSteps: steps, routineLogs: logs, routineDays: days } = exported;
  const [ownSteps, ownDays] = await Promise.all([readSteps(db), readDays(db, '')]);
  const added = steps
    .filter(({ id }) => !ownSteps.some((own) => own.id === id))
    .map((step) => ({ ...step, order: nextOrder(ownSteps) + step.order }));
  if (added.length > 0) await writeSteps(db, [...ownSteps, ...added]);
  await db.runAsync(
    `INSERT OR IGNORE INTO routineLogs (id, stepId, date, done, skipped)
     SELECT value ->> 'id', value ->> 'stepId', value ->> 'date', value ->> 'done',
       value ->> 'skipped'
     FROM json_each(?)`,
    [JSON.stringify(logs)],
  );
  const merged = mergeDays(ownDays, { steps, days, marks: await readMarks(db, '') });
  const unchanged = new Set(ownDays);
  await writeDays(
    db,
    merged.filter((day) => !unchanged.has(day)),
  );
}
