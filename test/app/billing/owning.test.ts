import { screen } from '@testing-library/react-native';
import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { Linking } from 'react-native';

import * as lockedState from '@/components/billing/LockedState';
import * as readOnlyNotice from '@/components/billing/ReadOnlyNotice';

import {
  dontSee,
  given,
  goTo,
  openHome,
  restartApp,
  see,
  tap,
  type,
  wait,
} from '../../support/app';
import { beginPracticeScan, runCameraUntil } from '../../support/scan';
import {
  buyPlan,
  charges,
  expectTier,
  offeredPlans,
  openSettingsAsPro,
  relaunchAfter,
  tiersDuring,
} from './steps';

const { scheduledReminders } = jest.requireMock('expo-notifications');
const MANAGE_PAGE = 'https://apps.apple.com/account/subscriptions';

beforeEach(() => {
  Linking.openURL = jest.fn(async () => {});
});

test('14: a renewal passes with no locked moment', async () => {
  await openSettingsAsPro('monthly');
  await given('givenDaysPassed', 31 - MINUTE / DAY);
  await see('Renews on Feb 7, 2027.');
  expect(await tiersDuring(async () => wait(2 * MINUTE))).toEqual(['pro']);
  await see('Renews on Mar 7, 2027.');
});

test('14: a launch past the renewal draws nothing locked, even with the store hanging', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStore', { connection: 'hanging' });
  const locks = [
    jest.spyOn(lockedState, 'LockedState'),
    jest.spyOn(readOnlyNotice, 'ReadOnlyNotice'),
  ];
  const lockedFrames = () => locks.flatMap(({ mock }) => mock.calls);
  await relaunchAfter(32, '/routine');
  expect(screen.getByLabelText('Add step')).toBeOnTheScreen();
  await wait(5 * MINUTE);
  expect(lockedFrames()).toEqual([]);

  await given('givenDaysPassed', 3);
  await wait(MINUTE);
  expect(lockedFrames()).not.toEqual([]);
  locks.forEach((lock) => lock.mockRestore());
});

test('15: canceled with time left, he keeps Pro and sees when it ends', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStoreEvent', 'cancel');
  await see('Your plan will not renew');
  await tap('Continue');
  await see(/^Ends on Feb 7, 2027/);
  expectTier('pro');

  await tap('Change plan');
  await buyPlan('Monthly');
  await see('Renews on Feb 7, 2027.');
  expect(await charges()).toEqual(['monthly']);
});

test('16: in a grace period he keeps Pro and is asked to fix the payment', async () => {
  await openHome();
  await given('givenPro');
  await given('givenStoreEvent', 'grace');
  await see('Your payment needs attention');
  await tap('Update payment');
  expect(Linking.openURL).toHaveBeenCalledWith(MANAGE_PAGE);
  expectTier('pro');
  await given('givenStoreEvent', 'recover');
  await see('Your payment went through');
  await tap('Continue');
  dontSee('Your payment needs attention');
});

test.each([
  ['hold', 'Pro is on hold'],
  ['pause', 'Pro is paused'],
])('17: a %s lapses with its reason, and recovery brings back reminders', async (event, title) => {
  await openHome();
  await given('givenPro');
  await given('givenRoutine');
  await given('givenReminders');
  await given('givenMessages', 2);
  const reminders = scheduledReminders();
  expect(reminders).not.toEqual([]);

  await given('givenStoreEvent', event);
  await see(title);
  expect(scheduledReminders()).toEqual([]);
  await tap('Coach');
  await see(title);
  dontSee(/Pro has ended/);
  await goTo('/paywall');
  await see(/no need to buy again/);
  expect(offeredPlans()).toEqual([]);

  await given('givenStoreEvent', 'recover');
  await see('Pro is unlocked');
  expect(scheduledReminders()).toEqual(reminders);
});

test('17: a purchase that waits does not hide a hold', async () => {
  await openSettingsAsPro('monthly', { purchase: 'pending' });
  await tap('Change plan');
  await buyPlan('Lifetime');
  await given('givenStoreEvent', 'hold');
  await see('Update payment');
  await restartApp();
  await see('Waiting for approval');
  await see('Update payment');
});

test('18: expiry on Review keeps his three views until he has renewed', async () => {
  await openHome();
  await given('givenScan');
  await given('givenPro');
  await goTo('/scan');
  await beginPracticeScan();
  await runCameraUntil('See my result');
  await given('givenStoreEvent', 'expire');
  await tap('Renew Pro');
  await buyPlan();
  await tap('Continue');
  await tap('See my result');
  await see(/confidence$/);
});

