import { randomUUID } from 'expo-crypto';

import { Refusal } from '@/engine/failure';
import { agendaOn } from '@/engine/routine/agenda';
import { withDueAgain, withSteps } from '@/engine/routine/record';
import { EVERY_DAY, findScheduleFault } from '@/engine/routine/schedule';
import {
  findTitleFault,
  nextOrder,
  reorder,
  STEP_LIMIT,
  stepsInCard,
  withoutStep,
  withStepAdded,
  withStepsChanged,
} from '@/engine/routine/steps';
import { tidyLine } from '@/engine/typedText';
import { deleteForGood } from '@/services/photos/owners';
import type { Routine, RoutineStep, StepDetails } from '@/types/routine';

import { offerReminders } from './reminders';
import { useRoutine } from './routine';
import { changeRoutine, loadRoutine } from './saving';

function checked(step: RoutineStep): RoutineStep {
  const fault = findTitleFault(step.title) ?? findScheduleFault(step.schedule);
  if (fault) throw new Refusal(fault);
  return { ...step, title: tidyLine(step.title) };
}

function findStep(steps: readonly RoutineStep[], id: string): RoutineStep {
  const step = steps.find((candidate) => candidate.id === id);
  if (!step) throw new Refusal('It is no longer in your routine.');
  return step;
}

function addTo(steps: readonly RoutineStep[], step: RoutineStep): RoutineStep[] {
  if (steps.length >= STEP_LIMIT)
    throw new Refusal(`A routine holds up to ${STEP_LIMIT} steps. Delete one to make room.`);
  return withStepAdded(steps, checked(step));
}

const changeSteps = (
  change: (steps: RoutineStep[], routine: Routine) => RoutineStep[],
): Promise<void> => changeRoutine((routine) => withSteps(routine, change(routine.steps, routine)));

export async function addStep(details: StepDetails): Promise<void> {
  const { title, timeOfDay, reminderTime, schedule = EVERY_DAY } = details;
  const step = { id: randomUUID(), title, timeOfDay, reminderTime, schedule, active: true };
  await changeSteps((steps) => addTo(steps, { ...step, order: nextOrder(steps) }));
  if (reminderTime) offerReminders();
}

export async function editStep(
  id: string,
  changes: Partial<Omit<RoutineStep, 'id' | 'order'>>,
): Promise<void> {
  await changeSteps((steps) => {
    const before = findStep(steps, id);
    const step = checked({ ...before, ...changes });
    const order = step.timeOfDay === before.timeOfDay ? step.order : nextOrder(steps);
    return withStepsChanged(steps, [{ ...step, order }]);
  });
  if (changes.reminderTime) offerReminders();
}

/** Gives its Undo, which returns the step to its place, with its ticks. */
export async function deleteStep(step: RoutineStep): Promise<() => Promise<void>> {
  const { date, dueIds } = useRoutine.getState().agenda;
  await changeRoutine((routine) => withSteps(routine, withoutStep(routine.steps, step.id)), {
    commit: deleteForGood,
  });
  return async () => {
    await changeRoutine((routine) => {
      const restored = withSteps(routine, addTo(routine.steps, step));
      return dueIds.includes(step.id) ? withDueAgain(restored, step.id, date) : restored;
    });
    // An old tick, from which an interval counts, is read only for a step that exists.
    await loadRoutine();
  };
}

export function moveStep(id: string, position: number): Promise<void> {
  return changeSteps((steps, routine) => {
    const card = stepsInCard(agendaOn(routine, routine.today), findStep(steps, id).timeOfDay);
    return withStepsChanged(steps, reorder(card, id, position));
  });
}
