import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { CARD_SHADOW, radius, space } from '@/constants/theme';

import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: CARD_SHADOW,
    padding: space.lg,
    gap: space.md,
  };
}

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useCardStyle(), style]} {...rest} />;
}

export function TouchableCard({ style, ...rest }: TouchableProps): ReactNode {
  return <Touchable style={[useCardStyle(), style]} {...rest} />;
}
