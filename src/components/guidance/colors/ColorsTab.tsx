import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import { palettes, UNDERTONE_NAMES } from '@/data/palettes';
import type { Coloring, Swatch } from '@/types/guidance';

import { PaletteDisc } from './PaletteDisc';

function SwatchGrid({
  scanId,
  swatches,
}: {
  scanId: string;
  swatches: readonly Swatch[];
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Row wrap gap="sm" align="stretch">
      {swatches.map(({ name, hex, wearAs }) => (
        <TouchableCard
          key={name}
          label={`${name}: ${wearAs}`}
          onPress={() => router.navigate({ pathname: '/color-panel', params: { scanId, name } })}
          style={styles.swatch}
        >
          <View style={[styles.cloth, { backgroundColor: hex, borderColor: colors.hairline }]} />
          <Column style={styles.words}>
            <Text variant="label">{name}</Text>
            <Text variant="caption" color="muted">
              {wearAs}
            </Text>
          </Column>
        </TouchableCard>
      ))}
    </Row>
  );
}

export function ColorsTab({ scanId, coloring }: { scanId: string; coloring: Coloring }): ReactNode {
  const { summary, best, caution } = palettes[coloring.undertone][coloring.depth];
  return (
    <>
      <Column gap="sm">
        <Row gap="md">
          <Column fill gap="xs">
            <Text variant="eyebrow" color="accent">
              {coloring.depth} palette
            </Text>
            <Text variant="title">{UNDERTONE_NAMES[coloring.undertone]}</Text>
          </Column>
          <PaletteDisc hexes={best.map(({ hex }) => hex)} size={64} />
        </Row>
        <Text color="secondary">{summary} Tap one, and hold it by your face in a mirror.</Text>
      </Column>
      <Section title="Best colors">
        <SwatchGrid scanId={scanId} swatches={best} />
      </Section>
      <Section title="Use with care">
        <SwatchGrid scanId={scanId} swatches={caution} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { flexGrow: 1, flexBasis: '45%', padding: space.xs, gap: 0 },
  cloth: { height: 64, borderWidth: 1, borderRadius: radius.control },
  words: { padding: space.sm },
});
