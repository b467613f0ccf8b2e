import type { ReactNode } from 'react';

import { LockedState } from '@/components/billing/LockedState';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useAccess } from '@/state/access';
import type { GuidanceKind } from '@/types/guidance';

import { KINDS } from './kinds';

/** Locks a screen that was typed as a URL, or was left open while Pro lapsed. */
export function ProRoute({
  kind,
  children,
}: {
  kind: GuidanceKind;
  children: ReactNode;
}): ReactNode {
  if (useAccess('guidance')) return children;
  return (
    <Screen header={<TopBar />}>
      <LockedState
        reason={kind}
        drawing={<SceneDrawing scene="chair" size={150} />}
        title="This is part of Pro"
        message={`${KINDS[kind].offer}.`}
      />
    </Screen>
  );
}
