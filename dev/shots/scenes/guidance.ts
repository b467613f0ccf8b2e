import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  const shootAt = async (text: string | RegExp, name: string): Promise<void> => {
    await app.scrollTo(text);
    await shoot(name);
  };

  await app.given('givenOnboarded');
  await app.given('givenScan', { familyId: 'round' });
  await app.tap('View result');
  await shootAt('Your guidance', 'locked');
  await app.tap('See an example card');
  await shoot('example');
  await shootAt('Sideburns', 'example-rows');
  await app.tap('Close');

  await app.given('givenPro');
  await app.see('The aim');
  await shootAt('Skin appearance', 'haircuts');
  await shootAt('Styles to avoid', 'avoid');
  await app.tap(/^Quiff/);
  await shoot('style');
  await shootAt('Upkeep', 'style-upkeep');
  await app.tap('Barber card');
  await shoot('barber-card');
  await app.tap('Close');
  await app.tap('Back');

  await app.given('givenHairProfile', { texture: 'coily', skinTone: 'deep' });
  await app.tap('Beard');
  await shootAt('Skin appearance', 'beards');
  await shootAt('Where the lines go', 'beard-lines');

  await app.tap('Skin appearance');
  await app.tap('Add to routine: Apply sunscreen');
  await shootAt('Skin appearance', 'skin');
  await app.tap('Colors');
  await shootAt('Skin appearance', 'colors');
  await shootAt('Use with care', 'colors-careful');
  await app.tap(/^(Warm navy|Navy)/);
  await shoot('color-panel');
  await app.tap('Close');
  await app.tap('Back');

  await app.given('givenHairProfile', { hairline: 'bald' });
  await app.given('givenScan', { familyId: 'diamond', light: 'medium' });
  await app.see(/^From /);
  await shootAt('Your guidance', 'home');
  await app.tap('View result');
  await shootAt('The aim', 'medium-bald');
  await app.tap('Skin appearance');
  await shootAt('Skin appearance', 'not-enough-evidence');

  await app.given('givenLapsed');
  await app.open('/barber-card?styles=quiff');
  await app.see('This is part of Pro');
  await shoot('locked-route');
};
