import type { RoutineStep } from '@/types/routine';
import type { WidgetCard } from '@/types/widget';

import { formatTime } from '../routine/clockTime';
import { dueSteps, progressOf } from '../routine/progress';

const LISTED_STEPS = 4;

function messageCard(title: string, detail: string): WidgetCard {
  return { done: 0, total: 0, title, detail, steps: [], summary: `${title}. ${detail}` };
}

/** Shown until the app has written a snapshot, and after Delete all. */
export const BLANK_CARD = messageCard('Your routine', 'Open Chairnote to begin.');
export const FREE_CARD = messageCard('Your routine', 'Comes with Chairnote Pro.');
export const LAPSED_CARD = messageCard('On pause', 'Your steps are saved. Renew Pro to go on.');
export const EMPTY_CARD = messageCard('No steps yet', 'Tap to add one.');

export interface RoutineFacts {
  steps: readonly RoutineStep[];
  doneIds: readonly string[];
  streak: { current: number };
  uses24Hours: boolean;
}

function describeDay(
  next: RoutineStep | null,
  { streak, uses24Hours }: RoutineFacts,
): Pick<WidgetCard, 'title' | 'detail'> {
  if (!next) {
    const detail = streak.current > 1 ? `${streak.current} days in a row` : 'Back tomorrow';
    return { title: 'All done', detail };
  }
  const { title, reminderTime } = next;
  return {
    title,
    detail: reminderTime ? `Next, ${formatTime(reminderTime, uses24Hours)}` : 'Up next',
  };
}

export function routineCard(facts: RoutineFacts): WidgetCard {
  const { done, total, next } = progressOf(facts.steps, facts.doneIds);
  if (total === 0) return EMPTY_CARD;
  const due = dueSteps(facts.steps);
  const stepBeforeNext = next ? due.indexOf(next) - 1 : total;
  const first = Math.max(0, Math.min(stepBeforeNext, total - LISTED_STEPS));
  const { title, detail } = describeDay(next, facts);
  return {
    done,
    total,
    title,
    detail,
    steps: due
      .slice(first, first + LISTED_STEPS)
      .map((step) => ({ title: step.title, isDone: facts.doneIds.includes(step.id) })),
    summary: `Routine, ${done} of ${total} done. ${title}. ${detail}.`,
  };
}
