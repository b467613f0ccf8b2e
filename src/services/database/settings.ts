import type { Settings } from '@/types/settings';

import { query, transaction } from './connection';

export async function readSettings(): Promise<Partial<Settings>> {
  const rows = await query((db) =>
    db.getAllAsync<{ name: string; value: string }>('SELECT * FROM settings'),
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export function writeSettings(changes: Partial<Settings>): Promise<void> {
  return transaction(async (db) => {
    for (const [name, value] of Object.entries(changes)) {
      await db.runAsync('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
        name,
        JSON.stringify(value),
      ]);
    }
  });
}
