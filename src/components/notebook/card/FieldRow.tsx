import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import type { CardField, Choice } from '@/engine/notebook/field';
import type { BarberCard } from '@/types/barberCard';

import { ChipGroup } from '../ChipGroup';

interface FieldRowProps {
  field: CardField;
  onChange: (order: BarberCard) => void;
}

/** One place on the card. Its choices open beneath it, so the sentence stays in view. */
export function FieldRow({ field: { place, value, groups }, onChange }: FieldRowProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const isDecided = groups.flatMap(({ choices }) => choices).length < 2;
  const choose = ({ isChosen, apply }: Choice): void => {
    setOpen(false);
    if (!isChosen) onChange(apply());
  };
  return (
    <>
      <Touchable
        label={`${place}: ${value}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <Row wrap fill justify="space-between" style={styles.words}>
          <Text color="secondary">{place}</Text>
          <Text variant="strong">{value}</Text>
        </Row>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Touchable>
      {isOpen && (
        <Column gap="md" style={styles.choices}>
          {isDecided ? (
            <Text variant="caption" color="muted">
              Your lengths and fade decide this. Change those for other choices.
            </Text>
          ) : (
            groups.map(({ title, choices }) => (
              <ChipGroup
                key={title ?? place}
                label={title ?? place}
                hidesLabel={!title}
                value={choices.find(({ isChosen }) => isChosen)}
                options={choices}
                labelOf={({ short, label }) => short ?? label}
                spokenLabelOf={({ label }) => label}
                onChange={choose}
              />
            ))
          )}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  words: { columnGap: space.md },
  choices: { paddingHorizontal: space.md, paddingBottom: space.lg },
});
