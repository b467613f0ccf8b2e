import { caughtUp, withMark } from '@/engine/routine/record';

/** A Thursday. */
export const TODAY = '2027-01-07';

export const every = (days) => ({ kind: 'interval', days });
export const on = (...weekdays) => ({ kind: 'weekdays', weekdays });

export const step = (title, more = {}) => ({
  id: title,
  title,
  order: 0,
  timeOfDay: 'morning',
  reminderTime: null,
  schedule: { kind: 'daily' },
  active: true,
  ...more,
});

export const marked = (routine, stepId, mark = 'done', date = routine.today) =>
  withMark(routine, { stepId, date, mark });

export const openedOn = (routine, today, circumstances = {}) =>
  caughtUp({ ...routine, today }, { utcOffset: 0, lapse: null, ...circumstances });

/** A routine that begins today, with these steps ticked. */
export function routineOf(steps, doneIds = []) {
  const blank = { steps, marks: {}, days: [], uses24Hours: false, timeZone: 'UTC' };
  return doneIds.reduce((routine, id) => marked(routine, id), openedOn(blank, TODAY));
}

export const runOver = (steps) => ({
  startedAt: `${TODAY}T07:00:00.000Z`,
  date: TODAY,
  stepIds: steps.map(({ id }) => id),
  passedIds: [],
});
