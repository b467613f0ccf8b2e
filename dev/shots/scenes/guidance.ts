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

  await app.given('givenPro');
  await app.see('The aim');
  await shootAt('Your guidance', 'haircuts');
  await shootAt('Styles to avoid', 'avoid');
  await app.tap(/^Quiff/);
  await shoot('style');
  await shootAt('Upkeep', 'style-upkeep');
  await app.tap('Barber card');
  await shoot('barber-card');
  await app.tap('Close');
  await app.tap('Back');

  await app.tap(/^Hair profile/);
  await app.tap('Coily');
  await app.tap('Thick');
  await shoot('hair-profile');
  await app.tap('Done');
  await app.tap('Beard');
  await shootAt('Your guidance', 'beards');
  await shootAt('Where the lines go', 'beard-lines');

  await app.tap('Skin appearance');
  await app.tap('Add to routine: Apply sunscreen');
  await shootAt('Your guidance', 'skin');
  await app.tap('Colors');
  await shootAt('Your guidance', 'colors');
  await shootAt('Use with care', 'colors-careful');
  await app.tap(/^(Warm navy|Navy)/);
  await shoot('color-panel');
  await app.tap('Close');
  await app.tap('Back');

  await app.given('givenLook', { haircut: 'sponge-coils', beard: 'faded-beard' });
  await app.see('Open the barber card');
  await shootAt('Your guidance', 'home');
  await app.tap(/^Your look/);
  await shoot('look');
  await app.tap('Close');

  await app.given('givenHairProfile', { hairline: 'bald' });
  await app.given('givenScan', { familyId: 'diamond', light: 'medium' });
  await app.tap('View result');
  await app.see('The aim');
  await shootAt('Your guidance', 'medium-bald');
  await app.tap('Skin appearance');
  await shootAt('Your guidance', 'not-enough-evidence');

  await app.given('givenLapsed');
  await app.open('/barber-card?styles=quiff');
  await app.see('This is part of Pro');
  await shoot('locked-route');
};
