import type { DateKey, RoutineDay } from '@/types/routine';

import type { Database } from './connection';

type DayRow = Omit<RoutineDay, 'dueIds'> & { dueIds: string | null };

/** The recorded days of a span, oldest first, led by the last one before it if there is one. */
export async function readDays(
  db: Database,
  first: DateKey,
  last: DateKey = '9999-12-31',
): Promise<RoutineDay[]> {
  const rows = await db.getAllAsync<DayRow>(
    `SELECT * FROM routineDays
     WHERE date BETWEEN coalesce((SELECT max(date) FROM routineDays WHERE date < ?), ?) AND ?
     ORDER BY date`,
    [first, first, last],
  );
  return rows.map((row) => ({ ...row, dueIds: row.dueIds ? JSON.parse(row.dueIds) : null }));
}

export async function readBestStreakBefore(db: Database, date: DateKey): Promise<number> {
  // The plus sign keeps SQLite on the index of streaks, where it stops at the first match.
  const row = await db.getFirstAsync<{ best: number | null }>(
    'SELECT max(streak) AS best FROM routineDays WHERE +date < ?',
    [date],
  );
  return row?.best ?? 0;
}

export async function writeDays(db: Database, days: readonly RoutineDay[]): Promise<void> {
  if (days.length === 0) return;
  await db.runAsync(
    `INSERT OR REPLACE INTO routineDays (date, done, total, streak, dueIds, excuse, utcOffset)
     SELECT value ->> 'date', value ->> 'done', value ->> 'total', value ->> 'streak',
       value ->> 'dueIds', value ->> 'excuse', value ->> 'utcOffset'
     FROM json_each(?)`,
    [JSON.stringify(days)],
  );
}
