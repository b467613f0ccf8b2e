import type { FaceLandmarks, RgbaImage } from '@/types/observation';
import type { Point } from '@/types/scan';

import { toLinear, type Rgb } from './color';

export interface FacePhoto {
  pixels: RgbaImage;
  landmarks: FaceLandmarks;
}

export const within = (value: number, size: number): number =>
  Math.min(size - 1, Math.max(0, Math.floor(value)));

/** The mean of four pixels `reach` from a point, which calms sensor noise and single pores. */
export function colorAt({ width, height, data }: RgbaImage, { x, y }: Point, reach = 0.5): Rgb {
  const sum = { r: 0, g: 0, b: 0 };
  for (let corner = 0; corner < 4; corner++) {
    const row = within(corner < 2 ? y - reach : y + reach, height);
    const at = (row * width + within(corner % 2 ? x - reach : x + reach, width)) * 4;
    sum.r += data[at] ?? 0;
    sum.g += data[at + 1] ?? 0;
    sum.b += data[at + 2] ?? 0;
  }
  return { r: toLinear(sum.r / 4), g: toLinear(sum.g / 4), b: toLinear(sum.b / 4) };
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
  return items
    .map((item) => ({ item, rank: score(item) }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, Math.ceil(items.length * share))
    .map(({ item }) => item);
}
