import { services } from '@/services/chosen';
import { query } from '@/services/database/connection';
import { consentToCloud } from '@/state/coach/cloud';
import { useThread } from '@/state/coach/thread';

import { usePracticeCloud } from '../cloud/practiceCloudCoach';

const HOUR_MS = 3_600_000;

/** Consents and turns Cloud on, after `givenPro`. */
export function givenCloud(
  practice: { serverUrl?: string; isOffline?: boolean } = {},
): Promise<void> {
  usePracticeCloud.setState(practice);
  return consentToCloud();
}

/** Saves this many messages in one statement: a numbered question and its answer every hour. */
export async function givenMessages(count: number): Promise<void> {
  const now = services.clock.now().getTime();
  const exchanges = Math.ceil(count / 2);
  const rows = Array.from({ length: exchanges }, (_, index) => {
    const createdAt = new Date(now - (exchanges - index) * HOUR_MS);
    const answer = `Practice answer ${index + 1}. It gives no advice, but runs to a few lines, as a real answer does, so that a long conversation takes as much work to show.`;
    return [
      ['user', `Practice question ${index + 1}`, createdAt],
      ['coach', answer, createdAt],
    ];
  });
  await query((db) =>
    db.runAsync(
      `INSERT INTO coachMessages (id, mode, status, role, text, createdAt)
       SELECT hex(randomblob(16)), 'local', 'sent', value ->> 0, value ->> 1, value ->> 2
       FROM json_each(?)`,
      [JSON.stringify(rows.flat())],
    ),
  );
  useThread.setState(useThread.getInitialState());
}

export const givenCoachServer = (serverUrl: string): void =>
  usePracticeCloud.setState({ serverUrl });
