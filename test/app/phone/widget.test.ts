import { act, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import {
  BLANK_CARD,
  EMPTY_CARD,
  FREE_CARD,
  INVITATION_CARD,
  LAPSED_CARD,
} from '@/engine/widget/cards';
import { services } from '@/services/chosen';
import { toggleStep } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';

import {
  given,
  killApp,
  openApp,
  openHome,
  restartApp,
  see,
  setAppState,
  START_TIME,
  wait,
} from '../../support/app';
import { homeScreenCard, system } from '../../support/nativeModules';
import { on } from '../../support/routines';

const HOUR = 3_600_000;
const hoursIn = (hours) => jest.setSystemTime(START_TIME.getTime() + hours * HOUR);

async function openRoutine(routine) {
  await openHome();
  await given('givenPro');
  await given('givenRoutine', routine);
}

async function onStep(title, action) {
  const { id } = useRoutine.getState().steps.find((step) => step.title === title);
  await act(() => action(id));
  await wait();
}

test('a launch keeps the documents folder out of backups', async () => {
  await openHome();
  expect(system.excludedFromBackups).toEqual([Paths.document.uri]);
});

test('the widget follows the plan, the steps and each tick', async () => {
  await openHome();
  expect(homeScreenCard()).toEqual(FREE_CARD);
  await given('givenPro');
  expect(homeScreenCard()).toEqual(EMPTY_CARD);
  await given('givenRoutine', { steps: [{ title: 'Wash face' }] });
  expect(homeScreenCard()).toMatchObject({ done: 0, total: 1, title: 'Wash face' });
  await onStep('Wash face', toggleStep);
  expect(homeScreenCard()).toMatchObject({ done: 1, total: 1, title: 'All done' });
  await given('givenLapsed');
  expect(homeScreenCard()).toEqual(LAPSED_CARD);
  expect(JSON.stringify(system.widgetSnapshot)).not.toContain('Wash face');
});

test('with the app closed, the widget turns at 4:00 for a week, and lapses with the plan', async () => {
  await openRoutine({ done: 2 });
  await given('givenRoutine', { steps: [{ title: 'Trim', schedule: on(6) }] });
  await given('givenStoreEvent', 'cancel');
  await killApp();
  for (const [hours, card] of [
    [9.99, { done: 2, total: 4, title: 'Style hair' }],
    [20.99, { done: 2, total: 4, title: 'Apply beard oil' }],
    [21, { done: 0, total: 4, title: 'Wash face' }],
    [21 + 24, { done: 0, total: 5 }],
    [20.99 + 7 * 24, { done: 0, total: 4 }],
    [21 + 7 * 24, INVITATION_CARD],
  ]) {
    hoursIn(hours);
    expect(homeScreenCard()).toMatchObject(card);
  }
  hoursIn(24 * 367);
  expect(homeScreenCard()).toEqual(LAPSED_CARD);
});

test('the live activity follows a run through a restart, and ends with its last step', async () => {
  await openRoutine({ done: 1 });
  await given('givenRun');
  expect(system.liveActivity).toMatchObject({
    done: 0,
    total: 2,
    title: 'Moisturize',
    detail: 'Then: Style hair',
  });
  await restartApp();
  await onStep('Moisturize', toggleStep);
  expect(system.liveActivity).toMatchObject({ done: 1, title: 'Style hair', detail: 'Last step' });
  await onStep('Style hair', toggleStep);
  expect(system.liveActivity).toBeNull();
});

test('the live activity ends after two hours, or at the next launch if the app was closed', async () => {
  await openRoutine();
  await given('givenRun');
  await wait(2 * HOUR - 1000);
  expect(system.liveActivity).not.toBeNull();
  await wait(1000);
  expect(system.liveActivity).toBeNull();

  await given('givenRun');
  expect(system.liveActivity.endsAt).toBe(Date.now() + 2 * HOUR);
  await killApp();
  hoursIn(5);
  await openApp();
  expect(system.liveActivity).toBeNull();
});

test('the live activity ends when Pro lapses', async () => {
  await openRoutine();
  await given('givenRun');
  await given('givenLapsed');
  expect(system.liveActivity).toBeNull();
});

test('a live activity that the system refuses is reported, and tried again on return', async () => {
  await openRoutine();
  system.liveActivityFault = new Error('Target is not foreground');
  await given('givenRun');
  await see(/Lock Screen could not be updated/);
  system.liveActivityFault = null;
  await setAppState('active');
  expect(system.liveActivity).toMatchObject({ title: 'Wash face' });
});

test('clearing forgets the snapshot and ends the live activity', async () => {
  await openRoutine();
  await given('givenRun');
  await services.widget.clear();
  expect([system.widgetSnapshot, system.liveActivity]).toEqual([null, null]);
  expect(homeScreenCard()).toEqual(BLANK_CARD);
});

test.each(['/routine', '/guided-run'])('a tap opens %s with the app closed', async (path) => {
  await openRoutine();
  await given('givenRun');
  await restartApp(path);
  await see('Wash face');
  expect(screen).toHavePathname(path);
});
