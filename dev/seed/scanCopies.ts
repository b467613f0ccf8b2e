import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'expo-crypto';

import { transaction, type Database } from '@/services/database/connection';
import { photos } from '@/services/photos/photos';
import { loadScans } from '@/state/scan/library';
import type { Captures } from '@/state/scan/measuring';
import type { ScanRecord } from '@/types/scanRecord';

const COPY_ID = "copy.value ->> 'id'";
const CHILD_COLUMNS = {
  id: 'hex(randomblob(16))',
  scanId: COPY_ID,
  imagePath: `replace(imagePath, scanId, ${COPY_ID})`,
};

/** What differs in a copy, as SQL for each column. The other columns are copied as they are. */
const CHANGES: Record<string, Record<string, string>> = {
  scans: {
    id: COPY_ID,
    createdAt: "copy.value ->> 'createdAt'",
    sequence: 'original.sequence - 1 - copy.key',
  },
  scanViews: CHILD_COLUMNS,
  measurements: CHILD_COLUMNS,
  guidance: CHILD_COLUMNS,
  palettes: CHILD_COLUMNS,
};

async function copyRows(db: Database, scanId: string, copies: object[]): Promise<void> {
  await db.runAsync('UPDATE scans SET sequence = sequence + ? WHERE id = ?', [
    copies.length,
    scanId,
  ]);
  for (const [table, changes] of Object.entries(CHANGES)) {
    const columns = await db.getAllAsync<{ name: string }>(`PRAGMA table_info(${table})`);
    await db.runAsync(
      `INSERT INTO ${table}
       SELECT ${columns.map(({ name }) => changes[name] ?? `original.${name}`).join()}
       FROM ${table} original, json_each(?) copy
       WHERE original.${table === 'scans' ? 'id' : 'scanId'} = ?`,
      [JSON.stringify(copies), scanId],
    );
  }
}

/** Copies a saved scan to each of the days before it, in one transaction, each with its own photos. */
export async function copyToEarlierDays(
  { scan, views }: ScanRecord,
  captures: Captures,
  dayCount: number,
): Promise<void> {
  const copies = Array.from({ length: dayCount }, (_, index) => ({
    id: randomUUID(),
    createdAt: subDays(scan.createdAt, index + 1),
  }));
  await transaction((db) => copyRows(db, scan.id, copies));
  await Promise.all(
    copies.flatMap(({ id }) =>
      views.map(({ view, imagePath }) =>
        photos.keep(captures[view].still.uri, imagePath.replace(scan.id, id)),
      ),
    ),
  );
  await loadScans();
}
