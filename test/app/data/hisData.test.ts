import AsyncStorage from '@react-native-async-storage/async-storage';
import AdmZip from 'adm-zip';
import { shareAsync } from 'expo-sharing';

import { haircuts } from '@/data/styles/haircuts';
import { closeDatabase, DATABASE_NAME, query } from '@/services/database/connection';
import { photos } from '@/services/photos/photos';
import { QUIET_BEFORE_COPY_MS } from '@/state/recovery';
import { storedTables } from '@/types/stored/registry';

import { files } from '../../fakes/expo-file-system';
import { scheduledReminders } from '../../fakes/expo-notifications';
import { databaseFiles } from '../../fakes/expo-sqlite';
import {
  given,
  goTo,
  killApp,
  openApp,
  openHome,
  restartApp,
  see,
  tap,
  type,
  wait,
} from '../../support/app';
import { CLOUD_DELAY_MS } from '../../support/cloudCoach';
import { askCoach } from '../../support/coach';
import { device } from '../../support/device';
import { keychain } from '../../support/keychain';
import { system } from '../../support/nativeModules';

const STEP = `'); DROP TABLE scans; -- “Zanzibar” 💈`;
const ONBOARDING = 'Know what to ask for in the chair';

beforeEach(async () => {
  keychain.isLocked = false;
  await openHome();
  await given('givenPro');
  await given('givenScan', { daysAgo: 1 });
  await given('givenScan');
  await given('givenRoutine', {
    steps: [{ title: STEP, reminderTime: '07:30' }, { title: 'Shave' }],
    done: 1,
  });
  await given('givenReminders');
  await given('givenRun');
  await given('givenMessages', 4);
  await given('givenCloud');
  await tap('Settings');
});

