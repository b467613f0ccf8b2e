import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
} from 'expo-sqlite';

import { takeTurns } from '@/engine/takeTurns';

export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values?: SQLiteBindParams): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, values?: SQLiteBindParams): Promise<Row | null>;
  getAllAsync<Row>(sql: string, values?: SQLiteBindParams): Promise<Row[]>;
}

export type Work<Result> = (db: Database) => Promise<Result>;

/**
 * The library's own shorthands will not do: in a browser they report every failed statement as
 * "Error finalizing statement", which hides a full disk and a damaged file.
 */
function bareStatements(file: SQLiteDatabase, onChange?: () => void): Database {
  async function execute<Row, Result>(
    sql: string,
    values: SQLiteBindParams = [],
    read: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ): Promise<Result> {
    const statement = await file.prepareAsync(sql);
    try {
      return await read(await statement.executeAsync<Row>(values));
    } finally {
      await statement.finalizeAsync().catch(() => undefined);
    }
  }
  return {
    execAsync: (sql) => file.execAsync(sql),
    runAsync: (sql, values) =>
      execute(sql, values, async ({ changes }) => {
        if (changes > 0) onChange?.();
        return { changes };
      }),
    getFirstAsync: <Row>(sql: string, values?: SQLiteBindParams) =>
      execute<Row, Row | null>(sql, values, (result) => result.getFirstAsync()),
    getAllAsync: <Row>(sql: string, values?: SQLiteBindParams) =>
      execute<Row, Row[]>(sql, values, (result) => result.getAllAsync()),
  };
}

export async function transact<Result>(
  file: SQLiteDatabase,
  work: Work<Result>,
  onChange?: () => void,
): Promise<Result> {
  await file.execAsync('BEGIN');
  try {
    const result = await work(bareStatements(file, onChange));
    await file.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and a second error would hide the cause.
    await file.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * For use outside a transaction. Each write still gets one: a browser that is out of room throws
 * straight through SQLite, which would then commit the half of the statement that had run.
 */
export function statementsOf(file: SQLiteDatabase, onChange?: () => void): Database {
  const inTurn = takeTurns();
  return {
    ...bareStatements(file),
    runAsync: (sql, values) =>
      inTurn(() => transact(file, (db) => db.runAsync(sql, values), onChange)),
  };
}

/** After such a throw closing can fail too. The next opening puts the file right from its journal. */
export const closeFile = (file: SQLiteDatabase): Promise<void> =>
  file.closeAsync().catch(() => undefined);

/** A phone counts each opening, and refuses to delete a file until all are closed. */
export async function withFile<Result>(
  name: string,
  work: (file: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const file = await openDatabaseAsync(name);
  try {
    return await work(file);
  } finally {
    await closeFile(file);
  }
}

/** Works on a damaged file too, since nothing is read. */
export async function deleteFile(name: string): Promise<void> {
  // Opening creates it, and a phone refuses to delete one that is missing.
  await withFile(name, () => Promise.resolve());
  await deleteDatabaseAsync(name);
}

/** Zero for an empty file. */
export async function readFormat(db: Database): Promise<number> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** Reads every page, and rejects as any other statement would on meeting the damage. */
export async function checkPages(db: Database): Promise<void> {
  const row = await db.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') throw new Error(`Malformed database: ${row?.quick_check}`);
}
