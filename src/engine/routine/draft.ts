import type { ClockTime, RoutineStep, TimeOfDay } from '@/types/routine';

import { formatTime, parseTime } from './clockTime';

/** A step as it stands in the editor, with its title and time as typed. */
export interface StepDraft {
  title: string;
  timeOfDay: TimeOfDay;
  time: string;
  active: boolean;
}

export function draftOf(step: RoutineStep | undefined, uses24Hours: boolean): StepDraft {
  if (!step) return { title: '', timeOfDay: 'morning', time: '', active: true };
  const { title, timeOfDay, reminderTime, active } = step;
  const time = reminderTime ? formatTime(reminderTime, uses24Hours) : '';
  return { title, timeOfDay, time, active };
}

/** On a 12-hour phone, "9:30" for an evening step is 9:30 PM. */
export const draftTime = ({ time, timeOfDay }: StepDraft, uses24Hours: boolean): ClockTime | null =>
  parseTime(time, timeOfDay === 'evening' && !uses24Hours);
