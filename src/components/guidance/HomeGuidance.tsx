import { lazy, Suspense, type ReactNode } from 'react';

import { openPaywall } from '@/components/billing/paywallLink';
import { Loading } from '@/components/ui/Loading';
import { useAccess } from '@/state/access';
import type { ScanSummary } from '@/types/scanRecord';

import { tabHref } from './links';
import { LockedCards } from './LockedCards';

// The catalog and its drawings stay off the launch path.
const HomeCards = lazy(async () => ({ default: (await import('./HomeCards')).HomeCards }));

export function HomeGuidance({ scan }: { scan: ScanSummary }): ReactNode {
  const { id, familyId, confidenceBand } = scan;
  if (!useAccess('guidance'))
    return (
      <LockedCards band={confidenceBand} onOpen={(kind) => openPaywall(kind, tabHref(id, kind))} />
    );
  return (
    <Suspense fallback={<Loading />}>
      {familyId && <HomeCards scanId={id} familyId={familyId} />}
    </Suspense>
  );
}
