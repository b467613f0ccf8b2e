import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { radius } from '@/constants/theme';

export const CHECK_RING_SIZE = 26;

export function CheckRing({ isDone }: { isDone: boolean }): ReactNode {
  const { colors } = useTheme();
  const ink = isDone
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.edge };
  return (
    <View style={[styles.ring, ink]}>
      {isDone && <Icon name="checkmark" size={17} color="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: CHECK_RING_SIZE,
    height: CHECK_RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
