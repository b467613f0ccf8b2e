import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { CameraPreview } from './phone/CameraPreview';
import type { ScanCamera } from './types';

const isAllowed = async (): Promise<boolean> =>
  VisionCamera.cameraPermissionStatus === 'authorized';

export const camera: ScanCamera = {
  async requestAccess() {
    if (VisionCamera.cameraPermissionStatus === 'not-determined')
      await VisionCamera.requestCameraPermission();
    if (!(await isAllowed())) return 'denied';
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return cameraDevices.some(({ position }) => position === 'front') ? null : 'missing';
  },
  isAllowed,
  openSettings: () => Linking.openSettings(),
  // ML Kit's models ship inside the app and load with the first frame.
  async warmUp() {},
  Preview: CameraPreview,
};
