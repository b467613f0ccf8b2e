import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { SchemeName } from '@/constants/theme';

import { ForcedScheme } from './theme';

/** A whole screen that keeps one scheme whatever the system's is, status bar included. */
export function FixedSchemeRoute({
  scheme,
  children,
}: {
  scheme: SchemeName;
  children: ReactNode;
}): ReactNode {
  return (
    <ForcedScheme scheme={scheme}>
      {useIsFocused() && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {children}
    </ForcedScheme>
  );
}
