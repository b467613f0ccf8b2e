import { act, screen } from '@testing-library/react-native';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';

import { openPaywall } from '@/components/billing/paywallLink';

import { dontSee, given, goTo, openHome, see, tap, wait } from '../../support/app';
import { buyPlan, offeredPlans, openOffers, reopenOffers } from './steps';

test('28: the products that did load are offered', async () => {
  await openOffers({ catalog: 'some' });
  expect(offeredPlans()).toEqual(['Monthly, $4.99 a month', 'Lifetime, $39.99 once']);
  await buyPlan('Monthly');
  await see('Pro is unlocked');
});

test.each([{ catalog: 'none' }, { connection: 'offline' }, { connection: 'hanging' }])(
  '28: with no products (%j), Restore, Close and Try again work',
  async (fault) => {
    await openOffers(fault);
    await tap('Close');
    await reopenOffers();
    await wait(MINUTE / 3);
    await see('Plans could not be loaded');
    await given('givenStore', { catalog: 'all', connection: 'online' });
    await tap('Restore purchase');
    await see('Nothing to restore');
    await tap('Continue');
    await tap('Try again');
    expect(offeredPlans()).toHaveLength(3);
  },
);

test.each([
  [
    'EUR',
    ['Monthly, 5,99 € a month', 'Yearly, Save 68%, 22,99 € a year', 'Lifetime, 44,99 € once'],
  ],
  ['JPY', ['Monthly, ¥700 a month', 'Yearly, Save 64%, ¥3,000 a year', 'Lifetime, ¥6,000 once']],
])('29: prices in %s are the store’s own text', async (storefront, rows) => {
  await openOffers({ storefront });
  expect(offeredPlans()).toEqual(rows);
  dontSee(/\$|\d\.\d/);
});

test('with his free scan used, New scan opens the paywall and a purchase goes on to it', async () => {
  await openHome();
  await given('givenScan');
  await tap('New scan');
  await see(/You have used your free scan/);
  dontSee(/a better scan/);
  await buyPlan();
  await tap('Continue');
  expect(screen).toHavePathname('/scan');
});

test.each(['Continue', 'Close'])(
  'after buying from Home, %s goes on within the one set of tabs',
  async (leave) => {
    await openHome();
    await act(async () => openPaywall('routine', '/routine'));
    await buyPlan();
    await tap(leave);
    expect(screen).toHavePathname('/routine');
    expect(screen.getAllByRole('tab', { name: 'Home', includeHiddenElements: true })).toHaveLength(
      1,
    );
  },
);

test('he is told before he pays that a weak scan gives no Skin or Colors', async () => {
  await openHome();
  await given('givenScan', { light: 'medium' });
  await goTo('/paywall?reason=color');
  await see(/^Skin and Colors will need a better scan/);
});

test('the paywall says what stays free, and links to an example card, Terms and Privacy', async () => {
  await openOffers();
  await tap('See an example card');
  await see('Neckline');
  await tap('Close');
  await see('What stays free');
  await tap('Terms');
  await see('Terms of use');
  await tap('Back');
  await tap('Privacy');
  await see(/Scan data is never uploaded/);
});

test('a typed link with a strange reason or a foreign destination stays in the app', async () => {
  await openHome();
  await given('givenPro', 'lifetime');
  for (const next of ['https://example.com', '//example.com', '/\\example.com', '/paywall']) {
    await goTo({ pathname: '/paywall', params: { reason: 'constructor', next } });
    await tap('Continue');
    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  }
});
