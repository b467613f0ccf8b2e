import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { cardAt } from '@/engine/widget/snapshot';

import { practiceClock } from '../clock';
import { ActivitySketch } from './ActivitySketch';
import { usePracticeWidget } from './practiceWidget';
import { WidgetSketch } from './WidgetSketch';

export function WidgetPanel(): ReactNode {
  const { snapshot, activity } = usePracticeWidget();
  const now = practiceClock.now();
  const current = cardAt(snapshot, now);
  const later = (snapshot?.entries ?? [])
    .filter(({ startsAt }) => startsAt > now.getTime())
    .map(({ startsAt, card }) => ({ when: `From ${format(startsAt, 'MMM d, p')}`, card }));

  return (
    <Column gap="xl">
      <Section minor title="Medium widget">
        <WidgetSketch card={current} isWide />
      </Section>
      <Section minor title="Small widget, left alone">
        <Row wrap gap="md" align="flex-start">
          {[{ when: 'Now', card: current }, ...later].map(({ when, card }) => (
            <Column key={when} gap="xs">
              <WidgetSketch card={card} />
              <Text variant="caption" color="muted">
                {when}
              </Text>
            </Column>
          ))}
        </Row>
      </Section>
      <Section minor title="Live activity">
        {activity ? (
          <ActivitySketch {...activity} />
        ) : (
          <Text color="secondary">None now. Start routine begins one.</Text>
        )}
      </Section>
    </Column>
  );
}
