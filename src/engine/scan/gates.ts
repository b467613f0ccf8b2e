import { RULER } from '@/data/scan/ruler';
import { boundsOf } from '@/engine/geometry';
import type { HeadPose, Observation, ObservedFace } from '@/types/observation';
import type { GateFault, ViewName } from '@/types/scan';

import { estimateDistanceCm, mouthGap } from './conditions';

export interface ObservedFrame extends Observation {
  face: ObservedFace;
}

/** The oval guide's width as a share of the 3:4 frame's. It puts a man about 25 cm from a phone. */
export const GUIDE_FACE_RATIO = 0.5;

export const GATES = {
  yaw: { front: { min: -8, max: 8 }, left: { min: 20, max: 40 }, right: { min: -40, max: -20 } },
  // Nothing is measured on a side view, and a head dips and leans as it turns.
  maxLean: { front: 10, left: 15, right: 15 },
  faceBoxRatio: { min: 0.35, max: 0.8 },
  minDistanceCm: 18,
  brightness: { min: 60, max: 200 },
  // In a studio the darkest skin's highlights reach about half of a white wall's level.
  minHighlightsToBackdrop: 0.41,
  maxMouthGap: 0.3,
};

/** A phone's live detector reads angles its own way, and its photo is taken a moment after the hold. */
const STILL_SLACK = { degrees: 5, sharpness: 0.85 };

/** A fault, and whether it is absent. A reading that is not a number passes no comparison. */
type Gate = [GateFault, boolean];

const firstFault = (gates: Gate[]): GateFault | null =>
  gates.find(([, passes]) => !passes)?.[0] ?? null;

function poseGates({ yaw, pitch, roll }: HeadPose, view: ViewName, slack = 0): Gate[] {
  const maxLean = GATES.maxLean[view] + slack;
  return [
    ['turnLeft', yaw >= GATES.yaw[view].min - slack],
    ['turnRight', yaw <= GATES.yaw[view].max + slack],
    ['chinTooHigh', pitch <= maxLean],
    ['chinTooLow', pitch >= -maxLean],
    ['tilted', Math.abs(roll) <= maxLean],
  ];
}

export function faceBoxRatio({ face, width }: ObservedFrame): number {
  return boundsOf(face.landmarks.oval).width / width;
}

function isWhollyInside({ face, width, height }: ObservedFrame): boolean {
  return face.landmarks.oval.every(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height);
}

/** The one thing he should mend first, or null when the frame may be captured. */
export function findGateFault(observation: Observation, view: ViewName): GateFault | null {
  const { face, faceCount, brightness } = observation;
  if (faceCount > 1) return 'manyFaces';
  if (brightness < GATES.brightness.min) return 'tooDark';
  if (!face) return 'noFace';

  const frame = { ...observation, face };
  const size = faceBoxRatio(frame);
  return firstFault([
    ['tooClose', size <= GATES.faceBoxRatio.max],
    ['cutOff', isWhollyInside(frame)],
    ['tooFar', size >= GATES.faceBoxRatio.min],
    ['tooClose', estimateDistanceCm(face.landmarks, frame) >= GATES.minDistanceCm],
    ['tooBright', brightness <= GATES.brightness.max],
    ['backlit', face.highlights >= face.backdrop * GATES.minHighlightsToBackdrop],
    ...poseGates(face.pose, view),
    ['mouthOpen', view !== 'front' || mouthGap(face.landmarks) <= GATES.maxMouthGap],
    ['blurry', face.sharpness >= RULER.sharpness.gate],
  ]);
}

/** Whether he moved between the hold and its photo, which is what gets measured. */
export function findStillFault(still: Observation, view: ViewName): GateFault | null {
  const { face } = still;
  if (!face) return 'noFace';
  return firstFault([
    ['cutOff', isWhollyInside({ ...still, face })],
    ...poseGates(face.pose, view, STILL_SLACK.degrees),
    ['blurry', face.sharpness >= RULER.sharpness.gate * STILL_SLACK.sharpness],
  ]);
}
