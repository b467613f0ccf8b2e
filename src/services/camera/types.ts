import type { ComponentType, Ref } from 'react';

import type { CameraFault, CameraHandle } from '@/types/camera';
import type { Observation } from '@/types/observation';

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  /** Called for each frame that the detector has looked at. Both callbacks keep their identity. */
  onObservation: (observation: Observation) => void;
  onFault: (fault: CameraFault) => void;
}

export interface ScanCamera {
  /** Asks for the camera if the user has not answered yet. Null means that it can be used. */
  requestAccess(): Promise<CameraFault | null>;
  /** Checks without asking. */
  isAllowed(): Promise<boolean>;
  /** Null where an app cannot open the settings, as in a browser. */
  openSettings: (() => Promise<void>) | null;
  /** Loads the models. It rejects if they cannot load, and tries again when it is next called. */
  warmUp(): Promise<void>;
  /** The mirrored front camera, which runs while this is mounted. It fills a 3:4 parent. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface CameraChoice {
  name: string;
  load(): Promise<ScanCamera>;
}
