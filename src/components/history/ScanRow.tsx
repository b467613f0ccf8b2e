import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { ScanCard } from '@/components/result/ScanCard';
import { Draggable } from '@/components/routine/Draggable';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { NATIVE_DRIVER, useAnimatedNumber, useReducedMotion } from '@/components/ui/motion';
import { useTheme } from '@/components/ui/theme';
import { motion, radius, space } from '@/constants/theme';
import { scanTitle } from '@/data/families';
import { scanMoment } from '@/state/result/moment';
import type { ScanSummary } from '@/types/scanRecord';

const SWIPE_TO_DELETE = 72;

interface ScanRowProps {
  scan: ScanSummary;
  showsDelete: boolean;
  onDelete: (scanId: string) => void;
}

export const ScanRow = memo(function ScanRow({
  scan,
  showsDelete,
  onDelete,
}: ScanRowProps): ReactNode {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : motion.quick;
  const offset = useAnimatedNumber(0);
  const name = `${scanTitle(scan)}, ${scanMoment(scan)}`;

  const drop = (distance: number): void => {
    Animated.timing(offset, { toValue: 0, duration, ...NATIVE_DRIVER }).start();
    if (distance <= -SWIPE_TO_DELETE) onDelete(scan.id);
  };
  const opacity = offset.interpolate({
    inputRange: [-SWIPE_TO_DELETE, 0],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });
  return (
    <Row gap="sm">
      <Column fill>
        <Animated.View
          aria-hidden
          style={[styles.beneath, { backgroundColor: colors.bad, opacity }]}
        >
          <Icon name="trash-outline" size={24} color="onAccent" />
        </Animated.View>
        <Animated.View
          style={[
            styles.slider,
            { backgroundColor: colors.card, transform: [{ translateX: offset }] },
          ]}
        >
          <Draggable
            axis="X"
            label={`${name}, ${scan.confidenceBand} confidence`}
            accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
            onAccessibilityAction={() => onDelete(scan.id)}
            onPress={() => router.navigate(`/result/${scan.id}`)}
            onDrag={(distance) => offset.setValue(Math.min(0, distance))}
            onDrop={drop}
            style={styles.slider}
          >
            <ScanCard scan={scan} />
          </Draggable>
        </Animated.View>
      </Column>
      {showsDelete && (
        <IconButton
          icon="trash-outline"
          color="bad"
          fill="badWash"
          label={`Delete ${name}`}
          onPress={() => onDelete(scan.id)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  beneath: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: radius.card,
  },
  // Opaque, or the red would show through the pressed card.
  slider: { borderRadius: radius.card },
});
