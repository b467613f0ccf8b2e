import { randomUUID } from 'expo-crypto';

import { activeSteps, agendaOn } from '@/engine/routine/agenda';
import { shiftDate } from '@/engine/routine/calendar';
import { blankDay, withDays } from '@/engine/routine/days';
import { instantOf } from '@/engine/routine/localTime';
import { withMark, withSteps } from '@/engine/routine/record';
import { EVERY_DAY, isScheduled } from '@/engine/routine/schedule';
import { nextOrder } from '@/engine/routine/steps';
import { readMarks, writeMarks } from '@/services/database/routineLogs';
import { turnRemindersOn } from '@/state/routine/reminders';
import { changeRoutine, loadRoutine, localNow } from '@/state/routine/saving';
import type { Marks, RoutineStep, StepMark } from '@/types/routine';

import { skipTime } from '../clock';

export { startRun as givenRun } from '@/state/routine/run';

export const givenReminders = (): Promise<unknown> => turnRemindersOn();

/** Skips ahead to the next day's 7:00. */
export function givenMorning(): void {
  const { at, date, timeZone } = localNow();
  skipTime(instantOf(shiftDate(date, 1), '07:00', timeZone) - at);
}

type SeedStep = Partial<RoutineStep> & { title: string };

const USUAL_STEP = {
  timeOfDay: 'morning',
  reminderTime: null,
  schedule: EVERY_DAY,
  active: true,
} as const;

const FOUR_STEPS: SeedStep[] = [
  { title: 'Wash face', reminderTime: '07:30' },
  { title: 'Moisturize' },
  { title: 'Style hair' },
  { title: 'Apply beard oil', timeOfDay: 'evening', reminderTime: '21:30' },
];

const ticksOf = (steps: RoutineStep[], date: string): StepMark[] =>
  steps.map(({ id }) => ({ stepId: id, date, mark: 'done' }));

/** Adds steps, every morning unless they say otherwise, and ticks the first few that are due. */
export function givenRoutine({ steps = FOUR_STEPS, done = 0 } = {}): Promise<void> {
  return changeRoutine(async (before, { date }, db) => {
    const firstOrder = nextOrder(before.steps);
    const added = steps.map((step, index) => ({
      ...USUAL_STEP,
      ...step,
      id: randomUUID(),
      order: firstOrder + index,
    }));
    const routine = withSteps(before, [...before.steps, ...added]);
    const ticks = ticksOf(agendaOn(routine, date).steps.slice(0, done), date);
    await writeMarks(db, ticks);
    return ticks.reduce(withMark, routine);
  });
}

/**
 * Ticks what the schedules ask on each of the days before today. The last five days are complete.
 * Before them, two days in every fourteen fall short.
 */
export function givenTicks(dayCount: number): Promise<void> {
  return changeRoutine(async (routine, { date: today }, db) => {
    const steps = activeSteps(routine.steps);
    const lastTicks: Marks = {};
    const ticks: StepMark[] = [];
    const days = Array.from({ length: dayCount }, (_, index) => {
      const daysAgo = dayCount - index;
      const date = shiftDate(today, -daysAgo);
      const due = steps.filter((step) => isScheduled(step, date, lastTicks));
      const shortDays: Record<number, number> = { 6: Math.floor(due.length / 2), 7: 0 };
      const done = due.slice(0, shortDays[daysAgo % 14]);
      for (const { id } of done) lastTicks[id] = { [date]: 'done' };
      ticks.push(...ticksOf(done, date));
      const dueIds = due.map(({ id }) => id);
      return { ...blankDay(date), dueIds, done: done.length, total: due.length };
    });
    await writeMarks(db, ticks);
    const marks = await readMarks(db, today);
    return withSteps({ ...routine, marks, days: withDays(routine.days, days) }, routine.steps);
  }).then(() => loadRoutine());
}
