import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { space } from '@/constants/theme';
import { SHELVES, type StyleFilter } from '@/engine/guidance/browse';

interface FiltersProps {
  filter: StyleFilter;
  onChange: (changes: Partial<StyleFilter>) => void;
}

export function Filters({ filter, onChange }: FiltersProps): ReactNode {
  const { kind, shelf, isForHim, isQuick } = filter;
  const toggles = [
    { label: 'For me', isOn: isForHim, changes: { isForHim: !isForHim } },
    ...SHELVES[kind].map((label) => ({
      label,
      isOn: label === shelf,
      changes: { shelf: label === shelf ? null : label },
    })),
    { label: '1 min a day', isOn: isQuick, changes: { isQuick: !isQuick } },
  ];
  return (
    <Column gap="sm">
      <Row gap="sm" role="radiogroup" aria-label="Kind of style">
        {(['haircut', 'beard'] as const).map((option) => (
          <Chip
            key={option}
            label={option === 'haircut' ? 'Haircuts' : 'Beards'}
            selected={option === kind}
            style={styles.kind}
            onPress={() => onChange({ kind: option, shelf: null })}
          />
        ))}
      </Row>
      <ScrollView
        key={kind}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bleed}
        contentContainerStyle={styles.toggles}
      >
        {toggles.map(({ label, isOn, changes }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={isOn}
            onPress={() => onChange(changes)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  kind: { flex: 1, paddingHorizontal: space.xs },
  bleed: { marginHorizontal: -space.gutter },
  toggles: { gap: space.sm, paddingHorizontal: space.gutter },
});
