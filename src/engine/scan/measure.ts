import { DETECTORS, type ConditionName, type Drift } from '@/data/scan/calibration';
import { angleAt, distance, pointAt } from '@/engine/geometry';
import type { FaceLandmarks } from '@/types/observation';
import type { FaceOverlay, Measurement, Point, SizeName } from '@/types/scan';

import { readConditions, type FaceFrame } from './conditions';
import { eyeDistance } from './landmarks';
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

function correctSizes(
  frame: FaceFrame,
  drift = DETECTORS[frame.face.landmarks.detector].drift,
): (name: SizeName) => number {
  const sizes = readSizes(frame.face.landmarks);
  const conditions = Object.entries(readConditions(frame)) as [ConditionName, number][];
  return (name) =>
    conditions.reduce(
      (size, [cause, amount]) => size / Math.exp(drift[name][cause] * amount),
      sizes[name],
    );
}

/**
 * The median over the held front frames, each corrected for distance, pose and expression.
 * Cross-validation passes a `drift` fitted without this man.
 */
export function measureFace(frames: FaceFrame[], drift?: Drift): Measurement {
  const corrected = frames.map((frame) => correctSizes(frame, drift));
  const size = (name: SizeName): number => median(corrected.map((sizeOf) => sizeOf(name)));
  const faceLength = size('faceLength');
  const cheekWidth = size('cheekWidth');
  const jawWidth = size('jawWidth');
  const foreheadWidth = size('foreheadWidth');
  return {
    ruler: 1,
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
