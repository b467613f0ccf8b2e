import { boundsOf, rotate } from '@/engine/geometry';
import type { Crop, RgbaImage } from '@/types/observation';
import type { Point } from '@/types/scan';

/** A square picture as a model takes it: rows of red, green and blue from 0 to 1. */
export interface Tile {
  side: number;
  values: Float32Array<ArrayBuffer>;
}

/** The landmark model was trained on squares this many times a face's size. */
const ROOM_AROUND_FACE = 1.5;

/** The square around a face's points in which its eyes are level. */
export function cropAround(points: readonly Point[], leftEye: Point, rightEye: Point): Crop {
  const angle = Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x);
  const { left, top, width, height } = boundsOf(points.map((point) => rotate(point, -angle)));
  return {
    ...rotate({ x: left + width / 2, y: top + height / 2 }, angle),
    size: Math.max(width, height) * ROOM_AROUND_FACE,
    angle,
  };
}

/**
 * Resamples a crop. Past the picture's edge it repeats the edge. This is nearly all of a scan's
 * JavaScript time on a phone, so its loop calls nothing.
 */
export function warp({ width, height, data }: RgbaImage, crop: Crop, side: number): Tile {
  const values = new Float32Array(side * side * 3);
  const { x: stepX, y: stepY } = rotate({ x: crop.size / side, y: 0 }, crop.angle);
  const [lastX, lastY, rowBytes] = [width - 1.001, height - 1.001, width * 4];
  const first = (1 - side) / 2;
  for (let row = 0, out = 0; row < side; row++) {
    let x = crop.x - 0.5 + first * stepX - (first + row) * stepY;
    let y = crop.y - 0.5 + first * stepY + (first + row) * stepX;
    for (let column = 0; column < side; column++, x += stepX, y += stepY) {
      const insideX = x < 0 ? 0 : x > lastX ? lastX : x;
      const insideY = y < 0 ? 0 : y > lastY ? lastY : y;
      const right = insideX - (insideX | 0);
      const lower = (insideY - (insideY | 0)) / 255;
      const upper = 1 / 255 - lower;
      const upperRight = upper * right;
      const lowerRight = lower * right;
      const upperLeft = upper - upperRight;
      const lowerLeft = lower - lowerRight;
      let at = (insideY | 0) * rowBytes + (insideX | 0) * 4;
      for (const end = at + 3; at < end; at++) {
        values[out++] =
          (data[at] ?? 0) * upperLeft +
          (data[at + 4] ?? 0) * upperRight +
          (data[at + rowBytes] ?? 0) * lowerLeft +
          (data[at + rowBytes + 4] ?? 0) * lowerRight;
      }
    }
  }
  return { side, values };
}

export function mirrorTile({ side, values }: Tile): Tile {
  const mirrored = new Float32Array(values.length);
  const rowLength = side * 3;
  for (let start = 0, out = 0; start < values.length; start += rowLength) {
    for (let at = start + rowLength - 3; at >= start; at -= 3) {
      mirrored[out++] = values[at] ?? 0;
      mirrored[out++] = values[at + 1] ?? 0;
      mirrored[out++] = values[at + 2] ?? 0;
    }
  }
  return { side, values: mirrored };
}

/** A smaller tile, whole pixels from the middle. It costs next to nothing beside a warp. */
export function cutTile(tile: Tile, side: number, shift: Point): Tile {
  const values = new Float32Array(side * side * 3);
  const margin = (tile.side - side) / 2;
  for (let row = 0; row < side; row++) {
    const start = ((margin + shift.y + row) * tile.side + margin + shift.x) * 3;
    values.set(tile.values.subarray(start, start + side * 3), row * side * 3);
  }
  return { side, values };
}
