import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { useReducedMotion } from '../motion';
import { entrances } from './entrances';
import type { EnteringProps } from './types';

export function Entering({ entrance, delay, style, children }: EnteringProps): ReactNode {
  const { translateY, scale, duration, bounces } = entrances[entrance];
  const remaining = useSharedValue(useReducedMotion() ? 0 : 1);
  useEffect(() => {
    remaining.set(withDelay(delay, withSpring(0, { duration, dampingRatio: bounces ? 0.6 : 1 })));
  }, [bounces, delay, duration, remaining]);

  const moving = useAnimatedStyle(() => ({
    opacity: Math.min(1, 1 - remaining.get()),
    transform: [
      { translateY: translateY * remaining.get() },
      { scale: 1 + (scale - 1) * remaining.get() },
    ],
  }));
  return <Animated.View style={[style, moving]}>{children}</Animated.View>;
}
