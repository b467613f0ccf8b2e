import { randomUUID } from 'expo-crypto';

import type { DateKey, Marks, StepMark } from '@/types/routine';
import { routineLogsTable } from '@/types/stored/routine';

import type { Database } from './connection';
import { insertRows } from './rows';

/** Every mark from a date on, and each step's last tick before it. */
export async function readMarks(db: Database, first: DateKey): Promise<Marks> {
  const rows = await db.getAllAsync<{ stepId: string; byDate: string }>(
    `SELECT stepId, json_group_object(date, iif(done, 'done', 'skipped')) AS byDate FROM (
       SELECT stepId, date, done FROM routineLogs WHERE date >= ? AND (done OR skipped)
       UNION ALL
       SELECT step.id, (
         SELECT max(date) FROM routineLogs WHERE stepId = step.id AND done AND date < ?
       ), TRUE FROM routineSteps AS step
     ) WHERE date IS NOT NULL GROUP BY stepId`,
    [first, first],
  );
  return Object.fromEntries(rows.map(({ stepId, byDate }) => [stepId, JSON.parse(byDate)]));
}

export function writeMarks(db: Database, marks: readonly StepMark[]): Promise<void> {
  const logs = marks.map(({ stepId, date, mark }) => ({
    id: randomUUID(),
    stepId,
    date,
    done: mark === 'done',
    skipped: mark === 'skipped',
  }));
  return insertRows(
    db,
    routineLogsTable,
    logs,
    'ON CONFLICT (date, stepId) DO UPDATE SET done = excluded.done, skipped = excluded.skipped',
  );
}
