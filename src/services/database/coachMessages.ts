import type { CoachMessage, Exchange } from '@/types/coachMessage';
import { coachMessagesTable } from '@/types/stored/coach';
import type { IncomingRows, RowOf } from '@/types/stored/declare';

import type { Database } from './connection';
import { insertRows, selectRows } from './rows';

type Row = RowOf<typeof coachMessagesTable>;

const NO_LIMIT = -1;

// SQLite gives a new row its position.
const { position: _, ...messageColumns } = coachMessagesTable.columns;
const messages = { ...coachMessagesTable, columns: messageColumns };

const toMessage = ({ position, ...message }: Row): CoachMessage => message;

/** Of rows that are oldest first. An answer's row always comes straight after its question's. */
const pairUp = (rows: readonly Row[]): Exchange[] =>
  rows.flatMap((row, index) => {
    const answer = rows[index + 1];
    return row.role === 'user' && answer?.role === 'coach'
      ? { question: toMessage(row), answer: toMessage(answer) }
      : [];
  });

/** Newest first. */
async function selectExchanges(
  db: Database,
  condition: string,
  values: string[],
  rowLimit: number,
): Promise<Exchange[]> {
  const clause = `WHERE ${condition} ORDER BY position DESC LIMIT ?`;
  const rows = await selectRows(db, coachMessagesTable, clause, [...values, rowLimit]);
  return pairUp(rows.reverse()).reverse();
}

/** The newest exchanges, or those that came before a given one. */
export function listExchanges(db: Database, count: number, before?: Exchange): Promise<Exchange[]> {
  if (!before) return selectExchanges(db, 'TRUE', [], 2 * count);
  const isEarlier = 'position < (SELECT position FROM coachMessages WHERE id = ?)';
  return selectExchanges(db, isEarlier, [before.question.id], 2 * count);
}

export const listPendingExchanges = (db: Database): Promise<Exchange[]> =>
  selectExchanges(db, "status = 'pending'", [], NO_LIMIT);

/** Adds an exchange, or brings one that is there up to date. */
export function saveExchange(db: Database, { question, answer }: Exchange): Promise<void> {
  const changes = Object.keys(messageColumns).map((column) => `${column} = excluded.${column}`);
  return insertRows(
    db,
    messages,
    [question, answer],
    `ON CONFLICT (id) DO UPDATE SET ${changes.join()}`,
  );
}

export async function deleteExchanges(db: Database): Promise<void> {
  await db.runAsync('DELETE FROM coachMessages');
}

/** Whole exchanges interleave by time, and each thread keeps its own order whatever its clock did. */
export async function mergeCoach(db: Database, rowsOf: IncomingRows): Promise<void> {
  const incoming = [...rowsOf(coachMessagesTable)].sort((a, b) => a.position - b.position);
  const ownRows = await selectRows(db, coachMessagesTable, 'ORDER BY position');
  if (ownRows.length === 0) return insertRows(db, coachMessagesTable, incoming);

  const taken = new Set(ownRows.map(({ id }) => id));
  const added = pairUp(incoming).filter(
    ({ question, answer }) => !taken.has(question.id) && !taken.has(answer.id),
  );
  if (added.length === 0) return;

  const own = pairUp(ownRows);
  const timeOf = (thread: Exchange[]): string => thread.at(-1)?.question.createdAt ?? '';
  const newestFirst = Array.from({ length: own.length + added.length }, () =>
    (timeOf(own) >= timeOf(added) ? own : added).splice(-1),
  );
  await deleteExchanges(db);
  await insertRows(
    db,
    messages,
    newestFirst
      .reverse()
      .flat()
      .flatMap(({ question, answer }) => [question, answer]),
  );
}
