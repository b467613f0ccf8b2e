import { toDegrees, toRadians, type Box } from '@/engine/geometry';
import type { Point } from '@/types/scan';

export const FRAME_ASPECT = 3 / 4;
/** Every device measures a photo at this width, the one that the ruler was fitted at. */
export const MEASURED_WIDTH = 480;
const USUAL_LONG_SIDE_DEGREES = 70;

/** The largest upright 3:4 window of a picture, in whole pixels: the middle one, or around `center`. */
export function findFrameWindow(pictureWidth: number, pictureHeight: number, center?: Point): Box {
  'worklet';
  const width = Math.min(pictureWidth, Math.round(pictureHeight * FRAME_ASPECT));
  const height = Math.min(pictureHeight, Math.round(pictureWidth / FRAME_ASPECT));
  const place = (size: number, room: number, middle = room / 2): number =>
    Math.max(0, Math.min(room - size, Math.round(middle - size / 2)));
  return {
    left: place(width, pictureWidth, center?.x),
    top: place(height, pictureHeight, center?.y),
    width,
    height,
  };
}

/** The degrees that remain of a field of view when only `share` of its span is kept. */
export function cropFieldOfView(degrees: number, share: number): number {
  'worklet';
  return 2 * toDegrees(Math.atan(share * Math.tan(toRadians(degrees / 2))));
}

/** The degrees across the 3:4 window of a picture whose camera reports no field of view. */
export function assumeFieldOfView(pictureWidth: number, pictureHeight: number): number {
  'worklet';
  const { width } = findFrameWindow(pictureWidth, pictureHeight);
  return cropFieldOfView(USUAL_LONG_SIDE_DEGREES, width / Math.max(pictureWidth, pictureHeight));
}
