import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { motion } from '@/constants/theme';

import { useReducedMotion } from '../motion';
import { curves } from './curves';
import type { SpringPressableProps } from './types';

export function SpringPressable({ style, ...rest }: SpringPressableProps): ReactNode {
  const isStill = useReducedMotion();
  return (
    <Pressable
      {...rest}
      style={({ pressed }) => [
        styles.springy,
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
      ]}
    />
  );
}

const springy: object = { transition: `transform ${motion.quick}ms ${curves.bounce}` };

const styles = StyleSheet.create({
  springy,
  dimmed: { opacity: motion.pressedOpacity },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
});
