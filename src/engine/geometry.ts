import type { Point } from '@/types/scan';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function toRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  'worklet';
  return (radians * 180) / Math.PI;
}

export function distance(a: Point, b: Point): number {
  const x = b.x - a.x;
  const y = b.y - a.y;
  // Math.hypot is several times slower without a JIT.
  return Math.sqrt(x * x + y * y);
}

export function pointAt<T extends Point>(contour: readonly T[], index: number): T {
  'worklet';
  const point = contour[index];
  if (!point) throw new RangeError(`A contour of ${contour.length} points has no point ${index}.`);
  return point;
}

export function boundsOf(points: readonly Point[]): Box {
  'worklet';
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top };
}

export function centerOf(points: readonly Point[]): Point {
  'worklet';
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

export function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** About the origin, by radians. With y pointing down, that is clockwise. */
export function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}
