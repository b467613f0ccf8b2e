import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radius, space } from '@/constants/theme';
import { haptics } from '@/state/haptics';

import { Icon } from '../Icon';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import type { SwipeRowProps } from './types';
import { useDragGuard } from './useDragGuard';

const SWIPE_TO_DELETE = 72;

function Bin(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bin, { backgroundColor: colors.bad }]}>
      <Icon name="trash-outline" size={24} color="onAccent" />
    </View>
  );
}

const renderBin = (): ReactNode => <Bin />;

export function SwipeableRow({ onDelete, onPress, style, ...rest }: SwipeRowProps): ReactNode {
  const { colors } = useTheme();
  const row = useRef<SwipeableMethods>(null);
  const guard = useDragGuard();
  return (
    <Swipeable
      ref={row}
      rightThreshold={SWIPE_TO_DELETE}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={guard.start}
      onSwipeableWillClose={guard.end}
      onSwipeableWillOpen={() => {
        row.current?.close();
        haptics.tap();
        onDelete();
      }}
      containerStyle={styles.row}
      // Opaque, or the red would show through the pressed card.
      childrenContainerStyle={[styles.rounded, { backgroundColor: colors.card }]}
    >
      <Touchable
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={onDelete}
        onPress={() => guard.isDragging() || onPress()}
        style={[styles.rounded, style]}
        {...rest}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'visible' },
  rounded: { borderRadius: radius.card },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.card,
  },
});
