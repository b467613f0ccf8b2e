import type { RowOf, Table } from '@/types/stored/declare';
import * as v from '@/types/stored/valibot';

import type { Database } from './connection';

type Cell = string | number | boolean | null;

interface Shape {
  type: string;
  wrapped?: Shape;
  options?: readonly Shape[];
}

const PLAIN_TYPES = ['string', 'number', 'picklist', 'literal', 'null'];
const CELLS_PER_STATEMENT = 4000;

function storageOf({ type, wrapped, options }: Shape): 'plain' | 'boolean' | 'json' {
  if (wrapped) return storageOf(wrapped);
  if (type === 'boolean') return 'boolean';
  const isPlain =
    type === 'union'
      ? options?.every((option) => storageOf(option) === 'plain')
      : PLAIN_TYPES.includes(type);
  return isPlain ? 'plain' : 'json';
}

const columnList = ({ columns }: Table): string =>
  Object.keys(columns)
    .map((column) => `"${column}"`)
    .join();

/** A table's rows, with their JSON read through its schema. `clause` follows the table's name. */
export async function selectRows<Declared extends Table>(
  db: Database,
  table: Declared,
  clause = '',
  values: Cell[] = [],
): Promise<RowOf<Declared>[]> {
  const rows = await db.getAllAsync<Record<string, unknown>>(
    `SELECT ${columnList(table)} FROM ${table.name} ${clause}`,
    values,
  );
  for (const [column, schema] of Object.entries(table.columns)) {
    const storage = storageOf(schema);
    if (storage === 'plain') continue;
    for (const row of rows) {
      const cell = row[column];
      if (cell === null) continue;
      row[column] = storage === 'json' ? v.parse(schema, JSON.parse(String(cell))) : cell === 1;
    }
  }
  return rows as RowOf<Declared>[];
}

/** `clause` follows the values, and may say what to do ON CONFLICT. */
export async function insertRows<Declared extends Table>(
  db: Database,
  table: Declared,
  rows: readonly RowOf<Declared>[],
  clause = '',
): Promise<void> {
  const encoders = Object.entries(table.columns).map(([column, schema]) => {
    const isJson = storageOf(schema) === 'json';
    return ({ [column]: value = null }: Record<string, unknown>) =>
      (isJson && value !== null ? JSON.stringify(value) : value) as Cell;
  });
  const placeholders = `(${encoders.map(() => '?').join()})`;
  const batchSize = Math.floor(CELLS_PER_STATEMENT / encoders.length);
  for (let first = 0; first < rows.length; first += batchSize) {
    const batch = rows.slice(first, first + batchSize);
    await db.runAsync(
      `INSERT INTO ${table.name} (${columnList(table)})
       VALUES ${batch.map(() => placeholders).join()} ${clause}`,
      batch.flatMap((row) => encoders.map((encode) => encode(row))),
    );
  }
}

/** Leaves out each row whose ID, or other unique key, is already taken. */
export const insertNewRows = <Declared extends Table>(
  db: Database,
  table: Declared,
  rows: readonly RowOf<Declared>[],
): Promise<void> => insertRows(db, table, rows, 'ON CONFLICT DO NOTHING');
