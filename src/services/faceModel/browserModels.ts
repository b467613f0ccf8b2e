import type { FaceModels } from '@/types/observation';

import { compileModel } from './liteRt';
import { loadOnce } from './loadOnce';

/** On the app's own origin. scripts/expo.ts puts the files there. */
const FOLDER = '/face-model';

export const loadBrowserModels = loadOnce(async (): Promise<FaceModels> => {
  const [finder, landmarks] = await Promise.all([
    compileModel(FOLDER, `${FOLDER}/face_detection_short_range.tflite`),
    compileModel(FOLDER, `${FOLDER}/face_landmark.tflite`),
  ]);
  return { finder, landmarks };
});
