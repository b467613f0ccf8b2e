import { useEffect, type ReactNode } from 'react';
import { Animated, Easing, type StyleProp, type ViewStyle } from 'react-native';

import { motion } from '@/constants/theme';

import { NATIVE_DRIVER, useAnimatedNumber, useReducedMotion } from './motion';

interface FadeInProps {
  /** How far below its place it starts. */
  rise?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeIn({ rise = 10, style, children }: FadeInProps): ReactNode {
  const progress = useAnimatedNumber(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: motion.entrance,
      easing: Easing.out(Easing.cubic),
      ...NATIVE_DRIVER,
    });
    entrance.start();
    return entrance.stop;
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
