export type Point = readonly [x: number, y: number];

/** A start point, then two handles and an end point for each cubic Bézier segment. */
export type Curve = readonly Point[];

export const ORIGIN: Point = [0, 0];

export const plus = (a: Point, b: Point, times = 1): Point => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
];
export const between = (a: Point, b: Point, share: number): Point => plus(a, plus(b, a, -1), share);
export const distance = (a: Point, b: Point): number => Math.hypot(b[0] - a[0], b[1] - a[1]);
export const across = ([x, y]: Point): Point => [y, -x];

export function heading(from: Point, to: Point): Point {
  return plus(ORIGIN, plus(to, from, -1), 1 / (distance(from, to) || 1));
}

/** An index past either end gives that end. */
export function pointAt(points: readonly Point[], index: number): Point {
  return points[Math.max(0, Math.min(points.length - 1, index))] ?? ORIGIN;
}

export const chord = (curve: Curve): number =>
  distance(pointAt(curve, 0), pointAt(curve, curve.length));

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

export interface Track {
  length: number;
  /** The point that lies `share` of the way along. */
  at: (share: number) => Point;
}

export function track(curve: Curve): Track {
  const points = flatten(curve, 3);
  let length = 0;
  const reached = points.map(
    (point, index) => (length += distance(pointAt(points, index - 1), point)),
  );
  return {
    length,
    at(share) {
      const goal = Math.min(1, share) * length;
      const index = Math.max(
        1,
        reached.findIndex((far) => far >= goal),
      );
      const [from, to] = [pointAt(points, index - 1), pointAt(points, index)];
      return plus(from, heading(from, to), goal - (reached[index - 1] ?? 0));
    },
  };
}

export interface Knot {
  point: Point;
  corner?: boolean;
}

const dot = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1];

/** Joins knots with near-circular arcs, which is how a hand draws through points. */
export function spline(knots: readonly Knot[], closed = false): Curve {
  const count = knots.length;
  const points = knots.map((knot) => knot.point);
  const around = (index: number): Point => pointAt(points, (index + count) % count);
  const tangents = knots.map(({ point, corner }, index) => {
    if (corner || (!closed && (index === 0 || index === count - 1))) return undefined;
    const [before, after] = [around(index - 1), around(index + 1)];
    const share = distance(before, point) / (distance(before, point) + distance(point, after) || 1);
    return heading(ORIGIN, between(heading(before, point), heading(point, after), share));
  });

  const curve = [around(0)];
  for (let index = 0; index < (closed ? count : count - 1); index++) {
    const [from, to] = [around(index), around(index + 1)];
    const ahead = heading(from, to);
    const reflected = (tangent = ahead): Point =>
      plus(plus(ORIGIN, tangent, -1), ahead, 2 * dot(tangent, ahead));
    const reach = (tangent: Point): number =>
      (2 * distance(from, to)) / (3 * (1 + Math.max(0, dot(tangent, ahead))));
    const leaving = tangents[index] ?? reflected(tangents[(index + 1) % count]);
    const arriving = tangents[(index + 1) % count] ?? reflected(tangents[index]);
    curve.push(plus(from, leaving, reach(leaving)), plus(to, arriving, -reach(arriving)), to);
  }
  return curve;
}

export const through = (points: readonly Point[]): Curve =>
  spline(points.map((point) => ({ point })));
