import { act } from '@testing-library/react-native';

import { services } from '@/services/chosen';
import { query } from '@/services/database/connection';
import { eraseEverything } from '@/state/erase';

import {
  dontSee,
  given,
  goTo,
  killApp,
  openApp,
  openHome,
  restartApp,
  see,
  setAppState,
  tap,
  type,
  wait,
} from '../../support/app';
import { completePracticeScan } from '../../support/scan';
import {
  buyPlan,
  charges,
  expectTier,
  letLateAnswersArrive,
  offeredPlans,
  openOffers,
  openSettingsAsPro,
} from './steps';

async function reinstall(path = '/') {
  await act(eraseEverything);
  await restartApp(path);
}

async function deleteAll() {
  await tap('Delete all data');
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete everything');
}

afterEach(() => jest.restoreAllMocks());

test('23: a plan bought on another device unlocks after Restore', async () => {
  await openOffers();
  await given('givenStoreEvent', 'buyElsewhere');
  expectTier('free');
  await tap('Restore purchase');
  await see('Pro is restored');
  await tap('Continue');
  await see('No steps yet');
});

describe.each([
  ['a reinstall', reinstall],
  ['Delete all', deleteAll],
])('after %s', (_, wipe) => {
  test.each(['Monthly', 'Yearly', 'Lifetime'])('24: Restore brings back %s', async (plan) => {
    await openSettingsAsPro(plan.toLowerCase());
    await wipe();
    await see('Not now');
    expectTier('free');
    await tap('Restore purchase');
    await see('Pro is restored');
    await tap('Dismiss');
    await tap('Not now');
    await tap('Settings');
    await see(`Pro ${plan}`);
    expectTier('pro');
    expect(await charges()).toHaveLength(1);
  });
});

test('24: a store that syncs by itself needs no Restore, and none is made for him', async () => {
  const restore = jest.spyOn(services.billing, 'restore');
  await openSettingsAsPro('yearly', { syncsByItself: true });
  await reinstall('/paywall?reason=coach');
  await setAppState('active');
  await see('Pro Yearly');
  expect(restore).not.toHaveBeenCalled();
});

test('24: Restore tapped before the database has opened waits for it', async () => {
  await openSettingsAsPro('lifetime');
  await act(eraseEverything);
  await killApp();
  void query(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  await openApp();
  await tap('Restore purchase');
  expectTier('free');
  await wait(5000);
  await see('Pro is restored');
});

test('24: after a reinstall, he is told to restore before he buys over an unseen plan', async () => {
  await openSettingsAsPro('monthly');
  await reinstall('/paywall');
  await see(/Restore first: this may change your plan/);
  await tap(/^Lifetime,/);
  await see(/Restore first: that plan would keep renewing/);
  dontSee(/nothing to cancel/);
  await buyPlan('Lifetime');
  await reinstall();
  await tap('Restore purchase');
  await see('Cancel your Monthly plan');
});

test('25: Restore on the other account finds nothing, and says to check the account', async () => {
  await openSettingsAsPro('lifetime');
  await reinstall();
  await given('givenStore', { account: 'second' });
  await tap('Restore purchase');
  await see('Nothing to restore');
  await see(/If you bought Pro with another account/);
  expectTier('free');

  await tap('Dismiss');
  await given('givenStore', { account: 'first' });
  await tap('Restore purchase');
  await see('Pro is restored');
});

test('26: Restore that finds only an expired plan says when it ended, and offers', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStoreEvent', 'cancel');
  await given('givenDaysPassed', 40);
  await reinstall();
  await tap('Restore purchase');
  await see('Your Monthly plan ended on Feb 7, 2027.');
  await tap('See plans');
  expect(offeredPlans()).toHaveLength(3);
  expectTier('lapsed');
});

test.each([
  [{ restore: 'cancelled' }, 'Restore was not finished'],
  [{ connection: 'offline' }, 'You are offline'],
  [{ restore: 'throws' }, 'The store did not answer'],
])('27: a Restore that cannot finish (%j) changes nothing', async (fault, title) => {
  await openSettingsAsPro('yearly');
  await given('givenStore', fault);
  await tap('Restore purchase');
  await see(title);
  dontSee('Nothing to restore');
  expectTier('pro');

  await given('givenStore', { restore: 'succeeds', connection: 'online' });
  await tap('Try again');
  await see('Pro is restored');
});

test('27: a hanging Restore gives up after two minutes, and its late answer still counts', async () => {
  await openSettingsAsPro('yearly');
  await reinstall();
  await given('givenStore', { connection: 'hanging' });
  await tap('Restore purchase');
  await wait(120_000);
  await see('The store did not answer');
  await letLateAnswersArrive();
  await see('Pro is restored');
  expectTier('pro');
});

test('33: with no store, purchases are not available and the free scan works', async () => {
  jest.replaceProperty(services, 'billing', null);
  await openApp();
  await tap('Restore purchase');
  await see('Purchases are not available');
  await tap('Dismiss');
  await tap('Not now');
  await goTo('/scan');
  await completePracticeScan();
  await tap(/^Haircut/);
  await see('Purchases are not available');
  expect(offeredPlans()).toEqual([]);
  await tap('Back to Chairnote');
  expectTier('free');
});

test('33: with no store, a Pro record left by another build grants nothing', async () => {
  await openHome();
  await given('givenPro', 'lifetime');
  jest.replaceProperty(services, 'billing', null);
  await restartApp('/routine');
  await see('Unlock with Pro');
  expectTier('free');
});
