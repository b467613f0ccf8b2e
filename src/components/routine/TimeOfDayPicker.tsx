import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { TimeOfDay } from '@/types/routine';

import { timeOfDayLooks, TIMES_OF_DAY } from './timesOfDay';

interface TimeOfDayPickerProps {
  value: TimeOfDay;
  disabled: boolean;
  onChange: (timeOfDay: TimeOfDay) => void;
}

export function TimeOfDayPicker({ value, disabled, onChange }: TimeOfDayPickerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        When
      </Text>
      <Row wrap gap="sm" role="radiogroup" aria-label="When">
        {TIMES_OF_DAY.map((timeOfDay) => {
          const { name, icon } = timeOfDayLooks[timeOfDay];
          const isChosen = timeOfDay === value;
          const fill = isChosen
            ? { backgroundColor: colors.accent, borderColor: colors.accent }
            : { backgroundColor: colors.card, borderColor: colors.edge };
          return (
            <Touchable
              key={timeOfDay}
              role="radio"
              aria-checked={isChosen}
              label={name}
              disabled={disabled}
              onPress={() => onChange(timeOfDay)}
              style={[styles.tile, fill]}
            >
              <Icon name={icon} size={24} color={isChosen ? 'onAccent' : 'accent'} />
              <Text variant="label" color={isChosen ? 'onAccent' : 'text'}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
