import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export function CoachScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle eyebrow="Chairnote" title="Coach" />
    </Screen>
  );
}
