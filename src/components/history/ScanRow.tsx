import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { ConfidenceBadge } from '@/components/result/ConfidenceBadge';
import { ScanPhoto } from '@/components/result/ScanPhoto';
import { Draggable } from '@/components/routine/Draggable';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { NATIVE_DRIVER, useAnimatedNumber, useReducedMotion } from '@/components/ui/motion';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { motion, radius, space } from '@/constants/theme';
import { families } from '@/data/families';
import { formatDate } from '@/engine/dates';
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
  const name = scan.familyId ? families[scan.familyId].name : 'Abstained';
  const date = formatDate(scan.createdAt);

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
            label={`${name}, ${date}, ${scan.confidenceBand} confidence`}
            accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
            onAccessibilityAction={() => onDelete(scan.id)}
            onPress={() => router.navigate(`/result/${scan.id}`)}
            onDrag={(distance) => offset.setValue(Math.min(0, distance))}
            onDrop={drop}
            style={styles.slider}
          >
            <Card style={styles.card}>
              <ScanPhoto imagePath={scan.frontImagePath} style={styles.photo} />
              <Row fill wrap gap="xs" justify="space-between">
                <View style={styles.words}>
                  <Text variant="heading">{name}</Text>
                  <Text variant="caption" color="muted">
                    {date}
                  </Text>
                </View>
                <ConfidenceBadge band={scan.confidenceBand} short />
              </Row>
            </Card>
          </Draggable>
        </Animated.View>
      </Column>
      {showsDelete && (
        <IconButton
          icon="trash-outline"
          color="bad"
          fill="badWash"
          label={`Delete ${name}, ${date}`}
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
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingRight: space.md },
  photo: { width: 51, borderRadius: radius.card - space.sm },
  words: { maxWidth: '100%' },
});
