import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';

import { listVisits } from '@/services/database/notebook';
import { FLAG_NAMES } from '@/services/flags/flags';
import { photos } from '@/services/photos/photos';
import { currentTier, hasAccess } from '@/state/access';
import { startDraft } from '@/state/notebook/drafts';
import { saveVisit } from '@/state/notebook/visits';
import { useImported } from '@/state/transfer/importData';

import { picker } from '../../fakes/expo-document-picker';
import { files, Paths } from '../../fakes/expo-file-system';
import { given, openApp, see, tap, uninstallApp } from '../../support/app';
import { device } from '../../support/device';
import { keychain } from '../../support/keychain';
import {
  editedZip,
  RELEASED_FILES,
  RELEASED_ZIP,
  releasedData,
  ZIP_WITHOUT_PHOTOS,
} from '../../support/releasedExport';
import { everything, exportZip, importZip, photoFiles, restartUnseen } from './transfer';

const RELEASED_PHOTOS = Object.fromEntries(
  Object.entries(RELEASED_FILES)
    .filter(([name]) => name.startsWith('photos/'))
    .map(([name, bytes]) => [name, Buffer.from(bytes).toString('base64')]),
);

test('a new phone imports from Onboarding, and he can read it all without Pro', async () => {
  await openApp();
  await tap(/^Import/);
  picker.file = RELEASED_ZIP.subarray(0, 5000);
  await tap('Choose a file');
  await see(/cut off/);
  picker.file = RELEASED_ZIP;
  await tap('Choose a file');
  await see('It holds');
  expect(screen.root).toHaveTextContent(/3scans.*4routine steps.*6Coach messages.*9photos/);
  await tap('Import');
  await see('Import complete');
  await tap('Done');
  expect(screen).toHavePathname('/');
  await see('Square');
  await tap('History');
  await see('Abstained');
  await tap('Routine');
  await see('Beard oil “Zanzibar” 💈');
  await tap('Coach');
  await see('Which “haircut” suits me? 💈');
  expect([...files.keys()].filter((uri) => !uri.includes('/documents/'))).toEqual([]);
});

test.each(['/privacy', '/export', '/import'])('Back leaves %s before Onboarding', async (path) => {
  await openApp(path);
  await tap('Back');
  expect(screen).toHavePathname('/onboarding');
});

