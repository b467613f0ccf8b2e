import { randomUUID } from 'expo-crypto';

import { shiftDate } from '@/engine/routine/calendar';
import { chainStreaks } from '@/engine/routine/days';
import { dueSteps } from '@/engine/routine/progress';
import { nextOrder } from '@/engine/routine/steps';
import { writeDays } from '@/services/database/routineDays';
import { insertStep, readSteps } from '@/services/database/routineSteps';
import { turnRemindersOn } from '@/state/routine/reminders';
import { recordTick } from '@/state/routine/steps';
import { changeRoutine, recordDay } from '@/state/routine/store';
import type { StepDetails } from '@/types/routine';

export { startRun as givenRun } from '@/state/routine/run';

export const givenReminders = (): Promise<unknown> => turnRemindersOn();

type SeedStep = Partial<StepDetails> & { title: string; active?: boolean };

const FOUR_STEPS: SeedStep[] = [
  { title: 'Wash face', reminderTime: '07:30' },
  { title: 'Moisturize' },
  { title: 'Style hair' },
  { title: 'Apply beard oil', timeOfDay: 'evening', reminderTime: '21:30' },
];

/** Adds steps, in the morning unless they say otherwise, and ticks the first few today. */
export function givenRoutine({ steps = FOUR_STEPS, done = 0 } = {}): Promise<void> {
  return changeRoutine(async (db, today) => {
    const firstOrder = nextOrder(await readSteps(db));
    for (const [index, step] of steps.entries()) {
      const defaults = { timeOfDay: 'morning', reminderTime: null, active: true } as const;
      await insertStep(db, { ...defaults, ...step, id: randomUUID(), order: firstOrder + index });
    }
    for (const { id } of dueSteps(await readSteps(db)).slice(0, done))
      await recordTick(db, id, today, true);
    await recordDay(db, today);
  });
}

/**
 * Ticks the routine's steps on each of the days before today, in two statements. The last five
 * days are complete. Before them, two days in every fourteen fall short.
 */
export function givenTicks(dayCount: number): Promise<void> {
  return changeRoutine(async (db, today) => {
    const steps = dueSteps(await readSteps(db));
    const total = steps.length;
    const shortDays: Record<number, number> = { 6: Math.floor(total / 2), 7: 0 };
    const days = Array.from({ length: dayCount }, (_, index) => {
      const daysAgo = dayCount - index;
      return { date: shiftDate(today, -daysAgo), done: shortDays[daysAgo % 14] ?? total, total };
    });
    const logs = days.flatMap(({ date, done }) =>
      steps.slice(0, done).map(({ id }) => [randomUUID(), id, date]),
    );
    await db.runAsync(
      `INSERT OR REPLACE INTO routineLogs
       SELECT value ->> 0, value ->> 1, value ->> 2, TRUE FROM json_each(?)`,
      [JSON.stringify(logs)],
    );
    await writeDays(db, chainStreaks(null, days));
    await recordDay(db, today);
  });
}
