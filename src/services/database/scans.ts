import { mergeScanOrder } from '@/engine/result/scanOrder';
import type { Measurement, Scan, ScanView } from '@/types/scan';
import type { ScanRecord, ScanSummary } from '@/types/scanRecord';

import { query, type Database } from './connection';
import { insertRow } from './insertRow';

/** SQLite keeps a boolean as 0 or 1. */
type Stored<Row> = { [Key in keyof Row]: Row[Key] extends boolean ? number : Row[Key] };

const SCAN_COLUMNS =
  'id, createdAt, status, confidence, confidenceBand, familyId, nearFamilyId, weakness, keptEarlierFamily, hasFullBeard, isFreeScan';
const FRONT_PHOTO = "(SELECT imagePath FROM scanViews WHERE scanId = scans.id AND view = 'front')";
const MINUTE = 'substr(scans.createdAt, 1, 17)';
const SHARES_MINUTE = `(SELECT count(*) > 1 FROM scans other
  WHERE other.createdAt BETWEEN ${MINUTE} || '00' AND ${MINUTE} || '60')`;

const toScan = (row: Stored<Scan>): Scan => ({
  ...row,
  keptEarlierFamily: row.keptEarlierFamily === 1,
  hasFullBeard: row.hasFullBeard === 1,
  isFreeScan: row.isFreeScan === 1,
});

export async function insertScan(
  db: Database,
  { scan, views, measurement, overlay }: ScanRecord,
): Promise<void> {
  const last = await db.getFirstAsync<{ sequence: number | null }>(
    'SELECT max(sequence) AS sequence FROM scans',
  );
  const sequence = (last?.sequence ?? 0) + 1;
  await insertRow(db, 'scans', { ...scan, sequence, overlay: JSON.stringify(overlay) });
  for (const view of views) await insertRow(db, 'scanViews', view);
  await insertRow(db, 'measurements', { scanId: scan.id, ...measurement });
}

/**
 * Gives the rows that an import has just added, which have no sequence yet, their places among
 * his own. `exportedIds` are all of the export's scans, oldest first.
 */
export async function placeImportedScans(
  db: Database,
  exportedIds: readonly string[],
  exportedAt: string,
): Promise<void> {
  const rows = await db.getAllAsync<Pick<Scan, 'id' | 'createdAt'> & { sequence: number }>(
    'SELECT id, createdAt, sequence FROM scans ORDER BY sequence',
  );
  const own = rows.filter(({ sequence }) => sequence !== 0);
  if (own.length === rows.length) return;

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const imported = exportedIds.flatMap((id) => rowsById.get(id) ?? []);
  await db.runAsync(
    'UPDATE scans SET sequence = place.key + 1 FROM json_each(?) place WHERE scans.id = place.value',
    [JSON.stringify(mergeScanOrder(own, imported, exportedAt))],
  );
}

async function selectSummaries(
  condition: string,
  limit: number,
  ...values: string[]
): Promise<ScanSummary[]> {
  const rows = await query((db) =>
    db.getAllAsync<Stored<ScanSummary>>(
      `SELECT ${SCAN_COLUMNS}, ${FRONT_PHOTO} AS frontImagePath, ${SHARES_MINUTE} AS sharesMinute
       FROM scans WHERE ${condition} ORDER BY sequence DESC LIMIT ?`,
      [...values, limit],
    ),
  );
  return rows.map(({ frontImagePath, sharesMinute, ...scan }) => ({
    ...toScan(scan),
    frontImagePath,
    sharesMinute: sharesMinute === 1,
  }));
}

export async function readScanSummary(id: string): Promise<ScanSummary | null> {
  const [summary] = await selectSummaries('id = ?', 1, id);
  return summary ?? null;
}

/** Newest first. */
export const listScans = (limit: number): Promise<ScanSummary[]> => selectSummaries('TRUE', limit);

export async function readLatestCompleteScan(): Promise<ScanSummary | null> {
  const [latest] = await selectSummaries("status = 'complete'", 1);
  return latest ?? null;
}

export async function hasCompleteFreeScan(): Promise<boolean> {
  return (await selectSummaries("status = 'complete' AND isFreeScan", 1)).length > 0;
}

export function readScan(id: string): Promise<ScanRecord | null> {
  return query(async (db) => {
    const [scanRow, measurementRow, views] = await Promise.all([
      db.getFirstAsync<Stored<Scan> & { overlay: string }>(
        `SELECT ${SCAN_COLUMNS}, overlay FROM scans WHERE id = ?`,
        [id],
      ),
      db.getFirstAsync<Measurement & { scanId: string }>(
        'SELECT * FROM measurements WHERE scanId = ?',
        [id],
      ),
      db.getAllAsync<ScanView>('SELECT * FROM scanViews WHERE scanId = ? ORDER BY view', [id]),
    ]);
    if (!scanRow || !measurementRow) return null;
    const { overlay, ...scan } = scanRow;
    const { scanId, ...measurement } = measurementRow;
    return {
      scan: toScan(scan),
      views,
      measurement,
      overlay: JSON.parse(overlay),
    };
  });
}

export async function deleteScanRow(id: string): Promise<void> {
  await query((db) => db.runAsync('DELETE FROM scans WHERE id = ?', [id]));
}

export async function listImagePaths(): Promise<string[]> {
  const rows = await query((db) =>
    db.getAllAsync<{ imagePath: string }>('SELECT imagePath FROM scanViews'),
  );
  return rows.map((row) => row.imagePath);
}
