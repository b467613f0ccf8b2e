import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { PickerField, type PickerFieldProps } from '@/components/ui/PickerField';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { formatTime } from '@/engine/routine/clockTime';
import { useRoutine } from '@/state/routine/routine';
import type { TimeOfDay } from '@/types/routine';

import { timeOfDayLooks } from './timesOfDay';

export const UNFINISHED_TIME = 'The time is not complete. Fill in every part of it.';
const NO_TIME = 'No set time';

interface TimeFieldProps extends Omit<PickerFieldProps, 'mode' | 'label' | 'shown' | 'startsAt'> {
  /** Its usual times are offered for a tap. */
  timeOfDay: TimeOfDay;
  isOptional?: boolean;
}

export function TimeField({ timeOfDay, isOptional, ...field }: TimeFieldProps): ReactNode {
  const { colors } = useTheme();
  const uses24Hours = useRoutine((routine) => routine.uses24Hours);
  const { usualTimes } = timeOfDayLooks[timeOfDay];
  const offers = isOptional && field.value !== null ? [...usualTimes, null] : usualTimes;
  const inWords = (time: string | null): string => (time ? formatTime(time, uses24Hours) : NO_TIME);
  return (
    <Column gap="md">
      <PickerField
        {...field}
        mode="time"
        label="Time"
        shown={inWords(field.value)}
        startsAt={usualTimes[1]}
      />
      {!field.disabled && (
        <Row wrap gap="sm">
          {offers.map((time) => (
            <Chip
              key={time}
              label={inWords(time)}
              onPress={() => field.onChange(time)}
              style={[styles.offer, { backgroundColor: colors.inset }]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 1, borderWidth: 0, paddingHorizontal: space.sm },
});
