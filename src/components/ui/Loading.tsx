import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { space } from '@/constants/theme';

import { useTheme } from './theme';

export function Loading({ label = 'Loading' }: { label?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      color={colors.accent}
      style={{ flexGrow: 1, padding: space.xl }}
    />
  );
}
