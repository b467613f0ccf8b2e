import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  const answer = async (label: string | RegExp, name: string): Promise<void> => {
    await app.scrollTo('Skin appearance');
    await shoot(name);
    await app.tap(label);
  };

  await app.given('givenOnboarded');
  await app.given('givenPro');
  await app.given('givenScan', { familyId: 'oval' });
  await app.tap('View result');
  await answer('Wavy', 'texture');
  await answer('Full', 'hairline');
  await answer(/^Short, /, 'length');
  await answer('Grow it', 'goal');
  for (const label of ['Thick', 'Not thinning', 'Some', '5 min']) await app.tap(label);
  await answer('Tan skin', 'figure');
  await answer(/^Curtains/, 'growing');
  await shoot('months-away');
  await app.tap('Back');

  await app.tap(/^Hair profile/);
  await shoot('profile');
  for (const [text, name] of [
    ['How dense is it?', 'profile-hair'],
    ['Do you want a beard?', 'profile-beard'],
    ['Who should we draw?', 'profile-figure'],
  ] as const) {
    await app.scrollTo(text);
    await shoot(name);
  }
  await app.tap('Done');

  await app.given('givenHairProfile', { density: 'thin', hairline: 'receding', goal: 'keep' });
  await app.tap(/^Browse all/);
  await shoot('browse');
  await app.page.getByLabel('Search by name').fill('fringe');
  await shoot('search');
  await app.page.getByLabel('Search by name').fill('zzz');
  await shoot('nothing-found');
  await app.page.getByLabel('Search by name').fill('quif');
  await app.tap(/^Quiff/);
  await shoot('not-for-this-hair');
};
