import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { DATABASE_NAME, query } from '@/services/database/connection';

import { databaseFiles } from '../../fakes/expo-sqlite';
import { killApp, openHome, see, tap } from '../../support/app';
import { device } from '../../support/device';

// Written by release 1.0.0. It is never regenerated.
const FORMAT_1 = new Uint8Array(readFileSync('test/fixtures/format-1.db'));

beforeEach(() => void databaseFiles.set(DATABASE_NAME, FORMAT_1.slice()));

async function expectEveryRow() {
  const released = new (await initSqlJs()).Database(FORMAT_1.slice());
  const [tables] = released.exec("SELECT name FROM sqlite_schema WHERE type = 'table'");
  expect(tables.values).toHaveLength(11);
  for (const [table] of tables.values) {
    const [{ columns, values }] = released.exec(`SELECT * FROM ${table}`);
    const rows = await query((db) => db.getAllAsync(`SELECT * FROM ${table}`));
    expect(rows.map((row) => columns.map((column) => row[column]))).toEqual(values);
  }
}

test('a format 1 database keeps every row', expectEveryRow);

test.each([
  ['a new database', new Uint8Array(), () => {}],
  ['format 1', FORMAT_1, expectEveryRow],
])('a kill at any write of migrating %s loses nothing', async (_, file, expectWhole) => {
  const readSchema = () => query((db) => db.getAllAsync('SELECT sql FROM sqlite_schema'));
  const schemas = new Set();
  let writes = 0;
  for (let isKilled = true; isKilled; writes++) {
    databaseFiles.set(DATABASE_NAME, file.slice());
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
