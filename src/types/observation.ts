import type { Point } from './scan';

/**
 * The contours that both detectors can give, in the pixels of an upright, unmirrored picture.
 * "Left" and "right" are the picture's.
 */
export interface FaceLandmarks {
  detector: 'faceMesh' | 'mlKit';
  /** 36 points, clockwise from the top of the forehead. */
  oval: Point[];
  leftEye: Point[];
  rightEye: Point[];
  leftBrow: Point[];
  rightBrow: Point[];
  noseBridge: Point[];
  noseBottom: Point[];
  upperLipTop: Point[];
  upperLipBottom: Point[];
  lowerLipTop: Point[];
  lowerLipBottom: Point[];
}

/** Degrees. Yaw is positive to his own left, and pitch is positive with the chin up. */
export interface HeadPose {
  yaw: number;
  pitch: number;
  roll: number;
}

export interface ObservedFace {
  landmarks: FaceLandmarks;
  pose: HeadPose;
  /** The brightest parts of the face, 0 to 255. */
  highlights: number;
  sharpness: number;
}

/** All that the rules know about one camera frame. */
export interface Observation {
  width: number;
  height: number;
  /** Degrees across the frame's width, or null for a camera that is far away. */
  fieldOfView: number | null;
  brightness: number;
  faceCount: number;
  face: ObservedFace | null;
}

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array | Uint8ClampedArray;
}

/** The photo taken at the end of a hold: upright, unmirrored and without EXIF. */
export interface Still {
  /** A JPEG: a file in the capture folder on a phone, a data URL in the browser. */
  uri: string;
  pixels: RgbaImage;
  /** In the coordinates of `pixels`. Null when no face was found in the photo. */
  landmarks: FaceLandmarks | null;
}
