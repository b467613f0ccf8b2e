import { randomUUID } from 'expo-crypto';

import {
  GUIDANCE_KINDS,
  type GuidanceKind,
  type LatestGuidance,
  type ScanGuidance,
  type ScanSource,
  type Undertone,
} from '@/types/guidance';
import { guidanceTable, palettesTable } from '@/types/stored/guidance';
import * as v from '@/types/stored/valibot';

import { query, type Database } from './connection';
import { insertRows, selectRows } from './rows';

export async function insertGuidance(
  db: Database,
  scanId: string,
  guidance: ScanGuidance,
): Promise<void> {
  const rows = GUIDANCE_KINDS.map((kind) => {
    const { gatePassed, ...found } = guidance[kind];
    const payload = v.parse(guidanceTable.columns.payload, found);
    return { id: randomUUID(), scanId, kind, gatePassed, payload };
  });
  await insertRows(db, guidanceTable, rows);
  const { color } = guidance;
  if (color.gatePassed) await insertRows(db, palettesTable, [{ scanId, ...color }]);
}

export async function readGuidance(scanId: string): Promise<ScanGuidance | null> {
  const rows = await query((db) => selectRows(db, guidanceTable, 'WHERE scanId = ?', [scanId]));
  const entries = rows.map(({ kind, gatePassed, payload }) => [kind, { ...payload, gatePassed }]);
  return rows.length > 0 ? Object.fromEntries(entries) : null;
}

// CROSS JOIN makes SQLite walk the scans' index from the newest, and stop at the first match.
const findLatest = (kind: GuidanceKind, condition: string): Promise<ScanSource | null> =>
  query((db) =>
    db.getFirstAsync<ScanSource>(
      `SELECT scanId, createdAt AS scannedAt FROM scans CROSS JOIN guidance ON scanId = scans.id
       WHERE kind = ? AND status = 'complete' AND ${condition} ORDER BY sequence DESC LIMIT 1`,
      [kind],
    ),
  );

async function readLatestOf<Kind extends GuidanceKind>(
  kind: Kind,
): Promise<(ScanGuidance[Kind] & ScanSource) | null> {
  const source = (await findLatest(kind, 'gatePassed')) ?? (await findLatest(kind, 'TRUE'));
  const guidance = source && (await readGuidance(source.scanId));
  return guidance && { ...guidance[kind], ...source };
}

/** Null until a scan has given a family. */
export async function readLatestGuidance(): Promise<LatestGuidance | null> {
  const [haircut, beard, skin, color] = await Promise.all([
    readLatestOf('haircut'),
    readLatestOf('beard'),
    readLatestOf('skin'),
    readLatestOf('color'),
  ]);
  return haircut && beard && skin && color && { haircut, beard, skin, color };
}

export const readLatestUndertone = async (): Promise<Undertone | null> =>
  (await readLatestOf('color'))?.undertone ?? null;
