import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { isComplete } from '@/engine/routine/days';

interface RingProps {
  done: number;
  total: number;
  size: number;
}

export function Ring({ done, total, size }: RingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.round(2 + size / 24);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <Svg width={size} height={size}>
      <Circle {...circle} stroke={colors.hairline} />
      {done > 0 && (
        <Circle
          {...circle}
          stroke={isComplete({ done, total }) ? colors.good : colors.accent}
          strokeLinecap="round"
          strokeDasharray={[(length * done) / total, length]}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )}
    </Svg>
  );
}

/** A ring around a count such as 2/4, or around a sign of rest when nothing is due. */
export function ProgressRing({
  done,
  total,
  size,
  isPaused,
}: RingProps & { isPaused: boolean }): ReactNode {
  const count = `${done}/${total}`;
  // The count is part of the drawing, so it is sized to the ring and not to the system's text.
  const fontSize = Math.round((1.7 * size) / (count.length + 3));
  return (
    <View style={styles.center}>
      <Ring done={done} total={total} size={size} />
      {total === 0 ? (
        <View style={styles.count}>
          <Icon name={isPaused ? 'pause' : 'cafe-outline'} size={Math.round(size * 0.4)} />
        </View>
      ) : (
        <Text
          variant="heading"
          allowFontScaling={false}
          style={[styles.count, { fontSize, lineHeight: fontSize * 1.3, paddingTop: fontSize / 5 }]}
        >
          {count}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute' },
});
