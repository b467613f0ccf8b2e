import fc from 'fast-check';

import { dateKeyOf, momentOf, shiftDate } from '@/engine/routine/calendar';
import { chainStreaks, completionRate, currentStreak, fillDays } from '@/engine/routine/days';

import { setTimeZone } from '../../support/timeZone';

const FIRST = '2028-02-20';

test.each([
  'America/New_York',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'America/Santiago',
])('a year in %s has each date once, changing exactly at midnight', (zone) => {
  setTimeZone(zone);
  const dates = Array.from({ length: 366 }, (_, day) => shiftDate('2028-01-01', day));
  expect(dates.at(-1)).toBe('2028-12-31');
  expect(dates.map((date) => dateKeyOf(momentOf(date)))).toEqual(dates);
  expect(dates.map((date) => dateKeyOf(new Date(momentOf(shiftDate(date, 1)) - 1)))).toEqual(dates);
});

test('stored streaks agree with counting the days one by one', () => {
  const anyDays = fc.array(
    fc.constantFrom('complete', 'complete', 'complete', 'partial', 'unopened', 'noSteps'),
    { minLength: 1, maxLength: 30 },
  );
  const counts = {
    complete: { done: 2, total: 2 },
    partial: { done: 1, total: 2 },
    noSteps: { done: 0, total: 0 },
  };
  const agrees = (kinds) => {
    const recorded = chainStreaks(
      null,
      kinds.flatMap((kind, day) =>
        kind === 'unopened' ? [] : { date: shiftDate(FIRST, day), ...counts[kind] },
      ),
    );
    const marks = kinds.map((kind) => (kind === 'complete' ? 'x' : ' ')).join('');
    const days = fillDays(recorded, FIRST, shiftDate(FIRST, kinds.length - 1));
    expect(currentStreak(days)).toBe(/(x*) ?$/.exec(marks)[1].length);
    expect(Math.max(...days.map((day) => day.streak))).toBe(
      Math.max(...marks.split(' ').map((run) => run.length)),
    );
  };
  fc.assert(fc.property(anyDays, agrees), { seed: 5, numRuns: 300 });
});

test('unopened days count as missed, and days before the first step do not', () => {
  const recorded = chainStreaks(null, [{ date: '2028-02-23', done: 2, total: 2 }]);
  expect(completionRate(fillDays(recorded, FIRST, '2028-02-23'))).toBe(1);
  expect(completionRate(fillDays(recorded, FIRST, '2028-02-26'))).toBe(0.25);
  expect(completionRate(fillDays([], FIRST, '2028-02-26'))).toBe(0);
});
