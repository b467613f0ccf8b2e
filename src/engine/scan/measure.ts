import { DETECTORS, type ConditionName, type Drift } from '@/data/scan/calibration';
import type { FaceLandmarks } from '@/types/observation';
import type { FaceOverlay, Measurement, Point, SizeName } from '@/types/scan';

import { readConditions, type FaceFrame } from './conditions';
import { angleAt, distance, eyeDistance, pointAt } from './geometry';
import { median } from './statistics';

export function findMeasuredLines(
  oval: Point[],
  detector: FaceLandmarks['detector'],
): Omit<FaceOverlay, 'aspectRatio' | 'outline'> {
  const { points, hairline } = DETECTORS[detector];
  const across = (index: number): [Point, Point] => [
    pointAt(oval, oval.length - index),
    pointAt(oval, index),
  ];
  const top = pointAt(oval, 0);
  const chin = pointAt(oval, oval.length / 2);
  const [chinLeft, chinRight] = across(points.chin);
  return {
    length: [
      { x: chin.x + (top.x - chin.x) * hairline, y: chin.y + (top.y - chin.y) * hairline },
      chin,
    ],
    forehead: across(points.forehead),
    cheek: across(points.cheek),
    jaw: across(points.jaw),
    chin: [chinLeft, chin, chinRight],
  };
}

/** The sizes as this picture shows them, before any correction. */
export function readSizes(landmarks: FaceLandmarks): Record<SizeName, number> {
  const lines = findMeasuredLines(landmarks.oval, landmarks.detector);
  const unit = eyeDistance(landmarks);
  return {
    faceLength: distance(...lines.length) / unit,
    cheekWidth: distance(...lines.cheek) / unit,
    jawWidth: distance(...lines.jaw) / unit,
    foreheadWidth: distance(...lines.forehead) / unit,
    chinAngle: angleAt(...lines.chin),
  };
}

function correctedSize(
  name: SizeName,
  frame: FaceFrame,
  drift = DETECTORS[frame.face.landmarks.detector].drift,
): number {
  const conditions = Object.entries(readConditions(frame)) as [ConditionName, number][];
  const moved = conditions.reduce((sum, [cause, amount]) => sum + drift[name][cause] * amount, 0);
  return readSizes(frame.face.landmarks)[name] / Math.exp(moved);
}

/**
 * The median over the held front frames, each corrected for distance, pose and expression.
 * Cross-validation passes a `drift` fitted without this man.
 */
export function measureFace(frames: FaceFrame[], drift?: Drift): Measurement {
  const size = (name: SizeName): number =>
    median(frames.map((frame) => correctedSize(name, frame, drift)));
  const faceLength = size('faceLength');
  const cheekWidth = size('cheekWidth');
  const jawWidth = size('jawWidth');
  const foreheadWidth = size('foreheadWidth');
  return {
    faceLength,
    cheekWidth,
    jawWidth,
    foreheadWidth,
    chinAngle: size('chinAngle'),
    lengthToWidth: faceLength / cheekWidth,
    jawToCheek: jawWidth / cheekWidth,
    foreheadToJaw: foreheadWidth / jawWidth,
  };
}
