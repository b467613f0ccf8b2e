import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import { MID_RANGE } from '@/engine/guidance/standing';
import type { Scale } from '@/engine/result/scales';
import { ramp } from '@/engine/scan/statistics';

const SCALE_END = 2.5;
const MARKER = 16;

export function ProportionScale({
  scale: { title, verdict, figure, average, standing },
}: {
  scale: Scale;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Column accessible gap="xs">
      <Row wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="strong" color="accent">
          {verdict}
        </Text>
      </Row>
      <View style={styles.scale}>
        <View style={[styles.track, { backgroundColor: colors.hairline }]}>
          <View style={[styles.middle, { backgroundColor: colors.brass }]} />
        </View>
        <View
          style={[
            styles.marker,
            {
              left: `${100 * ramp(standing, -SCALE_END, SCALE_END)}%`,
              backgroundColor: colors.accent,
              borderColor: colors.card,
            },
          ]}
        />
      </View>
      <Row wrap justify="space-between" style={styles.figures}>
        <Text variant="caption" color="secondary">
          {figure}
        </Text>
        <Text variant="caption" color="muted">
          Average {average}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: space.sm },
  scale: { height: MARKER, justifyContent: 'center', marginHorizontal: MARKER / 2 },
  // The padding puts the band on the marker's own scale.
  track: {
    alignItems: 'center',
    marginHorizontal: -MARKER / 2,
    paddingHorizontal: MARKER / 2,
    borderRadius: radius.pill,
  },
  middle: { height: 4, width: `${(100 * MID_RANGE) / SCALE_END}%`, opacity: 0.6 },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    marginLeft: -MARKER / 2,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
