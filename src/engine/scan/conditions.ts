import { distance, pointAt, toRadians } from '@/engine/geometry';
import type { Detection, FaceLandmarks } from '@/types/observation';

import { eyeDistance } from './landmarks';

export type Lens = Pick<Detection, 'width' | 'fieldOfView'>;

const EYE_DISTANCE_CM = 6.3;
/** Beyond a studio's distance, perspective no longer changes a face. */
export const REFERENCE_CM = 150;

export function estimateDistanceCm(landmarks: FaceLandmarks, { width, fieldOfView }: Lens): number {
  if (fieldOfView === null) return REFERENCE_CM;
  const focalLength = width / 2 / Math.tan(toRadians(fieldOfView / 2));
  return Math.min(REFERENCE_CM, (EYE_DISTANCE_CM * focalLength) / eyeDistance(landmarks));
}

/** Between the lips, in eye distances. */
export function mouthGap(landmarks: FaceLandmarks): number {
  const gap = distance(pointAt(landmarks.upperLipBottom, 4), pointAt(landmarks.lowerLipTop, 4));
  return gap / eyeDistance(landmarks);
}
