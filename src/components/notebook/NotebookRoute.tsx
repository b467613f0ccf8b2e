import type { ReactNode } from 'react';

import { LockedState } from '@/components/billing/LockedState';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useAccess } from '@/state/access';

/** Locks a screen that a free user typed as a URL. After a lapse it stays open. */
export function NotebookRoute({ children }: { children: ReactNode }): ReactNode {
  if (useAccess('readNotebook')) return children;
  return (
    <Screen header={<TopBar />}>
      <LockedState
        reason="notebook"
        drawing={<SceneDrawing scene="notebook" size={150} />}
        title="The notebook is part of Pro"
        message="Keep your own barber card, log each haircut, and know when the next is due."
      />
    </Screen>
  );
}
