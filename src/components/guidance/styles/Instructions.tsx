import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { listInstructions } from '@/engine/guidance/barberCard';
import { styleOf, type StyleId } from '@/engine/guidance/catalog';
import { useHairProfile } from '@/state/guidance/hairProfile';

/** The sentence to say, over the lengths that a barber works from. */
export function Instructions({ id }: { id: StyleId }): ReactNode {
  const { colors } = useTheme();
  const instructions = listInstructions(id, useHairProfile());
  return (
    <Column gap="lg">
      <View style={[styles.quote, { borderColor: colors.brass }]}>
        <Text variant="quote">“{styleOf(id).say}”</Text>
      </View>
      <ListGroup>
        {instructions.map(({ part, length, how }) => (
          <Column key={part} accessible style={styles.instruction}>
            <Row wrap justify="space-between" style={styles.heading}>
              <Text variant="eyebrow" color="accent">
                {part}
              </Text>
              {length !== undefined && <Text variant="strong">{length}</Text>}
            </Row>
            <Text color="secondary">{how}</Text>
          </Column>
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, paddingLeft: space.lg },
  instruction: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  heading: { columnGap: space.md, minHeight: space.xl },
});
