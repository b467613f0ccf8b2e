import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';

interface TileProps extends TouchableProps {
  text: string;
  icon?: IconName;
  isChosen: boolean;
}

export function Tile({ text, icon, isChosen, style, ...control }: TileProps): ReactNode {
  const { colors } = useTheme();
  const fill = isChosen
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.edge };
  return (
    <Touchable {...control} aria-checked={isChosen} style={[styles.tile, fill, style]}>
      {icon && <Icon name={icon} size={22} color={isChosen ? 'onAccent' : 'accent'} />}
      <Text variant="label" color={isChosen ? 'onAccent' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

interface TileChoiceProps<Value extends string> {
  label: string;
  looks: Record<Value, { name: string; icon?: IconName }>;
  value: Value;
  disabled: boolean;
  onChange: (value: Value) => void;
}

export function TileChoice<Value extends string>(props: TileChoiceProps<Value>): ReactNode {
  const { label, looks, value, disabled, onChange } = props;
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {(Object.keys(looks) as Value[]).map((choice) => (
          <Tile
            key={choice}
            role="radio"
            label={looks[choice].name}
            text={looks[choice].name}
            icon={looks[choice].icon}
            isChosen={choice === value}
            disabled={disabled}
            onPress={() => onChange(choice)}
            style={styles.third}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  third: { minWidth: '30%' },
});
