import type { Agenda, Routine, RoutineStep } from '@/types/routine';
import type { WidgetCard } from '@/types/widget';

import { clamp } from '../clamp';
import { isAllPaused, nextStep, upcomingSteps } from '../routine/agenda';
import { formatTime } from '../routine/clockTime';
import { dayOn } from '../routine/days';
import { markOf } from '../routine/schedule';
import { describeSettled, nameLaterDay } from '../routine/wording';

const LISTED_STEPS = 4;

function messageCard(title: string, detail: string): WidgetCard {
  return { done: 0, total: 0, title, detail, steps: [], summary: `${title}. ${detail}` };
}

/** Shown until the app has written a snapshot, and after Delete all. */
export const BLANK_CARD = messageCard('Your routine', 'Open Chairnote to begin.');
export const FREE_CARD = messageCard('Your routine', 'Comes with Chairnote Pro.');
export const LAPSED_CARD = messageCard('On pause', 'Your steps are saved. Renew Pro to go on.');
export const EMPTY_CARD = messageCard('No steps yet', 'Tap to add one.');
export const PAUSED_CARD = messageCard('Paused', 'Resume a step when you are ready.');
/** Follows the last day that a snapshot holds. */
export const INVITATION_CARD = messageCard('Your routine', 'Open Chairnote to see what is due.');

export interface CardSource extends Routine {
  uses24Hours: boolean;
}

function headlineOf(
  { steps, days, uses24Hours }: CardSource,
  agenda: Agenda,
  next: RoutineStep | null,
): Pick<WidgetCard, 'title' | 'detail'> {
  if (next) {
    const time = next.reminderTime && formatTime(next.reminderTime, uses24Hours);
    return { title: next.title, detail: time ? `Next, ${time}` : 'Up next' };
  }
  if (isAllPaused(steps)) return { title: PAUSED_CARD.title, detail: 'Today is done' };
  const { streak } = dayOn(days, agenda.date);
  const detail = streak > 1 ? `${streak} days in a row` : 'A streak begins';
  return { title: describeSettled(agenda), detail };
}

function restCard(routine: Routine, agenda: Agenda): WidgetCard {
  if (routine.steps.length === 0) return EMPTY_CARD;
  if (isAllPaused(routine.steps)) return PAUSED_CARD;
  const [next] = upcomingSteps(routine, { ...agenda, dueIds: [] });
  const detail = next && `Due ${nameLaterDay(next.date, agenda.date)}: ${next.step.title}`;
  return messageCard(describeSettled(agenda), detail ?? '');
}

export function routineCard(source: CardSource, agenda: Agenda, isEvening: boolean): WidgetCard {
  const { date, done, total, left } = agenda;
  if (total === 0) return restCard(source, agenda);
  const next = nextStep(agenda, isEvening);
  const listed = agenda.steps.filter(({ id }) => markOf(source.marks, id, date) !== 'skipped');
  const stepBeforeNext = next ? listed.indexOf(next) - 1 : total;
  const first = clamp(stepBeforeNext, 0, listed.length - LISTED_STEPS);
  const { title, detail } = headlineOf(source, agenda, next);
  return {
    done,
    total,
    title,
    detail,
    steps: listed
      .slice(first, first + LISTED_STEPS)
      .map((step) => ({ title: step.title, isDone: !left.includes(step) })),
    summary: `Routine, ${done} of ${total} done. ${title}. ${detail}.`,
  };
}
