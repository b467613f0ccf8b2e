import { createFaceDetector } from 'react-native-vision-camera-face-detector';

/** ML Kit traces only one face, and without angles, so another detector counts faces and poses them. */
export const frameDetectors = {
  finder: createFaceDetector({ runLandmarks: true }),
  tracer: createFaceDetector({ runContours: true }),
};
