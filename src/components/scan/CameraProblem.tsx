import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { CameraFault } from '@/services/camera/types';
import { openCamera, useCamera } from '@/state/scan/camera';
import { reportFailure } from '@/state/toast';

import { OtherCameras } from './OtherCameras';
import { ScanProblem } from './ScanProblem';

const words: Record<CameraFault, { title: string; message: string }> = {
  denied: {
    title: 'The scan needs your camera',
    message:
      'Camera access is off for Chairnote. Your photos are measured on this device and never uploaded.',
  },
  missing: {
    title: 'No camera found',
    message:
      'The scan needs a camera that faces you. Connect one, or open Chairnote on a device that has one.',
  },
  busy: {
    title: 'The camera is busy',
    message: 'Another app may be using it. End any video call, then try again.',
  },
  detectorFailed: {
    title: 'The scan could not start',
    message:
      'The part that finds your face did not load. Close other apps or tabs, then try again.',
  },
  photoFailed: {
    title: 'The photo could not be taken',
    message:
      'This device may be out of storage. Free some space, then try again. The scan has not counted.',
  },
};

const tryAgain = (): void => void openCamera();

function SiteSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title="Allow the camera"
      onClose={onClose}
      footer={<Button label="Check again" onPress={tryAgain} />}
    >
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
  return (
    <ScanProblem scene="camera" {...words[fault]}>
      {fault === 'denied' ? (
        <Button label="Open settings" onPress={openSettings} />
      ) : (
        <Button label="Try again" icon="refresh" onPress={tryAgain} />
      )}
      <OtherCameras />
      {isExplaining && <SiteSettingsSheet onClose={() => setExplaining(false)} />}
    </ScanProblem>
  );
}
