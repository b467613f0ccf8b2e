import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.tap('Settings');
  await shoot('free');
  await app.given('givenPro');
  await app.given('givenScan', { count: 3 });
  await app.given('givenVisits', { count: 1, photoCount: 1 });
  await shoot('pro');
  await app.scrollTo('Your data');
  await shoot('end');

  await app.tap('Limits and about');
  await shoot('about');
  await app.tap('Back');

  await app.tap('Export');
  await shoot('export');
  await app.tap('Include photos');
  await app.tap('Create export');
  await app.see('Your export was created.');
  await app.scrollTo('Include photos');
  await shoot('exported');
  await app.tap('Back');

  await app.tap('Delete all data');
  await app.tap('Delete everything');
  await shoot('delete-all');
};
