import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { RestoreButton } from '@/components/billing/RestoreButton';
import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { currentTier } from '@/state/access';
import type { Imported } from '@/state/transfer/importData';
import { PHOTO_POSITIONS } from '@/types/stored/notebook';

import { TallyCard } from './TallyCard';

const goHome = (): void => router.dismissTo('/');

function describe({ added, unplacedPhotos }: Imported, isPro: boolean): string {
  if (unplacedPhotos > 0) {
    const photos = unplacedPhotos === 1 ? '1 photo stays' : `${unplacedPhotos} photos stay`;
    return `${photos} in the export, because a haircut holds up to ${PHOTO_POSITIONS.length}. To make room, remove some and import again.`;
  }
  if (added.length === 0) return 'You already have all that this export holds.';
  return isPro
    ? 'It is all here, beside what you already had.'
    : 'It is all here to read. If you have Pro, restore your purchase to use it on this device.';
}

export function ImportDone(imported: Imported): ReactNode {
  const { added } = imported;
  // Read once, so that the button outlives a restore and can tell him how it went.
  const [isPro] = useState(() => currentTier() === 'pro');
  const footer = (
    <>
      <Button label="Done" onPress={goHome} />
      {!isPro && <RestoreButton />}
    </>
  );
  return (
    <Screen header={<TopBar leave="Close" onLeave={goHome} />} footer={footer}>
      <EmptyState
        drawing={<SceneDrawing scene="notebook" size={140} />}
        title={added.length > 0 ? 'Import complete' : 'Nothing new to add'}
        message={describe(imported, isPro)}
      >
        {added.length > 0 && <TallyCard title="Added" tally={added} />}
      </EmptyState>
    </Screen>
  );
}
