import { randomUUID } from 'expo-crypto';

import { Refusal } from '@/engine/failure';
import { findTitleFault, nextOrder, reorder, STEP_LIMIT, tidyTitle } from '@/engine/routine/steps';
import type { Database } from '@/services/database/connection';
import {
  deleteStepRow,
  insertStep,
  readDoneIds,
  readSteps,
  updateStep,
  writeLog,
} from '@/services/database/routineSteps';
import type { DateKey, RoutineStep, StepDetails } from '@/types/routine';

import { offerReminders } from './reminders';
import { changeRoutine, recordDay } from './store';

function checkedTitle(typed: string): string {
  const fault = findTitleFault(typed);
  if (fault) throw new Refusal(fault);
  return tidyTitle(typed);
}

function findStep(steps: readonly RoutineStep[], id: string): RoutineStep {
  const step = steps.find((candidate) => candidate.id === id);
  if (!step) throw new Refusal('It is no longer in your routine.');
  return step;
}

function requireRoom(steps: readonly RoutineStep[]): void {
  if (steps.length >= STEP_LIMIT)
    throw new Refusal(`A routine holds up to ${STEP_LIMIT} steps. Delete one to make room.`);
}

function changeSteps(change: (db: Database, steps: RoutineStep[]) => Promise<void>): Promise<void> {
  return changeRoutine(async (db, today) => {
    await change(db, await readSteps(db));
    await recordDay(db, today);
  });
}

export async function addStep({ title, timeOfDay, reminderTime }: StepDetails): Promise<void> {
  const details = { title: checkedTitle(title), timeOfDay, reminderTime };
  await changeSteps((db, steps) => {
    requireRoom(steps);
    return insertStep(db, { ...details, id: randomUUID(), order: nextOrder(steps), active: true });
  });
  if (reminderTime) offerReminders();
}

export async function editStep(
  id: string,
  changes: Partial<StepDetails & Pick<RoutineStep, 'active'>>,
): Promise<void> {
  await changeSteps((db, steps) => {
    const before = findStep(steps, id);
    const step = { ...before, ...changes };
    const order = step.timeOfDay === before.timeOfDay ? step.order : nextOrder(steps);
    return updateStep(db, { ...step, title: checkedTitle(step.title), order });
  });
  if (changes.reminderTime) offerReminders();
}

export const deleteStep = (id: string): Promise<void> => changeSteps((db) => deleteStepRow(db, id));

/** Undoes a deletion. The step returns to its place, with its ticks. */
export function restoreStep(step: RoutineStep): Promise<void> {
  return changeSteps((db, steps) => {
    requireRoom(steps);
    return insertStep(db, step);
  });
}

export function moveStep(id: string, position: number): Promise<void> {
  return changeSteps(async (db, steps) => {
    for (const step of reorder(steps, findStep(steps, id), position)) await updateStep(db, step);
  });
}

export async function recordTick(
  db: Database,
  stepId: string,
  date: DateKey,
  done: boolean,
): Promise<void> {
  await writeLog(db, { id: randomUUID(), stepId, date, done });
  await recordDay(db, date);
}

export function toggleStep(id: string): Promise<void> {
  return changeRoutine(async (db, today) => {
    const doneIds = await readDoneIds(db, today);
    await recordTick(db, id, today, !doneIds.includes(id));
  });
}
