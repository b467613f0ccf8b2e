import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';

import { useTheme } from './theme';

export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
