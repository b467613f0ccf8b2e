import type { RowOf, SettingsOf } from './stored/declare';
import type { routineDaysTable, routineStepsTable, storedRoutine } from './stored/routine';

/** A date, as YYYY-MM-DD. A routine day runs from 4:00 to 4:00, and has the date of its start. */
export type DateKey = string;
/** A local time on the 24-hour clock, as HH:mm. */
export type ClockTime = string;

export type RoutineStep = RowOf<typeof routineStepsTable>;
export type RoutineDay = RowOf<typeof routineDaysTable>;
export type RoutineSettings = SettingsOf<typeof storedRoutine>;

export type TimeOfDay = RoutineStep['timeOfDay'];
export type Schedule = RoutineStep['schedule'];
export type Count = Pick<RoutineDay, 'done' | 'total'>;

export interface StepDetails {
  title: string;
  timeOfDay: TimeOfDay;
  reminderTime: ClockTime | null;
  /** Every day, when left out. */
  schedule?: Schedule;
}

export type Mark = 'done' | 'skipped';

export interface StepMark {
  stepId: string;
  date: DateKey;
  /** Null takes a mark back. */
  mark: Mark | null;
}

export type Marks = Partial<Record<string, Partial<Record<DateKey, Mark | null>>>>;

/** All that the rules need to know. */
export interface Routine {
  today: DateKey;
  /** Paused steps included, in his order. */
  steps: RoutineStep[];
  /** The last week's marks by step and date, and each step's last tick before them. */
  marks: Marks;
  /** Oldest first, from the last day stored before this week. */
  days: RoutineDay[];
}

/** What is due on one date, and how far he is with it. */
export interface Agenda extends Count {
  date: DateKey;
  /** On a finished or past day, some of these may have been deleted since. */
  dueIds: string[];
  /** The due steps that still exist, as a day meets them. */
  steps: RoutineStep[];
  /** Those of them that are neither done nor skipped. */
  left: RoutineStep[];
}

export interface GuidedRun {
  startedAt: string;
  /** The day it began, which its ticks count for even after the day turns. */
  date: DateKey;
  stepIds: string[];
  /** The steps that he left for later. They are still due. */
  passedIds: string[];
}

export const defaultRoutineSettings: RoutineSettings = {
  remindersEnabled: false,
  remindersOffReason: null,
  dailyReminderTime: '08:00',
};

interface ReminderContent {
  id: string;
  title: string;
  body: string;
  /** The path that a tap opens. */
  opens: string;
}

/** A reminder from outside the routine. It comes on its date, at the daily time in Settings. */
export interface DatedReminder extends ReminderContent {
  date: DateKey;
}

export interface PlannedReminder extends ReminderContent {
  time: ClockTime;
  /** Null for one that repeats every day. */
  date: DateKey | null;
  /** When it next comes, in milliseconds since 1970. */
  at: number;
}

export interface ReminderPlan {
  /** Soonest first. */
  reminders: PlannedReminder[];
  /** Still wanted, though their time has just passed. Android may be about to deliver them. */
  lateIds: string[];
}
