import { centerOf } from '@/engine/geometry';
import { grid, steps, within, type FacePhoto } from '@/engine/guidance/photo/sample';
import { median } from '@/engine/scan/statistics';
import type { Point } from '@/types/scan';

/** A color in logarithms, so that a difference between two is the same in any light. */
export interface Tone {
  light: number;
  /** Red over green. */
  red: number;
  /** Green over blue. */
  yellow: number;
}

/** From and to, in eye distances. */
type Span = readonly [number, number];

export interface ToneReader {
  /** Moves a point by eye distances, along the line of the eyes and down from it. */
  move: (from: Point, across: number, down: number) => Point;
  /** An even grid of points, placed from `origin`. */
  area: (origin: Point, across: Span, down: Span, side?: number) => Point[];
  toneOf: (points: Point[], average?: (levels: number[]) => number) => Tone;
}

/** Added to each channel, since near black a ratio is mostly noise. */
const BLACK_LEVEL = 8;

export function readTones({ pixels: { width, height, data }, landmarks }: FacePhoto): ToneReader {
  const [left, right] = [centerOf(landmarks.leftEye), centerOf(landmarks.rightEye)];
  const axis = { x: right.x - left.x, y: right.y - left.y };
  const move: ToneReader['move'] = ({ x, y }, across, down) => ({
    x: x + axis.x * across - axis.y * down,
    y: y + axis.y * across + axis.x * down,
  });
  return {
    move,
    area: (origin, across, down, side = 5) =>
      grid(steps(...across, side), steps(...down, side)).map(({ x, y }) => move(origin, x, y)),
    toneOf(points, average = median) {
      const places = points.map(({ x, y }) => (within(y, height) * width + within(x, width)) * 4);
      const level = (channel: number): number =>
        average(places.map((at) => data[at + channel] ?? 0)) + BLACK_LEVEL;
      const [r, g, b] = [level(0), level(1), level(2)];
      return { light: Math.log((r + g + b) / 3), red: Math.log(r / g), yellow: Math.log(g / b) };
    },
  };
}
