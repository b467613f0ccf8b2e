import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { radius, space } from '@/constants/theme';
import { UNDERTONE_NAMES } from '@/data/palettes';
import { evennessWords, shineWords } from '@/data/skinWords';
import { nameStyles } from '@/engine/guidance/catalog';
import { typicalFace } from '@/engine/guidance/face';
import { recommendStyles } from '@/engine/guidance/recommend';
import { useGuidance } from '@/state/guidance/guidance';
import { useHairProfile } from '@/state/guidance/hairProfile';
import type { FamilyId } from '@/types/family';
import { GUIDANCE_KINDS, type GuidanceKind, type ScanGuidance } from '@/types/guidance';

import { PaletteDisc } from './colors/PaletteDisc';
import { KINDS } from './kinds';
import { tabHref } from './links';
import { SkinMap } from './skin/SkinMap';
import { LookCard } from './styles/LookCard';
import { StylePortrait } from './styles/StylePortrait';

const PICTURE = 96;

interface HomeCardsProps {
  scanId: string;
  familyId: FamilyId;
}

interface HomeCardProps extends HomeCardsProps {
  kind: GuidanceKind;
  found: ScanGuidance[GuidanceKind];
}

function usePreview({ kind, found, familyId }: HomeCardProps): {
  picture: ReactNode;
  line: string;
} {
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

  const { styleIds } = recommendStyles(
    kind === 'beard' ? kind : 'haircut',
    typicalFace(familyId),
    profile,
  );
  const first = styleIds.slice(0, 1);
  return {
    picture: <StylePortrait styleIds={first} familyId={familyId} view="front" size={PICTURE} />,
    line: `${nameStyles(first)} and\u00A0${styleIds.length - 1}\u00A0more`,
  };
}

function HomeCard(card: HomeCardProps): ReactNode {
  const { picture, line } = usePreview(card);
  const { title } = KINDS[card.kind];
  return (
    <TouchableCard
      label={`${title}: ${line}`}
      onPress={() => router.navigate(tabHref(card.scanId, card.kind))}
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
      </Column>
    </TouchableCard>
  );
}

export function HomeCards(scan: HomeCardsProps): ReactNode {
  const guidance = useGuidance(scan.scanId);
  return (
    <Section title="Your guidance">
      <LookCard familyId={scan.familyId} />
      <Row wrap gap="md" align="stretch">
        {guidance &&
          GUIDANCE_KINDS.map((kind) => (
            <HomeCard key={kind} {...scan} kind={kind} found={guidance[kind]} />
          ))}
      </Row>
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
