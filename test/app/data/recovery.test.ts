import { closeDatabase, DATABASE_NAME, query } from '@/services/database/connection';
import { QUICK_COPY_BYTES, SPARE_NAME } from '@/services/database/spareCopy';
import { saveWithPhotos } from '@/services/photos/owners';
import { QUIET_BEFORE_COPY_MS } from '@/state/recovery';
import { deleteScan } from '@/state/scan/library';

import { picker } from '../../fakes/expo-document-picker';
import { files } from '../../fakes/expo-file-system';
import { databaseFiles } from '../../fakes/expo-sqlite';
import { given, killApp, openApp, restartApp, see, tap, wait } from '../../support/app';
import { device } from '../../support/device';
import { RELEASED_ZIP, releasedData, ZIP_WITHOUT_PHOTOS } from '../../support/releasedExport';
import { everything, importZip, photoFiles, restartUnseen } from './transfer';

const PAGE = 4096;
const SCAN_ID = releasedData().scans[1].id;
const DAMAGES = {
  'its first 100 bytes are overwritten': (bytes) => bytes.fill(1, 0, 100),
  'its last page is cut off': (bytes) => bytes.slice(0, -PAGE),
  'it is cut to nothing': () => new Uint8Array(),
};

async function damage(change, ...names) {
  await killApp();
  for (const name of names) databaseFiles.set(name, change(databaseFiles.get(name)));
}

async function isInAnyDatabase(text) {
  await closeDatabase();
  return Buffer.concat([...databaseFiles.values()]).includes(text);
}

let before;

beforeEach(async () => {
  await restartUnseen();
  await importZip(RELEASED_ZIP);
  await wait(QUIET_BEFORE_COPY_MS);
  const { settings, ...rest } = await everything();
  before = rest;
});

describe.each(Object.entries(DAMAGES))('when %s', (_, change) => {
  test('the database gives way to its copy, and he is told the date until he has read it', async () => {
    await damage(change, DATABASE_NAME);
    await restartUnseen();
    await restartApp();
    await see(/its copy from Jan 7, 2027, 7:00/);
    await tap('Continue');
    await see('Square');
    expect(await everything()).toMatchObject(before);
  });

  test('with no copy, he is told so at each launch, and no photo is lost', async () => {
    await damage(change, DATABASE_NAME);
    databaseFiles.delete(SPARE_NAME);
    await restartUnseen();
    await restartApp();
    await see(/file is damaged/);
    expect(photoFiles()).toEqual(before.files);
  });
});

test('damage that no screen has met yet is found, and never copied', async () => {
  const { rootpage } = await query((db) =>
    db.getFirstAsync(
      "SELECT rootpage FROM sqlite_schema WHERE name = 'sqlite_autoindex_guidance_1'",
    ),
  );
  await damage((bytes) => bytes.fill(1, (rootpage - 1) * PAGE, rootpage * PAGE), DATABASE_NAME);
  await openApp();
  await see('Square');
  await wait(QUIET_BEFORE_COPY_MS);
  await see('Your notes were restored');
  await tap('Continue');
  expect(await everything()).toMatchObject(before);
});

describe('when the copy is damaged too', () => {
  beforeEach(async () => {
    await damage(Object.values(DAMAGES)[0], DATABASE_NAME, SPARE_NAME);
    await openApp();
  });

  test('an export without photos brings everything back', async () => {
    picker.file = ZIP_WITHOUT_PHOTOS;
    for (const label of ['Import an export', 'Choose a file', 'Import']) await tap(label);
    await see('Square');
    expect(await everything()).toMatchObject(before);
  });

  test('he can start fresh', async () => {
    for (const label of ['Start fresh', 'Delete and start fresh']) await tap(label);
    await see('Know what to ask for in the chair');
    expect(photoFiles()).toEqual({});
  });
});

test('a large database is copied once a day, not after every change', async () => {
  const spareBytes = () => databaseFiles.get(SPARE_NAME).length;
  const filler = JSON.stringify('a'.repeat(QUICK_COPY_BYTES));
  await query((db) => db.runAsync("INSERT INTO settings VALUES ('filler', ?)", [filler]));
  await wait(QUIET_BEFORE_COPY_MS);
  expect(spareBytes()).toBeLessThan(QUICK_COPY_BYTES);
  await given('givenDaysPassed', 1);
  await restartApp();
  await wait(QUIET_BEFORE_COPY_MS);
  expect(spareBytes()).toBeGreaterThan(QUICK_COPY_BYTES);
});

test('a damaged copy is replaced', async () => {
  await damage(Object.values(DAMAGES)[0], SPARE_NAME);
  await restartUnseen();
  await wait(QUIET_BEFORE_COPY_MS);
  expect(Buffer.from(databaseFiles.get(SPARE_NAME)).toString('utf8', 0, 6)).toBe('SQLite');
});

test.each([false, true])(
  'a deleted scan leaves the copy at once (full disk: %s)',
  async (isFull) => {
    expect(await isInAnyDatabase(SCAN_ID)).toBe(true);
    device.isDiskFull = isFull;
    await deleteScan(SCAN_ID);
    expect(await isInAnyDatabase(SCAN_ID)).toBe(false);
    expect(Object.keys(photoFiles())).toHaveLength(6);
  },
);

test('a photo that the database never knew is left alone', async () => {
  files.set('file:///sandbox/documents/photos/unknown.jpg', Buffer.from('x'));
  await restartUnseen();
  await deleteScan(SCAN_ID);
  expect(photoFiles()).toHaveProperty(['photos/unknown.jpg']);
});

function replacePhoto() {
  files.set('file:///still.jpg', Buffer.from('x'));
  return saveWithPhotos([{ uri: 'file:///still.jpg', path: 'new.jpg' }], (db) =>
    db.runAsync("UPDATE scanViews SET imagePath = 'new.jpg' WHERE rowid = 1"),
  );
}

test.each([
  ['replacing a photo', replacePhoto],
  ['deleting a scan', () => deleteScan(SCAN_ID)],
])('a kill at any write of %s leaves each photo with its row', async (_, action) => {
  for (let writes = 0, isKilled = true; isKilled; writes++) {
    device.writesBeforeKill = writes;
    await action().catch(() => undefined);
    isKilled = device.writesBeforeKill < 0;
    await restartUnseen();
    const now = await everything();
    const named = now.scanViews.map(({ imagePath }) => `photos/${imagePath}`);
    expect(Object.keys(now.files).sort()).toEqual(named.sort());
  }
  expect(photoFiles()).not.toEqual(before.files);
});
