import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  /** Given, the chip is one choice among several. Absent, it is a plain action. */
  selected?: boolean;
}

export function Chip({ icon, selected, style, ...rest }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const mark = selected ? 'checkmark' : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.accent : colors.card,
          borderColor: selected ? colors.accent : colors.edge,
        },
        style,
      ]}
      {...rest}
    >
      {mark && <Icon name={mark} size={16} color={selected ? 'onAccent' : 'accent'} />}
      <Text color={selected ? 'onAccent' : 'text'}>{rest.label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.feature,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
