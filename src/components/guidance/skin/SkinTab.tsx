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
import type { SkinAppearance, SkinZone } from '@/types/guidance';

import { SkinSwatch } from './SkinSwatch';
import { SuggestionRow } from './SuggestionRow';

const ZONE_NAMES: Record<SkinZone, string> = {
  forehead: 'Forehead',
  nose: 'Nose',
  cheeks: 'Cheeks',
};

interface ObservationProps {
  topic: string;
  words: SkinWords;
  picture: ReactNode;
  zones?: readonly SkinZone[];
}

function Observation({ topic, words, picture, zones = [] }: ObservationProps): ReactNode {
  return (
    <Row accessible gap="lg" align="flex-start" style={styles.observation}>
      {picture}
      <Column fill gap="xs">
        <Text variant="eyebrow" color="accent">
          {topic}
        </Text>
        <Text variant="title">{words.name}</Text>
        <Text color="secondary">{words.meaning}</Text>
        {zones.length > 0 && (
          <Row wrap gap="xs">
            {zones.map((zone) => (
              <Badge key={zone} label={ZONE_NAMES[zone]} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function SkinTab({ skin }: { skin: SkinAppearance }): ReactNode {
  const shine = shineWords[skin.shine];
  const evenness = evennessWords[skin.evenness];
  return (
    <>
      <Column gap="sm">
        <ListGroup>
          <Observation
            topic="Shine"
            words={shine}
            zones={skin.shineZones}
            picture={<SkinSwatch shine={skin.shine} />}
          />
          <Observation
            topic="Evenness"
            words={evenness}
            picture={<SkinSwatch evenness={skin.evenness} />}
          />
        </ListGroup>
        <Text variant="caption" color="muted">
          Read from your forehead, nose and upper cheeks, and compared only with your own skin. Hair
          and beard are left out.
        </Text>
      </Column>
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

const styles = StyleSheet.create({ observation: { padding: space.lg } });
