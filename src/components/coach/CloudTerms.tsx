import type { ReactNode } from 'react';

import { IconLine } from '@/components/ui/IconLine';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { buildCloudQuestion, MOST_STEP_TITLES } from '@/engine/cloud/contract';
import { useRoutine } from '@/state/routine/store';

import { RequestBody } from './RequestBody';

/** What he agrees to, with the body built from his own routine by the code that sends it. */
export function CloudTerms(): ReactNode {
  const body = buildCloudQuestion('What you ask', useRoutine());
  return (
    <>
      <IconLine
        icon="cloud-upload-outline"
        title="An AI model on our server answers"
        text={`It gets your question, up to ${MOST_STEP_TITLES} step titles and your week’s completion rate, and keeps none of it.`}
      />
      <IconLine
        icon="lock-closed-outline"
        title="The rest stays on this device"
        text="Scans, photos, measurements, face shape, hair profile, colors and earlier messages."
      />
      <Section minor title="Exactly what is sent">
        <RequestBody body={body} />
      </Section>
      <Text variant="caption" color="muted">
        A random ID and your network address are used only to limit how often you can ask. Turn
        Cloud off at any time, and the ID is deleted. AI answers can be wrong.
      </Text>
    </>
  );
}
