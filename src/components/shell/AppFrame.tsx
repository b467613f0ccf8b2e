import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MotionRoot } from '@/components/ui/moving/MotionRoot';
import { SystemScheme, useTheme } from '@/components/ui/theme';
import { COLUMN_WIDTH } from '@/constants/theme';

function CenteredColumn({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="main" style={[styles.window, { backgroundColor: colors.inset }]}>
      <View style={[styles.column, { backgroundColor: colors.page }]}>{children}</View>
    </View>
  );
}

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <SystemScheme>
      <StatusBar style="auto" />
      <MotionRoot>
        <CenteredColumn>{children}</CenteredColumn>
      </MotionRoot>
    </SystemScheme>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
});
