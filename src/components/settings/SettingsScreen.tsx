import { router, useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { PlanSection } from '@/components/billing/PlanSection';
import { CloudSection } from '@/components/coach/CloudSection';
import { HairProfileRow } from '@/components/guidance/HairProfileRow';
import { RemindersSection } from '@/components/routine/RemindersSection';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Section } from '@/components/ui/Section';

import { DeleteAllSheet } from './DeleteAllSheet';

export function SettingsScreen(): ReactNode {
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  const [isDeleting, setDeleting] = useState(false);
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
      <Section minor title="Your data">
        <ListGroup>
          <ListRow
            icon="share-outline"
            title="Export"
            detail="A ZIP of everything you have stored"
            onPress={() => router.navigate('/export')}
          />
          <ListRow
            icon="trash-outline"
            tone="bad"
            title="Delete all data"
            detail="Leaves the app as it was installed"
            onPress={() => setDeleting(true)}
          />
        </ListGroup>
      </Section>
      {isDeleting && <DeleteAllSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