test('18: expiry locks an open editor in place, and keeps what he typed', async () => {
  await openHome();
  await given('givenPro', 'monthly');
  await given('givenStoreEvent', 'cancel');
  await tap('Continue');
  await given('givenDaysPassed', 31 - MINUTE / DAY);
  await tap('Routine');
  await tap('Add step');
  await type('Title', 'Trim the neckl');

  await wait(2 * MINUTE);
  expect(screen.getByLabelText('Save step')).toBeDisabled();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trim the neckl');

  await tap('Renew Pro');
  await buyPlan();
  await tap('Continue');
  await tap('Save step');
  await see('Trim the neckl');
});

test.each(['Yearly', 'Lifetime'])('19: a refund of %s lapses, with all his data', async (plan) => {
  await openHome();
  await given('givenPro', plan.toLowerCase());
  await given('givenScan', { familyId: 'square' });
  await given('givenRoutine');
  await given('givenStoreEvent', 'refund');
  await see(new RegExp(`^Your ${plan} plan was refunded`));
  expectTier('lapsed');

  await tap('Hide this');
  await restartApp();
  dontSee('Pro has ended');
  await tap('History');
  await see('Square');
  await tap('Routine');
  await see('Moisturize');
});

test.each([
  ['Monthly', 'Yearly', 'Feb 7, 2027', 32],
  ['Yearly', 'Monthly', 'Jan 7, 2028', 366],
])(
  '20: from %s to %s he has one subscription, and sees when it changes',
  async (from, to, date, days) => {
    await openSettingsAsPro(from.toLowerCase());
    await tap('Change plan');
    expect(screen.getByLabelText(new RegExp(`^${from}, Your plan`))).toBeDisabled();
    await see(new RegExp(`^From ${date}, renews at`));
    await buyPlan(to);
    await see(`Changes to ${to} on ${date}.`);
    await tap('Continue');
    await given('givenDaysPassed', days);
    await see('Your new plan has started');
    await see(`Pro ${to}`);
    expect(await charges()).toEqual([from.toLowerCase(), to.toLowerCase()]);
  },
);

test('20: a change made in a grace period is named, and starts with the payment', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStoreEvent', 'grace');
  await tap('Change plan');
  await see(/^From your next payment, which is due now, renews at \$19.99/);
  await buyPlan('Yearly');
  await tap('Continue');
  await see(/Yearly starts with your next payment/);
  await given('givenStoreEvent', 'recover');
  await see('Your new plan has started');
  await see('Renews on Jan 7, 2028.');
});

test.each([
  ['Lifetime', 'Cancel your Monthly plan', []],
  ['Lifetime', 'Cancel your Monthly plan', ['Close']],
  ['Yearly', 'Changes to Yearly on Feb 7, 2027.', []],
  ['Yearly', 'Changes to Yearly on Feb 7, 2027.', ['Close']],
])('20: an approved change to %s is confirmed with "%s", after %j', async (plan, detail, taps) => {
  await openSettingsAsPro('monthly', { purchase: 'pending' });
  await tap('Change plan');
  await buyPlan(plan);
  for (const label of taps) await tap(label);
  await given('givenStoreEvent', 'approve');
  await see('Your plan is updated');
  await see(detail);
});

test('21: buying Lifetime while subscribed, he is told before and after to cancel', async () => {
  await openSettingsAsPro('monthly');
  await tap('Change plan');
  await tap(/^Lifetime,/);
  await see(/Monthly keeps renewing until you cancel/);
  await tap('Cancel in the store');
  await buyPlan('Lifetime');
  await see('Cancel your Monthly plan');
  await tap('Cancel in the store');
  expect(Linking.openURL.mock.calls).toEqual([[MANAGE_PAGE], [MANAGE_PAGE]]);

  await tap('Continue');
  await see('Cancel your Monthly plan');
  await given('givenStoreEvent', 'cancel');
  dontSee('Cancel your Monthly plan');
});

test('22: an owner of Lifetime sees no offers', async () => {
  await openSettingsAsPro('lifetime');
  dontSee('Change plan');
  await goTo('/paywall');
  await see('You have Pro for life');
  expect(offeredPlans()).toEqual([]);
});
