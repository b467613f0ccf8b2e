import type { RoutineStep, TimeOfDay } from '@/types/routine';

export interface Progress {
  done: number;
  total: number;
  next: RoutineStep | null;
}

const PLACE_IN_DAY: Record<TimeOfDay, number> = { morning: 0, any: 1, evening: 2 };

/** The steps that are not paused, as a day meets them: morning, any time, evening. */
export function dueSteps(steps: readonly RoutineStep[]): RoutineStep[] {
  return steps
    .filter((step) => step.active)
    .sort((a, b) => PLACE_IN_DAY[a.timeOfDay] - PLACE_IN_DAY[b.timeOfDay] || a.order - b.order);
}

export function progressOf(steps: readonly RoutineStep[], doneIds: readonly string[]): Progress {
  const due = dueSteps(steps);
  const left = due.filter(({ id }) => !doneIds.includes(id));
  return { done: due.length - left.length, total: due.length, next: left[0] ?? null };
}
