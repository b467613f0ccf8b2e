import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RestoreButton } from '@/components/billing/RestoreButton';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { Tally } from '@/engine/transfer/tally';
import { currentTier } from '@/state/access';

import { TallyCard } from './TallyCard';

const goHome = (): void => router.dismissTo('/');

export function ImportDone({ added }: { added: Tally }): ReactNode {
  // Read once, so that the button outlives a restore and can tell him how it went.
  const [isPro] = useState(() => currentTier() === 'pro');
  const words =
    added.length === 0
      ? { title: 'Nothing new to add', message: 'You already have all that this export holds.' }
      : {
          title: 'Import complete',
          message: isPro
            ? 'It is all here, beside what you already had.'
            : 'It is all here to read. If you have Pro, restore your purchase to use it on this device.',
        };
  const footer = (
    <>
      <Button label="Done" onPress={goHome} />
      {!isPro && <RestoreButton />}
    </>
  );
  return (
    <Screen header={<TopBar leave="Close" onLeave={goHome} />} footer={footer}>
      <EmptyState drawing={<SceneDrawing scene="notebook" size={140} />} {...words}>
        {added.length > 0 && <TallyCard title="Added" tally={added} />}
      </EmptyState>
    </Screen>
  );
}
