import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { TextField } from '@/components/ui/TextField';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { formatTime } from '@/engine/routine/clockTime';
import { useRoutine } from '@/state/routine/routine';
import type { ClockTime } from '@/types/routine';

export const UNREADABLE_TIME = 'That isn’t a time. Try 7:30 am or 19:30.';

interface TimeFieldProps extends ComponentProps<typeof TextField> {
  /** Offered for a tap, to save typing. */
  suggestions: readonly ClockTime[];
  onChangeText: (text: string) => void;
}

export function TimeField({ suggestions, ...field }: TimeFieldProps): ReactNode {
  const { colors } = useTheme();
  const uses24Hours = useRoutine((routine) => routine.uses24Hours);
  const labels = suggestions.map((time) => formatTime(time, uses24Hours));
  return (
    <Column gap="md">
      <TextField
        // A number pad has no colon, and no letters for "pm".
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        {...field}
      />
      {!field.readOnly && (
        <Row wrap gap="sm">
          {labels.map((label) => (
            <Chip
              key={label}
              label={label}
              onPress={() => field.onChangeText(label)}
              style={[styles.suggestion, { backgroundColor: colors.inset }]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestion: { flexGrow: 1, minWidth: '30%', borderWidth: 0, paddingHorizontal: space.sm },
});
