import { loadBrowserModels } from '@/services/faceModel/browserModels';

import { isWebcamAllowed, tryWebcam } from './browser/webcam';
import { WebcamPreview } from './browser/WebcamPreview';
import type { ScanCamera } from './types';

export const camera: ScanCamera = {
  requestAccess: tryWebcam,
  isAllowed: isWebcamAllowed,
  openSettings: null,
  warmUp: async () => void (await loadBrowserModels()),
  Preview: WebcamPreview,
};
