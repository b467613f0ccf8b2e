import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { motion, TOUCH_TARGET } from '@/constants/theme';
import { haptics } from '@/services/haptics/haptics';
import { keyboard } from '@/services/keyboard/keyboard';

import { useReducedMotion } from './motion';
import { isStrayTap } from './strayTap';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a thumb-sized target and press feedback. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  disabled,
  style,
  ...rest
}: TouchableProps): ReactNode {
  const isStill = useReducedMotion();
  // With other words, the same button is another control to him.
  const identity = [useId(), label, rest.accessibilityHint].join();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={(event) => {
        if (isStrayTap(identity, event)) return;
        haptics.tap();
        onPress();
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
      ]}
      {...keyboard.controlProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
  dimmed: { opacity: 0.82 },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
});
