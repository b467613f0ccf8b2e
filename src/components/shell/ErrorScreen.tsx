import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { RestoredScreen } from '@/components/recovery/RestoredScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { describeFailure, isHeldByAnotherTab, isStorageFull } from '@/engine/failure';
import { BeyondRepair, RestoredFromCopy } from '@/engine/recovery/damage';

import { laterScreen } from './later/laterScreen';

const DamagedScreen = laterScreen('DamagedScreen');

function wordsFor(error: unknown): { title: string; message: string } {
  if (isStorageFull(error)) return { title: 'There is no room', message: describeFailure(error) };
  if (!isHeldByAnotherTab(error))
    return { title: 'Something went wrong', message: describeFailure(error) };
  return {
    title: 'Chairnote is open in another tab',
    message: 'Your notes open in one tab at a time. Close the other one, then try again.',
  };
}

export function ErrorScreen({ error, retry }: { error: unknown; retry: () => unknown }): ReactNode {
  if (error instanceof RestoredFromCopy) return <RestoredScreen copyTime={error.copyTime} />;
  if (error instanceof BeyondRepair) return <DamagedScreen />;
  return (
    <Screen footer={<Button label="Try again" onPress={retry} />}>
      <EmptyState drawing={<SceneDrawing scene="error" size={150} />} {...wordsFor(error)} />
    </Screen>
  );
}
