import type { Scene } from '../shoot';

export const scene: Scene = async (app, shoot) => {
  await app.given('givenOnboarded');
  await app.see('The seven families');
  await shoot('home-empty');
  await app.tap('About Square');
  await shoot('family-sheet');

  await app.open(`/result/${await app.given('givenScan', { light: 'dim' })}`);
  await app.see('Abstained');
  await shoot('abstained');

  await app.given('givenScan', { familyId: 'rectangle', light: 'medium' });
  await app.tap('Back');
  await app.see('View result');
  await shoot('home-free');
  await app.scrollTo('Make your barber card');
  await shoot('home-free-below');

  await app.given('givenScan', { familyId: 'square' });
  await app.tap('View result');
  await app.see('Why this family');
  await shoot('family');
  await app.tap('Why this family');
  await shoot('why');
  await app.tap('Dismiss');
  await app.tap('Delete');
  await shoot('delete');

  await app.tap('Keep it');
  await app.given('givenPro');
  await app.control('Your card').waitFor();
  await shoot('pro');
  await app.open(`/result/${await app.given('givenScan', { wears: 'fullBeard' })}`);
  await app.see('your outline with the beard');
  await shoot('full-beard');

  await app.open('/result/gone');
  await app.see('This scan is not here');
  await shoot('missing');
};
