import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
} from 'expo-sqlite';

export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values?: SQLiteBindParams): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, values?: SQLiteBindParams): Promise<Row | null>;
  getAllAsync<Row>(sql: string, values?: SQLiteBindParams): Promise<Row[]>;
}

/**
 * The library's own shorthands will not do: in a browser they report every failed statement as
 * "Error finalizing statement", which hides a full disk and a damaged file.
 */
export function statementsOf(file: SQLiteDatabase, onChange?: () => void): Database {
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

/** A phone counts each opening, and refuses to delete a file until all are closed. */
export async function withFile<Result>(
  name: string,
  work: (file: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const file = await openDatabaseAsync(name);
  try {
    return await work(file);
  } finally {
    await file.closeAsync();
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
