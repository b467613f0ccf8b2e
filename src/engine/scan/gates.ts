import type { Observation, ObservedFace } from '@/types/observation';
import type { GateFault, ViewName } from '@/types/scan';

import { boundsOf, distance, eyeDistance, pointAt } from './geometry';

/** The oval guide's width as a share of the 3:4 frame's. It puts a man about 28 cm from a phone. */
export const GUIDE_FACE_RATIO = 0.5;

export const YAW_RANGES: Record<ViewName, { min: number; max: number }> = {
  front: { min: -8, max: 8 },
  left: { min: 20, max: 40 },
  right: { min: -40, max: -20 },
};

export const GATES = {
  faceBoxRatio: { min: 0.35, max: 0.8 },
  brightness: { min: 60, max: 200 },
  minSharpness: 10,
  minHighlightsToBackdrop: 0.38,
  maxPitch: 10,
  maxRoll: 10,
  maxMouthGap: 0.33,
};

export function faceBoxRatio(face: ObservedFace, frameWidth: number): number {
  return boundsOf(face.landmarks.oval).width / frameWidth;
}

/** The one thing he should mend first, or null when the frame may be captured. */
export function findGateFault(observation: Observation, view: ViewName): GateFault | null {
  const { face, faceCount, brightness, width, height } = observation;
  if (faceCount > 1) return 'manyFaces';
  if (brightness < GATES.brightness.min) return 'tooDark';
  if (!face) return 'noFace';
  const { landmarks, pose } = face;
  const box = boundsOf(landmarks.oval);
  if (faceBoxRatio(face, width) > GATES.faceBoxRatio.max) return 'tooClose';
  if (box.left < 0 || box.top < 0 || box.left + box.width > width || box.top + box.height > height)
    return 'cutOff';
  if (faceBoxRatio(face, width) < GATES.faceBoxRatio.min) return 'tooFar';
  if (brightness > GATES.brightness.max) return 'tooBright';
  if (face.highlights < face.backdrop * GATES.minHighlightsToBackdrop) return 'backlit';
  if (pose.yaw < YAW_RANGES[view].min) return 'turnLeft';
  if (pose.yaw > YAW_RANGES[view].max) return 'turnRight';
  if (Math.abs(pose.pitch) > GATES.maxPitch) return pose.pitch > 0 ? 'chinTooHigh' : 'chinTooLow';
  if (Math.abs(pose.roll) > GATES.maxRoll) return 'tilted';
  const gap = distance(pointAt(landmarks.upperLipBottom, 4), pointAt(landmarks.lowerLipTop, 4));
  if (view === 'front' && gap / eyeDistance(landmarks) > GATES.maxMouthGap) return 'mouthOpen';
  return face.sharpness < GATES.minSharpness ? 'blurry' : null;
}
