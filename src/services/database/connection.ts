import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { isStorageFull, Refusal } from '@/engine/failure';
import { BeyondRepair, isDamage } from '@/engine/recovery/damage';
import { takeTurns } from '@/engine/takeTurns';

import {
  closeFile,
  deleteFile,
  readFormat,
  statementsOf,
  transact,
  type Database,
  type Work,
} from './file';
import { migrations } from './migrations';
import { deleteSpareCopy, restoreSpareCopy, writeSpareCopy } from './spareCopy';
import { setStamp } from './stamps';

export type { Database };

export const DATABASE_NAME = 'chairnote.db';

interface Watcher {
  onChange(): void;
  onDamage(): void;
}

let connection: SQLiteDatabase | null = null;
let watcher: Watcher | null = null;
let isKnownDamaged = false;

// There is one connection, so no statement may run during another caller's transaction.
const inTurn = takeTurns();

async function migrate(file: SQLiteDatabase, format: number): Promise<void> {
  if (format > migrations.length)
    throw new Refusal('Your notes were saved by a newer Chairnote. Update the app to open them.');
  if (format === migrations.length) return;
  const steps = [...migrations.slice(format), `PRAGMA user_version = ${migrations.length}`];
  await transact(file, async (db) => {
    await db.execAsync(steps.join('\n'));
    if (format === 0) await setStamp(db, 'isNew');
  });
}

async function close(): Promise<void> {
  if (connection) await closeFile(connection);
  connection = null;
}

/** An empty file is a first launch only if there is no spare copy. */
async function open(mayHaveSpare = true): Promise<SQLiteDatabase> {
  if (isKnownDamaged && !(await restoreSpareCopy(DATABASE_NAME))) throw new BeyondRepair();
  isKnownDamaged = false;
  const file = (connection = await openDatabaseAsync(DATABASE_NAME));
  const db = statementsOf(file);
  try {
    await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    const format = await readFormat(db);
    if (format === 0 && mayHaveSpare) {
      await close();
      await restoreSpareCopy(DATABASE_NAME);
      return await open(false);
    }
    await migrate(file, format);
    return file;
  } catch (error) {
    await close();
    throw error;
  }
}

function withConnection<Result>(work: (file: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  return inTurn(async () => {
    try {
      return await work(connection ?? (await open()));
    } catch (error) {
      if (isStorageFull(error)) await close();
      if (isDamage(error)) {
        isKnownDamaged = true;
        await close();
        watcher?.onDamage();
      }
      throw error;
    }
  });
}

const onChange = (): void => watcher?.onChange();

/** Runs statements outside a transaction. Never call `query` or `transaction` from inside one. */
export function query<Result>(work: Work<Result>): Promise<Result> {
  return withConnection((file) => work(statementsOf(file, onChange)));
}

export function transaction<Result>(work: Work<Result>): Promise<Result> {
  return withConnection((file) => transact(file, work, onChange));
}

/** For deleting, which is how he makes room. If no journal fits on the disk, it is kept in memory. */
export async function transactionEvenIfFull(work: Work<unknown>): Promise<void> {
  try {
    await transaction(work);
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    await withConnection(async (file) => {
      await file.execAsync('PRAGMA journal_mode = MEMORY');
      await transact(file, work, onChange).finally(close);
    });
  }
}

/** There is one watcher at a time. After damage, the next query falls back to the spare copy. */
export function watchDatabase(next: Watcher): () => void {
  watcher = next;
  return () => void (watcher = null);
}

export const renewSpareCopy = (now: Date): Promise<void> =>
  withConnection((file) => writeSpareCopy(file, now));

export const dropSpareCopy = (): Promise<void> => inTurn(deleteSpareCopy);

/** Waits for queued work, then closes. The next query opens the file again. */
export function closeDatabase(): Promise<void> {
  return inTurn(async () => {
    await close();
    isKnownDamaged = false;
  });
}

export function destroyDatabase(): Promise<void> {
  return inTurn(async () => {
    await close();
    // The copy goes first, or a kill here would bring everything back.
    await deleteSpareCopy();
    await deleteFile(DATABASE_NAME);
    isKnownDamaged = false;
  });
}
