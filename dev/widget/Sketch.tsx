import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';

/** The ground that the system would draw a widget or live activity on. */
export function Paper(props: { label: string; style?: ViewStyle; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      accessible
      role="img"
      aria-label={props.label}
      colors={[colors.heroTop, colors.heroBottom]}
      style={[styles.paper, { borderColor: colors.hairline }, props.style]}
    >
      {props.children}
    </LinearGradient>
  );
}

/** A widget cannot grow, so its text keeps one size. */
export function Line(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

export function Bar({ done, total }: { done: number; total: number }): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = done === total ? colors.good : colors.accent;
  return (
    <View style={[styles.bar, { backgroundColor: `${colors.brass}55` }]}>
      <View style={[styles.bar, { width: `${(100 * done) / total}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: space.lg,
    borderRadius: radius.feature,
    borderWidth: StyleSheet.hairlineWidth,
    overflow: 'hidden',
  },
  bar: { height: 5, borderRadius: radius.pill },
});
