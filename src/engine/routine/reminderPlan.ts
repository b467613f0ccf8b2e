import type { ClockTime, PlannedReminder, RoutineStep } from '@/types/routine';

import { dateKeyOf, momentOf, shiftDate } from './calendar';
import { splitTime } from './clockTime';
import { dueSteps } from './progress';

/** iOS keeps 64 and silently drops the rest. */
export const REMINDER_LIMIT = 60;
const TITLES_NAMED = 3;
/** iOS rejects a moment that has passed by the time it is scheduled. */
const LEAD_MS = 5000;

export interface ReminderFacts {
  /** Reminders are switched on, and his plan includes them. */
  isOn: boolean;
  steps: readonly RoutineStep[];
  dailyTime: ClockTime;
  planEndsAt: Date | null;
  now: Date;
}

interface Slot {
  time: ClockTime;
  titles: string[];
}

function minutesOf(time: ClockTime): number {
  const { hour, minute } = splitTime(time);
  return hour * 60 + minute;
}

/** Past the limit, the closest times join the earlier of them, so no step goes unreminded. */
function fitToLimit(times: readonly ClockTime[]): ClockTime[] {
  const spans = times.map((time) => ({ time, start: minutesOf(time), end: minutesOf(time) }));
  while (spans.length > REMINDER_LIMIT) {
    const joined = spans
      .map((span, index) => ({ ...span, index, end: spans[index + 1]?.end ?? Infinity }))
      .reduce((best, span) => (span.end - span.start < best.end - best.start ? span : best));
    spans.splice(joined.index, 2, joined);
  }
  return spans.map(({ time }) => time);
}

function slotsOf(steps: readonly RoutineStep[], dailyTime: ClockTime): Slot[] {
  const times = new Set([dailyTime, ...steps.flatMap((step) => step.reminderTime ?? [])]);
  const slots = fitToLimit([...times].sort()).map((time): Slot => ({ time, titles: [] }));
  for (const { title, reminderTime } of steps) {
    if (reminderTime) slots.findLast(({ time }) => time <= reminderTime)?.titles.push(title);
  }
  return slots;
}

function listTitles(titles: readonly string[]): string {
  const named = titles.slice(0, TITLES_NAMED).join(' · ');
  return titles.length > TITLES_NAMED ? `${named} · ${titles.length - TITLES_NAMED} more` : named;
}

function wordsFor(titles: string[], allTitles: string[]): Pick<PlannedReminder, 'title' | 'body'> {
  const [first, second] = titles;
  if (!first) return { title: 'Today’s routine', body: listTitles(allTitles) };
  if (!second) return { title: first, body: 'Time for this step of your routine.' };
  return { title: 'Time for your routine', body: listTitles(titles) };
}

function datedUntil(daily: readonly PlannedReminder[], now: Date, end: Date): PlannedReminder[] {
  const dated: PlannedReminder[] = [];
  let date = dateKeyOf(now);
  while (momentOf(date) < end && dated.length < REMINDER_LIMIT) {
    for (const reminder of daily) {
      const moment = momentOf(date, reminder.time);
      if (moment.getTime() > now.getTime() + LEAD_MS && moment < end)
        dated.push({ ...reminder, id: `${date} ${reminder.time}`, date });
    }
    date = shiftDate(date, 1);
  }
  return dated.slice(0, REMINDER_LIMIT);
}

/**
 * Everything that should be scheduled, soonest first. While a plan is known to end they are
 * dated, so they stop with it even if the app is never opened again.
 */
export function planReminders(facts: ReminderFacts): PlannedReminder[] {
  const steps = dueSteps(facts.steps);
  if (!facts.isOn || steps.length === 0) return [];
  const allTitles = steps.map((step) => step.title);
  const daily = slotsOf(steps, facts.dailyTime).map(({ time, titles }) => ({
    id: `daily ${time}`,
    time,
    date: null,
    ...wordsFor(titles, allTitles),
  }));
  return facts.planEndsAt ? datedUntil(daily, facts.now, facts.planEndsAt) : daily;
}
