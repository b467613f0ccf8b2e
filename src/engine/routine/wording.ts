import { format } from 'date-fns/format';

import type { Agenda, Count, DateKey, RoutineDay, RoutineStep, Schedule } from '@/types/routine';

import { daysBetween, momentOf } from './calendar';
import { formatTime } from './clockTime';
import { isComplete } from './days';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const NAMED_WEEKS: Partial<Record<string, string>> = {
  'Sun, Mon, Tue, Wed, Thu, Fri, Sat': 'Every day',
  'Mon, Tue, Wed, Thu, Fri': 'Weekdays',
  'Sun, Sat': 'Weekends',
};

export const dayName = (date: DateKey): string => format(momentOf(date), 'EEEE, MMMM d');
export const weekdayName = (date: DateKey): string => format(momentOf(date), 'EEEE');
export const monthAndDay = (date: DateKey): string => format(momentOf(date), 'MMM d');

/** "tomorrow", "Saturday" or "Jan 21", to follow a word such as "Due". */
export function nameLaterDay(date: DateKey, today: DateKey): string {
  const days = daysBetween(today, date);
  if (days === 1) return 'tomorrow';
  return days < 7 ? weekdayName(date) : monthAndDay(date);
}

export function describeSchedule(schedule: Schedule): string {
  if (schedule.kind === 'daily') return 'Every day';
  if (schedule.kind === 'interval') return `Every ${schedule.days} days`;
  const names = WEEKDAY_NAMES.filter((_, weekday) => schedule.weekdays.includes(weekday));
  const list = names.map((name) => name.slice(0, 3)).join(', ');
  return names.length === 1 ? `${names[0]}s` : (NAMED_WEEKS[list] ?? list);
}

/** A step's time and its schedule, leaving out what goes without saying. */
export function describeTiming(
  { reminderTime, schedule }: RoutineStep,
  uses24Hours: boolean,
): string {
  const time = reminderTime ? [formatTime(reminderTime, uses24Hours)] : [];
  return time.concat(schedule.kind === 'daily' ? [] : describeSchedule(schedule)).join(' · ');
}

export function describeCount({ done, total, dueIds }: Count & Pick<RoutineDay, 'dueIds'>): string {
  if (total > 0) return `${done} of ${total} done`;
  return dueIds?.length ? 'skipped' : 'nothing due';
}

export function describeDay(day: RoutineDay): string {
  const excuse = isComplete(day) ? null : day.excuse;
  const note = excuse === 'lapse' ? ', without Pro' : excuse === 'travel' ? ', traveling' : '';
  return `${dayName(day.date)}: ${describeCount(day)}${note}`;
}

/** What a day means for the streak. Each fits one line, so that nothing shifts as he ticks. */
export function describeOutcome(day: RoutineDay): string {
  if (isComplete(day)) return 'All done. It counts in your streak.';
  if (day.excuse === 'lapse') return 'A day without Pro ends no streak.';
  if (day.excuse === 'travel') return 'A day lost to travel ends no streak.';
  if (day.total === 0) return 'A day off leaves your streak as it is.';
  return `${describeCount(day)}. Check or skip the rest.`;
}

/** The headline of a day that has no step left to do. */
export function describeSettled(agenda: Agenda): string {
  if (agenda.total > 0) return 'All done';
  return agenda.dueIds.length > 0 ? 'Skipped' : 'Nothing due';
}

export const describeSettledToday = (agenda: Agenda): string =>
  `${describeSettled(agenda)} ${agenda.dueIds.length > 0 ? 'for today' : 'today'}`;
