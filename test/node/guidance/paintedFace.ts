import { centerOf } from '@/engine/geometry';
import { eyeDistance } from '@/engine/scan/landmarks';
import type { FaceLandmarks } from '@/types/observation';

import { repaint, type Levels } from '../../../bench/guidance/retouch';
import { AVERAGE_SHAPE, findLandmarks } from '../../../dev/camera/head';

export const SKINS: { color: Levels; undertone: string; depth: string }[] = [
  { color: [208, 164, 156], undertone: 'cool', depth: 'light' },
  { color: [184, 142, 108], undertone: 'warm', depth: 'medium' },
  { color: [104, 72, 59], undertone: 'neutral', depth: 'deep' },
];

const SIZE = { width: 180, height: 240 };
const EYE_DISTANCE = 45;

/** The practice head's contours, shrunk to a small picture that is quick to repaint. */
function placeLandmarks(): FaceLandmarks {
  const landmarks = findLandmarks(AVERAGE_SHAPE, 0);
  const origin = centerOf([...landmarks.leftEye, ...landmarks.rightEye]);
  const scale = EYE_DISTANCE / eyeDistance(landmarks);
  const place = ({ x, y }) => ({ x: 90 + (x - origin.x) * scale, y: 80 + (y - origin.y) * scale });
  return Object.fromEntries(
    Object.entries(landmarks).map(([name, points]) => [name, points.map(place)]),
  );
}

/** A face of one flat color, with natural eyes, in a white shirt before a gray wall. */
export function paintFace(skin: Levels) {
  const pixels = { ...SIZE, data: new Uint8ClampedArray(SIZE.width * SIZE.height * 4) };
  return repaint({ pixels, landmarks: placeLandmarks() }, (_color, { x, y }) => {
    const fromPupil = Math.abs(Math.abs(x) - 0.5);
    if (fromPupil < 0.25 && Math.abs(y) < 0.1)
      return fromPupil < 0.09 ? [50, 36, 28] : [176, 165, 159];
    if (Math.abs(x) < 1.15 && y < 2.1) return skin;
    return y < 2.1 ? [200, 200, 200] : [225, 225, 225];
  });
}
