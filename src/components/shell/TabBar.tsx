import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { keyboard } from '@/components/ui/hardwareKeyboard/keyboard';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';

export const TABS = [
  { name: 'index', title: 'Home', icon: 'home-outline', filled: 'home' },
  {
    name: 'routine',
    title: 'Routine',
    icon: 'checkmark-circle-outline',
    filled: 'checkmark-circle',
  },
  { name: 'history', title: 'History', icon: 'time-outline', filled: 'time' },
  { name: 'coach', title: 'Coach', icon: 'chatbubble-outline', filled: 'chatbubble' },
  { name: 'settings', title: 'Settings', icon: 'settings-outline', filled: 'settings' },
] as const satisfies readonly { name: string; title: string; icon: IconName; filled: IconName }[];

/** A tab's screen, which stays mounted behind the one in view. */
export function TabPage({ children }: { children: ReactNode }): ReactNode {
  const isInView = useIsFocused();
  return (
    <View style={styles.page} {...(!isInView && keyboard.coveredProps)}>
      {children}
    </View>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const current = state.routes[state.index];
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[
        styles.bar,
        { backgroundColor: colors.bar, borderColor: colors.hairline, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, title, icon, filled }) => {
        const isActive = current?.name === name;
        const color = isActive ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            aria-selected={isActive}
            onPress={() =>
              isActive
                ? navigation.emit({
                    type: 'tabPress',
                    target: current.key,
                    canPreventDefault: true,
                  })
                : navigation.navigate(name)
            }
            style={styles.tab}
          >
            <View
              style={[styles.pill, { backgroundColor: isActive ? colors.accentWash : colors.bar }]}
            >
              <Icon name={isActive ? filled : icon} size={21} color={color} />
            </View>
            {/* Five labels share the width, so they grow less than other text, as the system's do. */}
            <Text variant="tiny" color={color} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.row },
});
