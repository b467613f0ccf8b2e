import { act, fireEvent, screen } from '@testing-library/react-native';

import { query } from '@/services/database/connection';
import { toggleStep } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';
import { deleteStep } from '@/state/routine/steps';

import { calendar } from '../../fakes/expo-localization';
import { dontSee, given, restartApp, see, setAppState, tap, wait } from '../../support/app';
import { device } from '../../support/device';
import { homeScreenCard } from '../../support/nativeModules';
import { checklist, onStep, openRoutine, writeStep } from '../../support/routine';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const ONE_STEP = { steps: [{ title: 'Comb' }] };
const TWO_STEPS = { steps: [{ title: 'Comb' }, { title: 'Shave' }] };

const column = async (sql) =>
  (await query((db) => db.getAllAsync(sql))).map((row) => Object.values(row)[0]);
const tickDates = () => column('SELECT date FROM routineLogs WHERE done ORDER BY date');
const dayCounts = () => column("SELECT done || '/' || total FROM routineDays ORDER BY date");

const streak = () => useRoutine.getState().streak;

/** As on Hermes, `Date` never hears of the new time zone. */
async function returnAt(moment, timeZone = calendar.timeZone) {
  calendar.timeZone = timeZone;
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

  test('shows at once, and is taken back if it cannot be saved', async () => {
    await openRoutine(ONE_STEP);
    device.isDiskFull = true;
    fireEvent.press(screen.getByLabelText('Comb'));
    expect(checklist()).toEqual(['✓ Comb']);
    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
    await wait();
    expect([streak().current, homeScreenCard().done]).toEqual([0, 0]);
    await see(/could not be saved. This device is out of storage/);
    expect(checklist()).toEqual(['Comb']);
  });

  test('made while a step is being deleted stays on screen', async () => {
    await openRoutine(TWO_STEPS);
    const [comb, shave] = useRoutine.getState().steps;
    const deleting = deleteStep(shave);
    await act(() => query(async () => {}).then(() => Promise.all([toggleStep(comb.id), deleting])));
    expect(checklist()).toEqual(['✓ Comb']);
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
    ['forward', '2027-03-13T09:00Z', 23],
    ['back', '2027-11-06T08:00Z', 25],
  ])('with the screen open, the day ends at 4:00 when clocks go %s', async (_, start, hours) => {
    await startRoutineAt(start, 'America/New_York');
    await tap('Comb');
    await wait(hours * HOUR - MINUTE);
    expect(checklist()).toEqual(['✓ Comb']);
    await wait(MINUTE);
    expect(checklist()).toEqual(['Comb']);
    await tap('Comb');
    await see('2-day streak');
  });

  test('a tick at 00:30 finishes the evening, and a new step then waits for tomorrow', async () => {
    await openRoutine(ONE_STEP);
    await given('givenTicks', 5);
    await returnAt('2027-01-08T00:30');
    await tap('Comb');
    await writeStep('Shave');
    await see('Due tomorrow · Every day');
    await see('All done for today');
    await returnAt('2027-01-08T07:00');
    await see('0/2');
    expect(streak()).toEqual({ current: 6, best: 6 });
  });

  test('pausing every step says so everywhere, and like deleting keeps a finished day', async () => {
    await openRoutine({ ...ONE_STEP, done: 1 });
    await onStep('Comb', 'Pause this step');
    await see('1/1');
    await returnAt('2027-01-12T07:00');
    expect(homeScreenCard().title).toBe('Paused');
    for (const tab of ['Home', 'History', 'Settings', 'Routine']) {
      await tap(tab);
      await see(/Paused/);
    }
    await tap('Comb');
    await tap('Resume this step');
    await tap('Comb');
    await onStep('Comb', 'Delete step');
    await restartApp();
    expect(streak()).toEqual({ current: 2, best: 2 });
  });

  test('a skip finishes today, and the week strip mends a day that he forgot', async () => {
    await openRoutine({ ...TWO_STEPS, done: 2 });
    await returnAt('2027-01-09T07:00');
    await tap('Comb');
    await onStep('Shave', 'Skip today');
    expect(checklist()).toEqual(['✓ Comb', 'Shave: skipped']);
    await see('1-day streak');
    for (const label of ['Friday, January 8', 'Comb', 'Skip Shave', 'Dismiss']) await tap(label);
    await restartApp('/routine');
    await see('3-day streak');
    expect(useRoutine.getState().completionRate7d).toBe(1);
  });

  test('the streak goes on from Los Angeles to Sydney and back', async () => {
    await startRoutineAt('2027-01-09T04:00Z', 'America/Los_Angeles');
    await tap('Comb');
    await returnAt('2027-01-09T21:00Z', 'Australia/Sydney');
    await see('Sunday, January 10');
    await tap('Comb');
    await see('2-day streak');
    await returnAt('2027-01-10T21:00Z');
    await tap('Comb');
    await returnAt('2027-01-11T11:00Z', 'America/Los_Angeles');
    await see('Sunday, January 10');
    await wait(HOUR);
    expect([checklist(), streak().current]).toEqual([['✓ Comb'], 3]);
  });

  test('a step deleted after flying west is not due on the day he lives twice', async () => {
    await startRoutineAt('2027-01-08T22:00Z', 'Asia/Tokyo', { ...TWO_STEPS, done: 1 });
    await returnAt('2027-01-09T06:00Z', 'Pacific/Honolulu');
    await onStep('Shave', 'Delete step');
    expect(await dayCounts()).toEqual(['0/1', '1/1']);
  });

  test('a new step ticked with the clock set back takes back no day', async () => {
    await openRoutine(ONE_STEP);
    await given('givenTicks', 5);
    await writeStep('Shave');
    await returnAt('2027-01-04T07:00');
    await tap('Shave');
    await returnAt('2027-01-07T07:05');
    expect(streak()).toEqual({ current: 5, best: 5 });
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
    await tap('Later');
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

  test('begun at night, holds the evening steps, and counts for the day it began', async () => {
    await startRoutineAt('2027-01-08T03:58Z', 'Europe/London', {});
    await see('Next: Apply beard oil');
    await tap('Start routine');
    await see('Step 1 of 1');
    await tap('Done');
    await tap('Do the rest now');
    await tap('Done');
    await wait(5 * MINUTE);
    await tap('Skip today');
    await tap('Done');
    await see('All done');
    await see('3/3');
    dontSee('Ready when you are');
    await tap('Back to Routine');
    expect(await tickDates()).toEqual(Array(3).fill('2027-01-07'));
    await see('0/4');
    await see('1-day streak');
  });
});
