import { router, useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { PlanSection } from '@/components/billing/PlanSection';
import { CloudSection } from '@/components/coach/CloudSection';
import { HairProfileRow } from '@/components/guidance/HairProfileRow';
import { RemindersSection } from '@/components/routine/RemindersSection';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';

import { DataSection } from './DataSection';

export function SettingsScreen(): ReactNode {
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  return (
    <Screen scrollRef={page}>
      <ScreenTitle eyebrow="Chairnote" title="Settings" />
      <PlanSection />
      <RemindersSection />
      <Section minor title="Your hair">
        <ListGroup>
          <HairProfileRow />
        </ListGroup>
      </Section>
      <CloudSection />
      <Section minor title="About">
        <ListGroup>
          <ListRow
            icon="information-circle-outline"
            title="Limits and about"
            onPress={() => router.navigate('/about')}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy"
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow
            icon="document-text-outline"
            title="Terms"
            onPress={() => router.navigate('/terms')}
          />
        </ListGroup>
      </Section>
      <DataSection />
    </Screen>
  );
}
