import type { ClockTime, PlannedReminder, RoutineStep } from '@/types/routine';

import { splitTime } from './clockTime';
import { DAY_START } from './localTime';

const TITLES_NAMED = 3;

/** One time of day at which a reminder can come, and the steps that share it. */
export interface Slot {
  time: ClockTime;
  steps: RoutineStep[];
  /** Whether it is also the daily time from Settings. */
  isDaily: boolean;
}

type ReminderWords = Pick<PlannedReminder, 'title' | 'body'>;

/** Grows through a routine day, so 00:30 comes after 23:00. */
function minutesOf(time: ClockTime): number {
  const { hour, minute } = splitTime(time);
  return (time < DAY_START ? hour + 24 : hour) * 60 + minute;
}

/** Past the limit, the closest times join the earlier of them, so no step goes unreminded. */
function fitToLimit(times: readonly ClockTime[], limit: number): ClockTime[] {
  const spans = times
    .map((time) => ({ time, start: minutesOf(time), end: minutesOf(time) }))
    .sort((a, b) => a.start - b.start);
  while (spans.length > limit) {
    const joined = spans
      .map((span, index) => ({ ...span, index, end: spans[index + 1]?.end ?? Infinity }))
      .reduce((best, span) => (span.end - span.start < best.end - best.start ? span : best));
    spans.splice(joined.index, 2, joined);
  }
  return spans.map(({ time }) => time);
}

export function slotsOf(
  steps: readonly RoutineStep[],
  dailyTime: ClockTime,
  limit: number,
): Slot[] {
  const times = new Set([dailyTime, ...steps.flatMap((step) => step.reminderTime ?? [])]);
  return fitToLimit([...times], limit).map((time, place, kept) => {
    const next = kept[place + 1];
    const [start, end] = [minutesOf(time), next ? minutesOf(next) : Infinity];
    const covers = (other: ClockTime | null): boolean =>
      other !== null && minutesOf(other) >= start && minutesOf(other) < end;
    return {
      time,
      steps: steps.filter((step) => covers(step.reminderTime)),
      isDaily: covers(dailyTime),
    };
  });
}

function listTitles(steps: readonly RoutineStep[]): string {
  const named = steps.slice(0, TITLES_NAMED).map(({ title }) => title);
  const more = steps.length - named.length;
  return [...named, ...(more > 0 ? [`${more} more`] : [])].join(' · ');
}

/** It repeats with the app closed, so it names no step, which might be done or not due. */
export const STANDING_WORDS: ReminderWords = {
  title: 'Today’s routine',
  body: 'See where today stands.',
};

/** Null when there is nothing to remind him of. */
export function wordsFor(steps: readonly RoutineStep[]): ReminderWords | null {
  const [first, second] = steps;
  if (!first) return null;
  if (!second) return { title: first.title, body: 'Time for this step of your routine.' };
  return { title: 'Time for your routine', body: listTitles(steps) };
}

export const overviewOf = (left: readonly RoutineStep[]): ReminderWords | null =>
  left.length > 0 ? { ...STANDING_WORDS, body: listTitles(left) } : null;
