import type { CoachMessage, Exchange } from '@/types/coachMessage';

import type { Database } from './connection';
import { insertRow } from './insertRow';

type StoredMessage = Omit<CoachMessage, 'followUps'> & { position: number; followUps: string };

const NO_LIMIT = -1;

const toMessage = ({ position, followUps, ...message }: StoredMessage): CoachMessage => ({
  ...message,
  followUps: JSON.parse(followUps),
});

/** Newest first. An answer's row always comes straight after its question's. */
async function selectExchanges(
  db: Database,
  condition: string,
  values: string[],
  rowLimit: number,
): Promise<Exchange[]> {
  const rows = await db.getAllAsync<StoredMessage>(
    `SELECT * FROM coachMessages WHERE ${condition} ORDER BY position DESC LIMIT ?`,
    [...values, rowLimit],
  );
  return rows.map(toMessage).flatMap((answer, index, messages) => {
    const question = messages[index + 1];
    return answer.role === 'coach' && question ? [{ question, answer }] : [];
  });
}

/** The newest exchanges, or those that came before a given one. */
export function listExchanges(db: Database, count: number, before?: Exchange): Promise<Exchange[]> {
  if (!before) return selectExchanges(db, 'TRUE', [], 2 * count);
  const isEarlier = 'position < (SELECT position FROM coachMessages WHERE id = ?)';
  return selectExchanges(db, isEarlier, [before.question.id], 2 * count);
}

export const listPendingExchanges = (db: Database): Promise<Exchange[]> =>
  selectExchanges(db, "status = 'pending'", [], NO_LIMIT);

export async function insertExchange(db: Database, { question, answer }: Exchange): Promise<void> {
  for (const { followUps, ...message } of [question, answer])
    await insertRow(db, 'coachMessages', { ...message, followUps: JSON.stringify(followUps) });
}

export async function updateExchange(db: Database, { question, answer }: Exchange): Promise<void> {
  const update = 'UPDATE coachMessages SET mode = ?, text = ?, status = ? WHERE id = ?';
  for (const { mode, text, status, id } of [question, answer])
    await db.runAsync(update, [mode, text, status, id]);
}

export async function deleteExchanges(db: Database): Promise<void> {
  await db.runAsync('DELETE FROM coachMessages');
}
