import { mergeScanOrder } from '@/engine/result/scanOrder';
import type { Scan } from '@/types/scan';
import type { ScanRecord, ScanSummary } from '@/types/scanRecord';
import type { IncomingRows, Table } from '@/types/stored/declare';
import { measurementsTable, scansTable, scanViewsTable } from '@/types/stored/scans';
import * as v from '@/types/stored/valibot';

import { query, type Database } from './connection';
import { insertNewRows, insertRows, selectRows } from './rows';

const FRONT_PHOTO = "SELECT imagePath FROM scanViews WHERE scanId = scans.id AND view = 'front'";
const MINUTE = 'substr(scans.createdAt, 1, 17)';
const SHARES_MINUTE = `SELECT count(*) > 1 FROM scans other
  WHERE other.createdAt BETWEEN ${MINUTE} || '00' AND ${MINUTE} || '60'`;

const { overlay, ...scanColumns } = scansTable.columns;
const summaries = {
  name: `(SELECT *, (${FRONT_PHOTO}) AS frontImagePath, (${SHARES_MINUTE}) AS sharesMinute FROM scans)`,
  columns: { ...scanColumns, frontImagePath: v.string(), sharesMinute: v.boolean() },
} satisfies Table;

export async function insertScan(db: Database, record: ScanRecord): Promise<void> {
  const { scan, views, measurement } = record;
  await insertRows(db, scansTable, [{ ...scan, overlay: record.overlay }]);
  await db.runAsync(
    'UPDATE scans SET sequence = (SELECT max(sequence) + 1 FROM scans) WHERE id = ?',
    [scan.id],
  );
  await insertRows(db, scanViewsTable, views);
  await insertRows(db, measurementsTable, [{ scanId: scan.id, ...measurement }]);
}

/** Adds an export's scans, and gives them their places among his own. */
export async function mergeScans(
  db: Database,
  rowsOf: IncomingRows,
  exportedAt: string,
): Promise<void> {
  const own = await db.getAllAsync<Pick<Scan, 'id' | 'createdAt'>>(
    'SELECT id, createdAt FROM scans ORDER BY sequence',
  );
  const order = mergeScanOrder(own, rowsOf(scansTable), exportedAt);
  if (order.length === own.length) return;

  for (const table of [scansTable, scanViewsTable, measurementsTable])
    await insertNewRows(db, table, rowsOf(table));
  await db.runAsync(
    'UPDATE scans SET sequence = place.key + 1 FROM json_each(?) place WHERE scans.id = place.value',
    [JSON.stringify(order)],
  );
}

const selectSummaries = (
  condition: string,
  limit: number,
  ...values: string[]
): Promise<ScanSummary[]> =>
  query((db) =>
    selectRows(db, summaries, `WHERE ${condition} ORDER BY sequence DESC LIMIT ?`, [
      ...values,
      limit,
    ]),
  );

/** Newest first. */
export const listScans = (limit: number): Promise<ScanSummary[]> => selectSummaries('TRUE', limit);

export async function readScanSummary(id: string): Promise<ScanSummary | null> {
  const [summary] = await selectSummaries('id = ?', 1, id);
  return summary ?? null;
}

export async function readLatestCompleteScan(): Promise<ScanSummary | null> {
  const [latest] = await selectSummaries("status = 'complete'", 1);
  return latest ?? null;
}

export async function hasCompleteFreeScan(): Promise<boolean> {
  return (await selectSummaries("status = 'complete' AND isFreeScan", 1)).length > 0;
}

export function readScan(id: string): Promise<ScanRecord | null> {
  return query(async (db) => {
    const [[scanRow], [measurementRow], views] = await Promise.all([
      selectRows(db, scansTable, 'WHERE id = ?', [id]),
      selectRows(db, measurementsTable, 'WHERE scanId = ?', [id]),
      selectRows(db, scanViewsTable, 'WHERE scanId = ? ORDER BY view', [id]),
    ]);
    if (!scanRow || !measurementRow) return null;
    const { overlay: lines, ...scan } = scanRow;
    const { scanId, ...measurement } = measurementRow;
    return { scan, views, measurement, overlay: lines };
  });
}
