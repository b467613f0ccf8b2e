import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '@/constants/theme';

import { Column } from './Layout';
import { PickerInput } from './picker/PickerInput';
import type { PickerProps } from './picker/types';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useFieldInk } from './useFieldInk';

export interface PickerFieldProps extends PickerProps {
  hint?: string;
  error?: string | null;
}

/** A time or a date, chosen with the platform's own picker. */
export function PickerField({ hint, error, ...picker }: PickerFieldProps): ReactNode {
  const ink = useFieldInk(!!error);
  useAnnouncement(error);
  const note = error ?? hint;
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        {picker.label}
      </Text>
      <PickerInput {...picker} boxStyle={[styles.box, ink]} />
      {note !== undefined && (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'bad' : 'muted'}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
