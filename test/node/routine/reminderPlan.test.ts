import fc from 'fast-check';

import { datesOf } from '@/engine/routine/calendar';
import { localTimeAt } from '@/engine/routine/localTime';
import { OPEN_THE_APP, planReminders, REMINDER_LIMIT } from '@/engine/routine/reminderPlan';

import { every, marked, on, routineOf, step, TODAY } from '../../support/routines';

const HOUR = 3_600_000;
const timed = (title, reminderTime, more) => step(title, { reminderTime, ...more });
const timeAt = (minute) => new Date(minute * 60_000).toISOString().slice(11, 16);
const now = localTimeAt(Date.parse(`${TODAY}T07:45Z`), 'UTC');
const USUAL = { isOn: true, dailyTime: '08:00', others: [], planEndsAt: null, now };
const NEXT_CUT = { id: 'cut', title: 'Cut', body: 'Book it', opens: '/cut', date: '2027-03-01' };

const planFor = (routine, facts) => planReminders({ ...USUAL, routine, ...facts });
const plan = (steps, facts) => planFor(routineOf(steps), facts).reminders;
const whenOf = ({ date, time }) => `${date} ${time}`;

test('there is one daily reminder, and one for each time that steps have', () => {
  const steps = [
    timed('Wash', '07:30'),
    timed('Shave', '07:30'),
    step('Comb'),
    timed('Oil', '21:00'),
    timed('Paused', '22:00', { active: false }),
  ];
  expect(plan(steps)).toMatchObject([
    { time: '08:00', date: null, title: 'Today’s routine' },
    { time: '21:00', date: null, title: 'Oil' },
    { time: '07:30', date: null, body: 'Wash · Shave' },
  ]);
});

test('a step at the daily time shares its notification, which stops naming it once it is done', () => {
  const routine = routineOf([timed('Wash', '08:00')]);
  expect(planFor(routine).reminders).toMatchObject([{ date: null, title: 'Wash' }]);
  expect(planFor(marked(routine, 'Wash')).reminders).toMatchObject([
    { date: null, title: 'Today’s routine' },
  ]);
});

test('nothing is planned when reminders are off or every step is paused', () => {
  expect(plan([timed('Wash', '07:30')], { isOn: false, others: [NEXT_CUT] })).toEqual([]);
  expect(plan([timed('Wash', '07:30', { active: false })])).toEqual([]);
});

test('a step at 00:30 is reminded in the night of its own day', () => {
  const [, night] = plan([timed('Oil', '00:30', { timeOfDay: 'evening', schedule: on(4) })]);
  expect(new Date(night.at)).toEqual(new Date('2027-01-08T00:30Z'));
});

test('a plan that will end gets dated reminders, from now to its end', () => {
  const planned = plan([timed('Wash', '07:30')], { planEndsAt: new Date('2027-01-09T07:45Z') });
  expect(planned.map(whenOf)).toEqual([
    '2027-01-07 08:00',
    '2027-01-08 07:30',
    '2027-01-08 08:00',
    '2027-01-09 07:30',
  ]);
});

test.each([
  ['a month left, every day has one to the end', '2027-02-07T07:00Z', '2027-02-06', false],
  ['a year left, the last asks him to open the app', '2028-01-07T07:00Z', '2027-02-08', true],
])('with five times a day and %s', (_, end, lastDate, asks) => {
  const steps = ['07:30', '12:00', '18:00', '21:00'].map((time) => timed(time, time));
  const planned = plan(steps, { planEndsAt: new Date(end) });
  expect([...new Set(planned.map(({ date }) => date))]).toEqual(datesOf(TODAY, lastDate));
  expect(planned.filter(({ date }) => date === '2027-01-13')).toHaveLength(5);
  expect(planned.filter(({ body }) => body.includes(OPEN_THE_APP))).toEqual(
    asks ? [planned.at(-1)] : [],
  );
});

test('a reminder whose time has just passed is still wanted, until its step is done', () => {
  const routine = routineOf([timed('Wash', '07:30')]);
  expect(planFor(routine).lateIds).toEqual([`${TODAY} 07:30`, 'daily 07:30']);
  expect(planFor(marked(routine, 'Wash')).lateIds).toEqual([]);
});

test('with 100 different times, each step is still reminded, and never late', () => {
  const steps = Array.from({ length: 100 }, (_, index) =>
    timed(`<${index}>`, timeAt(360 + 10 * index)),
  );
  const planned = plan(steps);
  expect(planned).toHaveLength(REMINDER_LIMIT);
  for (const [index, { title, reminderTime }] of steps.entries()) {
    const { time } = planned.find((reminder) => (reminder.title + reminder.body).includes(title));
    expect([reminderTime, steps[index - 1]?.reminderTime]).toContain(time);
  }
});

test('any plan fits the limit, keeps the next cut, and lies between now and its end', () => {
  const anyStep = fc.record({
    reminderTime: fc.nat(1439).map(timeAt),
    schedule: fc.constantFrom({ kind: 'daily' }, on(1, 5), every(3)),
  });
  const anyEnd = fc.option(
    fc.integer({ min: -48, max: 9000 }).map((hours) => new Date(now.at + hours * HOUR)),
    { freq: 2 },
  );
  const holds = (steps, planEndsAt) => {
    const named = steps.map((details, place) => step(`step ${place}`, details));
    const planned = plan(named, { planEndsAt, others: [NEXT_CUT] });
    const end = planEndsAt ?? Infinity;
    expect(planned.length).toBeLessThanOrEqual(REMINDER_LIMIT);
    expect(new Set(planned.map(({ id }) => id)).size).toBe(planned.length);
    expect(planned.every(({ at }) => at > now.at && at < end)).toBe(true);
    expect(planned.some(({ date }) => !date)).toBe(!planEndsAt && steps.length > 0);
    expect(planned.some(({ id }) => id === 'cut')).toBe(Date.parse('2027-03-01T08:00Z') < end);
  };
  const anySteps = fc.array(anyStep, { maxLength: 100, size: 'max' });
  fc.assert(fc.property(anySteps, anyEnd, holds), { seed: 5, numRuns: 40 });
});
