export const step = (title, more = {}) => ({
  id: title,
  title,
  order: 0,
  timeOfDay: 'morning',
  reminderTime: null,
  active: true,
  ...more,
});

export const routineOf = (steps, doneIds = []) => ({
  today: '2027-01-07',
  steps,
  doneIds,
  streak: { current: 1 },
  uses24Hours: false,
});

export const runOver = (steps) => ({
  startedAt: '2027-01-07T07:00:00.000Z',
  date: '2027-01-07',
  stepIds: steps.map(({ id }) => id),
  skippedIds: [],
  doneIds: [],
});
