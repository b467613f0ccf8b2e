import AdmZip from 'adm-zip';
import fc from 'fast-check';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { Refusal } from '@/engine/failure';
import { fillSettings } from '@/engine/transfer/fillSettings';
import { readExport } from '@/engine/transfer/format';
import { findExport } from '@/engine/transfer/layout';
import { listEntries, openBytes, readEntry } from '@/services/transfer/readZip';
import { defaultSettings } from '@/types/settings';
import { storedFeatures } from '@/types/stored/registry';
import { scansTable } from '@/types/stored/scans';

import { editedZip, RELEASED_FILES, RELEASED_ZIP } from '../../support/releasedExport';

const JSON_BYTES = RELEASED_FILES['chairnote.json'];
const bytesOf = (text) => new Uint8Array(strToU8(text));

/** As the browser does it. */
async function read(bytes) {
  const file = openBytes(new Blob([bytes]));
  const { data, photos } = findExport(await listEntries(file));
  const { rowsOf } = readExport(
    Buffer.from(await readEntry(file, data)).toString(),
    storedFeatures,
  );
  const files = {};
  for (const [name, entry] of photos) {
    if (`photos/${name}` in RELEASED_FILES)
      files[name] = Buffer.from(await readEntry(file, entry)).toString('base64');
  }
  return { scans: rowsOf(scansTable), files };
}

const renamed = (rename) =>
  Object.fromEntries(Object.entries(RELEASED_FILES).map(([name, bytes]) => [rename(name), bytes]));
const withFiles = (files) => zipSync({ ...RELEASED_FILES, ...files }, { level: 0 });

/** With each size after its data, as a Mac writes. */
function streamed(files) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(files)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function withComment() {
  const zip = new AdmZip(Buffer.from(RELEASED_ZIP));
  zip.addZipComment('Sent from my phone');
  return zip.toBuffer();
}

/** Overwrites a field of the first entry in the ZIP's directory. */
function withField(zip, offset, value, width) {
  const bytes = Buffer.from(zip);
  bytes.writeUIntLE(value, bytes.readUInt32LE(bytes.length - 6) + offset, width);
  return bytes;
}

test.each([
  [
    'on a Mac',
    () =>
      streamed({
        ...renamed((name) => `chairnote 2/${name}`),
        ...renamed((name) => `__MACOSX/chairnote 2/${name.replace(/[^/]+$/, '._$&')}`),
        'chairnote 2/photos/.DS_Store': bytesOf('x'),
      }),
  ],
  [
    'on Windows',
    () =>
      zipSync(
        renamed((name) => `Mön 💈\\a\\${name.replace('/', '\\')}`),
        { level: 9 },
      ),
  ],
  ['by tar', () => zipSync(renamed((name) => `./${name}`))],
  ['with its root listed', () => withFiles({ '/': bytesOf('') })],
  ['with a comment', withComment],
  ['with long extra fields', () => zipSync(RELEASED_FILES, { extra: { 99: new Uint8Array(900) } })],
  [
    'with a byte order mark',
    () => withFiles({ 'chairnote.json': new Uint8Array([0xef, 0xbb, 0xbf, ...JSON_BYTES]) }),
  ],
])('an export reads the same when zipped again %s', async (_, zip) => {
  const expected = await read(RELEASED_ZIP);
  expect([expected.scans.length, Object.keys(expected.files).length]).toEqual([3, 9]);
  expect(await read(zip())).toEqual(expected);
});

const BOMB = () => zipSync({ 'chairnote.json': new Uint8Array(4_000_000) }, { level: 1 });

