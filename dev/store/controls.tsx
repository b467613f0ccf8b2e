import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';

import { choices, type ChoiceName, type SwitchName } from './conditions';
import { setConditions, useLedger } from './ledger';

interface ChipGroupProps {
  title: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ title, role = 'group', children }: ChipGroupProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" color="secondary">
        {title}
      </Text>
      <Row wrap gap="sm" role={role} aria-label={title}>
        {children}
      </Row>
    </Column>
  );
}

export function ConditionChoice({ name, title }: { name: ChoiceName; title: string }): ReactNode {
  const chosen = useLedger(({ conditions }) => conditions[name]);
  return (
    <ChipGroup title={title} role="radiogroup">
      {Object.entries(choices[name]).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          selected={value === chosen}
          onPress={() => void setConditions({ [name]: value })}
        />
      ))}
    </ChipGroup>
  );
}

interface ConditionSwitchProps {
  name: SwitchName;
  title: string;
  detail: string;
}

export function ConditionSwitch({ name, ...words }: ConditionSwitchProps): ReactNode {
  const isOn = useLedger(({ conditions }) => conditions[name]);
  return (
    <SwitchRow
      {...words}
      value={isOn}
      onChange={(value) => void setConditions({ [name]: value })}
    />
  );
}
