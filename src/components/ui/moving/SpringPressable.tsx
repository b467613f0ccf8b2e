import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

import { useReducedMotion } from '../motion';
import type { SpringPressableProps } from './types';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SINK = { duration: motion.quick / 2, dampingRatio: 1 };
const REBOUND = { duration: motion.quick, dampingRatio: 0.6 };

export function SpringPressable({
  style,
  onPressIn,
  onPressOut,
  ...rest
}: SpringPressableProps): ReactNode {
  const shrinking = useReducedMotion() ? 0 : 1 - motion.pressedScale;
  const dimming = 1 - motion.pressedOpacity;
  const restingOpacity = Number(StyleSheet.flatten(style)?.opacity ?? 1);
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - dimming * Math.max(0, depth.get())),
    transform: [{ scale: 1 - shrinking * depth.get() }],
  }));
  return (
    <AnimatedPressable
      {...rest}
      style={[style, pressed]}
      onPressIn={(event) => {
        depth.set(withSpring(1, SINK));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        depth.set(withSpring(0, REBOUND));
        onPressOut?.(event);
      }}
    />
  );
}
