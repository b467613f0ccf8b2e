import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { listCard } from '@/engine/guidance/card/rows';
import { sayParts } from '@/engine/guidance/card/sentence';
import { readUnits } from '@/state/guidance/units';
import type { BarberCard, CardRow } from '@/types/barberCard';

function OrderRow({ place, measures, how }: CardRow): ReactNode {
  return (
    <Row accessible wrap align="baseline" style={styles.order}>
      <Text variant="label" color="accent" style={styles.place}>
        {place}
      </Text>
      <Column style={styles.words}>
        {measures && (
          <Row wrap align="baseline" style={styles.measures}>
            <Text variant="title">{measures[0]}</Text>
            <Text variant="strong" color="secondary">
              {measures.slice(1).join(' · ')}
            </Text>
          </Row>
        )}
        {how ? <Text>{how}</Text> : null}
      </Column>
    </Row>
  );
}

/** The sentence to say, over the rows that a barber works from. Children go between them. */
export function CardView({
  card,
  children,
}: {
  card: BarberCard;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const units = readUnits();
  const isPair = card.haircut !== null && card.beard !== null;
  return (
    <Column gap="lg">
      <View style={[styles.quote, { borderColor: colors.brass }]}>
        {sayParts(card, units).map((part) => (
          <Text key={part} variant="quote">
            “{part}”
          </Text>
        ))}
      </View>
      {children}
      {listCard(card, units).map(({ title, rows }, place) => (
        <Column key={title} gap="sm">
          {(isPair || place > 0) && (
            <Text role="heading" variant="eyebrow" color="muted">
              {title}
            </Text>
          )}
          <ListGroup>
            {rows.map((row) => (
              <OrderRow key={row.place} {...row} />
            ))}
          </ListGroup>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { gap: space.md, borderLeftWidth: 2, paddingLeft: space.lg },
  order: { columnGap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  // With large text the place outgrows its share, and the words drop below it.
  place: { minWidth: 80 },
  words: { flexGrow: 1, flexBasis: '62%' },
  measures: { columnGap: space.md },
});
