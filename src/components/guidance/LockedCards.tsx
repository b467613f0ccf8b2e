import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space, type ColorName } from '@/constants/theme';
import { GUIDANCE_KINDS, type GuidanceKind } from '@/types/guidance';
import type { ConfidenceBand } from '@/types/scan';

import { KINDS } from './kinds';

type Blob = [color: ColorName, left: number, top: number, width: number, height: number];

/** The same shapes for every man, so nothing of his guidance lies under the blur. */
// prettier-ignore
const FILLER: Record<GuidanceKind, Blob[]> = {
  haircut: [['brass', 17, 16, 38, 50], ['secondary', 14, 7, 44, 24]],
  beard: [['brass', 17, 7, 38, 50], ['secondary', 17, 38, 38, 28]],
  skin: [['brass', 9, 9, 54, 54], ['card', 19, 16, 20, 14]],
  color: [['good', 7, 7, 27, 27], ['bad', 38, 7, 27, 27], ['brass', 7, 38, 27, 27], ['secondary', 38, 38, 27, 27]],
};

function BlurredFiller({ kind }: { kind: GuidanceKind }): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <View aria-hidden style={[styles.filler, { backgroundColor: colors.accentWash }]}>
      {FILLER[kind].map(([color, left, top, width, height]) => (
        <View
          key={color}
          style={[styles.blob, { left, top, width, height, backgroundColor: colors[color] }]}
        />
      ))}
      <BlurView intensity={22} tint={scheme} style={[StyleSheet.absoluteFill, styles.rounded]} />
      <View style={[styles.lock, { backgroundColor: colors.card }]}>
        <Icon name="lock-closed" size={14} />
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
      {GUIDANCE_KINDS.map((kind) => (
        <TouchableCard
          key={kind}
          label={`${KINDS[kind].title}. ${offerOf(kind)}. Locked`}
          onPress={() => onOpen(kind)}
          style={styles.card}
        >
          <BlurredFiller kind={kind} />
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
  filler: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  rounded: { borderRadius: radius.control, overflow: 'hidden' },
  blob: { position: 'absolute', borderRadius: radius.pill, opacity: 0.8 },
  lock: { padding: space.sm, borderRadius: radius.pill },
});
