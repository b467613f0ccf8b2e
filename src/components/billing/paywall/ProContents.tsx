import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

import type { Words } from '../outcomeWords';
import type { PaywallReason } from '../paywallLink';
import { ReasonDrawing } from './ReasonDrawing';

const DRAWING_SIZE = 72;

const CONTENTS: (Words & { drawing: PaywallReason })[] = [
  {
    drawing: 'plan',
    title: 'Cuts and beards',
    message: 'Styles for your face and hair, with lengths, upkeep and what to ask the barber.',
  },
  {
    drawing: 'notebook',
    title: 'A haircut notebook',
    message: 'Your own barber card, a log of your cuts with photos, and when the next is due.',
  },
  {
    drawing: 'color',
    title: 'Skin and colors',
    message: 'Notes on how your skin looks and a palette to wear, where the scan supports them.',
  },
  {
    drawing: 'scan',
    title: 'Unlimited scans',
    message: 'Rescan after a shave or in better light. History keeps each one, on your phone.',
  },
  {
    drawing: 'routine',
    title: 'A daily routine',
    message: 'Your own checklist, with a streak, reminders and a home-screen widget.',
  },
  {
    drawing: 'coach',
    title: 'A private Coach',
    message: 'Answers to grooming questions, worked out on your phone.',
  },
];

export function ProChecklist(): ReactNode {
  return (
    <Row wrap align="flex-start" style={styles.checklist}>
      {CONTENTS.map(({ title }) => (
        <Row key={title} gap="sm" style={styles.item}>
          <Icon name="checkmark" size={16} />
          <Text variant="label" color="secondary" fill>
            {title}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function ProContents(): ReactNode {
  return (
    <Column gap="xl" style={styles.contents}>
      <Section title="What Pro adds">
        {CONTENTS.map(({ drawing, title, message }) => (
          <Row key={title} gap="lg">
            <ReasonDrawing reason={drawing} size={DRAWING_SIZE} />
            <Column fill>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="secondary">
                {message}
              </Text>
            </Column>
          </Row>
        ))}
      </Section>
      <Section title="What stays free">
        <Text color="secondary">
          Your first scan and its styling family, and exporting or deleting your data. If Pro ends,
          your scans, barber card, haircut log, routine and Coach conversation stay readable. There
          are no ads on any plan.
        </Text>
      </Section>
    </Column>
  );
}

const styles = StyleSheet.create({
  checklist: { rowGap: space.xs, paddingLeft: space.xs },
  contents: { paddingTop: space.lg },
  item: { width: '50%' },
});
