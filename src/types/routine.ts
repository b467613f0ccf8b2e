export type TimeOfDay = 'morning' | 'evening' | 'any';

/** A local calendar date, as YYYY-MM-DD. */
export type DateKey = string;
/** A local time on the 24-hour clock, as HH:mm. */
export type ClockTime = string;

export interface StepDetails {
  title: string;
  timeOfDay: TimeOfDay;
  reminderTime: ClockTime | null;
}

export interface RoutineStep extends StepDetails {
  id: string;
  order: number;
  /** False while paused. A paused step is not due and has no reminder. */
  active: boolean;
}

export interface RoutineLog {
  id: string;
  stepId: string;
  date: DateKey;
  done: boolean;
}

export interface DayCount {
  date: DateKey;
  done: number;
  total: number;
}

export interface RoutineDay extends DayCount {
  /** How many complete days in a row end with this one. Zero if it is not complete. */
  streak: number;
}

export interface GuidedRun {
  startedAt: string;
  /** The day it began, which its ticks count for even after midnight. */
  date: DateKey;
  stepIds: string[];
  skippedIds: string[];
  doneIds: string[];
}

export interface Routine {
  today: DateKey;
  /** Paused steps included, in his order. */
  steps: RoutineStep[];
  /** The steps ticked today. */
  doneIds: string[];
  /** The seven days that end today. */
  week: RoutineDay[];
  streak: { current: number; best: number };
  /** Steps done over steps due in those seven days, from 0 to 1. */
  completionRate7d: number;
  /** Null once it is finished, ended or out of time. */
  run: GuidedRun | null;
}

export interface RoutineSettings {
  remindersEnabled: boolean;
  /** Why they are off: he chose that, or the system denied permission. Null before he is asked. */
  remindersOffReason: 'chosen' | 'denied' | null;
  dailyReminderTime: ClockTime;
}

export const defaultRoutineSettings: RoutineSettings = {
  remindersEnabled: false,
  remindersOffReason: null,
  dailyReminderTime: '08:00',
};

export interface PlannedReminder {
  id: string;
  title: string;
  body: string;
  time: ClockTime;
  /** Null for one that repeats every day. */
  date: DateKey | null;
}
