import initSqlJs from 'sql.js';

import { migrations } from '@/services/database/migrations';
import { defaultSettings } from '@/types/settings';
import { storedSettings, storedTables } from '@/types/stored/registry';
import * as v from '@/types/stored/valibot';

const BOOKKEEPING = ['loosePhotos', 'stamps'];

test('every table and column of the database is declared in src/types/stored', async () => {
  const db = new (await initSqlJs()).Database();
  db.exec(migrations.join(''));
  const names = (sql) => db.exec(sql)[0].values.flat();
  const actual = names("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .filter((table) => table !== 'settings' && !BOOKKEEPING.includes(table))
    .map((table) => [table, names(`SELECT name FROM pragma_table_info('${table}')`).sort()]);
  const declared = storedTables.map(({ name, columns, deviceColumns = [] }) => [
    name,
    [...Object.keys(columns), ...deviceColumns].sort(),
  ]);
  expect(Object.fromEntries(declared)).toEqual(Object.fromEntries(actual));
});

test('every setting is declared in src/types/stored', () => {
  expect(v.parse(v.strictObject(storedSettings), defaultSettings)).toEqual(defaultSettings);
});
