import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { RootStack } from '@/components/shell/RootStack';
import { TopSheet } from '@/components/ui/sheets/TopSheet';
import { retryLaunch } from '@/state/shell';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <ErrorScreen error={error} retry={() => retryLaunch(retry)} />
      <TopSheet />
    </AppFrame>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <RootStack />
    </AppFrame>
  );
}
