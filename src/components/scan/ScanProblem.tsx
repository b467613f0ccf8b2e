import type { ComponentProps, ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { GATE_WORDS } from '@/data/scanWords';
import { finishScan, retake } from '@/state/scan/session';
import type { FailedScan } from '@/types/scan';

interface ScanProblemProps {
  scene: ComponentProps<typeof SceneDrawing>['scene'];
  title: string;
  message: string;
  children: ReactNode;
}

export function ScanProblem({ scene, children, ...words }: ScanProblemProps): ReactNode {
  return (
    <Screen header={<TopBar leave="Cancel" />} footer={children}>
      <EmptyState drawing={<SceneDrawing scene={scene} size={150} />} {...words} />
    </Screen>
  );
}

export function Unmeasured({ failure: { view, fault } }: { failure: FailedScan }): ReactNode {
  return (
    <ScanProblem
      scene="error"
      title="Scan could not be measured"
      message={`The ${view} view could not be read, so this scan did not count. ${GATE_WORDS[fault].remedy}`}
    >
      <Button label="Retry" icon="refresh" onPress={() => retake(view)} />
    </ScanProblem>
  );
}

export function Unsaved({ message }: { message: string }): ReactNode {
  return (
    <ScanProblem
      scene="error"
      title="Scan could not be saved"
      message={`It has not counted, and your three views are still here. ${message}`}
    >
      <Button label="Try again" icon="refresh" onPress={() => void finishScan()} />
    </ScanProblem>
  );
}
