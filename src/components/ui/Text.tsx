import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { largestTextScale, typeScale, type ColorName, type TypeName } from '@/constants/theme';

import { useTheme } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TypeName;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the room that is left in a Row, and wraps. */
  fill?: boolean;
}

const variants = StyleSheet.create(typeScale);

export function Text({
  variant = 'body',
  color = 'text',
  align,
  fill,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const level = variant === 'display' || variant === 'title' ? 1 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={largestTextScale(typeScale[variant].fontSize)}
      style={[
        variants[variant],
        { color: colors[color], textAlign: align },
        fill ? styles.fill : styles.wrap,
        style,
      ]}
      {...(rest.role === 'heading' && { 'aria-level': level })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Without a least width, a browser makes room for the longest word and pushes the rest aside.
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
