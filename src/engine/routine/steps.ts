import { starterSteps } from '@/data/starterSteps';
import type { Agenda, RoutineStep, TimeOfDay } from '@/types/routine';

import { tidyLength, tidyLine } from '../typedText';

export const TITLE_LIMIT = 60;
export const STEP_LIMIT = 100;

// Joiners and variation selectors stay in a title, since emoji and some scripts need them.
const SHOWS_NOTHING = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

export function findTitleFault(typed: string): string | null {
  if (SHOWS_NOTHING.test(tidyLine(typed))) return 'Give this step a title, such as “Wash face”.';
  const length = tidyLength(typed);
  return length > TITLE_LIMIT
    ? `That title has ${length} characters. Shorten it to ${TITLE_LIMIT} or fewer.`
    : null;
}

export function hasStepTitled(steps: readonly RoutineStep[], title: string): boolean {
  const wanted = tidyLine(title).toLowerCase();
  return steps.some((step) => step.title.toLowerCase() === wanted);
}

export const tipFor = (step: RoutineStep): string | undefined =>
  starterSteps.find(({ title }) => hasStepTitled([step], title))?.tip;

export const nextOrder = (steps: readonly RoutineStep[]): number =>
  Math.max(-1, ...steps.map((step) => step.order)) + 1;

const inOrder = (steps: RoutineStep[]): RoutineStep[] => steps.sort((a, b) => a.order - b.order);

/** Makes room at the step's order, which another may have taken since it was deleted. */
export function withStepAdded(steps: readonly RoutineStep[], added: RoutineStep): RoutineStep[] {
  const moved = steps.map((step) =>
    step.order < added.order ? step : { ...step, order: step.order + 1 },
  );
  return inOrder([...moved, added]);
}

export const withoutStep = (steps: readonly RoutineStep[], id: string): RoutineStep[] =>
  steps.filter((step) => step.id !== id);

export const withStepsChanged = (
  steps: readonly RoutineStep[],
  changed: readonly RoutineStep[],
): RoutineStep[] => inOrder(steps.map((step) => changed.find(({ id }) => id === step.id) ?? step));

export const stepsInCard = (agenda: Agenda, timeOfDay: TimeOfDay): RoutineStep[] =>
  agenda.steps.filter((step) => step.active && step.timeOfDay === timeOfDay);

/** Moves a step to a position in its card. The card's steps trade the orders they already hold. */
export function reorder(card: readonly RoutineStep[], id: string, position: number): RoutineStep[] {
  const arranged = withoutStep(card, id);
  arranged.splice(Math.max(0, position), 0, ...card.filter((step) => step.id === id));
  return arranged.map((step, index) => ({ ...step, order: (card[index] ?? step).order }));
}
