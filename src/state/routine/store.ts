import { dateKeyOf, shiftDate } from '@/engine/routine/calendar';
import { chainStreaks, completionRate, currentStreak, fillDays } from '@/engine/routine/days';
import { progressOf } from '@/engine/routine/progress';
import { isRunOpen } from '@/engine/routine/run';
import { services } from '@/services/chosen';
import { uses24HourClock } from '@/services/clock/hourCycle';
import { query, transaction, type Database } from '@/services/database/connection';
import {
  readBestStreak,
  readDays,
  readDaysSince,
  writeDays,
} from '@/services/database/routineDays';
import { readRun, writeRun } from '@/services/database/routineRuns';
import { readDoneIds, readSteps } from '@/services/database/routineSteps';
import type { DateKey, DayCount, Routine } from '@/types/routine';

import { requireAccess } from '../access';
import { createStore } from '../createStore';

interface RoutineState extends Routine {
  /** Nothing else here means anything until this is true. */
  loaded: boolean;
  loadError: unknown;
  /** Rises with every saved change. */
  revision: number;
  uses24Hours: boolean;
}

/** Holds only what is saved, so whatever he has seen ticked survives a kill. */
export const useRoutine = createStore<RoutineState>({
  loaded: false,
  loadError: null,
  revision: 0,
  uses24Hours: false,
  today: '',
  steps: [],
  doneIds: [],
  week: [],
  streak: { current: 0, best: 0 },
  completionRate7d: 0,
  run: null,
});

/** A few indexed reads, however long his history is. */
async function readRoutine(db: Database): Promise<Routine> {
  const now = services.clock.now();
  const today = dateKeyOf(now);
  const weekStart = shiftDate(today, -6);
  const [steps, doneIds, recorded, best, savedRun] = await Promise.all([
    readSteps(db),
    readDoneIds(db, today),
    readDays(db, weekStart, today),
    readBestStreak(db),
    readRun(db),
  ]);
  const run = savedRun && isRunOpen(steps, savedRun, now) ? savedRun : null;
  // Otherwise unticking one of its steps would reopen a run that is over.
  if (savedRun && !run) await writeRun(db, null);
  const week = fillDays(recorded, weekStart, today);
  const streak = { current: currentStreak(week), best };
  return { today, steps, doneIds, week, streak, completionRate7d: completionRate(week), run };
}

export async function loadRoutine(): Promise<void> {
  try {
    const routine = await query(readRoutine);
    useRoutine.setState({
      ...routine,
      loaded: true,
      loadError: null,
      uses24Hours: uses24HourClock(),
    });
  } catch (loadError) {
    useRoutine.setState({ loadError });
  }
}

/** A failure goes to the error screen, which offers to try again. */
export function useRoutineLoaded(): boolean {
  const loadError = useRoutine((routine) => routine.loadError);
  if (loadError) throw loadError;
  return useRoutine((routine) => routine.loaded);
}

/** Every change is one transaction. They run in the order of his taps, each seeing the last. */
export async function changeRoutine(
  change: (db: Database, today: DateKey) => Promise<void>,
): Promise<void> {
  requireAccess('editRoutine');
  const today = dateKeyOf(services.clock.now());
  const routine = await transaction(async (db) => {
    await change(db, today);
    return readRoutine(db);
  });
  useRoutine.setState(({ revision, steps }) => ({
    ...routine,
    // Steps that are as they were stay the same objects, so that they are not drawn again.
    steps: JSON.stringify(routine.steps) === JSON.stringify(steps) ? steps : routine.steps,
    revision: revision + 1,
  }));
}

/** Stores a day's count and streak. Earlier days are never touched. */
export async function recordDay(db: Database, date: DateKey): Promise<void> {
  const [steps, nearby] = await Promise.all([
    readSteps(db),
    readDaysSince(db, shiftDate(date, -1)),
  ]);
  const count = async (day: DateKey): Promise<DayCount> => {
    const { done, total } = progressOf(steps, await readDoneIds(db, day));
    return { date: day, done, total };
  };
  const dayBefore = nearby.find((day) => day.date < date) ?? null;
  // After a flight west, tomorrow can have a record already, and he will live that day again.
  const later = nearby
    .filter((day) => day.date > date)
    .map((day) => (day.date === shiftDate(date, 1) ? count(day.date) : day));
  await writeDays(db, chainStreaks(dayBefore, await Promise.all([count(date), ...later])));
}
