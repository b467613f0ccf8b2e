import type { ComponentProps, ReactNode } from 'react';

import { SceneDrawing } from '@/components/drawings/SceneDrawing';
import { TurnDrawing } from '@/components/drawings/TurnDrawing';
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

const DRAWING_SIZE = 150;

interface ScanProblemProps {
  /** 'bareFace' shows him how he should look. */
  scene: ComponentProps<typeof SceneDrawing>['scene'] | 'bareFace';
  title: string;
  message: string;
  children: ReactNode;
}

export function ScanProblem({ scene, children, ...words }: ScanProblemProps): ReactNode {
  useAnnouncement(words.title);
  const drawing =
    scene === 'bareFace' ? (
      <TurnDrawing view="front" size={DRAWING_SIZE} />
    ) : (
      <SceneDrawing scene={scene} size={DRAWING_SIZE} />
    );
  return (
    <Screen header={<TopBar leave="Cancel" />} footer={children}>
      <EmptyState drawing={drawing} {...words} />
    </Screen>
  );
}

export function Refused({ retake }: { retake: Retake }): ReactNode {
  const { hint, remedy } = wordRetake(retake);
  const isCovered = retake.fault in COVER_WORDS;
  const words = isCovered
    ? { title: hint, message: `${remedy} This scan has not counted.` }
    : {
        title: 'Scan could not be measured',
        message: `The ${retake.view} view could not be read, so this scan has not counted. ${remedy}`,
      };
  return (
    <ScanProblem scene={isCovered ? 'bareFace' : 'error'} {...words}>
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
