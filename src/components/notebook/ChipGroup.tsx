import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface ChipGroupProps<Option> {
  label: string;
  /** The label is left to screen readers where something nearby already says it. */
  hidesLabel?: boolean;
  value: Option | null | undefined;
  options: readonly Option[];
  labelOf: (option: Option) => string;
  spokenLabelOf?: (option: Option) => string;
  /** The least of a row that a chip takes, which lines short ones up in columns. */
  shareOf?: (option: Option) => `${number}%`;
  onChange: (option: Option) => void;
}

export function ChipGroup<Option>({
  label,
  hidesLabel,
  value,
  options,
  labelOf,
  spokenLabelOf = labelOf,
  shareOf = () => '24.9%',
  onChange,
}: ChipGroupProps<Option>): ReactNode {
  return (
    <Column gap="xs">
      {!hidesLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      <Row wrap role="radiogroup" aria-label={label} style={styles.cells}>
        {options.map((option) => (
          <Column key={labelOf(option)} style={[styles.cell, { minWidth: shareOf(option) }]}>
            <Chip
              label={labelOf(option)}
              aria-label={spokenLabelOf(option)}
              selected={option === value}
              onPress={() => onChange(option)}
              style={styles.chip}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: { margin: -space.xs },
  // Padding in place of a gap lets the shares add up to a whole row.
  cell: { flexGrow: 1, maxWidth: '100%', padding: space.xs },
  chip: { paddingHorizontal: space.sm },
});
