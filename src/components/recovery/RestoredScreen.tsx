import type { ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { launchFromCopy } from '@/state/launch';

export function RestoredScreen({ copyTime }: { copyTime: string }): ReactNode {
  return (
    <Screen footer={<Button label="Continue" onPress={launchFromCopy} />}>
      <EmptyState
        drawing={<SceneDrawing scene="notebook" size={150} />}
        title="Your notes were restored"
        message={`Their file was damaged, so Chairnote went back to its copy from ${copyTime}. Anything saved after that is not in it.`}
      />
    </Screen>
  );
}
