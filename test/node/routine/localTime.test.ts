import { datesOf, shiftDate } from '@/engine/routine/calendar';
import { formatTime } from '@/engine/routine/clockTime';
import { instantOf, localTimeAt } from '@/engine/routine/localTime';

test.each([
  'America/New_York',
  'Europe/Helsinki',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'America/Santiago',
])('a year in %s has each date once, turning as the clock shows 4:00', (zone) => {
  const dates = datesOf('2028-01-01', '2028-12-31');
  const turns = dates.map((date) => instantOf(date, '04:00', zone));
  expect(dates).toHaveLength(366);
  expect(turns.map((at) => localTimeAt(at, zone))).toMatchObject(
    dates.map((date) => ({ date, time: '04:00' })),
  );
  expect(turns.map((at) => shiftDate(localTimeAt(at - 1, zone).date, 1))).toEqual(dates);
});

test.each([
  ['after midnight is on the next date', '2027-01-07', '00:30', '2027-01-08T05:30Z'],
  ['that daylight saving skips follows the gap', '2027-03-13', '02:30', '2027-03-14T07:30Z'],
  ['that comes twice is the first', '2027-11-06', '01:30', '2027-11-07T05:30Z'],
])('a time %s', (_, date, time, moment) => {
  expect(instantOf(date, time, 'America/New_York')).toBe(Date.parse(moment));
});

test('times are written on either clock', () => {
  const times = ['00:30', '12:30', '21:05'];
  expect(times.map((time) => formatTime(time, false))).toEqual(['12:30 AM', '12:30 PM', '9:05 PM']);
  expect(times.map((time) => formatTime(time, true))).toEqual(times);
});
