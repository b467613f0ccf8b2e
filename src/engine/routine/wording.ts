import { format } from 'date-fns/format';

import type { Agenda, Count, DateKey, RoutineDay, Schedule } from '@/types/routine';

import { daysBetween, momentOf } from './calendar';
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

export function describeCount({ done, total, dueIds }: Count & Pick<RoutineDay, 'dueIds'>): string {
  if (total > 0) return `${done} of ${total} done`;
  return dueIds?.length ? 'skipped' : 'nothing due';
}

export function describeDay(day: RoutineDay): string {
  const excuse = isComplete(day) ? null : day.excuse;
  const note = excuse === 'lapse' ? ', without Pro' : excuse === 'travel' ? ', traveling' : '';
  return `${dayName(day.date)}: ${describeCount(day)}${note}`;
}

/** The headline of a day that has no step left to do. */
export function describeSettled(agenda: Agenda): string {
  if (agenda.total > 0) return 'All done';
  return agenda.dueIds.length > 0 ? 'Skipped' : 'Nothing due';
}

export const describeSettledToday = (agenda: Agenda): string =>
  `${describeSettled(agenda)} ${agenda.dueIds.length > 0 ? 'for today' : 'today'}`;

export const countDays = (days: number): string => (days === 1 ? '1 day' : `${days} days`);