describe('Export', () => {
  const leftovers = () => [...files.keys()].filter((uri) => uri.includes('/cache/'));

  async function createExport(...labels) {
    for (const label of ['Export', ...labels, 'Create export']) await tap(label);
    const zip = new AdmZip(files.get(shareAsync.mock.lastCall[0]));
    const text = zip.readAsText('chairnote.json');
    return {
      zip,
      text,
      data: JSON.parse(text),
      names: zip.getEntries().map(({ entryName }) => entryName),
    };
  }

  test('holds every row of the database, and neither photos nor the anonymous ID', async () => {
    const { data, text, names } = await createExport();
    expect(names).toEqual(['chairnote.json']);
    expect(data).toMatchObject({ format: 'chairnote-export', version: 2 });
    expect(keychain.items.size).toBe(1);
    expect(text).not.toContain(
      JSON.stringify([...keychain.items.values()]).match(/[\da-f-]{36}/)[0],
    );

    const asStored = (cell) =>
      typeof cell === 'boolean'
        ? Number(cell)
        : cell && typeof cell === 'object'
          ? JSON.stringify(cell)
          : cell;
    const select = (sql) => query((db) => db.getAllAsync(sql));
    for (const { name, columns } of storedTables) {
      const rows = data[name].map((row) =>
        Object.fromEntries(Object.entries(row).map(([column, cell]) => [column, asStored(cell)])),
      );
      expect(rows).toEqual(
        await select(`SELECT "${Object.keys(columns).join('","')}" FROM ${name}`),
      );
    }
    for (const { name, value } of await select(
      "SELECT * FROM settings WHERE name != 'practiceReceipt'",
    ))
      expect(data.settings[name]).toEqual(JSON.parse(value));
    expect(text).not.toMatch(/": "[[{]/);
  });

  test('holds the styles that Result shows for his hair', async () => {
    await given('givenHairProfile', { texture: 'coily', hairline: 'receding' });
    const { data } = await createExport();
    const { scanId, haircutIds } = data.shownStyles.at(-1);
    const forAnyHair = data.guidance.find((row) => row.scanId === scanId && row.kind === 'haircut');
    expect(haircutIds).not.toEqual(forAnyHair.payload.styleIds);
    await goTo(`/result/${scanId}`);
    for (const id of haircutIds) await see(haircuts[id].name);
  });

  test('holds the photos of the chosen scans alone, for a lapsed user too', async () => {
    await given('givenVisits', { count: 1, photoCount: 1 });
    await given('givenLapsed');
    const { zip, data, names } = await createExport('Include photos', /^Jan 6, 2027/, 'Haircuts');
    const wanted = data.scanViews
      .filter(({ scanId }) => scanId === data.scans[1].id)
      .map(({ imagePath }) => `photos/${imagePath}`);
    expect(names.sort()).toEqual(['chairnote.json', ...wanted]);
    for (const name of wanted)
      expect(zip.readFile(name).equals(files.get(`file:///sandbox/documents/${name}`))).toBe(true);
  });

  test('names a missing photo, and leaves no file past the next launch', async () => {
    const [lost] = await photos.list();
    await photos.remove([lost]);
    const { data } = await createExport('Include photos');
    await see(/without 1 photo that is no longer on this device/);
    expect(data.photos.missing).toEqual([lost]);
    expect(leftovers()).toHaveLength(1);
    await restartApp();
    expect(leftovers()).toEqual([]);
  });

  test('names a full disk', async () => {
    await tap('Export');
    device.isDiskFull = true;
    await tap('Create export');
    await see(/export could not be created. This device is out of storage/);
    expect(leftovers()).toEqual([]);
  });
});

describe('Delete all', () => {
  async function confirm(word = 'DELETE') {
    await tap('Delete all data');
    await type('Type DELETE to confirm', word);
    await tap('Delete everything');
  }

  async function traces() {
    await closeDatabase();
    const written = Buffer.concat([...databaseFiles.values()]).toString();
    return {
      database: /Zanzibar|cloudConsentAt|-front\.jpg/.test(written),
      files: files.size > 0,
      flags: (await AsyncStorage.getAllKeys()).some((key) =>
        ['onboardingDone', 'erasing'].includes(key),
      ),
      anonymousId: keychain.items.size > 0,
      reminders: scheduledReminders().length > 0,
      widget: JSON.stringify(system.widgetSnapshot).includes('Shave'),
      liveActivity: system.liveActivity !== null,
    };
  }
  const expectNoTraces = async () =>
    expect(Object.entries(await traces()).filter(([, isLeft]) => isLeft)).toEqual([]);

  test('deletes nothing for the wrong word', async () => {
    await confirm('DELET');
    await see(/Nothing has been deleted/);
    expect(Object.entries(await traces()).filter(([, isLeft]) => !isLeft)).toEqual([]);
  });

  test('leaves nothing, not even an export or an answer on its way, and no way back', async () => {
    for (const label of ['Export', 'Create export', 'Back', 'Coach']) await tap(label);
    await wait(QUIET_BEFORE_COPY_MS);
    await askCoach('Is Zanzibar beard oil any good?');
    await tap('Settings');
    await confirm(' delete ');
    await wait(CLOUD_DELAY_MS);
    await goTo('/history');
    await see(ONBOARDING);
    await expectNoTraces();
  });

  test('is finished by the next launch after a kill', async () => {
    await AsyncStorage.setItem('erasing', 'true');
    await restartApp();
    await see(ONBOARDING);
    await expectNoTraces();
  });

  test('is finished by the next launch even if the database is damaged', async () => {
    await wait(QUIET_BEFORE_COPY_MS);
    await AsyncStorage.setItem('erasing', 'true');
    await killApp();
    databaseFiles.get(DATABASE_NAME).fill(1, 0, 100);
    await openApp();
    await see(ONBOARDING);
    await expectNoTraces();
  });

  test('says that all was deleted when a full disk keeps the app from starting again', async () => {
    device.isDiskFull = true;
    await confirm();
    await see(/^All your data was deleted.* out of storage/);
    await expectNoTraces();
    device.isDiskFull = false;
    await tap('Try again');
    await see(ONBOARDING);
  });

  test('says when a part could not be deleted, and finishes later', async () => {
    keychain.isLocked = true;
    await confirm();
    await see(/could not be deleted yet/);
    await killApp();
    keychain.isLocked = false;
    await openApp();
    await see(ONBOARDING);
    await expectNoTraces();
  });
});
