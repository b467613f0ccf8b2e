import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.tap('History');
  await shoot('empty');
  await app.given('givenScan', { familyId: 'square', daysAgo: 40 });
  await shoot('free');

  await app.given('givenPro');
  await shoot('no-routine');
  await app.given('givenScan', { familyId: 'rectangle', light: 'medium', daysAgo: 12 });
  await app.given('givenScan', { light: 'dim', daysAgo: 1 });
  await app.given('givenScan', { familyId: 'square' });
  await app.given('givenRoutine', { done: 3 });
  await app.given('givenTicks', 40);
  await shoot('pro');
  await app.tap('Edit');
  await app.scrollTo('Rectangle');
  await shoot('editing');
  await app.tap(/^Delete Abstained/);
  await shoot('delete');
};
