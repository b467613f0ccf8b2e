import { millisecondsInDay } from 'date-fns/constants';
import { backupDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { BeyondRepair, isDamage } from '@/engine/recovery/damage';

import { checkPages, deleteFile, readFormat, statementsOf, withFile, type Database } from './file';
import { readStamps, setStamp } from './stamps';

export const SPARE_NAME = 'chairnote-spare.db';
export const QUICK_COPY_BYTES = 2 * 2 ** 20;

// SQLite writes a backup in one transaction, so a kill leaves the target as it was.
const copyInto = (name: string, sourceDatabase: SQLiteDatabase): Promise<void> =>
  withFile(name, (destDatabase) => backupDatabaseAsync({ sourceDatabase, destDatabase }));

export const deleteSpareCopy = (): Promise<void> => deleteFile(SPARE_NAME);

/** Every screen waits for a copy, so a large database gets one a day. */
export async function isCopyDue(db: Database, now: Date): Promise<boolean> {
  const { copiedAt } = await readStamps(db);
  if (!copiedAt || Math.abs(now.getTime() - Date.parse(copiedAt)) >= millisecondsInDay) return true;
  const size = await db.getFirstAsync<{ bytes: number }>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return (size?.bytes ?? 0) <= QUICK_COPY_BYTES;
}

/** A damaged database rejects, and is never copied. */
export async function writeSpareCopy(file: SQLiteDatabase, now: Date): Promise<void> {
  const db = statementsOf(file);
  await checkPages(db);
  await setStamp(db, 'copiedAt', now.toISOString());
  try {
    await copyInto(SPARE_NAME, file);
  } catch (error) {
    if (!isDamage(error)) throw error;
    await deleteSpareCopy();
    await copyInto(SPARE_NAME, file);
  }
}

/** Puts the spare copy in the place of a closed database. False if none was ever made. */
export function restoreSpareCopy(name: string): Promise<boolean> {
  return withFile(SPARE_NAME, async (spare) => {
    const db = statementsOf(spare);
    try {
      if ((await readFormat(db)) === 0) return false;
      await checkPages(db);
    } catch (error) {
      throw isDamage(error) ? new BeyondRepair() : error;
    }
    await setStamp(db, 'wasRestored');
    await deleteFile(name);
    await copyInto(name, spare);
    return true;
  });
}
