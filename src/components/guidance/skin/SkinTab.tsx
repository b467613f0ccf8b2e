import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { evennessWords, shineWords, SKIN_FOOTER, type SkinWords } from '@/data/skinWords';
import type { FamilyId } from '@/types/family';
import type { SkinAppearance, SkinZone } from '@/types/guidance';

import { SkinMap } from './SkinMap';
import { SuggestionRow } from './SuggestionRow';

const ZONE_NAMES: Record<SkinZone, string> = {
  forehead: 'Forehead',
  nose: 'Nose',
  cheeks: 'Cheeks',
};

interface FindingProps {
  topic: string;
  words: SkinWords;
  zones?: readonly SkinZone[];
}

function Finding({ topic, words, zones = [] }: FindingProps): ReactNode {
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Text variant="eyebrow" color="accent">
        {topic}
      </Text>
      <Row wrap gap="sm">
        <Text variant="heading">{words.name}</Text>
        {zones.map((zone) => (
          <Badge key={zone} label={ZONE_NAMES[zone]} />
        ))}
      </Row>
      <Text color="secondary">{words.meaning}</Text>
    </Column>
  );
}

export function SkinTab({
  skin,
  familyId,
}: {
  skin: SkinAppearance;
  familyId: FamilyId;
}): ReactNode {
  const shine = shineWords[skin.shine];
  const evenness = evennessWords[skin.evenness];
  return (
    <>
      <ListGroup>
        <Column gap="md" align="center" style={styles.row}>
          <SkinMap familyId={familyId} shineZones={skin.shineZones} size={148} />
          <Text variant="caption" color="secondary" align="center">
            Read from your forehead, nose and upper cheeks, and compared only with your own skin.
            Hair and beard are left out.
          </Text>
        </Column>
        <Finding topic="Shine" words={shine} zones={skin.shineZones} />
        <Finding topic="Evenness" words={evenness} />
      </ListGroup>
      <Section title="For your routine">
        <ListGroup>
          {[...shine.suggestions, ...evenness.suggestions].map((suggestion) => (
            <SuggestionRow key={suggestion.title} {...suggestion} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}

export const SkinFooter = (): ReactNode => <Notice message={SKIN_FOOTER} />;

const styles = StyleSheet.create({ row: { padding: space.lg } });
