import { fireEvent, screen } from '@testing-library/react-native';

import { query } from '@/services/database/connection';
import { useRoutine } from '@/state/routine/routine';

import { given, restartApp, see, setAppState, tap, wait } from '../../support/app';
import { device } from '../../support/device';
import { checklist, openRoutine } from '../../support/routine';
import { setTimeZone } from '../../support/timeZone';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const ONE_STEP = { steps: [{ title: 'Comb' }] };
const TWO_STEPS = { steps: [{ title: 'Comb' }, { title: 'Shave' }] };

const column = async (sql) =>
  (await query((db) => db.getAllAsync(sql))).map((row) => Object.values(row)[0]);
const tickDates = () => column('SELECT date FROM routineLogs WHERE done ORDER BY date');
const dayCounts = () => column("SELECT done || '/' || total FROM routineDays ORDER BY date");

/** Returns to the app at a moment, which is local unless it ends in Z. */
async function returnAt(moment, zone) {
  if (zone) setTimeZone(zone);
  jest.setSystemTime(new Date(moment));
  await setAppState('active');
}

async function startRoutineAt(moment, zone, routine = ONE_STEP) {
  await openRoutine();
  await returnAt(moment, zone);
  await given('givenRoutine', routine);
}

describe('a tick', () => {
  test('outlasts a tab switch, and a kill the moment after it', async () => {
    await openRoutine(TWO_STEPS);
    await tap('Comb');
    await tap('History');
    await see('Today: 1 of 2 done');
    await tap('Routine');
    fireEvent.press(screen.getByLabelText('Shave'));
    await restartApp('/routine');
    expect(checklist()).toEqual(['✓ Comb', '✓ Shave']);
    await see('1-day streak');
  });

  test('is neither lost nor doubled by rapid taps', async () => {
    await openRoutine(TWO_STEPS);
    const rows = screen.getAllByRole('checkbox');
    for (let count = 0; count < 13; count++) fireEvent.press(rows[count % 2]);
    await wait();
    expect(checklist()).toEqual(['✓ Comb', 'Shave']);
    expect(await column('SELECT done FROM routineLogs')).toEqual([1, 0]);
    expect(await dayCounts()).toEqual(['1/2']);
  });

  test('that cannot be saved is not shown as done', async () => {
    await openRoutine(ONE_STEP);
    device.isDiskFull = true;
    await tap('Comb');
    await see(/could not be saved. This device is out of storage/);
    expect(checklist()).toEqual(['Comb']);
  });

  test('taken back takes its day out of both streaks', async () => {
    await openRoutine(ONE_STEP);
    await given('givenTicks', 3);
    await tap('Comb');
    expect(useRoutine.getState().streak).toEqual({ current: 4, best: 4 });
    await tap('Comb');
    expect(useRoutine.getState().streak).toEqual({ current: 3, best: 3 });
  });
});

