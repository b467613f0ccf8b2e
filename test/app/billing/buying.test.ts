import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';

import { services } from '@/services/chosen';
import { eraseEverything } from '@/state/erase';

import { happen } from '../../../dev/store/ledger';
import {
  dontSee,
  given,
  goTo,
  killApp,
  openApp,
  openHome,
  restartApp,
  see,
  tap,
  wait,
} from '../../support/app';
import { device } from '../../support/device';
import {
  buyPlan,
  charges,
  expectTier,
  letLateAnswersArrive,
  offeredPlans,
  openOffers,
  tiersDuring,
} from './steps';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Monthly', 'Renews on Feb 7, 2027.'],
  ['Yearly', 'Renews on Jan 7, 2028.'],
  ['Lifetime', 'Paid once, with no end date.'],
])('1: buying %s confirms, opens what he tapped and shows in Settings', async (plan, standing) => {
  await openHome();
  await goTo(`/result/${await given('givenScan')}`);
  await tap(/^Beard/);
  await see(/^Beard guidance is part of Pro/);
  await buyPlan(plan);
  await see('Pro is unlocked');
  await tap('Continue');
  expect(screen.getByRole('tab', { name: 'Beard', selected: true })).toBeOnTheScreen();

  await restartApp('/settings');
  await see(`Pro ${plan}`);
  await see(standing);
  expect(await charges()).toEqual([plan.toLowerCase()]);
});

test('2: canceling the store’s sheet leaves the paywall as it was', async () => {
  await openOffers();
  await tap(/^Monthly,/);
  await tap('Buy Monthly for $4.99');
  await see(/No money moves/);
  await tap('Cancel');
  expect(screen.getByLabelText('Buy Monthly for $4.99')).toBeEnabled();
  expect(screen.queryByLabelText('Dismiss')).toBeNull();
  expect(await charges()).toEqual([]);
  expectTier('free');
});

test('3: told "cancelled" but charged, he gets Pro from the check that follows', async () => {
  await openOffers({ purchase: 'chargesButCancels' });
  await buyPlan();
  await see('Pro is unlocked');
});

test.each([
  ['offline', 'You are offline', 'Try again', 'Practice store'],
  ['storeUnavailable', 'The store is not responding', 'Try again', 'Practice store'],
  ['notAllowed', 'Purchases are turned off', 'Continue', 'Save 66%'],
  ['productUnavailable', 'That plan is not on sale', 'See plans', 'Save 66%'],
  ['declined', 'Your payment was declined', 'Try again', 'Practice store'],
  ['unverified', 'The purchase could not be verified', 'Restore purchase', 'Nothing to restore'],
  ['unknown', 'The purchase did not finish', 'Try again', 'Practice store'],
])('4: the failure "%s" has its own message and next step', async (purchase, title, step, then) => {
  await openOffers({ purchase });
  await buyPlan();
  await see(title);
  await tap(step);
  dontSee(title);
  await see(then);
  expectTier('free');
});

test('5: a call that throws reads as an unknown failure', async () => {
  await openOffers({ purchase: 'throws' });
  await buyPlan();
  await see('The purchase did not finish');
  expectTier('free');
  await given('givenStore', { purchase: 'succeeds' });
  await tap('Try again');
  await tap('Confirm purchase');
  await see('Pro is unlocked');
});

describe.each([
  ['reports', true, 'The store still holds your purchase'],
  ['cannot report', false, 'No word on your purchase yet'],
])('with a store that %s what is pending', (_, reportsPending, afterThreeDays) => {
  beforeEach(async () => {
    await openOffers({ purchase: 'pending', reportsPending });
    await buyPlan();
  });

  test('6: he waits for approval, also after a restart, and cannot buy again', async () => {
    await see('Waiting for approval');
    await restartApp('/paywall');
    await wait(MINUTE);
    await see('Waiting for approval');
    expect(screen.queryByLabelText(/^Buy /)).toBeNull();
    expectTier('free');
  });

  test('7: approval with the app open gives Pro with no tap', async () => {
    await act(() => happen('approve'));
    await wait(MINUTE);
    await see('Pro is unlocked');
  });

  test('7: approval with the app closed gives Pro at the next launch', async () => {
    await killApp();
    await happen('approve');
    await openApp();
    await see('Pro is unlocked');
    await tap('Continue');
    dontSee('Waiting for approval');
    expectTier('pro');
  });

  test('8: the offers return after three days without an answer, and he is told so', async () => {
    await given('givenDaysPassed', 2.9);
    await see('Waiting for approval');
    await given('givenDaysPassed', 0.2);
    await see(afterThreeDays);
    dontSee(/not charged/);
    await tap('Continue');
    expect(offeredPlans()).toHaveLength(3);
    await tap('Restore purchase');
    await see(afterThreeDays);
  });
});

