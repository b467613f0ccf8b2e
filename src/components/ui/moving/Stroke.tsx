import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { StrokeProps } from './types';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A line inside an Svg that draws itself. It tells of progress, so reduced motion leaves it be. */
export function Stroke({ length, share, from, duration, ...path }: StrokeProps): ReactNode {
  const drawn = useSharedValue(from);
  useEffect(() => {
    drawn.set(
      withTiming(share, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
  }, [drawn, duration, share]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - drawn.get()) * length,
    // A round cap would show as a dot.
    strokeOpacity: drawn.get() > 0 ? 1 : 0,
  }));
  return (
    <AnimatedPath
      {...path}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
    />
  );
}
