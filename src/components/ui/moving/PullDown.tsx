import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion, radius, space } from '@/constants/theme';

import { useTheme } from '../theme';
import type { PullDownProps } from './types';

const PULL_TO_CLOSE = 96;
/** A flick counts for as far as it would coast in this many seconds. */
const COASTING = 0.15;
const SETTLE = { duration: motion.entrance, dampingRatio: 1 };

/** A card that follows a finger on its header, and closes when it is pulled far enough. */
export function PullDown({ header, onClose, style, children }: PullDownProps): ReactNode {
  const { colors } = useTheme();
  const pulled = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
  const pull = Gesture.Pan()
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isReleased) => {
      if (isReleased && translationY + COASTING * velocityY > PULL_TO_CLOSE) scheduleOnRN(onClose);
      // Also then, since a busy sheet may refuse to close.
      pulled.set(withSpring(0, SETTLE));
    });
  return (
    <Animated.View style={[style, following]}>
      <GestureDetector gesture={pull}>
        <View collapsable={false}>
          <View style={[styles.grabber, { backgroundColor: colors.edge }]} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  grabber: {
    position: 'absolute',
    top: space.sm,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.pill,
  },
});
