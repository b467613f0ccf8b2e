import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { loadPhoneModel } from '@/services/faceModel/phoneModel';
import type { CameraFault } from '@/types/camera';

import { CameraPreview } from './phone/CameraPreview';
import type { ScanCamera } from './types';

const isAllowed = async (): Promise<boolean> =>
  VisionCamera.cameraPermissionStatus === 'authorized';

/**
 * Vision Camera reports Android's first prompt as denied for good when he only closed it. So the
 * system is always asked: it answers at once, with no prompt, if he really has refused.
 */
async function askForCamera(): Promise<CameraFault | null> {
  const before = VisionCamera.cameraPermissionStatus;
  if (before === 'authorized' || (await VisionCamera.requestCameraPermission())) return null;
  const mayBeClosed =
    before === 'not-determined' && VisionCamera.cameraPermissionStatus === 'denied';
  return Platform.OS === 'android' && mayBeClosed ? 'dismissed' : 'denied';
}

export const camera: ScanCamera = {
  async requestAccess() {
    const refusal = await askForCamera();
    if (refusal) return refusal;
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return cameraDevices.some(({ position }) => position === 'front') ? null : 'missing';
  },
  isAllowed,
  openSettings: () => Linking.openSettings(),
  warmUp: async () => void (await loadPhoneModel()),
  Preview: CameraPreview,
};
