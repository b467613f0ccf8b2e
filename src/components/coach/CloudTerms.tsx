import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { buildCloudQuestion, MOST_STEP_TITLES } from '@/engine/cloud/contract';
import { useRoutine } from '@/state/routine/routine';

import { RequestBody } from './RequestBody';

/** What he agrees to, with the body built from his own routine by the code that sends it. */
export function CloudTerms(): ReactNode {
  const body = buildCloudQuestion('What you ask', useRoutine());
  const [isBodyShown, setBodyShown] = useState(false);
  return (
    <>
      <IconLine
        icon="cloud-upload-outline"
        title="Three things are sent"
        text={`Your question, the names of up to ${MOST_STEP_TITLES} routine steps, and how much of your routine you did this week. An AI model on our server answers, and keeps none of it. It can be wrong.`}
      />
      <Button
        compact
        variant="secondary"
        icon={isBodyShown ? 'chevron-up' : 'chevron-down'}
        label="See exactly what is sent"
        aria-expanded={isBodyShown}
        onPress={() => setBodyShown(!isBodyShown)}
      />
      {isBodyShown && <RequestBody body={body} />}
      <IconLine
        icon="lock-closed-outline"
        title="The rest stays on this device"
        text="Scans, photos, measurements, face shape, hair profile, colors, your card, your haircuts and earlier messages."
      />
      <IconLine
        icon="key-outline"
        title="No name and no account"
        text="A random ID and your network address only limit how often you can ask. Turn Cloud off at any time, and the ID is deleted."
      />
    </>
  );
}
