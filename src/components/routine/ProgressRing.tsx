import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import { isComplete } from '@/engine/routine/days';
import type { Count } from '@/types/routine';

interface ProgressRingProps extends Count {
  size: number;
  isPaused: boolean;
}

/** A ring around a count such as 2/4, or around a sign of rest when nothing is due. */
export function ProgressRing({ done, total, size, isPaused }: ProgressRingProps): ReactNode {
  const count = `${done}/${total}`;
  // The count is part of the drawing, so it is sized to the ring and not to the system's text.
  const fontSize = Math.round((1.7 * size) / (count.length + 3));
  return (
    <View style={styles.center}>
      <Ring
        share={total && done / total}
        size={size}
        color={isComplete({ done, total }) ? 'good' : 'accent'}
      />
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
