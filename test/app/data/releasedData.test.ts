import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import initSqlJs from 'sql.js';

import { DATABASE_NAME, query } from '@/services/database/connection';

import { databaseFiles } from '../../fakes/expo-sqlite';
import { given, killApp, openHome, see, tap } from '../../support/app';
import { askCoach } from '../../support/coach';
import { device } from '../../support/device';
import { everything, importZip, restartUnseen } from './transfer';

// Written by releases 1.0.0 and 1.1.0. They are never regenerated.
const FORMAT_1 = new Uint8Array(readFileSync('test/fixtures/format-1.db'));
const FORMAT_2 = new Uint8Array(readFileSync('test/fixtures/format-2.db'));
const EXPORT_2 = new Uint8Array(readFileSync('test/fixtures/export-2.zip'));

const install = (file) => databaseFiles.set(DATABASE_NAME, file.slice());

async function expectEveryRow(file, tableCount) {
  const released = new (await initSqlJs()).Database(file.slice());
  const [tables] = released.exec("SELECT name FROM sqlite_schema WHERE type = 'table'");
  expect(tables.values).toHaveLength(tableCount);
  for (const [table] of tables.values) {
    const [{ columns, values } = { values: [] }] = released.exec(`SELECT * FROM ${table}`);
    const rows = await query((db) => db.getAllAsync(`SELECT * FROM ${table}`));
    expect(rows.map((row) => columns.map((column) => row[column]))).toEqual(values);
  }
}

test.each([
  [1, FORMAT_1, 11],
  [2, FORMAT_2, 15],
])('a format %i database keeps every row', async (_, file, tableCount) => {
  install(file);
  await expectEveryRow(file, tableCount);
});

test.each([
  ['a new database', new Uint8Array(), () => {}],
  ['format 1', FORMAT_1, () => expectEveryRow(FORMAT_1, 11)],
])('a kill at any write of migrating %s loses nothing', async (_, file, expectWhole) => {
  const readSchema = () => query((db) => db.getAllAsync('SELECT sql FROM sqlite_schema'));
  const schemas = new Set();
  let writes = 0;
  for (let isKilled = true; isKilled; writes++) {
    install(file);
    device.writesBeforeKill = writes;
    isKilled = await readSchema().then(
      () => false,
      () => true,
    );
    await killApp();
    device.writesBeforeKill = Infinity;
    schemas.add(JSON.stringify(await readSchema()));
    await expectWhole();
    await killApp();
  }
  expect(writes).toBeGreaterThan(10);
  expect(schemas.size).toBe(1);
});

test('a format 1 database shows on every screen', async () => {
  install(FORMAT_1);
  await openHome();
  await see('Square');
  await see(/Side part/);
  await see('1/4');
  await tap('History');
  await see('Abstained');
  await tap('Coach');
  await see('Which “haircut” suits me? 💈');
  await tap('Settings');
  await see('Pro Lifetime');
  await see(/Wavy/);
  for (const label of ['Home', 'View result', 'Colors']) await tap(label);
  await see('Warm undertone');
});

test('a format 2 database shows his card, haircuts and routine, and the Coach carries on', async () => {
  install(FORMAT_2);
  await openHome();
  await see('Square');
  await see(/every 5 weeks, as you set/);
  await tap('Routine');
  await see('Trim neckline');
  await tap('Coach');
  await askCoach('and the third one?');
  await see(/^Scissor taper: /);
  await tap('Home');
  await tap('Your card');
  await see(/Leave the “crown” 💈/);
});

test('a format 2 export brings every row and photo', async () => {
  await restartUnseen();
  await given('givenPro');
  await importZip(EXPORT_2);
  const { 'chairnote.json': json, ...photos } = unzipSync(EXPORT_2);
  const { version, exportedAt, settings, shownStyles, ...released } = JSON.parse(strFromU8(json));
  const now = await everything();
  expect(now).toMatchObject(released);
  expect(Object.keys(now.files).sort()).toEqual(Object.keys(photos).sort());
  const { hairProfile, card, growthStart, daysBetweenCuts } = settings;
  expect(now.settings).toMatchObject({ hairProfile, card, growthStart, daysBetweenCuts });
});
