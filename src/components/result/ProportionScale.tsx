import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius } from '@/constants/theme';
import { MID_RANGE, sideOf } from '@/engine/guidance/standing';
import { ramp } from '@/engine/scan/statistics';

const SCALE_END = 2.5;
const MARKER = 16;

interface ProportionScaleProps {
  title: string;
  /** For the low end, the middle and the high end. */
  words: readonly [string, string, string];
  figure: string;
  /** Among men, in standard deviations. */
  standing: number;
}

export function ProportionScale({
  title,
  words,
  figure,
  standing,
}: ProportionScaleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column accessible gap="xs">
      <Row wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="strong" color="accent">
          {words[sideOf(standing) + 1]}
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
      <Text variant="caption" color="muted">
        {figure}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { height: MARKER, justifyContent: 'center', marginHorizontal: MARKER / 2 },
  track: { alignItems: 'center', marginHorizontal: -MARKER / 2, borderRadius: radius.pill },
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
