import type { DateKey, RoutineDay } from '@/types/routine';
import { routineDaysTable } from '@/types/stored/routine';

import type { Database } from './connection';
import { insertRows, selectRows } from './rows';

/** The recorded days of a span, oldest first, led by the last one before it if there is one. */
export function readDays(
  db: Database,
  first: DateKey,
  last: DateKey = '9999-12-31',
): Promise<RoutineDay[]> {
  return selectRows(
    db,
    routineDaysTable,
    `WHERE date BETWEEN coalesce((SELECT max(date) FROM routineDays WHERE date < ?), ?) AND ?
     ORDER BY date`,
    [first, first, last],
  );
}

export async function readBestStreakBefore(db: Database, date: DateKey): Promise<number> {
  // The plus sign keeps SQLite on the index of streaks, where it stops at the first match.
  const row = await db.getFirstAsync<{ best: number | null }>(
    'SELECT max(streak) AS best FROM routineDays WHERE +date < ?',
    [date],
  );
  return row?.best ?? 0;
}

export function writeDays(db: Database, days: readonly RoutineDay[]): Promise<void> {
  const updates = Object.keys(routineDaysTable.columns).map((name) => `${name} = excluded.${name}`);
  return insertRows(db, routineDaysTable, days, `ON CONFLICT DO UPDATE SET ${updates.join()}`);
}
