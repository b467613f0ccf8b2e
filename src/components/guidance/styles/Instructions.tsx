import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { listInstructions, type Instruction } from '@/engine/guidance/barberCard';
import { styleOf, type StyleId } from '@/engine/guidance/catalog';
import { useHairProfile } from '@/state/guidance/hairProfile';

function InstructionRow({ part, length, how }: Instruction): ReactNode {
  return (
    <Row accessible wrap align="baseline" style={styles.instruction}>
      <Text variant="label" color="accent" style={styles.part}>
        {part}
      </Text>
      <Column style={styles.words}>
        {length && (
          <Row wrap align="baseline" style={styles.length}>
            <Text variant="title">{length[0]}</Text>
            <Text variant="strong" color="secondary">
              {length.slice(1).join(' · ')}
            </Text>
          </Row>
        )}
        <Text>{how}</Text>
      </Column>
    </Row>
  );
}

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
        {instructions.map((instruction) => (
          <InstructionRow key={instruction.part} {...instruction} />
        ))}
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, paddingLeft: space.lg },
  instruction: { columnGap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  // With large text the part outgrows its share, and the words drop below it.
  part: { minWidth: '24%' },
  words: { flexGrow: 1, flexBasis: '72%' },
  length: { columnGap: space.md },
});
