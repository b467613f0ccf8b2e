import type { Contours, Face } from 'react-native-vision-camera-face-detector';

import { pointAt, toDegrees } from '@/engine/geometry';
import type { ContourName, FaceLandmarks, HeadPose } from '@/types/observation';
import type { Point } from '@/types/scan';

// ML Kit's "left" contours are on the picture's left, as ours are.
const CONTOURS: Record<ContourName, [source: keyof Contours, count: number]> = {
  oval: ['FACE', 36],
  leftEye: ['LEFT_EYE', 16],
  rightEye: ['RIGHT_EYE', 16],
  leftBrow: ['LEFT_EYEBROW_TOP', 5],
  rightBrow: ['RIGHT_EYEBROW_TOP', 5],
  noseBridge: ['NOSE_BRIDGE', 2],
  noseBottom: ['NOSE_BOTTOM', 3],
  upperLipTop: ['UPPER_LIP_TOP', 11],
  upperLipBottom: ['UPPER_LIP_BOTTOM', 9],
  lowerLipTop: ['LOWER_LIP_TOP', 9],
  lowerLipBottom: ['LOWER_LIP_BOTTOM', 9],
};

/** A face's contours with each point moved by `place`, or null unless all of them are whole. */
export function readLandmarks(
  face: Face | undefined,
  place: (point: Point) => Point,
): FaceLandmarks | null {
  'worklet';
  // Each read of this property copies every point out of native memory.
  const contours = face?.contours;
  const traced = {} as Record<ContourName, Point[]>;
  for (const name of Object.keys(CONTOURS) as ContourName[]) {
    const [source, count] = CONTOURS[name];
    const points = contours?.[source];
    if (points?.length !== count) return null;
    traced[name] = points.map(place);
  }
  return traced;
}

/** The signs of ML Kit's angles differ between platforms, so directions come from the landmarks. */
export function readPose(face: Face, { oval, noseBridge }: FaceLandmarks): HeadPose {
  'worklet';
  const [left, right, nose] = [pointAt(oval, 28), pointAt(oval, 8), pointAt(noseBridge, 1)];
  const across = { x: right.x - left.x, y: right.y - left.y };
  // Turning to his own left takes his nose toward the picture's right.
  const noseOffset =
    (nose.x - (left.x + right.x) / 2) * across.x + (nose.y - (left.y + right.y) / 2) * across.y;
  return {
    yaw: Math.abs(face.yawAngle) * (noseOffset < 0 ? -1 : 1),
    pitch: face.pitchAngle,
    roll: toDegrees(Math.atan2(-across.y, across.x)),
  };
}
