import { phoneCamera } from '../support/phoneCamera';

/** As ML Kit documents: contours are for one face, and alone they come without angles. */
function detect({ faces }, { runContours, runLandmarks }) {
  if (phoneCamera.detectorFault) throw phoneCamera.detectorFault;
  if (!runContours) return faces.map((face) => ({ ...face, contours: undefined }));
  const noAngles = runLandmarks ? {} : { yawAngle: 0, pitchAngle: 0, rollAngle: 0 };
  return faces.slice(0, 1).map((face) => ({ ...face, ...noAngles }));
}

// A class, since a worklet is handed a native object as it is, and a copy of a plain one.
class FaceDetector {
  constructor(options) {
    this.options = options;
  }

  detectFaces(frame) {
    if (!phoneCamera.held.has(frame)) throw new Error('This Frame has already been disposed!');
    return detect(frame.scene, this.options);
  }
}

export const createFaceDetector = (options) => new FaceDetector(options);
