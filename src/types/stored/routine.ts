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

export const SHORTEST_INTERVAL = 2;
export const LONGEST_INTERVAL = 90;

const weekday = v.pipe(wholeNumber, v.maxValue(6));

const stepCount = v.pipe(wholeNumber, v.maxValue(10_000));

const schedule = v.variant('kind', [
  v.object({ kind: v.literal('daily') }),
  /** Sunday is 0. */
  v.object({ kind: v.literal('weekdays'), weekdays: v.pipe(v.array(weekday), v.minLength(1)) }),
  /** Counted from when the step was last done. */
  v.object({
    kind: v.literal('interval'),
    days: v.pipe(wholeNumber, v.minValue(SHORTEST_INTERVAL), v.maxValue(LONGEST_INTERVAL)),
  }),
]);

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
    schedule: v.optional(schedule, { kind: 'daily' }),
  },
} satisfies Table;

export const routineLogsTable = {
  name: 'routineLogs',
  columns: {
    id,
    stepId: id,
    date: dateKey,
    done: v.boolean(),
    skipped: v.optional(v.boolean(), false),
  },
} satisfies Table;

export const routineDaysTable = {
  name: 'routineDays',
  noun: ['day of routine history', 'days of routine history'],
  orderBy: 'date',
  columns: {
    date: dateKey,
    done: stepCount,
    /** The steps due, less the skipped ones. */
    total: stepCount,
    /** The streak if nothing more is done on this day. */
    streak: wholeNumber,
    /** Null for a day from format 1, which kept only the count. */
    dueIds: v.optional(v.nullable(v.array(id)), null),
    /** Why it ends no streak if unfinished. With "edit", nothing was due until he changed a step. */
    excuse: v.optional(v.nullable(v.picklist(['lapse', 'travel', 'edit'])), null),
    /** Minutes ahead of UTC. Null for a day that was filled in afterward. */
    utcOffset: v.optional(v.nullable(v.pipe(v.number(), v.integer())), null),
  },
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
  linkedSettings: ['remindersEnabled', 'remindersOffReason'],
} satisfies StoredFeature;
