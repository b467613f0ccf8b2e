import { changedDays } from '@/engine/routine/days';
import { matchSteps, mergeDays } from '@/engine/routine/merge';
import { nextOrder } from '@/engine/routine/steps';
import type { IncomingRows } from '@/types/stored/declare';
import {
  routineDaysTable,
  routineLogsTable,
  routineRunsTable,
  routineStepsTable,
} from '@/types/stored/routine';

import type { Database } from './connection';
import { readDays, writeDays } from './routineDays';
import { readMarks } from './routineLogs';
import { readSteps } from './routineSteps';
import { insertNewRows } from './rows';

/** Adds another phone's routine. His own steps and marks stay, and new steps go after them. */
export async function mergeRoutine(db: Database, rowsOf: IncomingRows): Promise<void> {
  const own = { steps: await readSteps(db), days: await readDays(db, '') };
  const twins = matchSteps(own.steps, rowsOf(routineStepsTable));
  const idHere = (id: string): string => twins.get(id) ?? id;

  const firstOrder = nextOrder(own.steps);
  const steps = rowsOf(routineStepsTable).map((step) => ({
    ...step,
    id: idHere(step.id),
    order: firstOrder + step.order,
  }));
  const logs = rowsOf(routineLogsTable).map((log) => ({ ...log, stepId: idHere(log.stepId) }));
  const days = rowsOf(routineDaysTable).map((day) => ({
    ...day,
    dueIds: day.dueIds && day.dueIds.map(idHere),
  }));

  await insertNewRows(db, routineStepsTable, steps);
  await insertNewRows(db, routineLogsTable, logs);
  const merged = mergeDays(own, { steps, days }, await readMarks(db, ''));
  await writeDays(db, changedDays(own.days, merged));
  if (own.steps.length === 0 && steps.length > 0)
    await insertNewRows(db, routineRunsTable, rowsOf(routineRunsTable).slice(0, 1));
}
