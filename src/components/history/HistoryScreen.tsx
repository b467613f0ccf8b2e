import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export function HistoryScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle eyebrow="Chairnote" title="History" />
    </Screen>
  );
}
