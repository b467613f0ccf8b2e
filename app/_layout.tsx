import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { RootStack } from '@/components/shell/RootStack';

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppFrame>
      <ErrorScreen {...props} />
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
