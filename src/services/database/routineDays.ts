import type { DateKey, RoutineDay } from '@/types/routine';

import type { Database } from './connection';

/** The recorded days of a span, oldest first, led by the last one before it if there is one. */
export function readDays(db: Database, first: DateKey, last: DateKey): Promise<RoutineDay[]> {
  return db.getAllAsync<RoutineDay>(
    `SELECT * FROM routineDays
     WHERE date BETWEEN coalesce((SELECT max(date) FROM routineDays WHERE date < ?), ?) AND ?
     ORDER BY date`,
    [first, first, last],
  );
}

export function readDaysSince(db: Database, first: DateKey): Promise<RoutineDay[]> {
  return db.getAllAsync<RoutineDay>('SELECT * FROM routineDays WHERE date >= ? ORDER BY date', [
    first,
  ]);
}

export async function readBestStreak(db: Database): Promise<number> {
  const row = await db.getFirstAsync<{ best: number | null }>(
    'SELECT max(streak) AS best FROM routineDays',
  );
  return row?.best ?? 0;
}

export async function writeDays(db: Database, days: readonly RoutineDay[]): Promise<void> {
  await db.runAsync(
    `INSERT OR REPLACE INTO routineDays
     SELECT value ->> 'date', value ->> 'done', value ->> 'total', value ->> 'streak'
     FROM json_each(?)`,
    [JSON.stringify(days)],
  );
}
