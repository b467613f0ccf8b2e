import {
  clockTime,
  dateKey,
  id,
  moment,
  wholeNumber,
  type StoredFeature,
  type Table,
} from './declare';
import * as v from './valibot';

export const routineStepsTable = {
  name: 'routineSteps',
  noun: ['routine step', 'routine steps'],
  columns: {
    id,
    title: v.string(),
    timeOfDay: v.picklist(['morning', 'evening', 'any']),
    order: wholeNumber,
    reminderTime: v.nullable(clockTime),
    /** False while paused. A paused step is not due and has no reminder. */
    active: v.boolean(),
  },
} satisfies Table;

export const routineLogsTable = {
  name: 'routineLogs',
  columns: { id, stepId: id, date: dateKey, done: v.boolean() },
} satisfies Table;

export const routineDaysTable = {
  name: 'routineDays',
  noun: ['day of routine history', 'days of routine history'],
  orderBy: 'date',
  columns: { date: dateKey, done: wholeNumber, total: wholeNumber, streak: wholeNumber },
} satisfies Table;

export const routineRunsTable = {
  name: 'routineRuns',
  columns: { startedAt: moment, date: dateKey, stepIds: v.array(id), skippedIds: v.array(id) },
} satisfies Table;

export const storedRoutine = {
  tables: [routineStepsTable, routineLogsTable, routineDaysTable, routineRunsTable],
  importedSettings: {
    remindersEnabled: v.boolean(),
    /** Why they are off: he chose that, or the system denied permission. Null before he is asked. */
    remindersOffReason: v.nullable(v.picklist(['chosen', 'denied'])),
    dailyReminderTime: clockTime,
  },
} satisfies StoredFeature;
