import { centerOf, distance } from '@/engine/geometry';
import type { FaceLandmarks } from '@/types/observation';

/** Between the eyes' centers, which stay put when he looks aside. */
export function eyeDistance({ leftEye, rightEye }: FaceLandmarks): number {
  return distance(centerOf(leftEye), centerOf(rightEye));
}
