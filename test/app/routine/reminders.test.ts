import { act, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { services } from '@/services/chosen';
import { supplyReminders } from '@/state/routine/scheduler';

import { notifications, scheduledReminders, tapReminder } from '../../fakes/expo-notifications';
import {
  dontSee,
  given,
  killApp,
  openApp,
  restartApp,
  see,
  setAppState,
  tap,
  wait,
} from '../../support/app';
import { openRoutine, pick, writeStep } from '../../support/routine';

const dailyTimes = () => scheduledReminders().map(({ trigger }) => [trigger.hour, trigger.minute]);
const toggle = () => screen.getByRole('switch', { name: /^Reminders/ });

async function openWithReminders(plan) {
  await openRoutine({}, plan);
  await given('givenReminders');
}

test('the first timed step asks for permission, and reminders then follow every edit', async () => {
  await openRoutine();
  await writeStep('Comb');
  expect(notifications.timesAsked).toBe(0);
  await writeStep('Wash face', { time: '07:30' });
  expect(scheduledReminders()).toMatchObject([
    { content: { title: 'Wash face' }, trigger: { type: 'daily', hour: 7, minute: 30 } },
    { content: { title: 'Today’s routine' }, trigger: { type: 'daily', hour: 8, minute: 0 } },
  ]);

  await tap('Edit Wash face');
  await tap('Delete step');
  expect(dailyTimes()).toEqual([[8, 0]]);
  await tap('Settings');
  await tap(/^Daily reminder time/);
  await pick('Time', '18:45');
  await tap('Save time');
  expect(dailyTimes()).toEqual([[18, 45]]);
});

test('once he turns them off, a timed step leaves them off', async () => {
  await openWithReminders();
  await tap('Settings');
  await tap(/^Reminders/);
  await tap('Routine');
  await writeStep('Shave', { time: '07:00' });
  expect(scheduledReminders()).toEqual([]);
});

test('denied permission saves the step, and reverts the toggle with a note', async () => {
  notifications.answer = 'denied';
  await openRoutine();
  await writeStep('Shave', { time: '07:00' });
  await see(/Saved. To be reminded, allow notifications/);
  await tap('Settings');
  await tap(/^Reminders/);
  expect(toggle()).not.toBeChecked();
  await see(/Notifications are not allowed/);
  expect(scheduledReminders()).toEqual([]);
});

test('the toggle follows permission withdrawn and given in the system’s settings', async () => {
  await openWithReminders();
  await tap('Settings');
  notifications.permission = 'denied';
  await setAppState('active');
  expect(toggle()).not.toBeChecked();
  expect(scheduledReminders()).toEqual([]);
  notifications.permission = 'granted';
  await setAppState('active');
  dontSee(/Notifications are not allowed/);
  expect(scheduledReminders()).toHaveLength(3);
});

test('they stop while the plan is on hold, and come back as they were', async () => {
  await openWithReminders('monthly');
  const before = scheduledReminders();
  await given('givenStoreEvent', 'hold');
  expect(scheduledReminders()).toEqual([]);
  await given('givenStoreEvent', 'recover');
  expect(scheduledReminders()).toEqual(before);
});

test('another feature’s reminder comes at the daily time, and opens its own screen', async () => {
  await openWithReminders();
  const source = createStore(() => ({ date: '2027-01-20' }));
  const words = { id: 'due', title: 'Due', body: 'Today', opens: '/history' };
  supplyReminders('feature', source, ({ date }) => [{ ...words, date }]);
  source.setState({ date: '2027-02-03' });
  await wait();
  const last = scheduledReminders().at(-1);
  expect([scheduledReminders().length, new Date(last.at)]).toEqual([4, new Date(2027, 1, 3, 8)]);
  await act(async () => tapReminder(last));
  await see('Current streak');
});

test('clearing removes what is shown too, and a launch schedules whatever is missing', async () => {
  await openWithReminders();
  notifications.shown = ['daily 07:30'];
  await services.reminders.clear();
  expect([...scheduledReminders(), ...notifications.shown]).toEqual([]);
  await restartApp();
  expect(scheduledReminders()).toHaveLength(3);
});

test('tapping a reminder opens Routine, once, whether the app was open or closed', async () => {
  await openWithReminders();
  await tap('Settings');
  await act(async () => tapReminder());
  await see('Start routine');

  await killApp();
  tapReminder();
  await openApp();
  await see('Start routine');
  await restartApp();
  dontSee('Start routine');
});
