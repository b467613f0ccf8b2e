import { boundsOf } from '@/engine/geometry';
import { median } from '@/engine/scan/statistics';
import type { Point } from '@/types/scan';

import {
  blend,
  CLIPPED,
  luminance,
  removeTint,
  tintGap,
  tintOf,
  type Rgb,
  type Tint,
} from './color';
import { colorAt, grid, steps, topShare, type FacePhoto } from './sample';

const NO_TINT: Tint = { amber: 0, green: 0 };
/** A surface inside this ellipse is white or gray. */
const NEUTRAL: Tint = { amber: 0.14, green: 0.055 };
/** The whites of men's eyes in neutral light. They vary too much to measure the light by. */
const EYE_WHITE: Tint = { amber: 0.22, green: -0.035 };
const EYE_SPREAD: Tint = { amber: 0.085, green: 0.04 };
/** In spreads: the eyes confirm a light nearer than the first, and rule out one past the second. */
const EYES_CONFIRM = 3;
const EYES_RULE_OUT = 3.8;

const isNeutral = (tint: Tint): boolean => tintGap(tint, NO_TINT, NEUTRAL) < 1;

/** Near black a tint is noise, and a burnt-out white looks neutral under any light. */
function isReadable(color: Rgb): boolean {
  const isBurntOut = Math.max(color.r, color.g, color.b) > CLIPPED && isNeutral(tintOf(color));
  return luminance(color) > 0.04 && !isBurntOut;
}

/** The tint of an area's lighter parts, which are the likeliest to be white. */
function readSurface({ pixels }: FacePhoto, area: Point[], skin: Tint): Tint | null {
  const colors = area
    .map((point) => colorAt(pixels, point, 2))
    .filter((color) => isReadable(color) && tintGap(tintOf(color), skin, NEUTRAL) > 1.5);
  return colors.length < 8 ? null : tintOf(blend(topShare(colors, 0.4, luminance), median));
}

function readSurroundings(photo: FacePhoto, skin: Tint): Record<'room' | 'clothes', Tint | null> {
  const { width, height } = photo.pixels;
  const face = boundsOf(photo.landmarks.oval);
  const chin = face.top + face.height;
  const aside = ({ x }: Point): number => Math.abs((x - face.left) / face.width - 0.5);
  const frame = grid(steps(0, width, 20), steps(0, height, 26));
  const room = frame.filter((point) => point.y < chin && aside(point) > 0.7);
  const clothes = frame.filter(
    (point) => point.y > chin + face.height * 0.3 && aside(point) > 0.3 && aside(point) < 1,
  );
  return { room: readSurface(photo, room, skin), clothes: readSurface(photo, clothes, skin) };
}

/** How far the whites of his eyes are from what they would be under a light. */
function doubtLight(eyeWhite: Rgb | null, light: Tint): number {
  return eyeWhite ? tintGap(tintOf(removeTint(eyeWhite, light)), EYE_WHITE, EYE_SPREAD) : 0;
}

const sharedTint = (one: Tint, other: Tint): Tint => ({
  amber: median([one.amber, other.amber, 0]),
  green: median([one.green, other.green, 0]),
});

/**
 * The slight tint of a neutral light, or null when the light is colored or cannot be told.
 * A lamp tints the room, his clothes and the whites of his eyes alike. Paint tints only one.
 */
export function findNeutralLight(photo: FacePhoto, skin: Rgb, eyeWhite: Rgb | null): Tint | null {
  const doubt = (light: Tint): number => doubtLight(eyeWhite, light);
  if (doubt(NO_TINT) > EYES_RULE_OUT) return null;

  const { room, clothes } = readSurroundings(photo, tintOf(skin));
  if (room && clothes) {
    const shared = sharedTint(room, clothes);
    if (isNeutral(room) && isNeutral(clothes)) return shared;
    if (!isNeutral(shared) && doubt(shared) < EYES_RULE_OUT) return null;
  }
  if (clothes && isNeutral(clothes)) return clothes;

  const surfaces = [room, clothes].filter((surface) => surface !== null);
  const eyesAgree =
    doubt(NO_TINT) < EYES_CONFIRM &&
    surfaces.every((surface) => isNeutral(surface) || doubt(surface) >= doubt(NO_TINT));
  return eyesAgree && (eyeWhite || surfaces.some(isNeutral)) ? NO_TINT : null;
}
