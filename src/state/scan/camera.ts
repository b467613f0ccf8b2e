import type { CameraChoice, ScanCamera } from '@/services/camera/types';
import { services } from '@/services/chosen';
import type { CameraFault } from '@/types/camera';

import { createStore } from '../createStore';

interface CameraState {
  choice: CameraChoice | null;
  /** Null until it has loaded, with the face model, and he has answered the permission request. */
  camera: ScanCamera | null;
  fault: CameraFault | null;
  /** The fault that he last tried to get past, so that he can be told when it is still there. */
  retriedFault: CameraFault | null;
  isOpening: boolean;
}

export const useCamera = createStore<CameraState>({
  choice: null,
  camera: null,
  fault: null,
  retriedFault: null,
  isOpening: false,
});

const currentChoice = (): CameraChoice => useCamera.getState().choice ?? services.cameras[0];

export function useOtherCameras(): CameraChoice[] {
  const current = useCamera(currentChoice);
  return services.cameras.filter((choice) => choice !== current);
}

export function reportCameraFault(fault: CameraFault): void {
  useCamera.setState({ fault });
}

async function prepare(choice: CameraChoice): Promise<Pick<CameraState, 'camera' | 'fault'>> {
  try {
    const camera = await choice.load();
    const fault = await camera.requestAccess();
    if (!fault) await camera.warmUp();
    return { camera, fault };
  } catch {
    return { camera: null, fault: 'detectorFailed' };
  }
}

async function connect(choice: CameraChoice): Promise<void> {
  useCamera.setState({ choice, isOpening: true });
  const outcome = await prepare(choice);
  if (currentChoice() === choice) useCamera.setState({ ...outcome, isOpening: false });
}

export function openCamera(choice = currentChoice()): Promise<void> {
  useCamera.setState({ camera: null, fault: null, retriedFault: null });
  return connect(choice);
}

/** The fault stays on show until there is an answer. */
export function retryCamera(): Promise<void> {
  useCamera.setState(({ fault }) => ({ retriedFault: fault }));
  return connect(currentChoice());
}

/** He may have allowed the camera in the system's settings while the app was away. */
export async function recheckPermission(): Promise<void> {
  const { camera, fault } = useCamera.getState();
  if (fault === 'denied' && (await camera?.isAllowed())) await openCamera();
}
