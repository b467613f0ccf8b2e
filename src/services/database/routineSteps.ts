import type { RoutineStep } from '@/types/routine';

import type { Database } from './connection';

type StepRow = Omit<RoutineStep, 'active' | 'schedule'> & { active: number; schedule: string };

export async function readSteps(db: Database): Promise<RoutineStep[]> {
  const rows = await db.getAllAsync<StepRow>('SELECT * FROM routineSteps ORDER BY "order"');
  return rows.map((row) => ({
    ...row,
    active: row.active === 1,
    schedule: JSON.parse(row.schedule),
  }));
}

/** Makes these, and no others, the steps. */
export async function writeSteps(db: Database, steps: readonly RoutineStep[]): Promise<void> {
  await db.runAsync('DELETE FROM routineSteps');
  await db.runAsync(
    `INSERT INTO routineSteps (id, title, timeOfDay, "order", reminderTime, active, schedule)
     SELECT value ->> 'id', value ->> 'title', value ->> 'timeOfDay', value ->> 'order',
       value ->> 'reminderTime', value ->> 'active', value ->> 'schedule'
     FROM json_each(?)`,
    [JSON.stringify(steps)],
  );
}
