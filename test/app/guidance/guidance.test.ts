import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { query } from '@/services/database/connection';
import { readLatestUndertone } from '@/services/database/guidance';
import { readGuidanceFacts } from '@/state/guidance/coachFacts';
import { toggleKept } from '@/state/guidance/look';
import { useRoutine } from '@/state/routine/store';

import { dontSee, given, goTo, openHome, restartApp, see, tap } from '../../support/app';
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

test('a locked card says so when this scan cannot give it', async () => {
  await openResult({ light: 'medium' }, null);
  expect(await screen.findAllByText(/new scan with High confidence/)).toHaveLength(2);
});

test('typed addresses and stale actions get a lapsed user no further than a tap', async () => {
  const scanId = await openResult({}, 'givenLapsed');
  for (const href of [
    `/style/quiff?scanId=${scanId}`,
    '/barber-card?styles=quiff',
    `/color-panel?scanId=${scanId}`,
  ]) {
    await goTo(href);
    await see('This is part of Pro');
    dontSee(/Quiff|Best color/);
  }
  await expect(toggleKept('quiff')).rejects.toThrow('Pro');
});

test('addresses that name nothing say so', async () => {
  await openResult();
  for (const [href, title] of [
    ['/style/constructor', 'This style is not here'],
    ['/style/quiff', 'This style needs a scan'],
    ['/barber-card', 'This card has no style'],
    ['/color-panel?scanId=gone', 'No colors to show'],
  ]) {
    await goTo(href);
    await see(title);
  }
});

test('the hair profile changes the styles at once, survives a restart and can be cleared', async () => {
  const scanId = await openResult();
  await tap(/^Hair profile/);
  for (const answer of ['Coily', 'Thick', 'Bald', 'Patchy', '5 min', 'Done']) await tap(answer);
  await see('Close horseshoe');
  dontSee('Quiff');

  await restartApp(`/result/${scanId}`);
  await see('Coily, thick, bald on top, patchy beard, 5 minutes a day');
  for (const label of [/^Hair profile/, 'Bald', 'Done']) await tap(label);
  await see('Sponge coils');
});

test('an answer that cannot be saved is taken back, and he is told', async () => {
  await openHome();
  await goTo('/hair-profile');
  device.isDiskFull = true;
  await tap('Wavy');
  await see(/could not be saved.*out of storage/);
  expect(screen.getByLabelText('Wavy')).not.toBeChecked();
});

test('a kept cut and beard open from Home in one tap, and are shared as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openResult();
  await tap(/^Quiff:/);
  await see(/measured \d\.\d\d times/);
  for (const label of ['Keep as my look', 'Back', 'Beard', 'Barber card: Balbo', 'Keep as my look'])
    await tap(label);

  await restartApp();
  await tap(/^Your look: Quiff \+ Balbo/);
  await see('3–10 mm · ⅛–⅜ in');
  await tap('Share as text');
  const [{ message }] = share.mock.calls[0];
  expect(message).toMatch(/^Quiff\n“A textured quiff.*Sides: Guard 1–3 \/ 3–10 mm.*\n\nBalbo\n/s);
  expect(await readGuidanceFacts()).toMatchObject({
    haircuts: expect.arrayContaining(['Pompadour']),
    savedLook: { name: 'Quiff + Balbo' },
    palette: { undertone: await readLatestUndertone() },
  });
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
