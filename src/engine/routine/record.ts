import type { DateKey, Routine, RoutineDay, RoutineStep, StepMark } from '@/types/routine';

import { agendaOn, countOf } from './agenda';
import { datesOf, daysBetween, shiftDate } from './calendar';
import { blankDay, dayOn, endsStreak, fillDays, weekStartOf, withDays } from './days';
import { isScheduled, markOf } from './schedule';

/** A clock that is set years ahead must not fill the database. */
const LONGEST_GAP = 366;
/** A flight this far east, in minutes of time zone, can swallow a whole date. */
const LONG_HAUL = 10 * 60;

const changeDays = (routine: Routine, changed: RoutineDay[]): Routine => ({
  ...routine,
  days: withDays(routine.days, changed),
});

function dayWithDue({ days, marks }: Routine, date: DateKey, dueIds: string[]): RoutineDay {
  return { ...dayOn(days, date), dueIds, ...countOf(dueIds, date, marks) };
}

/** The days between two dates, on which he changed nothing, as the schedules had them. */
export function daysAway(
  routine: Omit<Routine, 'today'>,
  after: DateKey,
  before: DateKey,
): RoutineDay[] {
  const count = Math.min(daysBetween(after, before) - 1, LONGEST_GAP);
  return datesOf(shiftDate(before, -count), shiftDate(before, -1)).map((date) => {
    const { dueIds, done, total } = agendaOn({ ...routine, today: date }, date);
    return { ...blankDay(date), dueIds, done, total };
  });
}

/** Brings today in line with the steps, unless it is finished. */
function replanToday(routine: Routine): Routine {
  const stored = routine.days.find(({ date }) => date === routine.today);
  const { dueIds, done, total } = agendaOn(routine, routine.today);
  const day = { ...(stored ?? blankDay(routine.today)), dueIds, done, total };
  if (stored?.total === 0 && total > 0) day.excuse ??= 'edit';
  return JSON.stringify(day) === JSON.stringify(stored) ? routine : changeDays(routine, [day]);
}

export interface Circumstances {
  /** Minutes ahead of UTC. */
  utcOffset: number;
  /** Null while he has Pro. `since` is null when the store gave no date. */
  lapse: { since: DateKey | null } | null;
}

const missedBetween = ({ days }: Routine, first: DateKey, last: DateKey): RoutineDay[] =>
  days.filter((day) => day.date >= first && day.date <= last && endsStreak(day));

/** The last day, up to a date, whose time zone is known. */
const lastPlaced = ({ days }: Routine, upTo: DateKey): RoutineDay | undefined =>
  days.findLast(({ date, utcOffset }) => date <= upTo && utcOffset !== null);

/** The first day that he missed after he was last seen, or else the one that he left on. */
function dayInTheAir(routine: Routine, utcOffset: number): RoutineDay[] {
  const yesterday = shiftDate(routine.today, -1);
  const left = lastPlaced(routine, yesterday);
  if (!left || utcOffset - (left.utcOffset ?? 0) < LONG_HAUL) return [];
  if (routine.days.some(({ date, excuse }) => date >= left.date && excuse === 'travel')) return [];
  const missed = missedBetween(routine, left.date, yesterday);
  const lost = missed.find(({ date }) => date > left.date) ?? missed[0];
  return lost ? [{ ...lost, excuse: 'travel' }] : [];
}

/** Adds the days that have begun since the last stored one, today included. */
export function caughtUp(stored: Routine, { utcOffset, lapse }: Circumstances): Routine {
  const { days, today } = stored;
  const last = days.findLast(({ date }) => date <= today);
  const week = last ? fillDays(days, weekStartOf(today), last.date) : [];
  const unrecorded = week.filter((day) => day.dueIds === null);
  const away = last ? daysAway(stored, last.date, today) : [];
  const routine = replanToday(changeDays(stored, [...unrecorded, ...away]));
  const lapsed = lapse ? missedBetween(routine, lapse.since ?? last?.date ?? today, today) : [];
  const excused = changeDays(routine, [
    ...dayInTheAir(routine, utcOffset),
    ...lapsed.map((day) => ({ ...day, excuse: 'lapse' as const })),
  ]);
  const day = dayOn(excused.days, today);
  return day.utcOffset === utcOffset ? excused : changeDays(excused, [{ ...day, utcOffset }]);
}

/** Whether catching up found a lapse or a flight, of which a later launch would find no trace. */
export function hasNews(stored: Routine, routine: Routine): boolean {
  const excuses = ({ days }: Routine): number => days.filter((day) => day.excuse).length;
  const [before, now] = [stored, routine].map((one) => lastPlaced(one, one.today)?.utcOffset);
  const hasFlown = before !== undefined && before !== now;
  return hasFlown || excuses(routine) > excuses(stored);
}

/**
 * Takes steps off the stored days after a date, where a change has unscheduled them. A corrected
 * shave on Monday was not overdue on Tuesday, and after a flight west, tomorrow may be stored.
 */
function releaseLaterDays(before: Routine, routine: Routine, after: DateKey): Routine {
  const scheduledIds = ({ steps, marks }: Routine, date: DateKey): string[] =>
    steps.filter((step) => isScheduled(step, date, marks)).map(({ id }) => id);
  const released = routine.days.flatMap((day) => {
    const { date } = day;
    if (date <= after || !day.dueIds || day.done === day.total) return [];
    const [was, is] = [scheduledIds(before, date), scheduledIds(routine, date)];
    const dueIds = day.dueIds.filter(
      (id) => is.includes(id) || !was.includes(id) || markOf(routine.marks, id, date),
    );
    if (dueIds.length === day.dueIds.length) return [];
    return dayWithDue(routine, date, dueIds);
  });
  return changeDays(routine, released);
}

export function withSteps(routine: Routine, steps: RoutineStep[]): Routine {
  return replanToday(releaseLaterDays(routine, { ...routine, steps }, routine.today));
}

/** A mark on a step that is not due moves its next day, and leaves the day's count alone. */
export function withMark(routine: Routine, { stepId, date, mark }: StepMark): Routine {
  const marks = { ...routine.marks, [stepId]: { ...routine.marks[stepId], [date]: mark } };
  const { dueIds } = agendaOn(routine, date);
  const marked = { ...routine, marks };
  const counted = changeDays(marked, dueIds.length > 0 ? [dayWithDue(marked, date, dueIds)] : []);
  return replanToday(releaseLaterDays(routine, counted, date));
}

/** For Undo alone: a day that was finished only by deleting a step is open again. */
export function withDueAgain(routine: Routine, stepId: string, date: DateKey): Routine {
  const dueIds = new Set([...agendaOn(routine, date).dueIds, stepId]);
  return changeDays(routine, [dayWithDue(routine, date, [...dueIds])]);
}
