import type { CameraChoice, CameraFault, ScanCamera } from '@/services/camera/types';
import { services } from '@/services/chosen';

import { createStore } from '../createStore';

interface CameraState {
  choice: CameraChoice | null;
  /** Null until it has loaded and he has answered the permission request. */
  camera: ScanCamera | null;
  fault: CameraFault | null;
}

export const useCamera = createStore<CameraState>({ choice: null, camera: null, fault: null });

export function reportCameraFault(fault: CameraFault): void {
  useCamera.setState({ fault });
}

export async function openCamera(
  choice = useCamera.getState().choice ?? services.cameras[0],
): Promise<void> {
  useCamera.setState({ choice, camera: null, fault: null });
  const isStillChosen = (): boolean => useCamera.getState().choice === choice;
  try {
    const camera = await choice.load();
    const fault = await camera.requestAccess();
    if (!isStillChosen()) return;
    useCamera.setState({ camera, fault });
    if (!fault) camera.warmUp();
  } catch {
    if (isStillChosen()) reportCameraFault('detectorFailed');
  }
}

/** He may have allowed the camera in the system's settings while the app was away. */
export async function recheckPermission(): Promise<void> {
  const { camera, fault } = useCamera.getState();
  if (fault === 'denied' && (await camera?.isAllowed())) await openCamera();
}
