import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { haptics } from '@/state/haptics';

import { keyboard } from './hardwareKeyboard/keyboard';
import { SpringPressable } from './moving/SpringPressable';
import type { SpringPressableProps } from './moving/types';
import { isStrayTap } from './strayTap';

export interface TouchableProps extends Omit<SpringPressableProps, 'onPress'> {
  label: string;
  onPress: () => void;
  /** For a stepper, where every quick tap counts. Elsewhere a double tap counts once. */
  repeats?: boolean;
}

/** The base of every control: a role, a label, a thumb-sized target and press feedback. */
export function Touchable({
  label,
  onPress,
  repeats,
  role = 'button',
  style,
  ...rest
}: TouchableProps): ReactNode {
  const id = useId();
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      onPress={(event) => {
        if (isStrayTap(repeats ? id : null, event)) return;
        haptics.tap();
        onPress();
      }}
      style={[styles.target, style]}
      {...keyboard.controlProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, userSelect: 'none' },
});
