import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { Refusal } from '@/engine/failure';
import { takeTurns } from '@/engine/takeTurns';

import { migrations } from './migrations';

export const DATABASE_NAME = 'chairnote.db';

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'
>;
type Work<Result> = (db: Database) => Promise<Result>;

let connection: SQLiteDatabase | null = null;

// There is one connection, so no statement may run during another caller's transaction.
const inTurn = takeTurns();

async function transact<Result>(db: Database, work: Work<Result>): Promise<Result> {
  await db.execAsync('BEGIN');
  try {
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second error would hide the cause.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function prepare(db: Database): Promise<void> {
  await db.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length)
    throw new Refusal('Your notes were saved by a newer Chairnote. Update the app to open them.');
  if (version < migrations.length) {
    const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
    await transact(db, () => db.execAsync(steps.join('\n')));
  }
}

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync(DATABASE_NAME);
  try {
    await prepare(db);
    return db;
  } catch (error) {
    // A phone counts each opening, and refuses to delete the file until all are closed.
    await db.closeAsync();
    throw error;
  }
}

/** Runs statements outside a transaction. Never call `query` or `transaction` from inside one. */
export function query<Result>(work: Work<Result>): Promise<Result> {
  return inTurn(async () => work((connection ??= await open())));
}

export function transaction<Result>(work: Work<Result>): Promise<Result> {
  return query((db) => transact(db, work));
}

/** Waits for queued work, then closes. The next query opens the file again. */
export function closeDatabase(): Promise<void> {
  return inTurn(async () => {
    await connection?.closeAsync();
    connection = null;
  });
}

export function destroyDatabase(): Promise<void> {
  return inTurn(async () => {
    // Opening first clears any journal that a killed process left beside the file.
    await (connection ?? (await open())).closeAsync();
    connection = null;
    await deleteDatabaseAsync(DATABASE_NAME);
  });
}
