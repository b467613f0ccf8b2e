import type { FlagName } from '../flags/flags';
import type { Database } from './file';

/**
 * What the database knows about itself. `isNew` lasts until a launch has seen that it replaces no
 * lost one. A flag's name says that a transaction called for that flag, which is stored elsewhere.
 */
type StampName = 'isNew' | 'copiedAt' | 'wasRestored' | FlagName;

type Stamps = Partial<Record<StampName, string>>;

export async function readStamps(db: Database): Promise<Stamps> {
  const rows = await db.getAllAsync<{ name: string; value: string }>('SELECT * FROM stamps');
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setStamp(db: Database, name: StampName, value = 'true'): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO stamps VALUES (?, ?)', [name, value]);
}

export async function clearStamp(db: Database, name: StampName): Promise<void> {
  await db.runAsync('DELETE FROM stamps WHERE name = ?', [name]);
}
