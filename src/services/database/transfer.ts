import { fillSettings } from '@/engine/transfer/fillSettings';
import type { IncomingExport } from '@/engine/transfer/format';
import { damagedData } from '@/engine/transfer/refusals';
import { counted, SETTINGS, tallyOf, type Tally } from '@/engine/transfer/tally';
import { storedCoach } from '@/types/stored/coach';
import type { IncomingRows, StoredFeature, Table } from '@/types/stored/declare';
import { storedNotebook } from '@/types/stored/notebook';
import { storedFeatures, storedTables } from '@/types/stored/registry';
import { storedRoutine } from '@/types/stored/routine';
import { storedScans } from '@/types/stored/scans';

import { mergeCoach } from './coachMessages';
import type { Database } from './connection';
import { mergeNotebook } from './notebookImport';
import { mergeRoutine } from './routineImport';
import { insertNewRows, selectRows } from './rows';
import { mergeScans } from './scans';
import { replaceSettings, selectSettings } from './settings';

type Merge = (db: Database, rowsOf: IncomingRows, exportedAt: string) => Promise<void>;

/** The features for which adding the rows with new keys is not enough. */
const MERGES = new Map<StoredFeature, Merge>([
  [storedScans, mergeScans],
  [storedRoutine, mergeRoutine],
  [storedCoach, mergeCoach],
  [storedNotebook, mergeNotebook],
]);

/** Every declared row, by table. */
export async function selectTables(db: Database): Promise<Record<string, object[]>> {
  const tables: Record<string, object[]> = {};
  for (const table of storedTables)
    tables[table.name] = await selectRows(db, table, table.orderBy && `ORDER BY ${table.orderBy}`);
  return tables;
}

/** The photos that these rows name, each once. */
export function photosOf(rowsOf: IncomingRows, isWanted = (_owner: string) => true): string[] {
  const paths = storedTables.flatMap((table) => {
    const { photo } = table;
    if (!photo) return [];
    return rowsOf(table)
      .filter((row) => isWanted(String(row[photo.owner])))
      .map((row) => String(row[photo.path]));
  });
  return [...new Set(paths)];
}

async function countRows(db: Database): Promise<(table: Table) => number> {
  const selects = storedTables.map(({ name }) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  const counts = await db.getFirstAsync<Record<string, number>>(`SELECT ${selects.join()}`);
  return ({ name }) => counts?.[name] ?? 0;
}

async function mergeRows(db: Database, rowsOf: IncomingRows, exportedAt: string): Promise<void> {
  try {
    for (const feature of storedFeatures) {
      const merge = MERGES.get(feature);
      if (merge) await merge(db, rowsOf, exportedAt);
      else for (const table of feature.tables ?? []) await insertNewRows(db, table, rowsOf(table));
    }
  } catch (error) {
    throw /constraint failed/i.test(String(error)) ? damagedData() : error;
  }
}

/** Adds an export's rows and settings to his own, within the caller's transaction. Counts what is new. */
export async function mergeExport(
  db: Database,
  { rowsOf, settings, exportedAt }: IncomingExport,
  now: Date,
): Promise<Tally> {
  // The exporting phone's clock may have been ahead.
  const madeBy = exportedAt < now.toISOString() ? exportedAt : now.toISOString();
  const before = await countRows(db);
  await mergeRows(db, rowsOf, madeBy);
  const filled = fillSettings(await selectSettings(db), settings);
  await replaceSettings(db, filled);
  const after = await countRows(db);
  return [
    ...tallyOf(storedTables, (table) => after(table) - before(table)),
    ...counted(Object.keys(filled).length, SETTINGS),
  ];
}