describe('days', () => {
  test.each([
    ['an ordinary day', '2027-01-08', 24, '2027-01-09'],
    ['the day clocks go forward', '2027-03-14', 23, '2027-03-15'],
    ['the day clocks go back', '2027-11-07', 25, '2027-11-08'],
  ])('with the screen open, %s ends at midnight', async (_, date, hours, nextDate) => {
    await startRoutineAt(`${date}T00:00`, 'America/New_York');
    await tap('Comb');
    await wait(hours * HOUR - MINUTE);
    expect(checklist()).toEqual(['✓ Comb']);
    await wait(MINUTE);
    expect(checklist()).toEqual(['Comb']);
    await see('1-day streak');
    await tap('Comb');
    await see('2-day streak');
    expect(await tickDates()).toEqual([date, nextDate]);
  });

  test('flying west reopens yesterday, and finishing it joins up the streak', async () => {
    await startRoutineAt('2027-01-08T03:00Z', 'Asia/Tokyo');
    await returnAt('2027-01-08T22:00Z');
    await tap('Comb');
    await returnAt('2027-01-09T06:00Z', 'Pacific/Honolulu');
    await see('Friday, January 8');
    expect(checklist()).toEqual(['Comb']);
    await tap('Comb');
    await wait(4 * HOUR);
    await see('Saturday, January 9');
    expect(checklist()).toEqual(['✓ Comb']);
    await see('2-day streak');
    expect(await tickDates()).toEqual(['2027-01-08', '2027-01-09']);
  });

  test('a step deleted after flying west is not due on the day he lives twice', async () => {
    await startRoutineAt('2027-01-08T22:00Z', 'Asia/Tokyo', { ...TWO_STEPS, done: 1 });
    await returnAt('2027-01-09T06:00Z', 'Pacific/Honolulu');
    await tap('Edit Shave');
    await tap('Delete step');
    expect(await dayCounts()).toEqual(['0/1', '1/1']);
  });

  test('flying east starts the next day early, and a missed day ends the streak', async () => {
    await startRoutineAt('2027-01-08T18:00Z', 'America/Los_Angeles');
    await tap('Comb');
    await returnAt('2027-01-09T05:00Z', 'Europe/Berlin');
    await tap('Comb');
    await see('2-day streak');
    await returnAt('2027-01-11T05:00Z');
    expect(useRoutine.getState()).toMatchObject({
      streak: { current: 0, best: 2 },
      completionRate7d: 0.5,
    });
  });

  test('deleting a step mid-streak leaves the past as it was', async () => {
    await openRoutine(TWO_STEPS);
    await given('givenTicks', 6);
    const ticks = await tickDates();
    await tap('Edit Shave');
    await tap('Delete step');
    await see('5-day streak');
    expect(await dayCounts()).toEqual(['1/2', '2/2', '2/2', '2/2', '2/2', '2/2', '0/1']);
    expect(await tickDates()).toEqual(ticks);
    await tap('Comb');
    await see('6-day streak');
  });
});

describe('the guided run', () => {
  test('walks through what is left, and keeps the evening for later', async () => {
    await openRoutine({});
    await tap('Start routine');
    await see(/Lukewarm water/);
    await tap('Done');
    await tap('Previous');
    await see('Step 1 of 3');
    await tap('Skip');
    await tap('Done');
    await restartApp('/routine');
    await tap('Continue routine');
    await see('Step 3 of 3');
    await tap('Done');
    await see('Done for now');
    await tap('Back to Routine');
    expect(checklist()).toEqual(['Wash face', '✓ Moisturize', '✓ Style hair', 'Apply beard oil']);
    await tap('Moisturize');
    expect(useRoutine.getState().run).toBeNull();
  });

  test('a double tap checks one step, and does not fall through to the next screen', async () => {
    async function tapAt(label, timeStamp) {
      fireEvent.press(screen.getByLabelText(label), {
        timeStamp,
        nativeEvent: { pageX: 200, pageY: 700 },
      });
      await wait();
    }
    await openRoutine(TWO_STEPS);
    await tap('Start routine');
    await tapAt('Done', 0);
    await tapAt('Done', 150);
    await see('Step 2 of 2');
    await tapAt('Done', 1000);
    await tapAt('Back to Routine', 1150);
    expect(screen).toHavePathname('/guided-run');
    await tapAt('Back to Routine', 2000);
    expect(screen).toHavePathname('/routine');
  });

  test('ends on Close or after two hours, and keeps its ticks', async () => {
    await openRoutine(TWO_STEPS);
    await tap('Start routine');
    await tap('Done');
    await tap('Close');
    expect(checklist()).toEqual(['✓ Comb', 'Shave']);
    await tap('Start routine');
    await wait(2 * HOUR - MINUTE);
    await see('Step 1 of 1');
    await wait(MINUTE);
    await see('Done for now');
  });

  test('finished after midnight, counts for the day it began', async () => {
    await startRoutineAt('2027-01-07T23:58', 'Europe/London', TWO_STEPS);
    await tap('Start routine');
    await tap('Done');
    await wait(5 * MINUTE);
    await tap('Done');
    await tap('Back to Routine');
    expect(await tickDates()).toEqual(['2027-01-07', '2027-01-07']);
    expect(checklist()).toEqual(['Comb', 'Shave']);
    await see('1-day streak');
  });
});
