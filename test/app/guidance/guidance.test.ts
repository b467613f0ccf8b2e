import { act, fireEvent, screen } from '@testing-library/react-native';

import { query } from '@/services/database/connection';
import { putOnCard } from '@/state/notebook/card';
import { useRoutine } from '@/state/routine/routine';
import { deleteScan } from '@/state/scan/library';

import { locale } from '../../fakes/expo-localization';
import { dontSee, given, goTo, openHome, restartApp, see, tap, type } from '../../support/app';
import { device } from '../../support/device';

const NOT_ENOUGH = 'Not enough evidence in this scan.';

async function openResult(scan = {}, tier = 'givenPro') {
  await openHome();
  const scanId = await given('givenScan', { familyId: 'round', ...scan });
  if (tier) await given(tier);
  await tap('View result');
  return scanId;
}

test('a Medium scan gives haircuts and beards, and says what Skin and Colors need', async () => {
  await openResult({ light: 'medium' });
  await see('Quiff');
  await see('Width at the sides');
  await tap('Beard');
  await see('Faded beard');
  await see('Cheek line');
  await tap('Skin appearance');
  await see(NOT_ENOUGH);
  await see(/not a medical assessment/);
  await tap('Colors');
  await see(NOT_ENOUGH);
  await see(/High confidence\. Face a window/);
});

test('a locked card hides his guidance, and Pro opens that very tab with no rescan', async () => {
  await openResult({}, null);
  dontSee(/Quiff|(Warm|Cool|Neutral) undertone/);
  await tap(/^Colors\. .*Locked$/);
  await see('Lifetime');
  await given('givenPro');
  await tap('Continue');
  await see('Best colors');
});

test('a free user reads one whole card, marked as an example, in his own units', async () => {
  Object.assign(locale, { regionCode: 'DE', measurementSystem: 'metric' });
  await openResult({}, null);
  await tap('See an example card');
  await see('Example');
  await see(/^“Textured crop: 3 to 5 cm on top/);
  await see(/^“Short boxed beard/);
  await tap('Get your own card');
  await see('Lifetime');
});

test('Home keeps the skin and colors of an earlier High scan, with its date', async () => {
  await openHome();
  await given('givenPro');
  const earlier = await given('givenScan', { daysAgo: 3 });
  await see(/undertone/);
  dontSee(/^From /);
  await given('givenScan', { light: 'medium' });
  expect(await screen.findAllByText('From Jan 4, 2027')).toHaveLength(2);
  await tap(/^Colors:/);
  await see('Best colors');

  await tap('Back');
  await act(() => deleteScan(earlier));
  expect(await screen.findAllByText('Not enough evidence')).toHaveLength(2);
});

test('a locked card says so when this scan cannot give it', async () => {
  await openResult({ light: 'medium' }, null);
  expect(await screen.findAllByText(/new scan with High confidence/)).toHaveLength(2);
});

test('typed addresses and stale actions get a lapsed user no further than a tap', async () => {
  const scanId = await openResult({}, 'givenLapsed');
  for (const href of [
    `/style/quiff?scanId=${scanId}`,
    '/styles',
    '/barber-card?styles=quiff',
    `/color-panel?scanId=${scanId}`,
  ]) {
    await goTo(href);
    await see('This is part of Pro');
    dontSee(/Quiff|Best color/);
  }
  await expect(putOnCard(['quiff'], null)).rejects.toThrow('Pro');
});

test('addresses that name nothing say so', async () => {
  await openResult();
  for (const [href, title] of [
    ['/style/constructor', 'This style is not here'],
    ['/barber-card', 'This card has no style'],
    ['/color-panel?scanId=gone', 'No colors to show'],
  ]) {
    await goTo(href);
    await see(title);
  }
});

test('each answer changes the list beneath it, and what he answered or skipped is not asked again', async () => {
  const scanId = await openResult();
  await see('Quiff');
  await tap('Coily');
  dontSee('Quiff');
  await tap('Bald');
  await see('Close horseshoe');
  await tap('Skip: How dense is it?');

  await restartApp(`/result/${scanId}`);
  await see('Any gray?');
  await tap('Skip the rest');
  await tap('Hair profile: Coily, bald on top');
  await tap('Coily');
  expect(screen.getByLabelText('Coily')).toBeChecked();
  for (const label of ['Clear: How is your hairline?', 'Deep skin', 'Done']) await tap(label);
  await see('Sponge coils');
  expect(JSON.stringify(await query((db) => db.getAllAsync('SELECT * FROM settings')))).toContain(
    'deep',
  );
});

test('he looks up a style, and learns whether it suits him and how far away it is', async () => {
  await openResult();
  await given('givenHairProfile', { texture: 'straight', length: 'buzzed' });
  await tap(/^Browse all 43 haircuts/);
  await tap('Curls and coils');
  await see('Not for your hair');
  await type('Search by name', 'zzz');
  await see('No style by that name');
  await type('Search by name', 'messy fringe');
  await tap(/^Textured fringe: Works with a change. About 7 months away. With a light/);
  await see(/Until then, say: “I’m growing out the top/);
  await tap('Barber card');
  await see(/^“Textured fringe: 3 to 4 inches on top, with a light, broken fringe/);
});

test('an answer that cannot be saved is taken back, and he is told', async () => {
  await openHome();
  await goTo('/hair-profile');
  device.isDiskFull = true;
  await tap('Wavy');
  await see(/could not be saved.*out of storage/);
  expect(screen.getByLabelText('Wavy')).not.toBeChecked();
});

test('a skin suggestion joins the routine in one tap, once', async () => {
  await openResult();
  await tap('Skin appearance');
  await see(/not a medical assessment/);
  const add = await screen.findByLabelText('Add to routine: Apply sunscreen');
  fireEvent.press(add);
  fireEvent.press(add);
  await see('Added');
  expect(useRoutine.getState().steps).toMatchObject([
    { title: 'Apply sunscreen', timeOfDay: 'morning' },
  ]);
});

test('the color panel shows the stored palette, by swipe and by button', async () => {
  const scanId = await openResult();
  const stored = await query((db) =>
    db.getFirstAsync<{ best: string; caution: string }>('SELECT * FROM palettes'),
  );
  await goTo(`/color-panel?scanId=${scanId}`);
  const panel = await screen.findByTestId('color-panel');
  const drag = (from, to) => {
    fireEvent(panel, 'responderGrant', { nativeEvent: { pageX: from } });
    fireEvent(panel, 'responderRelease', { nativeEvent: { pageX: to } });
  };

  drag(300, 100);
  expect(panel).toHaveStyle({ backgroundColor: JSON.parse(stored.best)[1] });
  drag(100, 300);
  await tap('Previous color');
  await see('Use with care · 16 of 16');
  expect(panel).toHaveStyle({ backgroundColor: JSON.parse(stored.caution)[3] });
  drag(100, 102);
  dontSee(/16 of 16/);
});
