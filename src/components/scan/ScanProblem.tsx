import type { ComponentProps, ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { COVER_WORDS } from '@/data/scanWords';
import { wordRetake } from '@/engine/result/faultWords';
import { finishScan } from '@/state/scan/capturing';
import { resumeCapturing } from '@/state/scan/session';
import type { Retake } from '@/types/scan';

interface ScanProblemProps {
  scene: ComponentProps<typeof SceneDrawing>['scene'];
  title: string;
  message: string;
  children: ReactNode;
}

export function ScanProblem({ scene, children, ...words }: ScanProblemProps): ReactNode {
  useAnnouncement(words.title);
  return (
    <Screen header={<TopBar leave="Cancel" />} footer={children}>
      <EmptyState drawing={<SceneDrawing scene={scene} size={150} />} {...words} />
    </Screen>
  );
}

export function Refused({ retake }: { retake: Retake }): ReactNode {
  const { hint, remedy } = wordRetake(retake);
  const words =
    retake.fault in COVER_WORDS
      ? { title: hint, message: `${remedy} This scan has not counted.` }
      : {
          title: 'Scan could not be measured',
          message: `The ${retake.view} view could not be read, so this scan has not counted. ${remedy}`,
        };
  return (
    <ScanProblem scene="error" {...words}>
      <Button label="Retry" icon="refresh" onPress={resumeCapturing} />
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
