import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export function RoutineScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle eyebrow="Chairnote" title="Routine" />
    </Screen>
  );
}
