import { settleLocally } from '@/engine/cloud/exchange';
import { deleteAnonymousId } from '@/services/cloud/anonymousId';
import { listPendingExchanges, saveExchange } from '@/services/database/coachMessages';
import { transaction, type Database } from '@/services/database/connection';

import { useSettings } from '../settings';
import { reportFailure } from '../toast';
import { dropCoachWork } from './inFlight';

async function settleInterrupted(db: Database): Promise<void> {
  for (const exchange of await listPendingExchanges(db))
    await saveExchange(db, settleLocally(exchange, 'failed'));
}

export function startCoach(): () => void {
  reportFailure(transaction(settleInterrupted), 'The Coach’s last answer could not be saved.');
  // The Keychain outlives an uninstall. If it is locked now, the next launch tries again.
  if (!useSettings.getState().cloudEnabled) deleteAnonymousId().catch(() => undefined);
  return dropCoachWork;
}
