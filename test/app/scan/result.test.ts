import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { families } from '@/data/families';
import { FAMILY_CENTERS } from '@/data/scan/calibration';
import { listScans } from '@/services/database/scans';

import { files } from '../../fakes/expo-file-system';
import { dontSee, given, goTo, openHome, restartApp, see, tap, wait } from '../../support/app';
import { completePracticeScan } from '../../support/scan';

test('the why opens to scales that say the same, and says who he is compared with', async () => {
  await openHome();
  await goTo(`/result/${await given('givenScan', { familyId: 'diamond' })}`);
  await see(families.diamond.description);
  await see(/your jaw is narrower/);
  dontSee(/full beard|earlier scan/);
  await tap('Why this family');
  await see('Narrower than most');
  await see(/beside \d+ men measured the same way/);
});

test('a man with a full beard is told that it is part of his outline', async () => {
  await openHome();
  await goTo(`/result/${await given('givenScan', { wears: 'fullBeard' })}`);
  await see(/your outline with the beard/);
});

test('Result says when an earlier scan settled a close call', async () => {
  const { oval, rectangle } = FAMILY_CENTERS;
  await openHome();
  await given('givenPro');
  for (const towardRectangle of [0.38, 0.62]) {
    const shape = Object.fromEntries(
      Object.keys(oval).map((name) => [
        name,
        oval[name] + towardRectangle * (rectangle[name] - oval[name]),
      ]),
    );
    await given('givenSitter', { shape });
    await goTo('/scan');
    await completePracticeScan();
    await see('Oval');
  }
  await see(/On its own, this scan reads Rectangle\..* so you stay Oval/);
});

test('the free scan stays spent after a kill before its flag, and after the scan is deleted', async () => {
  await openHome();
  await given('givenScan');
  await AsyncStorage.removeItem('freeScanUsed');
  await restartApp();
  await tap('View result');
  await tap('Delete');
  await tap('Delete scan');
  expect(files.size).toBe(0);
  await goTo('/scan');
  expect(screen).toHavePathname('/paywall');
});

test('a link to a scan that is gone leads Home', async () => {
  await openHome();
  await goTo('/result/gone');
  await tap('Go to Home');
  await see('Find your styling family');
});

test('an abstention speaks of the free scan only while he still has it', async () => {
  await openHome();
  await goTo(`/result/${await given('givenScan', { light: 'dim' })}`);
  await see('This did not use your free scan.');
  await given('givenScan');
  dontSee(/free scan/);
  await tap('Scan again');
  expect(screen).toHavePathname('/paywall');
});

test('a scan that he deletes stays on show until its screen has gone', async () => {
  await openHome();
  await goTo(`/result/${await given('givenScan')}`);
  // A phone keeps the screen while it slides away.
  const back = jest.spyOn(router, 'back').mockImplementation();
  for (const label of ['Delete', 'Delete scan']) await tap(label);
  expect(back).toHaveBeenCalled();
  back.mockRestore();
  expect(await listScans(10)).toEqual([]);
  await see('Why this family');
});

test('the newest scan is the last one made, and no two look the same', async () => {
  await openHome();
  await given('givenPro');
  await given('givenScan', { familyId: 'round', daysAgo: -400 });
  await given('givenScan');
  await wait(20_000);
  await given('givenScan');
  await see('Oval');
  dontSee('Round');

  await tap('History');
  const times = (await screen.findAllByText(/ 7:00/)).map(({ props }) => props.children);
  expect(times.map((time) => time.replace(/\s/g, ' '))).toEqual([
    'Jan 7, 2027, 7:00:20 AM',
    'Jan 7, 2027, 7:00:00 AM',
    'Feb 11, 2028, 7:00 AM',
  ]);
  for (const label of [/^Oval, .* 7:00:20/, 'Delete']) await tap(label);
  await see('Delete this scan?');
  await see(/Jan 7, 2027, 7:00:20/);
});
