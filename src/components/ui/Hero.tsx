import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';

import { useTheme } from './theme';

export function Hero({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={[colors.heroTop, colors.heroBottom]} style={styles.hero}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.hero,
    borderBottomRightRadius: radius.hero,
    overflow: 'hidden',
  },
});
