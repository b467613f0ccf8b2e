import { useDeferredValue, type ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { useAccess } from '@/state/access';
import type { ScanSummary } from '@/types/scanRecord';

import { HomeCards } from './HomeCards';
import { tabHref } from './links';
import { LockedCards } from './LockedCards';

export function HomeGuidance({ scan }: { scan: ScanSummary }): ReactNode {
  const { id, confidenceBand } = scan;
  // The catalog and its drawings wait until Home is on screen.
  const isFirstFrame = useDeferredValue(false, true);
  if (!useAccess('guidance'))
    return (
      <LockedCards band={confidenceBand} onOpen={(kind) => openPaywall(kind, tabHref(id, kind))} />
    );
  return !isFirstFrame && <HomeCards scanId={id} />;
}
