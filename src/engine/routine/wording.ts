import { format } from 'date-fns/format';

import type { DateKey, RoutineDay } from '@/types/routine';

import { momentOf } from './calendar';

export const dayName = (date: DateKey): string => format(momentOf(date), 'EEEE, MMMM d');
export const monthAndDay = (date: DateKey): string => format(momentOf(date), 'MMM d');

export const describeCount = ({ done, total }: Pick<RoutineDay, 'done' | 'total'>): string =>
  total === 0 ? 'no steps' : `${done} of ${total} done`;

export const describeDay = (day: RoutineDay): string =>
  `${dayName(day.date)}: ${describeCount(day)}`;

export const describeStreak = (days: number): string =>
  days === 0 ? 'Finish today to start a streak' : `${days}-day streak`;

export const countDays = (days: number): string => (days === 1 ? '1 day' : `${days} days`);
