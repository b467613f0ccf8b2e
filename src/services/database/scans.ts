import type { Measurement, Scan, ScanView } from '@/types/scan';
import type { ScanRecord, ScanSummary } from '@/types/scanRecord';

import { query, type Database } from './connection';
import { insertRow } from './insertRow';

type Stored<Row> = Omit<Row, 'isFreeScan'> & { isFreeScan: number };

const SCAN_COLUMNS =
  'id, createdAt, status, confidence, confidenceBand, familyId, nearFamilyId, weakness, isFreeScan';
const FRONT_PHOTO = "(SELECT imagePath FROM scanViews WHERE scanId = scans.id AND view = 'front')";

export async function insertScan(
  db: Database,
  { scan, views, measurement, overlay }: ScanRecord,
): Promise<void> {
  await insertRow(db, 'scans', { ...scan, overlay: JSON.stringify(overlay) });
  for (const view of views) await insertRow(db, 'scanViews', view);
  await insertRow(db, 'measurements', { scanId: scan.id, ...measurement });
}

async function selectSummaries(condition: string, limit: number): Promise<ScanSummary[]> {
  const rows = await query((db) =>
    db.getAllAsync<Stored<ScanSummary>>(
      `SELECT ${SCAN_COLUMNS}, ${FRONT_PHOTO} AS frontImagePath FROM scans
       WHERE ${condition} ORDER BY createdAt DESC, rowid DESC LIMIT ?`,
      [limit],
    ),
  );
  return rows.map((row) => ({ ...row, isFreeScan: row.isFreeScan === 1 }));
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
      db.getFirstAsync<Stored<Scan> & { overlay: string }>('SELECT * FROM scans WHERE id = ?', [
        id,
      ]),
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
      scan: { ...scan, isFreeScan: scan.isFreeScan === 1 },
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
