import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';

import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { useTheme } from './theme';

export const TICK_SIZE = 26;

/** A check ring. Its mark pops in when it is ticked, but not when it is first drawn. */
export function Tick({ isDone }: { isDone: boolean }): ReactNode {
  const { colors } = useTheme();
  const [wasEmpty, setWasEmpty] = useState(!isDone);
  if (!isDone && !wasEmpty) setWasEmpty(true);

  const mark = (
    <View style={[styles.disc, { backgroundColor: colors.accent }]}>
      <Icon name="checkmark" size={17} color="onAccent" />
    </View>
  );
  return (
    <View style={styles.disc}>
      <View
        style={[styles.disc, styles.ring, { borderColor: colors[isDone ? 'accent' : 'edge'] }]}
      />
      {isDone && (wasEmpty ? <FadeIn entrance="pop">{mark}</FadeIn> : mark)}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  ring: { position: 'absolute', borderWidth: 1.5 },
});
