import { between, centerOf, distance, pointAt } from '@/engine/geometry';
import { eyeDistance } from '@/engine/scan/landmarks';
import { mean, median } from '@/engine/scan/statistics';
import type { SkinZone } from '@/types/guidance';
import type { FaceLandmarks } from '@/types/observation';
import type { Point } from '@/types/scan';

import { blend, CLIPPED, luminance, type Rgb } from './color';
import { colorAt, grid, steps, type FacePhoto } from './sample';

/** A square of skin about 6 mm across. Its place is in eye distances from between the eyes. */
export interface SkinPatch extends Point {
  zone: SkinZone;
  color: Rgb;
  /** The luminance of its darkest spot. */
  darkest: number;
}

const PATCH_SIZE = 0.1;
const ACROSS_PATCH = steps(-PATCH_SIZE / 2, PATCH_SIZE / 2, 4);
const SPOTS = grid(ACROSS_PATCH, ACROSS_PATCH);
/** Hair, a glasses frame or deep shadow is darker than this share of his own skin. */
const DARKEST_SKIN = 0.45;
/** Fair or gray hair is no darker than skin, but the gaps between its strands are. */
const BETWEEN_STRANDS = 0.65;
const FEWEST_PATCHES = 16;

/** The cheek patches stop level with the tip of the nose, above any beard's cheek line. */
function placePatches(landmarks: FaceLandmarks): (Point & { zone: SkinZone })[] {
  const { leftEye, rightEye, leftBrow, rightBrow } = landmarks;
  const arch = centerOf([pointAt(leftBrow, 2), pointAt(rightBrow, 2)]);
  const brow = -distance(arch, centerOf([...leftEye, ...rightEye])) / eyeDistance(landmarks);
  const cheek = steps(0.3, 0.8, 5);
  const zones: [SkinZone, Point[]][] = [
    ['forehead', grid(steps(-0.6, 0.6, 12), steps(brow - 0.5, brow - 0.1, 4))],
    ['nose', grid([-PATCH_SIZE, 0, PATCH_SIZE], steps(-0.05, 0.45, 5))],
    ['cheeks', grid([...cheek, ...cheek.map((x) => -x)], steps(0.28, 0.48, 2))],
  ];
  return zones.flatMap(([zone, places]) => places.map((place) => ({ ...place, zone })));
}

/** Bare skin on the forehead, nose and upper cheeks, or null when too little of it shows. */
export function findSkinPatches({ pixels, landmarks }: FacePhoto): SkinPatch[] | null {
  const [left, right] = [centerOf(landmarks.leftEye), centerOf(landmarks.rightEye)];
  const origin = between(left, right, 0.5);
  const axis = { x: right.x - left.x, y: right.y - left.y };
  const reach = (distance(left, right) * PATCH_SIZE) / SPOTS.length;
  const read = (x: number, y: number): Rgb =>
    colorAt(
      pixels,
      { x: origin.x + axis.x * x - axis.y * y, y: origin.y + axis.y * x + axis.x * y },
      reach,
    );

  const patches = placePatches(landmarks).map((place) => {
    const spots = SPOTS.map(({ x, y }) => read(place.x + x, place.y + y));
    return { ...place, color: blend(spots, mean), darkest: Math.min(...spots.map(luminance)) };
  });
  const ownLuminance = median(
    patches.filter(({ zone }) => zone !== 'forehead').map(({ color }) => luminance(color)),
  );
  const covered = patches.filter(
    ({ zone, color, darkest }) =>
      darkest <= ownLuminance * DARKEST_SKIN ||
      (zone === 'forehead' && darkest < Math.min(ownLuminance, luminance(color)) * BETWEEN_STRANDS),
  );
  // Stray hairs and their shadow reach the next patch too.
  const bare = patches.filter(
    (patch) =>
      patch.color.r < CLIPPED && covered.every((hair) => distance(patch, hair) > PATCH_SIZE * 1.2),
  );
  return bare.length >= FEWEST_PATCHES ? bare : null;
}
