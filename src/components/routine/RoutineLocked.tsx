import type { ReactNode } from 'react';

import { LockedState } from '@/components/billing/LockedState';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';

import { backToRoutine } from './links';

export function RoutineLocked(): ReactNode {
  return (
    <LockedState
      reason="routine"
      drawing={<SceneDrawing scene="routine" size={168} />}
      title="Stay sharp between cuts"
      message="A short daily checklist, with reminders, a streak and a home-screen widget."
    />
  );
}

/** The same, for a screen outside the tabs. */
export function LockedRoute(): ReactNode {
  return (
    <Screen header={<TopBar leave="Close" onLeave={backToRoutine} />}>
      <RoutineLocked />
    </Screen>
  );
}
