import type { ConditionName } from '@/data/scan/calibration';
import { distance, pointAt, toRadians } from '@/engine/geometry';
import type { DetectedFace, Detection, FaceLandmarks } from '@/types/observation';

import { eyeDistance } from './landmarks';

/** A frame with a face in it, as far as measuring needs it. */
export interface FaceFrame extends Pick<Detection, 'width' | 'fieldOfView'> {
  face: DetectedFace;
}

const EYE_DISTANCE_CM = 6.3;
/** Beyond a studio's distance, perspective no longer changes a face. */
const REFERENCE_CM = 150;
const RELAXED_MOUTH_WIDTH = 0.8;

export function estimateDistanceCm({ face, width, fieldOfView }: FaceFrame): number {
  if (fieldOfView === null) return REFERENCE_CM;
  const focalLength = width / 2 / Math.tan(toRadians(fieldOfView / 2));
  return Math.min(REFERENCE_CM, (EYE_DISTANCE_CM * focalLength) / eyeDistance(face.landmarks));
}

/** Between the lips, in eye distances. */
export function mouthGap(landmarks: FaceLandmarks): number {
  const gap = distance(pointAt(landmarks.upperLipBottom, 4), pointAt(landmarks.lowerLipTop, 4));
  return gap / eyeDistance(landmarks);
}

/** How far a frame is from the reference: a level, relaxed face seen from a studio's distance. */
export function readConditions(frame: FaceFrame): Record<ConditionName, number> {
  const { landmarks, pose } = frame.face;
  const { upperLipTop } = landmarks;
  const mouthWidth = distance(pointAt(upperLipTop, 0), pointAt(upperLipTop, 10));
  return {
    // Close up, the detector follows perspective less than geometry would. A logarithm fits that.
    nearness: Math.log(REFERENCE_CM / estimateDistanceCm(frame)),
    pitch: pose.pitch / 10,
    turn: (pose.yaw / 10) ** 2,
    mouthGap: mouthGap(landmarks),
    smile: Math.max(0, mouthWidth / eyeDistance(landmarks) - RELAXED_MOUTH_WIDTH),
  };
}
