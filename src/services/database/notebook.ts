import type { Visit } from '@/types/notebook';
import type { DateKey } from '@/types/routine';
import { PHOTO_POSITIONS, visitPhotosTable, visitsTable } from '@/types/stored/notebook';
import type { StyleKind } from '@/types/guidance';
import type { StyleId } from '@/types/styleIds';

import { query, type Database } from './connection';
import { insertRows, selectRows } from './rows';

const NEWEST_FIRST = 'date DESC, createdAt DESC, rowid DESC';
const COVERS_PART = "kind IN (?, 'both')";

async function selectVisits(
  db: Database,
  clause: string,
  values: (string | number | null)[],
): Promise<Visit[]> {
  const rows = await selectRows(db, visitsTable, clause, values);
  if (rows.length === 0) return [];
  const photos = await selectRows(
    db,
    visitPhotosTable,
    'WHERE haircutId IN (SELECT value FROM json_each(?)) ORDER BY position',
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  return rows.map((row) => ({
    ...row,
    photos: photos.filter(({ haircutId }) => haircutId === row.id).map(({ path }) => path),
  }));
}

async function selectFirst(
  db: Database,
  clause: string,
  values: (string | null)[],
): Promise<Visit | null> {
  return (await selectVisits(db, `${clause} LIMIT 1`, values))[0] ?? null;
}

export const readVisit = (id: string): Promise<Visit | null> =>
  query((db) => selectFirst(db, 'WHERE id = ?', [id]));

export const listVisits = (limit: number): Promise<Visit[]> =>
  query((db) => selectVisits(db, `ORDER BY ${NEWEST_FIRST} LIMIT ?`, [limit]));

export interface RecentVisits {
  lastHaircut: Visit | null;
  lastBeardTrim: Visit | null;
  /** Newest first, each once. */
  haircutDates: DateKey[];
}

export function readRecentVisits(dateCount: number): Promise<RecentVisits> {
  const last = `WHERE ${COVERS_PART} ORDER BY ${NEWEST_FIRST}`;
  return query(async (db) => {
    const [lastHaircut, lastBeardTrim, dates] = await Promise.all([
      selectFirst(db, last, ['haircut']),
      selectFirst(db, last, ['beard']),
      db.getAllAsync<{ date: DateKey }>(
        `SELECT DISTINCT date FROM haircuts WHERE ${COVERS_PART} ORDER BY date DESC LIMIT ?`,
        ['haircut', dateCount],
      ),
    ]);
    return { lastHaircut, lastBeardTrim, haircutDates: dates.map(({ date }) => date) };
  });
}

/**
 * The visit whose photos show a barber this style: the newest that he would have again, else the
 * newest that he did not turn down. One of another style would contradict the card.
 */
export const readReference = (part: StyleKind, styleId: StyleId | null): Promise<Visit | null> =>
  query((db) =>
    selectFirst(
      db,
      `WHERE ${COVERS_PART} AND wouldHaveAgain IS NOT 0 AND coalesce(card ->> ? = ?, 1)
         AND EXISTS (SELECT 1 FROM haircutPhotos WHERE haircutId = haircuts.id)
       ORDER BY wouldHaveAgain DESC, ${NEWEST_FIRST}`,
      [part, `$.order.${part}.styleId`, styleId],
    ),
  );

export const deleteVisitRows = (db: Database, id: string): Promise<unknown> =>
  db.runAsync('DELETE FROM haircuts WHERE id = ?', [id]);

export async function replaceVisit(db: Database, { photos, ...row }: Visit): Promise<void> {
  await deleteVisitRows(db, row.id);
  await insertRows(db, visitsTable, [row]);
  const photoRows = PHOTO_POSITIONS.flatMap((position) => {
    const path = photos[position];
    return path ? { haircutId: row.id, position, path } : [];
  });
  await insertRows(db, visitPhotosTable, photoRows);
}
