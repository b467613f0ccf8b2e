import { agendaOn, upcomingSteps } from '@/engine/routine/agenda';
import { datesOf, shiftDate } from '@/engine/routine/calendar';
import { completionRate, currentStreak, fillDays, weekStartOf } from '@/engine/routine/days';
import { withSteps } from '@/engine/routine/record';

import { every, marked, on, openedOn, routineOf, step, TODAY } from '../../support/routines';

const day = (count) => shiftDate(TODAY, count);
const weekOf = ({ days, today }) => fillDays(days, weekStartOf(today), today);
const streakOf = (routine) => currentStreak(weekOf(routine));
const dueDays = (routine, id) =>
  datesOf(TODAY, day(7)).flatMap((date, count) =>
    agendaOn(routine, date).dueIds.includes(id) ? count : [],
  );

test('a step is due on its weekdays, or from its interval on until it is done', () => {
  const steps = [step('Trim', { schedule: on(0, 4) }), step('Shave', { schedule: every(5) })];
  const routine = routineOf(steps, ['Shave']);
  expect(dueDays(routine, 'Trim')).toEqual([0, 3, 7]);
  expect(dueDays(routine, 'Shave')).toEqual([0, 5, 6, 7]);
  expect(dueDays(marked(routine, 'Shave', 'skipped'), 'Shave')).toHaveLength(8);
});

test('doing a step early moves its next day, and adds nothing to the streak', () => {
  const shaved = routineOf([step('Shave', { schedule: every(3) })], ['Shave']);
  const routine = marked(openedOn(shaved, day(1)), 'Shave');
  expect(upcomingSteps(routine, agendaOn(routine, day(1)))).toMatchObject([{ date: day(4) }]);
  expect(streakOf(routine)).toBe(1);
});

test('a skip finishes a day that has a tick, and a day of skips only keeps the streak', () => {
  let routine = marked(routineOf([step('Wash'), step('Oil')], ['Wash']), 'Oil', 'skipped');
  expect(streakOf(routine)).toBe(1);
  routine = marked(marked(openedOn(routine, day(1)), 'Wash', 'skipped'), 'Oil', 'skipped');
  routine = marked(openedOn(routine, day(2)), 'Wash');
  expect([streakOf(routine), completionRate(weekOf(routine))]).toEqual([1, 0.67]);
  expect(streakOf(marked(routine, 'Oil'))).toBe(2);
  expect(streakOf(openedOn(routine, day(3)))).toBe(0);
});

test('unopened days count as missed, but not those before the first step or without Pro', () => {
  const routine = routineOf([step('Wash')], ['Wash']);
  expect(completionRate(weekOf(routine))).toBe(1);
  expect(completionRate(weekOf(openedOn(routine, day(3))))).toBe(0.25);
  const lapsed = openedOn(routine, day(3), { lapse: { since: day(2) } });
  expect([completionRate(weekOf(lapsed)), streakOf(lapsed)]).toEqual([0.5, 0]);
});

test('ticking a forgotten shave also clears the days on which it seemed overdue', () => {
  const shaved = routineOf([step('Shave', { schedule: every(3) })], ['Shave']);
  const routine = openedOn(shaved, day(5));
  expect(streakOf(routine)).toBe(0);
  const corrected = marked(routine, 'Shave', 'done', day(3));
  expect([streakOf(corrected), agendaOn(corrected, day(5)).total]).toEqual([2, 0]);
});

test.each([
  ['Los Angeles to Sydney excuses the lost date', 19, 2, 1],
  ['Los Angeles to Sydney excuses no second date', 19, 3, 0],
  ['Los Angeles to Berlin excuses nothing', 9, 2, 0],
  ['Sydney to Los Angeles excuses nothing', -19, 2, 0],
])('%s', (_, hoursEast, daysLater, streak) => {
  const routine = routineOf([step('Wash')], ['Wash']);
  expect(streakOf(openedOn(routine, day(daysLater), { utcOffset: 60 * hoursEast }))).toBe(streak);
});

test('a lapse of years keeps the streak, and stores one year at most', () => {
  const routine = routineOf([step('Wash')], ['Wash']);
  const lapsed = openedOn(routine, day(3000), { lapse: { since: null } });
  expect(lapsed.days.length).toBeLessThan(370);
  expect(streakOf(marked(lapsed, 'Wash'))).toBe(2);
});

describe('days from format 1', () => {
  const stored = [
    { date: day(-4), done: 2, total: 2, streak: 9 },
    { date: day(-3), done: 1, total: 2, streak: 0 },
    { date: day(-1), done: 2, total: 2, streak: 1 },
  ].map((row) => ({ ...row, dueIds: null, excuse: null, utcOffset: null }));
  const ticks = (...days) => Object.fromEntries(days.map((count) => [day(count), 'done']));
  const marks = { Wash: ticks(-4, -1), Oil: ticks(-4, -3, -1) };
  const routine = openedOn({ steps: [step('Wash'), step('Oil')], marks, days: stored }, TODAY);

  test('stay as they are through an edit', () => {
    expect(withSteps(routine, []).days).toEqual(expect.arrayContaining(stored));
    expect(streakOf(routine)).toBe(1);
  });

  test('can be corrected, the unrecorded ones too', () => {
    expect(agendaOn(routine, day(-3)).left).toMatchObject([{ id: 'Wash' }]);
    let corrected = marked(routine, 'Wash', 'done', day(-3));
    for (const id of ['Wash', 'Oil']) corrected = marked(corrected, id, 'skipped', day(-2));
    expect(streakOf(corrected)).toBe(11);
  });
});
