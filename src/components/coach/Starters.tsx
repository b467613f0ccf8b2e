import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { modeOf } from '@/state/coach/cloud';
import { useSettings } from '@/state/settings';
import type { CoachMode } from '@/types/coachMessage';

import { Suggestions } from './Suggestions';

const promises: Record<CoachMode, string> = {
  local: 'Hair, beard, skin or color. What you ask stays on this device.',
  cloud: 'Cloud sees your question and routine, never your scans.',
};

export function Starters(): ReactNode {
  const mode = useSettings(modeOf);
  return (
    <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
      <Row gap="lg">
        <SceneDrawing scene="coach" size={104} />
        <Column fill gap="xs">
          <Text role="heading" variant="heading">
            What’s on your mind?
          </Text>
          <Text color="secondary">{promises[mode]}</Text>
        </Column>
      </Row>
      <Section minor title="Try asking">
        <Suggestions questions={STARTER_QUESTIONS} />
      </Section>
    </Column>
  );
}
