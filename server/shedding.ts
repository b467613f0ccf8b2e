import { setTimeout as pause } from 'node:timers/promises';

import { clamp } from '@/engine/clamp';

const GAP_MS = 2;
const LONGEST_WAIT_MS = 5000;

/**
 * Spaces out the replies that turn a caller away. Sent at once, they let clients that ask again at
 * once keep the event loop full, and Node accepts only one new connection on each of its turns.
 */
export function paceShedding(): () => Promise<void> {
  let nextAt = 0;
  return async () => {
    const now = performance.now();
    const wait = clamp(nextAt - now, 0, LONGEST_WAIT_MS);
    nextAt = now + wait + GAP_MS;
    if (wait > 0) await pause(wait);
  };
}
