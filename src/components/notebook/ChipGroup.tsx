import type { ReactNode } from 'react';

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
  shareOf = () => '22%',
  onChange,
}: ChipGroupProps<Option>): ReactNode {
  return (
    <Column gap="xs">
      {!hidesLabel && (
        <Text variant="label" color="secondary">
          {label}
        </Text>
      )}
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={labelOf(option)}
            label={labelOf(option)}
            aria-label={spokenLabelOf(option)}
            selected={option === value}
            onPress={() => onChange(option)}
            style={{ flexGrow: 1, minWidth: shareOf(option), paddingHorizontal: space.sm }}
          />
        ))}
      </Row>
    </Column>
  );
}