test.each([
  ['an empty file', /cut off/, () => new Uint8Array()],
  ['a photo', /not a ZIP/, () => Object.values(RELEASED_FILES)[1]],
  ['half a ZIP', /cut off/, () => RELEASED_ZIP.subarray(0, 100_000)],
  ['an empty ZIP', /not a Chairnote export/, () => zipSync({})],
  ['another app’s ZIP', /not a Chairnote export/, () => zipSync({ 'Habits.csv': bytesOf('a,b') })],
  ['other JSON', /not a Chairnote export/, () => withFiles({ 'chairnote.json': bytesOf('null') })],
  [
    'a ZIP of the ZIP',
    /holds another ZIP/,
    () => zipSync({ 'a.zip': [RELEASED_ZIP, { level: 0 }] }),
  ],
  ['two exports', /more than one/, () => withFiles({ 'old/chairnote.json': JSON_BYTES })],
  ['a password', /password/, () => withField(RELEASED_ZIP, 8, 1, 2)],
  ['bzip2', /compression/, () => withField(RELEASED_ZIP, 10, 12, 2)],
  ['a stated size past the limit', /too large.*100 MB/, () => withField(BOMB(), 24, 4e9, 4)],
  ['a size that is understated', /damaged/, () => withField(BOMB(), 24, 1000, 4)],
  [
    'a newer format',
    /newer Chairnote/,
    () => editedZip((data) => Object.assign(data, { version: 3, scans: 1 })),
  ],
  [
    'half the JSON',
    /data is damaged/,
    () => withFiles({ 'chairnote.json': JSON_BYTES.subarray(0, 900) }),
  ],
  ['a missing list', /\(routineLogs\)/, () => editedZip((data) => delete data.routineLogs)],
  [
    'an unknown family',
    /scans\.1\.familyId/,
    () => editedZip((data) => (data.scans[1].familyId = 'pear')),
  ],
  [
    'February 30',
    /routineLogs\.0\.date/,
    () => editedZip((data) => (data.routineLogs[0].date = '2027-02-30')),
  ],
  ['a scan with two views', /data is damaged/, () => editedZip((data) => data.scanViews.pop())],
  [
    'a row whose photo escapes',
    /unsafe path/,
    () => editedZip((data) => (data.scanViews[0].imagePath = '../SQLite/chairnote.db')),
  ],
  ...['../x', 'photos/../../x', 'photos\\..\\..\\x', '/etc/x', 'C:\\x'].map((path) => [
    `the path ${path}`,
    /unsafe path/,
    () => withFiles({ [path]: bytesOf('x') }),
  ]),
])('%s is refused with its cause', async (_, cause, zip) => {
  await expect(read(zip())).rejects.toThrow(cause);
});

test('Zip64 records are followed', async () => {
  // From `zip -fz`. It holds an export of version 99.
  const zip =
    'UEsDBC0AAAAAAM5kKV5J6s7J//////////8OABQAY2hhaXJub3RlLmpzb24BABAAKwAAAAAAAAArAAAAAAAAAHsiZm9ybWF0IjoiY2hhaXJub3RlLWV4cG9ydCIsInZlcnNpb24iOjk5fQpQSwECHgMtAAAAAADOZCleSerOySsAAAD/////DgAMAAAAAAABAAAApIEAAAAAY2hhaXJub3RlLmpzb24BAAgAKwAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAASAAAAAAAAABrAAAAAAAAAFBLBgcAAAAAswAAAAAAAAABAAAAUEsFBgAAAAABAAEASAAAAP////8AAA==';
  await expect(read(Buffer.from(zip, 'base64'))).rejects.toThrow(/newer Chairnote/);
});

test('a ZIP with any one byte changed reads the same, lacks that photo, or is refused', async () => {
  const expected = await read(RELEASED_ZIP);
  const inDirectory = fc.integer({ min: RELEASED_ZIP.length - 1000, max: RELEASED_ZIP.length - 1 });
  const place = fc.oneof(fc.nat(RELEASED_ZIP.length - 1), inDirectory);
  const survives = async (at, mask) => {
    const bytes = RELEASED_ZIP.slice();
    bytes[at] ^= mask;
    const outcome = await read(bytes).catch((error) => error);
    if (!(outcome instanceof Refusal))
      expect(expected).toMatchObject({ scans: outcome.scans, files: outcome.files });
  };
  await fc.assert(fc.asyncProperty(place, fc.constantFrom(0x80, 0xff), survives), { seed: 12 });
});

test('an import fills in only the settings that he has not set', () => {
  const hairProfile = { ...defaultSettings.hairProfile, texture: 'wavy' };
  const incoming = {
    dailyReminderTime: '06:15',
    hairProfile: { ...hairProfile, texture: 'coily', effort: 'low' },
  };
  expect(fillSettings({}, incoming)).toEqual(incoming);
  expect(fillSettings({}, defaultSettings)).toEqual({});
  expect(fillSettings({ ...defaultSettings, hairProfile }, incoming)).toEqual({
    hairProfile: { ...hairProfile, effort: 'low' },
  });
});

test('his card is not mixed with an imported one', () => {
  const incoming = {
    look: { haircut: 'quiff', beard: 'goatee' },
    growthStart: { date: '2026-01-01', length: null },
  };
  expect(fillSettings({}, incoming)).toEqual(incoming);
  expect(fillSettings({ look: { haircut: 'caesar', beard: null } }, incoming)).toEqual({});
});

test('reminders that are on here take no reason for being off from another phone', () => {
  const incoming = { remindersEnabled: false, remindersOffReason: 'denied' };
  expect(fillSettings({ remindersEnabled: true, remindersOffReason: null }, incoming)).toEqual({});
});
