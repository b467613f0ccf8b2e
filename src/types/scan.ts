import type { FamilyId } from './family';

export const VIEW_NAMES = ['front', 'left', 'right'] as const;

/** "Left" is the user turning to his own left, which is a positive yaw. */
export type ViewName = (typeof VIEW_NAMES)[number];
export type ScanStatus = 'capturing' | 'processing' | 'complete' | 'abstained' | 'failed';
export type ConfidenceBand = 'high' | 'medium' | 'low';

export interface Point {
  x: number;
  y: number;
}

/** Why a frame may not be captured yet. */
export type GateFault =
  | 'noFace'
  | 'manyFaces'
  | 'tooDark'
  | 'tooBright'
  | 'backlit'
  | 'tooFar'
  | 'tooClose'
  | 'cutOff'
  | 'turnLeft'
  | 'turnRight'
  | 'chinTooHigh'
  | 'chinTooLow'
  | 'tilted'
  | 'mouthOpen'
  | 'blurry';

/** What hides the face in a captured view. `mouthCovered` is a mask or a scarf. */
export type CoverFault = 'mouthCovered' | 'sunglasses' | 'handOnFace';

export type LightWeakness = 'dim' | 'glare' | 'sideLight';

/** What cost a scan the most confidence. */
export type ScanWeakness = LightWeakness | 'blur' | 'distance' | 'pose' | 'mismatch';

/**
 * What measured a scan: 1 was each platform's live detector, and 2 is the landmark model. Figures
 * from different rulers cannot be compared.
 */
export type Ruler = 1 | 2;

/** Lengths are in interpupillary distances, and the chin angle is in degrees. */
export interface Measurement {
  ruler: Ruler;
  faceLength: number;
  cheekWidth: number;
  jawWidth: number;
  foreheadWidth: number;
  chinAngle: number;
  lengthToWidth: number;
  jawToCheek: number;
  foreheadToJaw: number;
}

/** The parts of a measurement that are read from the face. The ratios follow from them. */
export type SizeName = 'faceLength' | 'cheekWidth' | 'jawWidth' | 'foreheadWidth' | 'chinAngle';

/**
 * A man's standing among men, in standard deviations. Positive is a longer face, a wider jaw, a
 * wider forehead against the jaw, and a broader chin.
 */
export type Proportions = Record<'length' | 'jaw' | 'forehead' | 'chin', number>;

/** The measured lines on the front photo, as shares of its width and height. */
export interface FaceOverlay {
  /** The photo's width over its height. */
  aspectRatio: number;
  outline: Point[];
  length: [Point, Point];
  forehead: [Point, Point];
  cheek: [Point, Point];
  jaw: [Point, Point];
  chin: [Point, Point, Point];
}

export interface ViewReading {
  yaw: number;
  brightness: number;
  sharpness: number;
  faceBoxRatio: number;
}

export interface ScanView extends ViewReading {
  id: string;
  scanId: string;
  view: ViewName;
  /** Relative to the photo folder, because the sandbox moves when iOS updates an app. */
  imagePath: string;
}

export interface Scan {
  id: string;
  createdAt: string;
  status: ScanStatus;
  confidence: number;
  confidenceBand: ConfidenceBand;
  familyId: FamilyId | null;
  /** Set when he sits between two families: "Oval, close to Square". */
  nearFamilyId: FamilyId | null;
  /** Null for a High scan. */
  weakness: ScanWeakness | null;
  /** An earlier scan settled a close call. Today's figures alone gave `nearFamilyId`. */
  keptEarlierFamily: boolean;
  /** The outline that was measured is his beard's. */
  hasFullBeard: boolean;
  isFreeScan: boolean;
}

export interface MeasuredScan extends Omit<Scan, 'id' | 'createdAt' | 'isFreeScan'> {
  status: 'complete' | 'abstained';
  measurement: Measurement;
  readings: Record<ViewName, ViewReading>;
}

export interface FailedScan {
  status: 'failed';
  view: ViewName;
  fault: GateFault;
}

/** A view that he must take again. A weak Front would abstain alone, though its sides are good. */
export type Retake =
  | { status: 'failed'; view: ViewName; fault: GateFault | CoverFault }
  | { status: 'failed'; view: 'front'; fault: 'weakFront'; weakness: ScanWeakness };

export interface AcceptedView {
  status: 'measured';
  /** Null when this view is good enough for a High scan. */
  weakness: ScanWeakness | null;
  /** As shares of the photo's width and height. */
  outline: Point[];
}

export type ScanAnalysis = MeasuredScan | FailedScan;
