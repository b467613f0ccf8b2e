import { boundsOf } from '@/engine/geometry';
import type { Observation, ObservedFace } from '@/types/observation';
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
  minSharpness: 42,
};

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
  const { yaw, pitch, roll } = face.pose;
  const size = faceBoxRatio(frame);
  // Each line says what passes, so a reading that is not a number fails.
  const gates: [GateFault, boolean][] = [
    ['tooClose', size <= GATES.faceBoxRatio.max],
    ['cutOff', isWhollyInside(frame)],
    ['tooFar', size >= GATES.faceBoxRatio.min],
    ['tooClose', estimateDistanceCm(frame) >= GATES.minDistanceCm],
    ['tooBright', brightness <= GATES.brightness.max],
    ['backlit', face.highlights >= face.backdrop * GATES.minHighlightsToBackdrop],
    ['turnLeft', yaw >= GATES.yaw[view].min],
    ['turnRight', yaw <= GATES.yaw[view].max],
    ['chinTooHigh', pitch <= GATES.maxLean[view]],
    ['chinTooLow', pitch >= -GATES.maxLean[view]],
    ['tilted', Math.abs(roll) <= GATES.maxLean[view]],
    ['mouthOpen', view !== 'front' || mouthGap(face.landmarks) <= GATES.maxMouthGap],
    ['blurry', face.sharpness >= GATES.minSharpness],
  ];
  return gates.find(([, passes]) => !passes)?.[0] ?? null;
}
