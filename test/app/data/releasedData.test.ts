import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js';

import { DATABASE_NAME, query } from '@/services/database/connection';

import { databaseFiles } from '../../fakes/expo-sqlite';
import { openHome, see, tap } from '../../support/app';

// Written by release 1.0.0. It is never regenerated.
const FORMAT_1 = new Uint8Array(readFileSync('test/fixtures/format-1.db'));

beforeEach(() => void databaseFiles.set(DATABASE_NAME, FORMAT_1.slice()));

test('a format 1 database keeps every row', async () => {
  const released = new (await initSqlJs()).Database(FORMAT_1.slice());
  const [tables] = released.exec("SELECT name FROM sqlite_schema WHERE type = 'table'");
  expect(tables.values).toHaveLength(11);
  for (const [table] of tables.values) {
    const [{ columns, values }] = released.exec(`SELECT * FROM ${table}`);
    const rows = await query((db) => db.getAllAsync(`SELECT * FROM ${table}`));
    expect(rows.map((row) => columns.map((column) => row[column]))).toEqual(values);
  }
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
