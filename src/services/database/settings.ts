import type { Settings } from '@/types/settings';
import { storedSettings } from '@/types/stored/registry';
import * as v from '@/types/stored/valibot';

import { query, transaction, type Database } from './connection';

/** A setting that its schema refuses is left out, so that its default holds. */
export async function selectSettings(db: Database): Promise<Partial<Settings>> {
  const rows = await db.getAllAsync<{ name: string; value: string }>(
    'SELECT * FROM settings WHERE json_valid(value)',
  );
  const entries = rows.flatMap(({ name, value }) => {
    const read = v.safeParse(storedSettings[name] ?? v.unknown(), JSON.parse(value));
    return read.success ? [[name, read.output]] : [];
  });
  return Object.fromEntries(entries);
}

export async function replaceSettings(db: Database, changes: Partial<Settings>): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await db.runAsync('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}

export const readSettings = (): Promise<Partial<Settings>> => query(selectSettings);

export const writeSettings = (changes: Partial<Settings>): Promise<void> =>
  transaction((db) => replaceSettings(db, changes));
