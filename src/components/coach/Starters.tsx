import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { modeOf } from '@/state/coach/cloud';
import { useSettings } from '@/state/settings';
import type { CoachMode } from '@/types/coachMessage';

import { Suggestions } from './Suggestions';

const promises: Record<CoachMode, string> = {
  local: 'What you ask stays on this device.',
  cloud: 'Cloud never sees your scans.',
};

export function Starters(): ReactNode {
  const mode = useSettings(modeOf);
  return (
    <Column gap="md" style={{ flexGrow: 1 }}>
      <EmptyState
        drawing={<SceneDrawing scene="coach" size={104} />}
        title="What’s on your mind?"
        message={promises[mode]}
      />
      <Section minor title="Try asking">
        <Suggestions questions={STARTER_QUESTIONS} />
      </Section>
    </Column>
  );
}
