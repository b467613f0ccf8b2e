import { randomUUID } from 'expo-crypto';

import { GUIDANCE_KINDS, type ScanGuidance, type Undertone } from '@/types/guidance';

import { query, type Database } from './connection';
import { insertRow } from './insertRow';

export async function insertGuidance(
  db: Database,
  scanId: string,
  guidance: ScanGuidance,
): Promise<void> {
  for (const kind of GUIDANCE_KINDS) {
    const { gatePassed, ...found } = guidance[kind];
    const payload = JSON.stringify(found);
    await insertRow(db, 'guidance', { id: randomUUID(), scanId, kind, gatePassed, payload });
  }
  const { color } = guidance;
  if (!color.gatePassed) return;
  await insertRow(db, 'palettes', {
    scanId,
    undertone: color.undertone,
    best: JSON.stringify(color.best),
    caution: JSON.stringify(color.caution),
  });
}

export async function readGuidance(scanId: string): Promise<ScanGuidance | null> {
  const rows = await query((db) =>
    db.getAllAsync<{ kind: string; gatePassed: number; payload: string }>(
      'SELECT kind, gatePassed, payload FROM guidance WHERE scanId = ?',
      [scanId],
    ),
  );
  const entries = rows.map(({ kind, gatePassed, payload }) => [
    kind,
    { ...JSON.parse(payload), gatePassed: gatePassed === 1 },
  ]);
  return rows.length > 0 ? Object.fromEntries(entries) : null;
}

export async function readLatestUndertone(): Promise<Undertone | null> {
  const row = await query((db) =>
    db.getFirstAsync<{ undertone: Undertone }>(
      'SELECT undertone FROM scans JOIN palettes ON scanId = id ORDER BY createdAt DESC LIMIT 1',
    ),
  );
  return row?.undertone ?? null;
}
