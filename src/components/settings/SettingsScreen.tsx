import type { ReactNode } from 'react';

import { PlanSection } from '@/components/billing/PlanSection';
import { CloudSection } from '@/components/coach/CloudSection';
import { HairProfileRow } from '@/components/guidance/HairProfileRow';
import { RemindersSection } from '@/components/routine/RemindersSection';
import { ListGroup } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle eyebrow="Chairnote" title="Settings" />
      <PlanSection />
      <RemindersSection />
      <Section minor title="Your hair">
        <ListGroup>
          <HairProfileRow />
        </ListGroup>
      </Section>
      <CloudSection />
    </Screen>
  );
}
