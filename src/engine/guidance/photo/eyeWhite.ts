import { between, distance, pointAt } from '@/engine/geometry';
import { eyeDistance } from '@/engine/scan/landmarks';
import { mean } from '@/engine/scan/statistics';
import type { Point } from '@/types/scan';

import { blend, type Rgb } from './color';
import { colorAt, grid, steps, topShare, type FacePhoto } from './sample';

/** Lid to lid, in eye distances. */
const OPEN_EYE = 0.07;

function pointsBetweenLids(eye: Point[]): Point[] {
  const lid = (place: number): Point =>
    between(pointAt(eye, Math.floor(place)), pointAt(eye, Math.ceil(place)), place % 1);
  return grid(steps(1, 7, 24), steps(0.22, 0.82, 4)).map(({ x, y }) =>
    between(lid(x), lid(eye.length - x), y),
  );
}

/** The one nearly white thing that every man brings, lit as his skin is. Null if his eyes are shut. */
export function readEyeWhite({ pixels, landmarks }: FacePhoto): Rgb | null {
  const isOpen = (eye: Point[]): boolean =>
    distance(pointAt(eye, 4), pointAt(eye, 12)) > eyeDistance(landmarks) * OPEN_EYE;
  const colors = [landmarks.leftEye, landmarks.rightEye]
    .filter(isOpen)
    .flatMap(pointsBetweenLids)
    .map((point) => colorAt(pixels, point));
  // Of lash, iris, vein and white, the white reflects the most blue.
  const whites = topShare(colors, 0.1, ({ b }) => b);
  return whites.length > 0 ? blend(whites, mean) : null;
}