describe('an import', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date(releasedData().exportedAt));
    await restartUnseen();
  });

  test('of format 1 brings every row and photo, and neither Pro, Cloud nor a free scan', async () => {
    await importZip(RELEASED_ZIP);
    const { version, exportedAt, settings, ...released } = releasedData();
    const now = await everything();
    // Without Pro, launch marks today as a day that ends no streak.
    delete released.routineDays.at(-1).streak;
    expect(now).toMatchObject(released);
    expect(now.files).toEqual(RELEASED_PHOTOS);
    const { hairProfile, look, remindersEnabled } = settings;
    expect(now.settings).toMatchObject({ hairProfile, look, remindersEnabled });
    expect(now.settings).toMatchObject({ plan: null, cloudEnabled: false, cloudConsentAt: null });
    expect([currentTier(), hasAccess('scan'), keychain.items.size]).toEqual(['free', false, 0]);
  });

  test('never gives back a free scan', async () => {
    await given('givenScan');
    await importZip(editedZip((data) => (data.freeScanUsed = false)));
    expect(hasAccess('scan')).toBe(false);
  });

  test('overwrites nothing of his, and changes nothing the second time', async () => {
    await given('givenPro');
    await given('givenScan', { familyId: 'heart' });
    await given('givenRoutine', { done: 4 });
    await given('givenTicks', 3);
    await given('givenMessages', 4);
    await given('givenHairProfile', { texture: 'straight' });
    const his = await everything();
    await importZip(RELEASED_ZIP);
    const merged = await everything();

    for (const name of ['scans', 'scanViews', 'guidance', 'routineSteps', 'routineLogs'])
      expect(merged[name]).toEqual(expect.arrayContaining(his[name]));
    expect(merged.scans.map(({ familyId }) => familyId)).toEqual([null, 'oval', 'square', 'heart']);
    expect(merged.routineSteps.filter(({ title }) => title === 'Wash face')).toHaveLength(1);
    expect(merged.coachMessages).toHaveLength(10);
    expect(merged.settings.hairProfile).toMatchObject({ texture: 'straight', density: 'thick' });
    expect(merged.files).toEqual({ ...his.files, ...RELEASED_PHOTOS });

    await importZip(RELEASED_ZIP);
    await importZip(editedZip((data) => (data.scans[2].familyId = 'round')));
    expect(await everything()).toEqual(merged);
  });

  test('with photos, zipped again on Windows, fills in those that an earlier one left out', async () => {
    await importZip(ZIP_WITHOUT_PHOTOS);
    expect(photoFiles()).toEqual({});
    const inFolder = ([name, bytes]) => [`My export\\${name.replace('/', '\\')}`, bytes];
    await importZip(zipSync(Object.fromEntries(Object.entries(RELEASED_FILES).map(inFolder))));
    expect(photoFiles()).toEqual(RELEASED_PHOTOS);
  });

  test('keeps the photos that each phone has of one visit', async () => {
    await given('givenPro');
    await given('givenVisits', { photoCount: 3 });
    const [visit] = await listVisits(1);
    const [first, second, third] = visit.photos;
    const zip = await exportZip();
    await saveVisit({ ...startDraft(visit), photos: [{ path: third }] });

    await importZip(zip);
    expect((await listVisits(1))[0].photos).toEqual([third, second, first]);
    expect(Object.keys(photoFiles())).toHaveLength(3);
    await importZip(zip);
    expect(useImported.getState().last).toEqual({ added: [], unplacedPhotos: 0 });
  });

  test('counts only the photos that a visit has room for, and brings the rest once there is', async () => {
    await given('givenPro');
    await given('givenVisits', { photoCount: 3 });
    const zip = await exportZip();
    const [visit] = await listVisits(1);
    const uri = await photos.locate(visit.photos[0]);
    const others = ['a', 'b', 'c'].map((name) => ({ uri, path: `${name}.jpg` }));
    await saveVisit({ ...startDraft(visit), photos: others });

    await importZip(zip);
    expect(useImported.getState().last).toEqual({
      added: [{ count: 1, noun: 'photo' }],
      unplacedPhotos: 2,
    });
    await saveVisit({ ...startDraft(visit), photos: [] });
    await importZip(zip);
    expect((await listVisits(1))[0].photos).toEqual(visit.photos);
  });

  const cancelAt = (share) => {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: (now) => now >= share && controller.abort() };
  };
  test.each([
    ['no ZIP', /not a ZIP/, () => importZip(RELEASED_FILES['chairnote.json'])],
    [
      'a row that the database refuses',
      /damaged/,
      () => importZip(editedZip((data) => (data.routineSteps[0].title = 'x'.repeat(61)))),
    ],
    ['Cancel among the photos', /Cancelled/, () => importZip(RELEASED_ZIP, cancelAt(0))],
    ['Cancel among the rows', /Cancelled/, () => importZip(RELEASED_ZIP, cancelAt(0.85))],
    [
      'too little room',
      /space/,
      () => {
        Paths.availableDiskSpace = 100_000;
        return importZip(RELEASED_ZIP);
      },
    ],
  ])('changes nothing after %s', async (_, cause, attempt) => {
    const before = await everything();
    await expect(attempt()).rejects.toThrow(cause);
    expect(await everything()).toEqual(before);
  });

  test('that is killed at any write is whole or not begun', async () => {
    await importZip(RELEASED_ZIP);
    const whole = await everything();
    await uninstallApp();
    await restartUnseen();
    const notBegun = await everything();

    let writes = 0;
    let now = notBegun;
    for (; now.scans.length === 0; writes++) {
      expect(now).toEqual(notBegun);
      device.writesBeforeKill = writes;
      await importZip(RELEASED_ZIP).catch(() => undefined);
      // Flags are written last, and outside the transaction.
      await AsyncStorage.multiRemove(FLAG_NAMES);
      await restartUnseen();
      now = await everything();
    }
    expect(writes).toBeGreaterThan(40);
    expect(now).toEqual(whole);
    expect(hasAccess('readHistory')).toBe(true);
  });
});
