import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, space, TOUCH_TARGET, type ColorName } from '@/constants/theme';

import { keyboard } from './hardwareKeyboard/keyboard';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'danger' | 'quietDanger';

const looks: Record<ButtonVariant, { ink: ColorName; fill?: ColorName; edge?: ColorName }> = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'text', edge: 'edge' },
  quiet: { ink: 'accent' },
  danger: { ink: 'onAccent', fill: 'bad' },
  quietDanger: { ink: 'bad' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  busy,
  compact,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ink, fill, edge } = looks[variant];
  // A browser takes the focus from a button while it is busy.
  useEffect(() => (busy ? keyboard.restoreFocus : undefined), [busy]);
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'strong' : 'control'} color={ink} align="center">
        {rest.label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
  fill?: ColorName;
}

export function IconButton({
  icon,
  color = 'text',
  fill,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[
        styles.round,
        fill && { backgroundColor: colors[fill] },
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
