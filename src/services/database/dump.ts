import { query } from './connection';

type Row = Record<string, unknown>;

const JSON_COLUMNS = new Set([
  'value',
  'overlay',
  'payload',
  'best',
  'caution',
  'stepIds',
  'skippedIds',
  'followUps',
]);
const BOOLEAN_COLUMNS = new Set([
  'scans.isFreeScan',
  'guidance.gatePassed',
  'routineSteps.active',
  'routineLogs.done',
]);

function decode(table: string, row: Row): Row {
  for (const [column, cell] of Object.entries(row)) {
    if (JSON_COLUMNS.has(column)) row[column] = JSON.parse(String(cell));
    else if (BOOLEAN_COLUMNS.has(`${table}.${column}`)) row[column] = cell === 1;
  }
  return row;
}

/** Every row of every table, read in one turn so that they agree with each other. */
export function dumpTables(): Promise<Record<string, Row[]>> {
  return query(async (db) => {
    const tables = await db.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    );
    const dump: Record<string, Row[]> = {};
    for (const { name } of tables) {
      dump[name] = (await db.getAllAsync<Row>(`SELECT * FROM "${name}"`)).map((row) =>
        decode(name, row),
      );
    }
    return dump;
  });
}
