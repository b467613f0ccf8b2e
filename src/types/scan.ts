import type { RowOf } from './stored/declare';
import type { measurementsTable, scansTable, scanViewsTable } from './stored/scans';

export const VIEW_NAMES = ['front', 'left', 'right'] as const;

/** "Left" is the user turning to his own left, which is a positive yaw. */
export type ViewName = (typeof VIEW_NAMES)[number];
export type ConfidenceBand = Scan['confidenceBand'];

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

/** What cost a scan the most confidence. */
export type ScanWeakness = NonNullable<Scan['weakness']>;
export type LightWeakness = Extract<ScanWeakness, 'dim' | 'glare' | 'sideLight'>;

/**
 * What measured a scan: 1 was each platform's live detector, and 2 is the landmark model. Figures
 * from different rulers cannot be compared.
 */
export type Ruler = Measurement['ruler'];

export type Measurement = Omit<RowOf<typeof measurementsTable>, 'scanId'>;

/**
 * A man's standing among men, in standard deviations. Positive is a longer face, a wider jaw, a
 * wider forehead against the jaw, and a broader chin.
 */
export type Proportions = Record<'length' | 'jaw' | 'forehead' | 'chin', number>;

export type FaceOverlay = RowOf<typeof scansTable>['overlay'];
export type Scan = Omit<RowOf<typeof scansTable>, 'overlay'>;
export type ScanView = RowOf<typeof scanViewsTable>;
export type ViewReading = Omit<ScanView, 'id' | 'scanId' | 'view' | 'imagePath'>;

export interface MeasuredScan extends Omit<Scan, 'id' | 'createdAt' | 'isFreeScan'> {
  status: 'complete' | 'abstained';
  measurement: Measurement;
  readings: Record<ViewName, ViewReading>;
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

export type ScanAnalysis = MeasuredScan | Retake;
