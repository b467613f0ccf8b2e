import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { buildCloudQuestion, MOST_STEP_TITLES } from '@/engine/cloud/contract';
import { useRoutine } from '@/state/routine/store';

import { RequestBody } from './RequestBody';

const terms: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'cloud-upload-outline',
    title: 'Sent to Chairnote’s server',
    detail: `Your question, up to ${MOST_STEP_TITLES} step titles and your 7-day completion rate, with a random ID. An AI model answers, and none of it is kept.`,
  },
  {
    icon: 'lock-closed-outline',
    title: 'Never sent',
    detail: 'Scans, photos, measurements, your family, hair profile, colors and earlier messages.',
  },
];

/** What he agrees to, with the body built from his own routine by the code that sends it. */
export function CloudTerms(): ReactNode {
  const body = buildCloudQuestion('What you ask', useRoutine());
  return (
    <>
      {terms.map(({ icon, title, detail }) => (
        <Row key={title} gap="md" align="flex-start">
          <Icon name={icon} size={22} />
          <Column fill>
            <Text variant="strong">{title}</Text>
            <Text color="secondary">{detail}</Text>
          </Column>
        </Row>
      ))}
      <Section minor title="Exactly what is sent">
        <RequestBody body={body} />
      </Section>
      <Text variant="caption" color="muted">
        AI answers can be wrong. The ID and your network address are used only to limit how often
        you can ask. Turn Cloud off at any time, and the ID is deleted.
      </Text>
    </>
  );
}
