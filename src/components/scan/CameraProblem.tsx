import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { retryCamera, useCamera } from '@/state/scan/camera';
import { reportFailure } from '@/state/toast';
import type { CameraFault } from '@/types/camera';

import { OtherCameras } from './OtherCameras';
import { ScanProblem } from './ScanProblem';

/** `still` is for when he has tried again and nothing has changed. */
const WORDS: Record<CameraFault, { title: string; message: string; still: string }> = {
  denied: {
    title: 'The scan needs your camera',
    message:
      'Camera access is off for Chairnote. Your photos are measured on this device and never uploaded.',
    still: 'Camera access is still off.',
  },
  dismissed: {
    title: 'The scan needs your camera',
    message:
      'The request was closed without an answer. Your photos are measured on this device and never uploaded.',
    still: 'The camera is still not allowed.',
  },
  missing: {
    title: 'No camera found',
    message:
      'The scan needs a camera that faces you. Connect one, or open Chairnote on a device that has one.',
    still: 'There is still no camera.',
  },
  busy: {
    title: 'The camera is busy',
    message: 'Another app may be using it. End any video call, then try again.',
    still: 'The camera is still busy.',
  },
  detectorFailed: {
    title: 'The scan could not start',
    message:
      'The part that measures your face did not load, so this scan has not counted. Close other apps or tabs, then try again.',
    still: 'It still did not load. Close Chairnote and open it again.',
  },
  photoFailed: {
    title: 'The photo could not be taken',
    message:
      'This device may be out of storage. Free some space, then try again. The scan has not counted.',
    still: 'The photo failed again.',
  },
};

function StillFailing(): ReactNode {
  const { fault, retriedFault, isOpening } = useCamera();
  if (!fault || fault !== retriedFault || isOpening) return null;
  return <Notice tone="bad" message={WORDS[fault].still} />;
}

function RetryButton({ label }: { label: string }): ReactNode {
  const isOpening = useCamera((state) => state.isOpening);
  return <Button label={label} busy={isOpening} onPress={() => void retryCamera()} />;
}

function SiteSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const footer = (
    <Column gap="md">
      <StillFailing />
      <RetryButton label="Check again" />
    </Column>
  );
  return (
    <Sheet title="Allow the camera" onClose={onClose} footer={footer}>
      <Text color="secondary">
        A page cannot open your browser’s settings, but they are two steps away.
      </Text>
      <IconLine icon="options-outline" text="Select the icon at the start of the address bar." />
      <IconLine icon="camera-outline" text="Set Camera to Allow." />
    </Sheet>
  );
}

export function CameraProblem({ fault }: { fault: CameraFault }): ReactNode {
  const openSystemSettings = useCamera(({ camera }) => camera?.openSettings);
  const [isExplaining, setExplaining] = useState(false);
  const openSettings = (): void => {
    if (openSystemSettings) reportFailure(openSystemSettings(), 'Settings could not be opened.');
    else setExplaining(true);
  };
  const { title, message } = WORDS[fault];
  return (
    <ScanProblem scene="camera" title={title} message={message}>
      {fault === 'denied' ? (
        <>
          <Button label="Open settings" onPress={openSettings} />
          {isExplaining && <SiteSettingsSheet onClose={() => setExplaining(false)} />}
        </>
      ) : (
        <Column gap="md">
          <StillFailing />
          <RetryButton label={fault === 'dismissed' ? 'Ask again' : 'Try again'} />
        </Column>
      )}
      <OtherCameras />
    </ScanProblem>
  );
}
