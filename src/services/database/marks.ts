import type { FlagName } from '../flags/flags';
import type { Database } from './file';

/**
 * What the database knows about itself. `isNew` lasts until a launch has seen that it replaces no
 * lost one. A flag's name says that a transaction called for that flag, which is stored elsewhere.
 */
type MarkName = 'isNew' | 'copiedAt' | 'wasRestored' | FlagName;

export type Marks = Partial<Record<MarkName, string>>;

export async function readMarks(db: Database): Promise<Marks> {
  const rows = await db.getAllAsync<{ name: string; value: string }>('SELECT * FROM marks');
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

export async function setMark(db: Database, name: MarkName, value = 'true'): Promise<void> {
  await db.runAsync('INSERT OR REPLACE INTO marks VALUES (?, ?)', [name, value]);
}

export async function clearMark(db: Database, name: MarkName): Promise<void> {
  await db.runAsync('DELETE FROM marks WHERE name = ?', [name]);
}
