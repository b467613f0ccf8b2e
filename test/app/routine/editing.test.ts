import { fireEvent, screen } from '@testing-library/react-native';

import { toggleStep } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';
import { addStep } from '@/state/routine/steps';

import { calendar } from '../../fakes/expo-localization';
import {
  dontSee,
  given,
  goTo,
  openHome,
  restartApp,
  see,
  setAppState,
  tap,
  type,
  wait,
} from '../../support/app';
import { device } from '../../support/device';
import { checklist, onStep, openRoutine, pick, writeStep } from '../../support/routine';

const typed = (label) => screen.getByLabelText(label).props.value;

test('it starts empty, and a starter step is added once by a double tap', async () => {
  await openRoutine();
  await see('No steps yet');
  fireEvent.press(screen.getByText('Wash face'));
  fireEvent.press(screen.getByText('Wash face'));
  await wait();
  await tap(/^Apply beard oil/);
  expect(checklist()).toEqual(['Wash face', 'Apply beard oil']);
});

test('a step keeps his words, and its time follows the phone’s clock setting', async () => {
  const title = `Dad’s <b>oil</b> 🪒 '); DROP TABLE routineSteps; --`;
  await openRoutine();
  await writeStep(`  ${title} `, { when: 'Evening', time: '21:30' });
  expect(checklist()).toEqual([title]);
  await see('9:30 PM');

  calendar.uses24hourClock = true;
  await setAppState('active');
  await see('21:30');
  await onStep(title, 'Edit step');
  await type('Title', 'Oil');
  await tap('Any time');
  await tap('15:00');
  await tap('Save step');
  await restartApp('/routine');
  expect(checklist()).toEqual(['Oil']);
  await see('Any time');
  await see('15:00');
});

test('a step on set days or an interval waits below, with its next day', async () => {
  await openRoutine();
  await tap('Add step');
  await type('Title', 'Trim');
  for (const label of ['Set days', 'Thursday', 'Save step']) await tap(label);
  await see(/not saved. Choose at least one day/);
  for (const label of ['Saturday', 'Monday', 'Save step']) await tap(label);
  await see('Due Saturday · Mon, Sat');
  await see('Nothing due today');

  await onStep('Trim', 'Edit step');
  for (const label of ['Interval', 'Less often', 'Save step', 'Trim']) await tap(label);
  await given('givenDaysPassed', 1);
  await restartApp('/routine');
  await see('Due Monday · Every 4 days');
});

test('each refusal names its cause and keeps what he typed', async () => {
  await openRoutine();
  await writeStep('  ');
  await see(/Give this step a title/);

  await type('Title', 'a'.repeat(61));
  await tap('Save step');
  await see(/61 characters/);
  expect(typed('Title')).toHaveLength(61);

  await type('Title', '🪒'.repeat(60));
  device.isDiskFull = true;
  await tap('Save step');
  await see(/not saved. This device is out of storage/);
  device.isDiskFull = false;
  await tap('Save step');
  expect(checklist()).toEqual(['🪒'.repeat(60)]);
});

test('a 101st step is refused', async () => {
  await openHome();
  await given('givenPro');
  await given('givenRoutine', { steps: Array.from({ length: 100 }, () => ({ title: 'Comb' })) });
  await goTo('/step/new');
  await type('Title', 'One more');
  await tap('Save step');
  await see(/holds up to 100 steps/);
  expect(typed('Title')).toBe('One more');
  expect(useRoutine.getState().steps).toHaveLength(100);
});

test('leaving the editor asks before it loses anything', async () => {
  await openRoutine();
  await tap('Add step');
  await type('Title', 'Half a thou');
  await tap('Cancel');
  await tap('Keep editing');
  expect(typed('Title')).toBe('Half a thou');
  await tap('Cancel');
  await tap('Discard');
  await see('No steps yet');
});

test('a paused step is not due, and returns to its place', async () => {
  await openRoutine({});
  await onStep('Wash face', 'Pause this step');
  await see('0/3');
  await tap('Wash face');
  await tap('Resume this step');
  expect(checklist()[0]).toBe('Wash face');
});

test('Undo brings a deleted step back, in its place and with its tick', async () => {
  await openRoutine({ done: 2 });
  const before = checklist();
  await tap('Edit Moisturize');
  await tap('Delete step');
  expect(checklist()).toEqual(['✓ Wash face', 'Style hair', 'Apply beard oil']);
  await tap('Undo');
  expect(checklist()).toEqual(before);

  await tap('Style hair');
  await onStep('Apply beard oil', 'Delete step');
  await see('3/3');
  await tap('Undo');
  await see('3/4');
});

test('steps move without dragging, by a screen reader’s action or a tap', async () => {
  await openRoutine({});
  fireEvent(screen.getByLabelText('Reorder Wash face'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });
  await wait();
  await tap('Reorder Style hair');
  await tap('Move to top');
  await restartApp('/routine');
  expect(checklist()).toEqual(['Style hair', 'Moisturize', 'Wash face', 'Apply beard oil']);
});

test('an open editor locks when Pro ends, and saves the same words on renewal', async () => {
  await openRoutine({}, 'monthly');
  await tap('Add step');
  await type('Title', 'Trim neckline');
  await given('givenStoreEvent', 'expire');
  await see(/Saving needs Pro/);
  expect(screen.getByLabelText('Save step')).toBeDisabled();
  await given('givenPro');
  await tap('Save step');
  expect(checklist()).toContain('Trim neckline');
});

test('a lapsed routine can be read but not changed', async () => {
  await openRoutine({ done: 1 });
  await given('givenLapsed');
  await see(/Your routine is kept/);
  await tap('Wash face');
  expect(screen.queryByLabelText(/^(Add step|Edit |Reorder |Start routine)/)).toBeNull();
  await expect(toggleStep(useRoutine.getState().steps[0].id)).rejects.toThrow('Pro');
  expect(checklist()[0]).toBe('✓ Wash face');
});

test('typed addresses get no further than a tap would', async () => {
  await openHome();
  for (const address of ['/routine', '/step/new', '/guided-run']) {
    await goTo(address);
    await see('Unlock with Pro');
    dontSee('Save step');
  }
  await expect(addStep({ title: 'Comb', timeOfDay: 'any', reminderTime: null })).rejects.toThrow(
    'Pro',
  );
  await given('givenPro');
  await goTo('/step/unknown');
  await see('No such step');
});

test('the starters stay until he leaves, however many he adds', async () => {
  await openRoutine();
  for (const title of ['Wash face', 'Moisturize', 'Apply sunscreen', 'Style hair'])
    await tap(title);
  await tap('Apply beard oil');
  expect(checklist()).toHaveLength(5);
  await tap('Home');
  await tap('Routine');
  dontSee('Write your own');
});

test('an evening time on a morning step offers the move', async () => {
  await openRoutine();
  await tap('Add step');
  await type('Title', 'Oil');
  await pick('Time', '21:30');
  await tap('Move to Evening');
  dontSee('Move to Evening');
  await tap('Save step');
  expect(useRoutine.getState().steps).toMatchObject([
    { timeOfDay: 'evening', reminderTime: '21:30' },
  ]);
});
