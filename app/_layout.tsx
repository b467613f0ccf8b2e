import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { RootStack } from '@/components/shell/RootStack';
import { retryLaunch } from '@/services/relaunch/retryLaunch';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <ErrorScreen error={error} retry={() => retryLaunch(retry)} />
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
