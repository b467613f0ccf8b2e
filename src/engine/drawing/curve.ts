import { between, distance } from '@/engine/geometry';
import type { Point } from '@/types/scan';

import { clamp } from '../clamp';

/** A start point, then two handles and an end point for each cubic Bézier segment. */
export type Curve = readonly Point[];

const ORIGIN: Point = { x: 0, y: 0 };

// These run thousands of times a drawing on an engine with no JIT, so each does its own arithmetic.
export const plus = (a: Point, b: Point, times = 1): Point => ({
  x: a.x + b.x * times,
  y: a.y + b.y * times,
});
export const across = (direction: Point): Point => ({ x: direction.y, y: -direction.x });
export const flipped = (point: Point): Point => ({ x: -point.x, y: point.y });
const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;

export function heading(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

/** An index past either end gives that end. */
export function heldAt(points: readonly Point[], index: number): Point {
  return points[index] ?? points[index < 0 ? 0 : points.length - 1] ?? ORIGIN;
}

export const chord = (curve: Curve): number =>
  distance(heldAt(curve, 0), heldAt(curve, curve.length));

/** Rises gently from 0 to 1 as `share` does, and holds beyond them. */
export function eased(share: number): number {
  const held = clamp(share, 0, 1);
  return held * held * (3 - 2 * held);
}

/** Repeatable noise from 0 to 1, so that a drawing is irregular yet the same every time. */
export function wobble(seed: number): number {
  const mixed = Math.imul(Math.round(seed * 97) + 7919, 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

/** The same curve in segments of about `longest` at most. */
export function subdivide(curve: Curve, longest: number): Curve {
  const result = [heldAt(curve, 0)];
  for (let index = 1; index < curve.length; index += 3) {
    let start = heldAt(curve, index - 1);
    let first = heldAt(curve, index);
    let second = heldAt(curve, index + 1);
    const end = heldAt(curve, index + 2);
    for (let left = Math.ceil(distance(start, end) / longest); left > 1; left--) {
      const share = 1 / left;
      const out = between(start, first, share);
      const middle = between(first, second, share);
      const into = between(out, middle, share);
      second = between(second, end, share);
      first = between(middle, second, share);
      start = between(into, first, share);
      result.push(out, into, start);
    }
    result.push(first, second, end);
  }
  return result;
}

export function flatten(curve: Curve, step: number): Point[] {
  return subdivide(curve, step).filter((_, index) => index % 3 === 0);
}

interface Track {
  length: number;
  /** The point that lies `share` of the way along. */
  at: (share: number) => Point;
}

/** Where `goal` falls in a rising list, as an index with a fraction. */
export function placeIn(rising: readonly number[], goal: number): number {
  let low = 0;
  let high = rising.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((rising[middle] ?? 0) < goal) low = middle;
    else high = middle;
  }
  const floor = rising[low] ?? 0;
  return low + (goal - floor) / ((rising[high] ?? 0) - floor || 1);
}

export function pointAlong(points: readonly Point[], place: number): Point {
  const index = Math.floor(place);
  return between(heldAt(points, index), heldAt(points, index + 1), place - index);
}

export function track(curve: Curve): Track {
  const points = flatten(curve, 4);
  let length = 0;
  const reached = points.map(
    (point, index) => (length += distance(heldAt(points, index - 1), point)),
  );
  return { length, at: (share) => pointAlong(points, placeIn(reached, share * length)) };
}

export interface Knot {
  point: Point;
  corner?: boolean;
}

/** The direction at one end of a circular arc, given the direction at its other end. */
function mirrored(tangent: Point | undefined, ahead: Point): Point {
  return tangent ? plus(plus(ORIGIN, tangent, -1), ahead, 2 * dot(tangent, ahead)) : ahead;
}

/** The share of its chord that a handle takes when the segment is a circular arc. */
const handleShare = (tangent: Point, ahead: Point): number =>
  2 / (3 * (1 + Math.max(0, dot(tangent, ahead))));

/** Joins knots with near-circular arcs, which is how a hand draws through points. */
export function spline(knots: readonly Knot[], closed = false): Curve {
  const count = knots.length;
  const around = (index: number): Point => knots[(index + count) % count]?.point ?? ORIGIN;
  const tangents = knots.map(({ point, corner }, index) => {
    if (corner || (!closed && (index === 0 || index === count - 1))) return undefined;
    const before = around(index - 1);
    const after = around(index + 1);
    const behind = distance(before, point);
    const share = behind / (behind + distance(point, after) || 1);
    return heading(ORIGIN, between(heading(before, point), heading(point, after), share));
  });

  const curve = [around(0)];
  for (let index = 0; index < (closed ? count : count - 1); index++) {
    const from = around(index);
    const to = around(index + 1);
    const ahead = heading(from, to);
    const length = distance(from, to);
    const leaving = tangents[index] ?? mirrored(tangents[(index + 1) % count], ahead);
    const arriving = tangents[(index + 1) % count] ?? mirrored(tangents[index], ahead);
    curve.push(
      plus(from, leaving, length * handleShare(leaving, ahead)),
      plus(to, arriving, -length * handleShare(arriving, ahead)),
      to,
    );
  }
  return curve;
}

export const through = (points: readonly Point[]): Curve =>
  spline(points.map((point) => ({ point })));
