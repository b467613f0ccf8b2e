import { changedDays, weekStartOf } from '@/engine/routine/days';
import { isEveningAt, localTimeAt, type LocalTime } from '@/engine/routine/localTime';
import { caughtUp, hasNews, withMark, type Circumstances } from '@/engine/routine/record';
import { isRunOpen } from '@/engine/routine/run';
import { services } from '@/services/chosen';
import { readTimeSettings } from '@/services/clock/timeSettings';
import { query, transaction, type Database } from '@/services/database/connection';
import { readBestStreakBefore, readDays, writeDays } from '@/services/database/routineDays';
import { readMarks } from '@/services/database/routineLogs';
import { readRun, writeRun } from '@/services/database/routineRuns';
import { readSteps, writeSteps } from '@/services/database/routineSteps';
import type { GuidedRun, Routine, StepMark } from '@/types/routine';

import { hasAccess, requireAccess } from '../access';
import { createStore } from '../createStore';
import { useSettings } from '../settings';
import { showRoutine, useRoutine, type SavedRoutine } from './routine';

type Changed = Routine & { run?: GuidedRun | null };
type Change = (routine: SavedRoutine, now: LocalTime, db: Database) => Changed | Promise<Changed>;

interface Saving {
  saved: SavedRoutine | null;
  /** Marks that are on screen while they wait for the database. */
  unsaved: StepMark[];
}

const useSaving = createStore<Saving>({ saved: null, unsaved: [] });

let turnsTaken = 0;

/** A deletion reports late, once the spare copy is renewed, by when a later tick may be saved. */
function update(changes: Partial<Saving>): void {
  const before = useSaving.getState();
  const isStale = (changes.saved?.turn ?? 0) < (before.saved?.turn ?? 0);
  const { saved, unsaved } = { ...before, ...changes, ...(isStale && { saved: before.saved }) };
  useSaving.setState({ saved, unsaved });
  if (saved)
    showRoutine({ ...saved, ...unsaved.reduce<Routine>(withMark, saved) }, unsaved.length > 0);
}

export const localNow = (): LocalTime =>
  localTimeAt(services.clock.now().getTime(), readTimeSettings().timeZone);

function circumstancesAt({ at, timeZone, utcOffset }: LocalTime, lastSeenPro = NaN): Circumstances {
  if (hasAccess('editRoutine')) return { utcOffset, lapse: null };
  const planEnd = Date.parse(useSettings.getState().plan?.endsAt ?? '');
  const endedAt = [planEnd, lastSeenPro].find((time) => time <= at);
  return { utcOffset, lapse: { since: endedAt ? localTimeAt(endedAt, timeZone).date : null } };
}

/** A few indexed reads, however long his history is. */
async function readRoutine(
  db: Database,
  now: LocalTime,
  { lapse }: Circumstances,
): Promise<SavedRoutine> {
  const weekStart = weekStartOf(now.date);
  const [steps, marks, days, earlierBest, run] = await Promise.all([
    readSteps(db),
    readMarks(db, weekStart),
    readDays(db, lapse?.since && lapse.since < weekStart ? lapse.since : weekStart),
    readBestStreakBefore(db, weekStart),
    readRun(db),
  ]);
  const time = { today: now.date, isEvening: isEveningAt(now.time), ...readTimeSettings() };
  return { ...time, steps, marks, days, earlierBest, run, turn: ++turnsTaken };
}

/** A run that is over is deleted, or else unticking one of its steps would reopen it. */
const withoutEndedRun = (routine: SavedRoutine, now: LocalTime): SavedRoutine => ({
  ...routine,
  run: routine.run && isRunOpen(routine, routine.run, now) ? routine.run : null,
});

/** A lapse that the store gives no date for is counted from when he was last seen to have Pro. */
export async function loadRoutine(lastSeenPro?: number): Promise<void> {
  try {
    const now = localNow();
    // Taken before waiting, in which time the store may say that a lapse is over.
    const circumstances = circumstancesAt(now, lastSeenPro);
    const saved = await query(async (db) => {
      const stored = await readRoutine(db, now, circumstances);
      const routine = withoutEndedRun({ ...stored, ...caughtUp(stored, circumstances) }, now);
      // A full disk must not keep him from reading. The next load tries again.
      if (hasNews(stored, routine))
        await writeDays(db, changedDays(stored.days, routine.days)).catch(() => undefined);
      if (routine.run !== stored.run) await writeRun(db, routine.run).catch(() => undefined);
      return routine;
    });
    update({ saved });
  } catch (loadError) {
    useRoutine.setState({ loadError });
  }
}

interface ChangeOptions {
  /** It is taken back if the change fails. */
  shownAtOnce?: StepMark;
  commit?: (write: (db: Database) => Promise<void>) => Promise<void>;
}

/** Every change is one transaction. They run in the order of his taps, each seeing the last. */
export async function changeRoutine(
  change: Change,
  { shownAtOnce, commit = transaction }: ChangeOptions = {},
): Promise<void> {
  requireAccess('editRoutine');
  const now = localNow();
  const circumstances = circumstancesAt(now);
  const others = (): StepMark[] =>
    useSaving.getState().unsaved.filter((mark) => mark !== shownAtOnce);
  if (shownAtOnce) update({ unsaved: [...others(), shownAtOnce] });
  try {
    let saved: SavedRoutine | null = null;
    await commit(async (db) => {
      const stored = await readRoutine(db, now, circumstances);
      const before = { ...stored, ...caughtUp(stored, circumstances) };
      const routine = withoutEndedRun({ ...before, ...(await change(before, now, db)) }, now);
      if (routine.steps !== stored.steps) await writeSteps(db, routine.steps);
      await writeDays(db, changedDays(stored.days, routine.days));
      if (routine.run !== stored.run) await writeRun(db, routine.run);
      saved = routine;
    });
    update({ saved, unsaved: others() });
  } catch (error) {
    update({ unsaved: others() });
    throw error;
  }
}
