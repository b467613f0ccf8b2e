import type { Point } from './scan';

/**
 * The contours that live detectors give, in the pixels of an upright, unmirrored picture.
 * "Left", "right" and "clockwise" are the picture's. Counts and orders are ML Kit's.
 */
export interface FaceLandmarks<Place extends Point = Point> {
  /** 36 points, clockwise from the top of the forehead. The chin is 18, and n mirrors 36 - n. */
  oval: Place[];
  /** 16 points, clockwise from the left corner: 4 is the upper lid, 8 the right corner. */
  leftEye: Place[];
  /** 16 points, in the same order as the left eye. */
  rightEye: Place[];
  /** 5 points along the top edge, from the temple toward the nose. */
  leftBrow: Place[];
  /** 5 points along the top edge, from the temple toward the nose. */
  rightBrow: Place[];
  /** 2 points: between the eyes, then the tip. */
  noseBridge: Place[];
  /** 3 points, left to right. */
  noseBottom: Place[];
  /** 11 points, from the mouth's left corner to its right. */
  upperLipTop: Place[];
  /** 9 points, left to right. */
  upperLipBottom: Place[];
  /** 9 points, right to left. */
  lowerLipTop: Place[];
  /** 9 points, right to left. */
  lowerLipBottom: Place[];
}

export type ContourName = keyof FaceLandmarks;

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
  /** The darker half of the face as a share of the lighter. */
  evenness: number;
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
  /** Traces the face that is about at `start` in `pixels`. Null when there is none. */
  trace: (start: Crop) => Promise<TracedFace | null>;
}

/** Depth grows away from the camera, on the same scale as x and y. */
export interface MeshPoint extends Point {
  z: number;
}

/** The contours as the landmark model traces them, with depth. Only these are ever measured. */
export type FaceMesh = FaceLandmarks<MeshPoint>;

export interface TracedFace {
  mesh: FaceMesh;
  /** The model's log odds that it was looking at a face. */
  presence: number;
}

/** A square of a picture: its center, its side, and its clockwise turn in radians. */
export interface Crop extends Point {
  size: number;
  angle: number;
}

/** Runs a model once, and gives each of its outputs. */
export type RunModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** Phones need only the landmark model, since their live detector finds the face. */
export type FaceModels = Record<'finder' | 'landmarks', RunModel>;

/** The luma, 0 to 255, of an upright frame. It is only asked for whole pixels inside the frame. */
export type LumaSampler = (x: number, y: number) => number;
