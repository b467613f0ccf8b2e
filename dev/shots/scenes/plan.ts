import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.given('givenScan');
  await app.tap('Settings');
  await shoot('free');
  await app.given('givenPro');
  await shoot('yearly');
  await app.given('givenStoreEvent', 'grace');
  await shoot('grace');
  await app.tap('Home');
  await shoot('home-grace');
  await app.given('givenStoreEvent', 'recover');
  await shoot('news');
  await app.tap('Continue');
  await app.given('givenStoreEvent', 'expire');
  await shoot('home-ended');
  await app.tap('Settings');
  await shoot('ended');

  await app.given('givenPro', 'monthly');
  await app.tap('Practice controls');
  await shoot('panel');
  await app.scrollTo(/^Faults$/);
  await shoot('panel-faults');
  await app.scrollTo('Kind of store');
  await shoot('panel-app');
  await app.tap('Reinstall');
  await app.tap('Restore purchase');
  await app.see('Pro is restored');
  await shoot('restored');
};
