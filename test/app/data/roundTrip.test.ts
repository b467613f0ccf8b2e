import fc from 'fast-check';

import { rowsIn } from '@/engine/transfer/format';
import { transaction } from '@/services/database/connection';
import { selectTables } from '@/services/database/transfer';
import { eraseEverything } from '@/state/erase';
import { saveSettings } from '@/state/settings';
import { defaultSettings } from '@/types/settings';
import { id, photoPath } from '@/types/stored/declare';
import { storedFeatures, storedTables } from '@/types/stored/registry';
import * as v from '@/types/stored/valibot';

import { given } from '../../support/app';
import { arbitraryOf } from './arbitraryOf';
import { everything, exportZip, importZip, restartUnseen } from './transfer';

const settingsThatAre = (kind) =>
  Object.assign({}, ...storedFeatures.map((feature) => feature[kind]));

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
