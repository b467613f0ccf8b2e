import { formatMoment } from '@/engine/dates';
import { BeyondRepair, RestoredFromCopy } from '@/engine/recovery/damage';
import { services } from '@/services/chosen';
import { readTimeSettings } from '@/services/clock/timeSettings';
import { query, renewSpareCopy, watchDatabase } from '@/services/database/connection';
import { isCopyDue } from '@/services/database/spareCopy';
import { clearStamp, readStamps } from '@/services/database/stamps';
import { FLAG_NAMES } from '@/services/flags/flags';
import { hasStrayPhotos } from '@/services/photos/owners';

import { raiseFlag, useFlags } from './flags';

export const QUIET_BEFORE_COPY_MS = 2000;

/** Rejects if he must first be told of a loss. Raises the flags that an import called for. */
export async function followStamps(): Promise<void> {
  const stamps = await query(readStamps);
  if (stamps.wasRestored && stamps.copiedAt)
    throw new RestoredFromCopy(
      formatMoment(stamps.copiedAt, readTimeSettings().uses24Hours, false),
    );
  if (stamps.isNew) {
    // Photos beside a new database mean that an earlier one was lost.
    if (await hasStrayPhotos()) throw new BeyondRepair();
    await query((db) => clearStamp(db, 'isNew'));
  }
  const owed = FLAG_NAMES.filter((name) => stamps[name] && !useFlags.getState()[name]);
  await Promise.allSettled(owed.map(raiseFlag));
}

export const acceptRestoredCopy = (): Promise<void> => query((db) => clearStamp(db, 'wasRestored'));

async function copyIfDue(): Promise<void> {
  const now = services.clock.now();
  if (await query((db) => isCopyDue(db, now))) await renewSpareCopy(now);
}

/** Checks the database and renews its spare copy, soon after launch and after a change. */
export function startSafeguards(onDamage: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  // If this fails, the last copy stays, and the next change tries again.
  const copy = (): void => void copyIfDue().catch(() => undefined);
  const onChange = (): void => {
    clearTimeout(timer);
    timer = setTimeout(copy, QUIET_BEFORE_COPY_MS);
  };
  const stopWatching = watchDatabase({ onChange, onDamage });
  onChange();
  return () => {
    stopWatching();
    clearTimeout(timer);
  };
}
