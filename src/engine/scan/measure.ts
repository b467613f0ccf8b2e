import { DETECTORS } from '@/data/scan/calibration';
import type { FaceLandmarks, ObservedFace } from '@/types/observation';
import type { FaceOverlay, Measurement, Point } from '@/types/scan';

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

export function measureFace(faces: ObservedFace[]): Measurement {
  const frames = faces.map(({ landmarks }) => ({
    lines: findMeasuredLines(landmarks.oval, landmarks.detector),
    unit: eyeDistance(landmarks),
  }));
  const span = (name: 'length' | 'cheek' | 'jaw' | 'forehead'): number =>
    median(frames.map(({ lines, unit }) => distance(...lines[name]) / unit));
  return {
    faceLength: span('length'),
    cheekWidth: span('cheek'),
    jawWidth: span('jaw'),
    foreheadWidth: span('forehead'),
    chinAngle: median(frames.map(({ lines }) => angleAt(...lines.chin))),
    lengthToWidth: span('length') / span('cheek'),
    jawToCheek: span('jaw') / span('cheek'),
    foreheadToJaw: span('forehead') / span('jaw'),
  };
}
