import type { Point } from './scan';

/**
 * The contours that both detectors can give, in the pixels of an upright, unmirrored picture.
 * "Left", "right" and "clockwise" are the picture's. Counts and orders are ML Kit's.
 */
export interface FaceLandmarks {
  detector: 'faceMesh' | 'mlKit';
  /** 36 points, clockwise from the top of the forehead. The chin is 18, and n mirrors 36 - n. */
  oval: Point[];
  /** 16 points, clockwise from the left corner: 4 is the upper lid, 8 the right corner. */
  leftEye: Point[];
  /** 16 points, in the same order as the left eye. */
  rightEye: Point[];
  /** 5 points along the top edge, from the temple toward the nose. */
  leftBrow: Point[];
  /** 5 points along the top edge, from the temple toward the nose. */
  rightBrow: Point[];
  /** 2 points: between the eyes, then the tip. */
  noseBridge: Point[];
  /** 3 points, left to right. */
  noseBottom: Point[];
  /** 11 points, from the mouth's left corner to its right. */
  upperLipTop: Point[];
  /** 9 points, left to right. */
  upperLipBottom: Point[];
  /** 9 points, right to left. */
  lowerLipTop: Point[];
  /** 9 points, right to left. */
  lowerLipBottom: Point[];
}

export type ContourName = Exclude<keyof FaceLandmarks, 'detector'>;

/** Degrees. Yaw is positive to his own left, and pitch is positive with the chin up. */
export interface HeadPose {
  yaw: number;
  pitch: number;
  roll: number;
}

export interface DetectedFace {
  landmarks: FaceLandmarks;
  pose: HeadPose;
}

export interface ObservedFace extends DetectedFace {
  /** The brightest parts of the face, 0 to 255. */
  highlights: number;
  /** The bright part of whatever is behind him, 0 to 255. */
  backdrop: number;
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

/** What a detector found in one frame, before its light is read. */
export interface Detection extends Omit<Observation, 'brightness' | 'face'> {
  face: DetectedFace | null;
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
