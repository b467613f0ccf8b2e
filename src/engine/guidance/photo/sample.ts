import type { FaceLandmarks, RgbaImage } from '@/types/observation';
import type { Point } from '@/types/scan';

import { fromSrgb, type Rgb } from './color';

export interface FacePhoto {
  pixels: RgbaImage;
  landmarks: FaceLandmarks;
}

export const between = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** The mean of four pixels `reach` from a point, which calms sensor noise and single pores. */
export function colorAt({ width, height, data }: RgbaImage, { x, y }: Point, reach = 0.5): Rgb {
  const clamp = (value: number, size: number): number =>
    Math.min(size - 1, Math.max(0, Math.floor(value)));
  const left = clamp(x - reach, width) * 4;
  const right = clamp(x + reach, width) * 4;
  const top = clamp(y - reach, height) * width * 4;
  const bottom = clamp(y + reach, height) * width * 4;
  const pair = (row: number): number => (data[row + left] ?? 0) + (data[row + right] ?? 0);
  const level = (channel: number): number => (pair(top + channel) + pair(bottom + channel)) / 4;
  return fromSrgb(level(0), level(1), level(2));
}

/** The centers of `count` equal steps from one value to another. */
export const steps = (from: number, to: number, count: number): number[] =>
  Array.from({ length: count }, (_, index) => from + ((to - from) * (index + 0.5)) / count);

export const grid = (xs: readonly number[], ys: readonly number[]): Point[] =>
  ys.flatMap((y) => xs.map((x) => ({ x, y })));

/** The given share of the items that score highest. */
export function topShare<Item>(
  items: readonly Item[],
  share: number,
  score: (item: Item) => number,
): Item[] {
  return [...items].sort((a, b) => score(b) - score(a)).slice(0, Math.ceil(items.length * share));
}
