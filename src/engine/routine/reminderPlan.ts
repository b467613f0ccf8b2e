import { millisecondsInHour } from 'date-fns/constants';

import type {
  ClockTime,
  DatedReminder,
  DateKey,
  PlannedReminder,
  ReminderPlan,
  Routine,
} from '@/types/routine';

import { activeSteps, agendaOn } from './agenda';
import { shiftDate } from './calendar';
import { instantOf, localTimeAt, wallClockOf, type LocalTime } from './localTime';
import { overviewOf, slotsOf, STANDING_WORDS, wordsFor, type Slot } from './reminderSlots';

/** iOS keeps 64 and silently drops the rest. */
export const REMINDER_LIMIT = 60;
export const OPEN_THE_APP = 'Open Chairnote to keep your reminders coming.';
/** iOS rejects a moment that has passed by the time it is scheduled. */
const LEAD_MS = 5000;
/** How long a dozing Android phone may sit on a reminder. */
const LATE_MS = 3 * millisecondsInHour;
/** When the limit cannot hold every reminder, this many days get theirs, and the rest one each. */
const FULL_DAYS = 7;
const opens = '/routine';

export interface ReminderFacts {
  /** Reminders are switched on, and his plan includes them. */
  isOn: boolean;
  routine: Routine;
  dailyTime: ClockTime;
  others: readonly DatedReminder[];
  planEndsAt: Date | null;
  now: LocalTime;
}

type Dated = DatedReminder & { time: ClockTime };

/** The wall clock at the moments that bound a plan. */
interface Span {
  late: string;
  soonest: string;
  end: string | null;
}

const whenOf = ({ date, time }: Dated): string => wallClockOf(date, time);

function spanOf({ now, planEndsAt }: ReminderFacts): Span {
  const wallClockAt = (at: number): string => {
    const { date, time } = localTimeAt(at, now.timeZone);
    return wallClockOf(date, time);
  };
  return {
    late: wallClockAt(now.at - LATE_MS),
    soonest: wallClockAt(now.at + LEAD_MS),
    end: planEndsAt && wallClockAt(planEndsAt.getTime()),
  };
}

/** A day's reminders, for the steps that are due on it and not yet marked. */
function remindersOn(routine: Routine, slots: readonly Slot[], date: DateKey): Dated[] {
  const { left } = agendaOn(routine, date);
  return slots.flatMap(({ time, steps, isDaily }) => {
    const own = wordsFor(steps.filter((step) => left.includes(step)));
    const words = own ?? (isDaily ? overviewOf(left) : null);
    return words ? { ...words, id: `${date} ${time}`, opens, date, time } : [];
  });
}

/** The daily time always repeats. A step's time does while every day to come wants it. */
function asRepeating(slot: Slot, facts: ReminderFacts, span: Span): PlannedReminder | null {
  const { routine, now } = facts;
  const { time, steps } = slot;
  const next = shiftDate(now.date, wallClockOf(now.date, time) > span.soonest ? 0 : 1);
  const isAlwaysWanted = steps.every(
    (step) => step.schedule.kind === 'daily' && agendaOn(routine, next).left.includes(step),
  );
  const words = (isAlwaysWanted && wordsFor(steps)) || (slot.isDaily && STANDING_WORDS);
  if (!words) return null;
  const at = instantOf(next, time, now.timeZone);
  return { ...words, id: `daily ${time}`, opens, date: null, time, at };
}

/** Each day's reminders from now on, until the plan ends or there are more days than could fit. */
function daysAhead(routine: Routine, slots: readonly Slot[], { soonest, end }: Span): Dated[][] {
  const days: Dated[][] = [];
  const hasMore = (date: DateKey): boolean =>
    slots.length > 0 && days.length <= REMINDER_LIMIT && (!end || date < end);
  for (let date = routine.today; hasMore(date); date = shiftDate(date, 1)) {
    const wanted = remindersOn(routine, slots, date).filter(
      (reminder) => whenOf(reminder) > soonest && (!end || whenOf(reminder) < end),
    );
    if (wanted.length > 0) days.push(wanted);
  }
  return days;
}

/** As many as there is room for. If they stop short, the last one asks him to open the app. */
function fitDated(facts: ReminderFacts, slots: Slot[], span: Span, room: number): Dated[] {
  const days = daysAhead(facts.routine, slots, span);
  const dailyTime = slots.find((slot) => slot.isDaily)?.time;
  const all = days.flat();
  const byNeed = new Set([
    ...days.slice(0, FULL_DAYS).flat(),
    ...all.filter(({ time }) => time === dailyTime),
    ...all,
  ]);
  const chosen = new Set([...byNeed].slice(0, room));
  const kept = all.filter((reminder) => chosen.has(reminder));
  const last = kept.at(-1);
  if (!last || last.date === all.at(-1)?.date) return kept;
  return [...kept.slice(0, -1), { ...last, body: `${last.body}\n${OPEN_THE_APP}` }];
}

/**
 * Everything that should be scheduled. While a plan is known to end it is all dated, so that it
 * stops with the plan even if the app is never opened again.
 */
export function planReminders(facts: ReminderFacts): ReminderPlan {
  if (!facts.isOn) return { reminders: [], lateIds: [] };
  const { routine, dailyTime, now } = facts;
  const span = spanOf(facts);
  const others = facts.others
    .map((other) => ({ ...other, time: dailyTime }))
    .filter((other) => !span.end || whenOf(other) < span.end);
  const coming = others
    .filter((other) => whenOf(other) > span.soonest)
    .slice(0, REMINDER_LIMIT / 2);

  const steps = activeSteps(routine.steps);
  const slots = steps.length > 0 ? slotsOf(steps, dailyTime, REMINDER_LIMIT - coming.length) : [];
  const repeating = span.end ? [] : slots.flatMap((slot) => asRepeating(slot, facts, span) ?? []);
  const changing = slots.filter(({ time }) => !repeating.some((other) => other.time === time));
  const room = REMINDER_LIMIT - coming.length - repeating.length;
  const dated = [...coming, ...fitDated(facts, changing, span, room)].map((reminder) => ({
    ...reminder,
    at: instantOf(reminder.date, reminder.time, now.timeZone),
  }));

  const late = [...others, ...remindersOn(routine, slots, routine.today)].filter(
    (reminder) => whenOf(reminder) > span.late && whenOf(reminder) <= span.soonest,
  );
  const lateRepeating = repeating.filter(({ time }) => late.some((other) => other.time === time));
  return {
    reminders: [...repeating, ...dated.filter(({ at }) => at > now.at)].sort((a, b) => a.at - b.at),
    lateIds: [...late, ...lateRepeating].map(({ id }) => id),
  };
}
