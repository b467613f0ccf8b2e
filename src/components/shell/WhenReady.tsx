import type { ReactNode } from 'react';

import { useLaunch } from '@/state/launch';

/** Holds a screen until his settings are known, so that Pro never flashes locked. */
export function WhenReady({ children }: { children: ReactNode }): ReactNode {
  return useLaunch(({ phase }) => phase === 'ready') ? children : null;
}
