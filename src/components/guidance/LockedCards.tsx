import { BlurView } from 'expo-blur';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import { GUIDANCE_KINDS, type GuidanceKind } from '@/types/guidance';
import type { ConfidenceBand } from '@/types/scan';

import { KINDS } from './kinds';
import { openExampleCard } from './links';
import { LockedExample } from './LockedExample';

const EXAMPLE_SIZE = 80;

function BlurredExample({ kind }: { kind: GuidanceKind }): ReactNode {
  const { colors, scheme } = useTheme();
  // The drawings wait until the screen is up.
  const isFirstFrame = useDeferredValue(false, true);
  return (
    <View aria-hidden style={[styles.example, { backgroundColor: colors.accentWash }]}>
      <View style={styles.muted}>
        {!isFirstFrame && <LockedExample kind={kind} size={EXAMPLE_SIZE} />}
      </View>
      <BlurView intensity={6} tint={scheme} style={[StyleSheet.absoluteFill, styles.blur]} />
      <View style={[styles.lock, { backgroundColor: colors.accent, borderColor: colors.card }]}>
        <Icon name="lock-closed" size={12} color="onAccent" />
      </View>
    </View>
  );
}

interface LockedCardsProps {
  band: ConfidenceBand;
  onOpen: (kind: GuidanceKind) => void;
}

export function LockedCards({ band, onOpen }: LockedCardsProps): ReactNode {
  // He should know before he pays that this scan cannot give these two.
  const offerOf = (kind: GuidanceKind): string =>
    band !== 'high' && (kind === 'skin' || kind === 'color')
      ? 'Needs Pro and a new scan with High confidence'
      : KINDS[kind].offer;
  return (
    <Section title="Your guidance" accessory={<Badge label="Pro" icon="lock-closed" />}>
      <Button
        label="See an example card"
        icon="reader-outline"
        variant="secondary"
        compact
        onPress={() => openExampleCard('result')}
      />
      {GUIDANCE_KINDS.map((kind) => (
        <TouchableCard
          key={kind}
          label={`${KINDS[kind].title}. ${offerOf(kind)}. Locked`}
          onPress={() => onOpen(kind)}
          style={styles.card}
        >
          <BlurredExample kind={kind} />
          <Column fill>
            <Text variant="heading">{KINDS[kind].title}</Text>
            <Text variant="caption" color="secondary">
              {offerOf(kind)}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="muted" />
        </TouchableCard>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  example: { width: EXAMPLE_SIZE, height: EXAMPLE_SIZE, borderRadius: radius.pill },
  // The blur strengthens the colors beneath it, which would turn skin orange.
  muted: { filter: 'saturate(0.55)' },
  blur: { borderRadius: radius.pill, overflow: 'hidden' },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: space.xs,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
