import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type SpaceName } from '@/constants/theme';

interface LayoutProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...rest }: LayoutProps): ReactNode {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...rest} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...rest
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
