import fc from 'fast-check';

import { momentOf } from '@/engine/routine/calendar';
import { planReminders, REMINDER_LIMIT } from '@/engine/routine/reminderPlan';

import { setTimeZone } from '../../support/timeZone';

const step = (title, reminderTime, active = true) => ({
  title,
  reminderTime,
  active,
  timeOfDay: 'morning',
  order: 0,
});
const timeAt = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
const now = new Date(2027, 0, 7, 7, 45);
const plan = (steps, facts = {}) =>
  planReminders({ isOn: true, steps, dailyTime: '08:00', planEndsAt: null, now, ...facts });

test('there is one daily reminder, and one for each time that steps have', () => {
  const steps = [
    step('Wash', '07:30'),
    step('Shave', '07:30'),
    step('Comb', null),
    step('Oil', '21:00'),
    step('Paused', '22:00', false),
  ];
  expect(plan(steps)).toMatchObject([
    { time: '07:30', date: null, body: 'Wash · Shave' },
    { time: '08:00', date: null, title: 'Today’s routine', body: 'Wash · Shave · Comb · 1 more' },
    { time: '21:00', date: null, title: 'Oil' },
  ]);
});

test('a step at the daily time shares its notification', () => {
  expect(plan([step('Wash', '08:00')])).toMatchObject([{ time: '08:00', title: 'Wash' }]);
});

test('nothing is planned when reminders are off or no step is due', () => {
  expect(plan([step('Wash', '07:30')], { isOn: false })).toEqual([]);
  expect(plan([step('Wash', '07:30', false)])).toEqual([]);
});

test('a plan that will end gets dated reminders, from now to its end', () => {
  const planned = plan([step('Wash', '07:30')], { planEndsAt: new Date(2027, 0, 9, 7, 45) });
  expect(planned.map(({ date, time }) => `${date} ${time}`)).toEqual([
    '2027-01-07 08:00',
    '2027-01-08 07:30',
    '2027-01-08 08:00',
    '2027-01-09 07:30',
  ]);
});

test.each([
  ['2027-03-13', 23],
  ['2027-11-06', 25],
])('dated reminders keep their clock time when the night after %s is changed', (date, hours) => {
  setTimeZone('America/New_York');
  const [first, second] = plan([step('Wash', null)], {
    now: momentOf(date),
    planEndsAt: momentOf('2028-01-01'),
  }).map((reminder) => momentOf(reminder.date, reminder.time));
  expect((second - first) / 3_600_000).toBe(hours);
});

test('with 100 different times, each step is still reminded, and never late', () => {
  const steps = Array.from({ length: 100 }, (_, index) =>
    step(`<${index}>`, timeAt(360 + 10 * index)),
  );
  const planned = plan(steps);
  expect(planned).toHaveLength(REMINDER_LIMIT);
  for (const [index, { title, reminderTime }] of steps.entries()) {
    const { time } = planned.find((reminder) => (reminder.title + reminder.body).includes(title));
    expect([reminderTime, steps[index - 1]?.reminderTime]).toContain(time);
  }
});

test('any plan fits the limit, has no twins, and lies between now and its end', () => {
  const anySteps = fc.array(
    fc.nat(1439).map((minute) => step('Step', timeAt(minute))),
    { maxLength: 100, size: 'max' },
  );
  const anyEnd = fc.option(
    fc.integer({ min: -48, max: 9000 }).map((hours) => new Date(+now + hours * 3_600_000)),
  );
  const holds = (steps, planEndsAt) => {
    const planned = plan(steps, { planEndsAt });
    const isInTime = ({ date, time }) =>
      planEndsAt ? momentOf(date, time) > now && momentOf(date, time) < planEndsAt : !date;
    expect(planned.length).toBeLessThanOrEqual(REMINDER_LIMIT);
    expect(new Set(planned.map(({ id }) => id)).size).toBe(planned.length);
    expect(planned.every(isInTime)).toBe(true);
  };
  fc.assert(fc.property(anySteps, anyEnd, holds), { seed: 5, numRuns: 100 });
});
