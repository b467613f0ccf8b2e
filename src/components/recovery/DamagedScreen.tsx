import { useState, type ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { ImportScreen } from '@/components/transfer/ImportScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { eraseEverything } from '@/state/erase';

/** Launch has failed, so there is no navigator: each step takes this screen's place. */
export function DamagedScreen(): ReactNode {
  const [step, setStep] = useState<'choosing' | 'importing' | 'confirming'>('choosing');
  const back = (): void => setStep('choosing');
  const drawing = <SceneDrawing scene="damaged" size={150} />;

  if (step === 'importing') return <ImportScreen onLeave={back} />;
  return step === 'confirming' ? (
    <Screen
      footer={
        <>
          <Button label="Delete and start fresh" variant="danger" onPress={eraseEverything} />
          <Button label="Go back" variant="quiet" onPress={back} />
        </>
      }
    >
      <EmptyState
        drawing={drawing}
        title="Start fresh?"
        message="The damaged file and your photos are deleted for good. This does not cancel a subscription, and a purchase can be restored."
      />
    </Screen>
  ) : (
    <Screen
      footer={
        <>
          <Button label="Import an export" onPress={() => setStep('importing')} />
          <Button label="Start fresh" variant="quiet" onPress={() => setStep('confirming')} />
        </>
      }
    >
      <EmptyState
        drawing={drawing}
        title="Your notes cannot be opened"
        message="Their file is damaged, and there is no good copy to go back to. If you have an export, import it, and the photos still on this device return with it."
      />
    </Screen>
  );
}
