import { EDGES, type Edge } from '@/data/drawings/edges';
import type { Figures } from '@/data/drawings/types';
import { between, distance } from '@/engine/geometry';
import type { Point } from '@/types/scan';

import {
  across,
  flipped,
  heading,
  plus,
  heldAt,
  spline,
  through,
  track,
  wobble,
  type Curve,
  type Knot,
} from './curve';

interface EdgedKnot extends Knot {
  /** The texture of the outline from this knot to the next. */
  edge?: Edge;
}

const POINT = /^(-?[\d.]+),(-?[\d.]+)(!?)$/;

function readKnots(words: readonly string[]): EdgedKnot[] {
  const knots: EdgedKnot[] = [];
  for (const word of words) {
    const last = knots.at(-1);
    const [, x, y, corner] = POINT.exec(word) ?? [];
    if (x && y) {
      knots.push({
        point: { x: Number(x), y: Number(y) },
        corner: Boolean(corner),
        edge: last?.edge,
      });
    } else if (last && (word === 'smooth' || word in EDGES)) {
      last.edge = EDGES[word];
    } else {
      throw new Error(`"${word}" is neither a point nor an edge that follows one.`);
    }
  }
  return knots;
}

function withReflection(knots: readonly EdgedKnot[]): EdgedKnot[][] {
  const twin = knots.map((knot): EdgedKnot => ({ ...knot, point: flipped(knot.point) }));
  if (knots[0]?.point.x !== 0 || knots.at(-1)?.point.x !== 0) return [[...knots], twin];
  const wayBack = twin.slice(1).map((knot, index): EdgedKnot => {
    const edge = knots[index]?.edge;
    return { ...knot, edge: edge?.lean ? { ...edge, lean: -edge.lean } : edge };
  });
  return [[...knots.slice(0, -1), ...wayBack.reverse()]];
}

/** 1 when the figure runs clockwise on the screen, else -1. */
function winding(curve: Curve): number {
  const area = curve.reduce((sum, { x, y }, index) => {
    const { x: nextX, y: nextY } = heldAt(curve, (index + 1) % curve.length);
    return sum + x * nextY - nextX * y;
  }, 0);
  return area < 0 ? -1 : 1;
}

function textured(run: Curve, { step, height, lean }: Edge, outward: number): Point[] {
  const { length, at } = track(run);
  const count = Math.max(1, Math.round(length / step));
  const foot = (index: number): Point =>
    at((index + (index % count === 0 ? 0 : (wobble(length + index) - 0.5) * 0.45)) / count);

  return Array.from({ length: count }, (_, index) => {
    const [from, to] = [foot(index), foot(index + 1)];
    const rise =
      outward * height * (distance(from, to) / step) * (0.75 + 0.5 * wobble(length - index));
    const lifted = (share: number, lift: number): Point =>
      plus(between(from, to, share), across(heading(from, to)), rise * lift);
    if (lean === undefined) return [lifted(0, 1.3), lifted(1, 1.3), to];
    const tip = lifted(0.5 + lean, 1);
    return [
      ...through([from, lifted(0.25 + lean * 0.42, 0.5 + lean * 0.2), tip]).slice(1),
      ...through([tip, lifted(0.75 + lean * 0.42, 0.5 - lean * 0.2), to]).slice(1),
    ];
  }).flat();
}

function draw(knots: readonly EdgedKnot[], closed: boolean): Curve {
  const plain = spline(knots, closed);
  const outward = winding(plain);
  const segments = (plain.length - 1) / 3;
  const curve = [heldAt(plain, 0)];
  let start = 0;
  for (let end = 1; end <= segments; end++) {
    const edge = knots[start]?.edge;
    const next = knots[end];
    const carriesOn = next?.edge?.step === edge?.step && next?.edge?.lean === edge?.lean;
    if (end < segments && carriesOn && !next?.corner) continue;
    const run = plain.slice(start * 3, end * 3 + 1);
    curve.push(...(edge ? textured(run, edge, outward) : run.slice(1)));
    start = end;
  }
  return curve;
}

export function readFigures(figures: Figures, closed: boolean): Curve[] {
  return figures.split(';').flatMap((figure) => {
    const words = figure.trim().split(/\s+/);
    const parts = words[0] === '=' ? withReflection(readKnots(words.slice(1))) : [readKnots(words)];
    return parts.map((knots) => draw(knots, closed));
  });
}

/** A closed outline with its points and tufts rounded off, and the named edge all the way round. */
export function reEdged(outline: Curve, name: string): Curve {
  const { length, at } = track(outline);
  const count = Math.max(4, Math.round(length / 13));
  const around = (place: number): Point => at(((place + count) % count) / count);
  const knots = Array.from({ length: count }, (_, index) => ({
    point: between(around(index), between(around(index - 0.4), around(index + 0.4), 0.5), 0.67),
    edge: EDGES[name],
  }));
  return draw(knots, true);
}
