import type { Point } from '@/types/scan';

import { toDegrees, toRadians, type Box } from './geometry';

export const FRAME_ASPECT = 3 / 4;

/** The largest upright 3:4 window of a picture, in whole pixels, as near `center` as it fits. */
export function findFrameWindow(
  pictureWidth: number,
  pictureHeight: number,
  center: Point = { x: pictureWidth / 2, y: pictureHeight / 2 },
): Box {
  const width = Math.min(pictureWidth, Math.round(pictureHeight * FRAME_ASPECT));
  const height = Math.min(pictureHeight, Math.round(pictureWidth / FRAME_ASPECT));
  const place = (middle: number, size: number, room: number): number =>
    Math.max(0, Math.min(room - size, Math.round(middle - size / 2)));
  return {
    left: place(center.x, width, pictureWidth),
    top: place(center.y, height, pictureHeight),
    width,
    height,
  };
}

/** The degrees that remain of a field of view when only `share` of its span is kept. */
export function cropFieldOfView(degrees: number, share: number): number {
  return 2 * toDegrees(Math.atan(share * Math.tan(toRadians(degrees / 2))));
}
