import type { Database } from './connection';

type Cell = string | number | boolean | null;

/** Inserts an object whose keys are the table's columns. */
export async function insertRow<Row extends Record<keyof Row, Cell>>(
  db: Database,
  table: string,
  row: Row,
): Promise<void> {
  const columns = Object.keys(row).map((column) => `"${column}"`);
  await db.runAsync(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    Object.values<Cell>(row),
  );
}
