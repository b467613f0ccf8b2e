import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  const buy = async (label = /^Buy /): Promise<void> => {
    await app.tap(label);
    await app.tap('Confirm purchase');
  };
  const open = async (reason: string, shown: string | RegExp): Promise<void> => {
    await app.given('givenSaved');
    await app.open(`/paywall?reason=${reason}`);
    await app.see(shown);
  };

  await app.given('givenOnboarded');
  await app.given('givenScan');
  await open('haircut', 'Save 66%');
  await shoot('offers');
  await app.tap(/^Lifetime,/);
  await shoot('lifetime');
  await app.scrollTo('What Pro adds');
  await shoot('contents');
  await app.tap('Terms');
  await shoot('terms');
  await app.tap('Back');
  await app.tap('Privacy');
  await shoot('privacy');
  await app.tap('Back');

  await app.tap('Restore purchase');
  await shoot('nothing-to-restore');
  await app.tap('Continue');
  await app.given('givenStore', { purchase: 'declined' });
  await app.tap(/^Buy /);
  await shoot('store-sheet');
  await app.tap('Confirm purchase');
  await shoot('declined');
  await app.tap('Dismiss');

  await app.given('givenStore', { purchase: 'hangs', storefront: 'JPY' });
  await open('coach', '¥3,000');
  await buy();
  await shoot('buying');

  await app.given('givenStore', { connection: 'hanging', storefront: 'USD' });
  await open('routine', 'Waiting for the store');
  await shoot('loading');
  await app.given('givenStore', { connection: 'offline' });
  await open('scan', 'Plans could not be loaded');
  await shoot('no-products');

  await app.given('givenStore', { connection: 'online', purchase: 'pending' });
  await app.given('givenScan', { familyId: 'square', light: 'medium' });
  await open('color', /a better scan/);
  await shoot('weak-scan');
  await buy();
  await shoot('pending');
  await app.given('givenDaysPassed', 3);
  await shoot('still-held');
  await app.tap('Continue');
  await shoot('offers-while-held');
  await app.given('givenStoreEvent', 'approve');
  await shoot('unlocked');
  await app.tap('Continue');

  await app.given('givenStore', { purchase: 'succeeds' });
  await open('plan', 'Change your plan');
  await shoot('change-plan');
  await app.tap(/^Lifetime,/);
  await shoot('lifetime-warning');
  await buy();
  await shoot('lifetime-bought');
  await app.tap('Continue');

  await app.given('givenLapsed');
  await open('beard', 'Save 66%');
  await shoot('lapsed');
  await app.given('givenPro');
  await app.given('givenStoreEvent', 'hold');
  await shoot('on-hold');
};
