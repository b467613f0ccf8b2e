import type { DateKey, RoutineLog, RoutineStep } from '@/types/routine';

import type { Database } from './connection';
import { insertRow } from './insertRow';

export async function readSteps(db: Database): Promise<RoutineStep[]> {
  const rows = await db.getAllAsync<Omit<RoutineStep, 'active'> & { active: number }>(
    'SELECT * FROM routineSteps ORDER BY "order"',
  );
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

/** Makes room at the step's order, which another may have taken since it was deleted. */
export async function insertStep(db: Database, step: RoutineStep): Promise<void> {
  await db.runAsync('UPDATE routineSteps SET "order" = "order" + 1 WHERE "order" >= ?', [
    step.order,
  ]);
  await insertRow(db, 'routineSteps', step);
}

export async function updateStep(db: Database, step: RoutineStep): Promise<void> {
  await db.runAsync(
    `UPDATE routineSteps SET title = ?, timeOfDay = ?, "order" = ?, reminderTime = ?, active = ?
     WHERE id = ?`,
    [step.title, step.timeOfDay, step.order, step.reminderTime, step.active, step.id],
  );
}

export async function deleteStepRow(db: Database, id: string): Promise<void> {
  await db.runAsync('DELETE FROM routineSteps WHERE id = ?', [id]);
}

export async function readDoneIds(db: Database, date: DateKey): Promise<string[]> {
  const rows = await db.getAllAsync<{ stepId: string }>(
    'SELECT stepId FROM routineLogs WHERE date = ? AND done',
    [date],
  );
  return rows.map((row) => row.stepId);
}

export async function writeLog(db: Database, log: RoutineLog): Promise<void> {
  await db.runAsync(
    `INSERT INTO routineLogs VALUES (?, ?, ?, ?)
     ON CONFLICT (date, stepId) DO UPDATE SET done = excluded.done`,
    [log.id, log.stepId, log.date, log.done],
  );
}
