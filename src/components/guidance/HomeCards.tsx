import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import { UNDERTONE_NAMES } from '@/data/palettes';
import { evennessWords, shineWords } from '@/data/skinWords';
import { formatDate } from '@/engine/dates';
import { makeCard } from '@/engine/guidance/card/make';
import { nameCard } from '@/engine/guidance/card/sentence';
import { recommendStyles } from '@/engine/guidance/recommend';
import { useFace, useLatestGuidance } from '@/state/guidance/guidance';
import { useHairProfile } from '@/state/guidance/hairProfile';
import { GUIDANCE_KINDS, type GuidanceKind, type LatestGuidance } from '@/types/guidance';
import type { Face } from '@/types/style';

import { BrowseRow } from './browse/BrowseRow';
import { PaletteDisc } from './colors/PaletteDisc';
import { KINDS } from './kinds';
import { tabHref } from './links';
import { SkinMap } from './skin/SkinMap';
import { CardPortrait } from './styles/StylePortrait';

const PICTURE = 96;

interface HomeCardProps {
  kind: GuidanceKind;
  found: LatestGuidance[GuidanceKind];
  face: Face;
  /** It comes from an earlier scan than the one on Home. */
  isEarlier: boolean;
}

function usePreview({ kind, found, face }: HomeCardProps): {
  picture: ReactNode;
  line: string;
} {
  const { familyId } = face;
  const { colors } = useTheme();
  const profile = useHairProfile();
  const icon = (
    <View style={[styles.disc, { backgroundColor: colors.accentWash }]}>
      <Icon name={KINDS[kind].icon} size={40} color={found.gatePassed ? 'accent' : 'edge'} />
    </View>
  );
  if (!found.gatePassed) return { picture: icon, line: 'Not enough evidence' };
  if ('shine' in found)
    return {
      picture: <SkinMap familyId={familyId} shineZones={found.shineZones} size={PICTURE} />,
      line: `${shineWords[found.shine].name}, ${evennessWords[found.evenness].name.toLowerCase()}`,
    };
  if ('undertone' in found)
    return {
      picture: <PaletteDisc hexes={found.best} size={PICTURE} />,
      line: UNDERTONE_NAMES[found.undertone],
    };

  const { styleIds } = recommendStyles(kind === 'beard' ? kind : 'haircut', face, profile);
  const card = makeCard(styleIds.slice(0, 1), profile, familyId);
  return {
    picture: <CardPortrait card={card} familyId={familyId} view="front" size={PICTURE} />,
    line: `${nameCard(card)} and\u00A0${styleIds.length - 1}\u00A0more`,
  };
}

function HomeCard(card: HomeCardProps): ReactNode {
  const { picture, line } = usePreview(card);
  const { title } = KINDS[card.kind];
  const source = card.isEarlier && `From ${formatDate(card.found.scannedAt)}`;
  return (
    <TouchableCard
      label={`${title}: ${source ? `${line}. ${source}` : line}`}
      onPress={() => router.navigate(tabHref(card.found.scanId, card.kind))}
      style={styles.card}
    >
      {picture}
      <Column>
        <Text variant="strong" align="center">
          {title}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {line}
        </Text>
        {source && (
          <Text variant="label" color="accent" align="center">
            {source}
          </Text>
        )}
      </Column>
    </TouchableCard>
  );
}

export function HomeCards({ scanId }: { scanId: string }): ReactNode {
  const guidance = useLatestGuidance();
  const face = useFace(scanId);
  if (!guidance || !face) return null;
  return (
    <Section title="Your guidance">
      <Row wrap gap="md" align="stretch">
        {GUIDANCE_KINDS.map((kind) => (
          <HomeCard
            key={kind}
            kind={kind}
            found={guidance[kind]}
            face={face}
            isEarlier={guidance[kind].scanId !== scanId}
          />
        ))}
      </Row>
      <ListGroup>
        <BrowseRow />
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%', alignItems: 'center', paddingHorizontal: space.sm },
  disc: {
    width: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
