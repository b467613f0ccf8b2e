import type { FaceLandmarks } from '@/types/observation';
import type { FaceOverlay } from '@/types/scan';

import { findMeasuredLines } from './measure';

/** The lines that were measured, ready to draw over a photo of this size. */
export function traceOverlay(landmarks: FaceLandmarks, width: number, height: number): FaceOverlay {
  const outline = landmarks.oval.map(({ x, y }) => ({ x: x / width, y: y / height }));
  return {
    aspectRatio: width / height,
    outline,
    ...findMeasuredLines(outline, landmarks.detector),
  };
}
