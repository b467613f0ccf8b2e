import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FamilyDrawing } from '@/components/drawings/FamilyDrawing';
import { TouchableCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { families } from '@/data/families';
import { describeTypical } from '@/engine/result/why';
import type { StylingFamily } from '@/types/family';

export function FamilyGallery(): ReactNode {
  const [opened, setOpened] = useState<StylingFamily | null>(null);
  return (
    <Section title="The seven families">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}
      >
        {Object.values(families).map((family) => (
          <TouchableCard
            key={family.id}
            label={`About ${family.name}`}
            onPress={() => setOpened(family)}
            style={styles.card}
          >
            <FamilyDrawing familyId={family.id} size={80} />
            <Text variant="label">{family.name}</Text>
          </TouchableCard>
        ))}
      </ScrollView>
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <Column align="center">
            <FamilyDrawing familyId={opened.id} measured size={200} />
          </Column>
          <Text>{describeTypical(opened.id)}</Text>
          <Text color="secondary">{opened.description}</Text>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter, marginVertical: -space.md },
  cards: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
  card: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
  },
});