test('8: he is told of a declined request until he has seen it, and the offers return', async () => {
  await openOffers({ purchase: 'pending' });
  await buyPlan();
  await act(() => happen('decline'));
  await wait(MINUTE);
  await restartApp('/history');
  await see('Your purchase was not approved');
  await see(/^You were not charged for Yearly/);
  await tap('Continue');
  await restartApp('/paywall');
  dontSee('Your purchase was not approved');
  expect(offeredPlans()).toHaveLength(3);
  expect(await charges()).toEqual([]);
});

test('9: killed just after the charge, he has Pro at the next launch', async () => {
  await openOffers({ purchase: 'killsApp' });
  await buyPlan();
  expectTier('free');
  await restartApp('/settings');
  await see('Pro Yearly');
  expectTier('pro');
});

test('10: while a purchase hangs Close works, and a late success unlocks', async () => {
  await openOffers({ purchase: 'hangs' });
  await buyPlan();
  await see('Waiting for the store');
  await tap('Close');
  await see('Unlock with Pro');
  await wait(10 * MINUTE);
  await letLateAnswersArrive();
  await see('Pro is unlocked');
  await tap('Continue');
  expect(screen.getByLabelText('Add step')).toBeOnTheScreen();
});

test('10: a refusal that comes after he has closed the paywall is still told', async () => {
  await openOffers({ purchase: 'declined' });
  await given('givenStore', { connection: 'hanging' });
  await buyPlan();
  await tap('Close');
  await letLateAnswersArrive();
  await see('Your payment was declined');
  await given('givenStore', { connection: 'online' });
  await tap('See plans');
  expect(offeredPlans()).toHaveLength(3);
});

test('10: after two minutes a hanging purchase frees Restore, but never Buy', async () => {
  await openOffers({ purchase: 'hangs' });
  await buyPlan();
  await wait(2 * MINUTE - 5000);
  expect(screen.getByLabelText('Restore purchase')).toBeDisabled();
  await wait(5000);
  await see(/The store is taking a long time/);
  await tap('Restore purchase');
  await see('Nothing to restore');
  expect(screen.queryByLabelText(/^Buy /)).toBeNull();
});

test('11: a double tap, or Buy and Restore together, makes one call and one charge', async () => {
  await openOffers();
  const purchase = jest.spyOn(services.billing, 'purchase');
  const restore = jest.spyOn(services.billing, 'restore');
  const buttons = [/^Buy /, /^Buy /, 'Restore purchase'].map((name) => screen.getByLabelText(name));
  // Within one act, no button is redrawn as disabled between the taps.
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
  await tap('Confirm purchase');
  await see('Pro is unlocked');
  expect(purchase).toHaveBeenCalledTimes(1);
  expect(restore).not.toHaveBeenCalled();
  expect(await charges()).toEqual(['yearly']);
});

test('12: buying what he already owns gives Pro with no second charge', async () => {
  await openHome();
  await given('givenPro', 'lifetime');
  await act(eraseEverything);
  await restartApp('/paywall');
  await buyPlan('Lifetime');
  await see('Pro is unlocked');
  expect(await charges()).toEqual(['lifetime']);
});

test('13: a "success" that carries an expired plan is not Pro', async () => {
  await openOffers({ purchase: 'replaysExpired' });
  expect(await tiersDuring(buyPlan)).toEqual(['free']);
  await see('No new plan was started');
});

test('a full disk does not keep him from what he paid for', async () => {
  await openHome();
  await given('givenLapsed');
  await goTo('/paywall');
  device.isDiskFull = true;
  await buyPlan();
  await see('Pro is unlocked');
  await see(/out of storage/);
});
