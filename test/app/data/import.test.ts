import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { zipSync } from 'fflate';

import { rowsIn } from '@/engine/transfer/format';
import { transaction } from '@/services/database/connection';
import { listVisits } from '@/services/database/notebook';
import { selectTables } from '@/services/database/transfer';
import { FLAG_NAMES } from '@/services/flags/flags';
import { currentTier, hasAccess } from '@/state/access';
import { eraseEverything } from '@/state/erase';
import { startDraft } from '@/state/notebook/drafts';
import { saveVisit } from '@/state/notebook/visits';
import { saveSettings } from '@/state/settings';
import { useImported } from '@/state/transfer/importData';
import { defaultSettings } from '@/types/settings';
import { id, photoPath } from '@/types/stored/declare';
import { storedFeatures, storedTables } from '@/types/stored/registry';
import * as v from '@/types/stored/valibot';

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
import { arbitraryOf } from './arbitraryOf';
import { everything, exportZip, importZip, photoFiles, restartUnseen } from './transfer';

const settingsThatAre = (kind) =>
  Object.assign({}, ...storedFeatures.map((feature) => feature[kind]));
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
  expect([...files.keys()].filter((uri) => uri.includes('/cache/'))).toEqual([]);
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
    expect(useImported.getState().added).toEqual([]);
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

describe('export, Delete all, import and export again', () => {
  // A new table needs a seed here. Its columns are then varied by their schemas.
  const SEEDS = [
    ['givenScan', { count: 2 }],
    ['givenRoutine', { done: 1 }],
    ['givenTicks', 9],
    ['givenRun'],
    ['givenMessages', 4],
    ['givenCard', ['quiff', 'short-boxed'], 'Leave the “crown” 💈'],
    ['givenVisits', { count: 2, photoCount: 2 }],
  ];

  const cellChanges = storedTables.flatMap(({ name, columns }) =>
    Object.entries(columns)
      .filter(([, schema]) => schema !== id && schema !== photoPath)
      .map(([column, schema]) =>
        fc.tuple(fc.constant([name, column]), fc.nat(99), arbitraryOf(schema)),
      ),
  );

  /** Skips a change that the database, or a feature's own check, refuses. */
  const change = ([[table, column], row, value]) =>
    transaction(async (db) => {
      await db.runAsync(
        `UPDATE ${table} SET "${column}" = ? WHERE rowid =
         (SELECT rowid FROM ${table} LIMIT 1 OFFSET ? % (SELECT count(*) FROM ${table}))`,
        [value !== null && typeof value === 'object' ? JSON.stringify(value) : value, row],
      );
      const rowsOf = rowsIn(await selectTables(db));
      if (storedFeatures.some(({ isWhole }) => isWhole?.(rowsOf) === false)) throw new Error();
    }).catch(() => undefined);

  const portable = ({ settings, ...rest }) => ({
    ...rest,
    settings: Object.keys(settingsThatAre('importedSettings')).map((name) => settings[name]),
  });

  test('gives the same data', async () => {
    const anySettings = arbitraryOf(v.object(settingsThatAre('importedSettings')));
    await restartUnseen();
    await given('givenPro');
    for (const seed of SEEDS) await given(...seed);
    const seeded = Object.entries(await transaction(selectTables));
    expect(seeded.filter(([, rows]) => rows.length === 0)).toEqual([]);

    // Each trip starts from what the last one imported.
    const roundTrip = async (changes, settings) => {
      for (const cell of changes) await change(cell);
      await saveSettings(settings);
      await restartUnseen();
      const [before, zip] = [await everything(), await exportZip()];

      await eraseEverything();
      expect((await everything()).settings.hairProfile).toEqual(defaultSettings.hairProfile);
      await given('givenPro');
      await importZip(zip);
      expect(portable(await everything())).toEqual(portable(before));
    };
    await fc.assert(fc.asyncProperty(fc.tuple(...cellChanges), anySettings, roundTrip), {
      seed: 12,
      numRuns: Number(process.env.ROUND_TRIPS ?? 6),
      endOnFailure: true,
    });
  });
});
