export type Point = readonly [x: number, y: number];

/** A start point, then two handles and an end point for each cubic Bézier segment. */
export type Curve = readonly Point[];

const ORIGIN: Point = [0, 0];

// These run thousands of times a drawing on an engine with no JIT, so each does its own arithmetic.
export const plus = (a: Point, b: Point, times = 1): Point => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
];
export const between = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];
export const across = (direction: Point): Point => [direction[1], -direction[0]];
export const flipped = (point: Point): Point => [-point[0], point[1]];
const dot = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1];

export function distance(a: Point, b: Point): number {
  const x = b[0] - a[0];
  const y = b[1] - a[1];
  return Math.sqrt(x * x + y * y);
}

export function heading(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

/** An index past either end gives that end. */
export function pointAt(points: readonly Point[], index: number): Point {
  return points[index] ?? points[index < 0 ? 0 : points.length - 1] ?? ORIGIN;
}

export const chord = (curve: Curve): number =>
  distance(pointAt(curve, 0), pointAt(curve, curve.length));

/** Rises gently from 0 to 1 as `share` does, and holds beyond them. */
export function eased(share: number): number {
  const held = Math.max(0, Math.min(1, share));
  return held * held * (3 - 2 * held);
}

/** Repeatable noise from 0 to 1, so that a drawing is irregular yet the same every time. */
export function wobble(seed: number): number {
  const mixed = Math.imul(Math.round(seed * 97) + 7919, 0x9e3779b1);
  return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

/** The same curve in segments of about `longest` at most. */
export function subdivide(curve: Curve, longest: number): Curve {
  const result = [pointAt(curve, 0)];
  for (let index = 1; index < curve.length; index += 3) {
    let start = pointAt(curve, index - 1);
    let first = pointAt(curve, index);
    let second = pointAt(curve, index + 1);
    const end = pointAt(curve, index + 2);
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
  return between(pointAt(points, index), pointAt(points, index + 1), place - index);
}

export function track(curve: Curve): Track {
  const points = flatten(curve, 4);
  let length = 0;
  const reached = points.map(
    (point, index) => (length += distance(pointAt(points, index - 1), point)),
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
