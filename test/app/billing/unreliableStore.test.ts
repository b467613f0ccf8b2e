import { act } from '@testing-library/react-native';
import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';

import { turnDeviceClock } from '../../../dev/clock';
import { given, see, setAppState, tap, wait } from '../../support/app';
import {
  buyPlan,
  expectTier,
  letLateAnswersArrive,
  openOffers,
  openSettingsAsPro,
  relaunchAfter,
  tiersDuring,
} from './steps';

async function turnClock(days) {
  await act(async () => turnDeviceClock(days * DAY));
  await wait();
}

test.each([
  ['monthly', true, 34],
  ['yearly', true, 368],
  ['monthly', false, 31],
  ['yearly', false, 366],
])('30: offline at launch, %s (dated: %s) lasts %d days', async (plan, givesDates, days) => {
  await openSettingsAsPro(plan, { givesDates });
  await given('givenStore', { connection: 'offline' });
  await relaunchAfter(days - 0.1);
  await see('Active');
  await relaunchAfter(0.2);
  await see('Not confirmed');
  expectTier('lapsed');

  await given('givenStore', { connection: 'online' });
  await tap('Check again');
  await see('Active');
});

test('30: offline at launch, a canceled plan gets no extra days', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStoreEvent', 'cancel');
  await given('givenStore', { connection: 'offline' });
  await relaunchAfter(30.9);
  expectTier('pro');
  await relaunchAfter(0.2);
  expectTier('lapsed');
});

test('30: offline past a grace deadline, he is not told to pay before it', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStoreEvent', 'grace');
  await see(/before Jan 23, 2027 to keep Pro/);
  await given('givenStore', { connection: 'offline' });
  await relaunchAfter(17);
  await see(/Update your payment method now to keep Pro/);
});

test('30: offline at launch, Lifetime stays', async () => {
  await openSettingsAsPro('lifetime');
  await given('givenStore', { connection: 'offline' });
  await relaunchAfter(3000);
  await see('Active');
  expectTier('pro');
});

test('31: turning the clock back gives no free time', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStore', { connection: 'offline' });
  await given('givenDaysPassed', 30);
  await turnClock(-300);
  await relaunchAfter(3);
  await see('Active');
  await relaunchAfter(2);
  await see('Not confirmed');
});

test('31: after the clock goes forward and back, Pro returns once the store answers', async () => {
  await openSettingsAsPro('monthly');
  await given('givenStore', { connection: 'offline' });
  await turnClock(300);
  await turnClock(-300);
  await see('Not confirmed');
  await given('givenStore', { connection: 'online' });
  await wait(MINUTE);
  await see('Active');

  await given('givenStore', { connection: 'offline' });
  await relaunchAfter(30);
  await see('Active');
});

test('32: one wrong empty answer takes nothing away, but two do', async () => {
  await openSettingsAsPro('yearly');
  const comeBackTo = (conditions) => async () => {
    await given('givenStore', conditions);
    await setAppState('active');
    await wait(MINUTE);
  };
  expect(await tiersDuring(comeBackTo({ nextCheck: 'empty' }))).toEqual(['pro']);
  expect(await tiersDuring(comeBackTo({ account: 'second' }))).toEqual(['pro', 'lapsed']);
  await see('Your Yearly plan is no longer active on this store account.');
});

test('32: a slow old answer after a purchase takes nothing away', async () => {
  await openOffers();
  await given('givenLapsed');
  await given('givenStore', { nextCheck: 'slow' });
  await setAppState('active');
  await buyPlan();
  expect(await tiersDuring(letLateAnswersArrive)).toEqual(['pro']);
  await see('Pro is unlocked');
});
