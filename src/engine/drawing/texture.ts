import type { Motif } from '@/data/drawings/types';
import { between } from '@/engine/geometry';
import type { Point } from '@/types/scan';

import {
  across,
  flatten,
  heading,
  plus,
  heldAt,
  through,
  track,
  wobble,
  type Curve,
} from './curve';

const series = <Item>(length: number, item: (index: number) => Item): Item[] =>
  Array.from({ length }, (_, index) => item(index));

/** The outline of a pen stroke along the curve: pointed at both ends, `width` in the middle. */
export function swell(curve: Curve, width: number): Curve {
  const last = curve.length - 1;
  const out: Point[] = [];
  const back: Point[] = [];
  curve.forEach((point, index) => {
    const normal = across(heading(heldAt(curve, index - 1), heldAt(curve, index + 1)));
    const reach = width * 0.55 * Math.sin((Math.PI * index) / last);
    out.push(plus(point, normal, reach));
    if (index < last) back.push(plus(point, normal, -reach));
  });
  return out.concat(back.reverse());
}

interface Combing {
  count: number;
  pieces?: number;
  wavy?: boolean;
}

const WAVE_LENGTH = 33;
const WAVE_HEIGHT = 2.2;

/** Strands spread evenly from the first guide to the last, each in `pieces` uneven lengths. */
export function combed(guides: readonly Curve[], { count, pieces = 1, wavy }: Combing): Curve[] {
  const tracks = guides.map(track);
  return series(count, (strand) => {
    const place = (strand / (count - 1)) * (tracks.length - 1);
    const [near, far] = [tracks[Math.floor(place)], tracks[Math.ceil(place)]];
    if (!near || !far) return [];
    // Neighbors break at different places, like courses of brick.
    const shift = pieces > 1 ? (strand % 2) * 0.5 : 0;
    const overlap = pieces > 1 ? 0.3 : 0;
    const span = pieces > 1 ? pieces + 0.5 : 1;
    return series(pieces, (piece) => {
      const seed = near.length + strand * 7 + piece * 3;
      const from = Math.max(0, piece + shift - overlap + wobble(seed) * 0.2) / span;
      const to = (piece + shift + 1 - wobble(seed + 1) * 0.26) / span;
      const length = near.length + (far.length - near.length) * (place % 1);
      const steps = Math.max(2, Math.round((length * (to - from)) / (wavy ? WAVE_LENGTH / 4 : 17)));
      const shares = series(steps + 1, (step) => from + ((to - from) * step) / steps);
      const points = shares.map((share) => between(near.at(share), far.at(share), place % 1));
      if (!wavy) return through(points);
      // The swing follows the distance from the root, so neighbors rise and fall together.
      return through(
        shares.map((share, step) => {
          const side = across(heading(heldAt(points, step - 1), heldAt(points, step + 1)));
          const swing = Math.sin((2 * Math.PI * share * length) / WAVE_LENGTH);
          return plus(heldAt(points, step), side, WAVE_HEIGHT * swing);
        }),
      );
    });
  }).flat();
}

/** Where a level line at `y` enters and leaves the polygons. */
function crossings(polygons: readonly Point[][], y: number): number[] {
  const found: number[] = [];
  for (const polygon of polygons) {
    polygon.forEach((from, index) => {
      const to = heldAt(polygon, index + 1);
      if (from.y > y !== to.y > y) found.push(between(from, to, (y - from.y) / (to.y - from.y)).x);
    });
  }
  return found.sort((a, b) => a - b);
}

function motifAt(center: Point, motif: Motif, gap: number, seed: number): Curve {
  if (motif === 'dot') return [center, plus(center, { x: wobble(seed) * 0.4 - 0.2, y: 0.6 })];
  const start = wobble(seed) * 2 * Math.PI;
  const radius = gap * (0.27 + 0.14 * wobble(seed + 1));
  const at = (turn: number, share: number): Point =>
    plus(center, { x: Math.cos(start + turn), y: Math.sin(start + turn) }, radius * share);
  // A coil is the first half turn of a curl, in a single segment because there are hundreds.
  if (motif === 'coil') return [at(0, 1.1), at(0.9, 1.7), at(2.2, 1.5), at(3.1, 0.82)];
  return through([at(0, 1.1), at(1.55, 0.96), at(3.1, 0.82), at(4.65, 0.68)]);
}

/** A motif on a loose honeycomb across the area. A figure inside another is a hole. */
export function scattered(area: readonly Curve[], motif: Motif, gap: number): Curve[] {
  const polygons = area.map((curve) => flatten(curve, 8));
  const looseness = gap * (motif === 'dot' ? 0.7 : 0.36);
  const motifs: Curve[] = [];
  for (let row = 0, y = 0; y < 200; row++, y += gap * 0.87) {
    const edges = crossings(polygons, y);
    const offset = (row % 2) * gap * 0.5;
    for (let pair = 0; pair < edges.length; pair += 2) {
      const [from = 0, to = 0] = edges.slice(pair);
      for (let x = Math.ceil((from - offset) / gap) * gap + offset; x < to; x += gap) {
        const seed = row * 211 + x;
        const nudge: Point = { x: wobble(seed + 0.3) - 0.5, y: wobble(seed + 0.6) - 0.5 };
        motifs.push(motifAt(plus({ x, y }, nudge, looseness), motif, gap, seed));
      }
    }
  }
  return motifs;
}

const TWIST_PITCH = 4.4;

export function twisted(rope: Curve): Curve[] {
  const { length, at } = track(rope);
  const turns = Math.round(length / TWIST_PITCH);
  return series(turns, (turn) => {
    const [from, to] = [at(turn / turns), at((turn + 1) / turns)];
    const side = across(heading(from, to));
    return through([
      plus(from, side, 1.7),
      plus(between(from, to, 0.6), side, 0.5),
      plus(to, side, -1.7),
    ]);
  });
}

export function braided(braid: Curve): Curve[] {
  const { length, at } = track(braid);
  const steps = Math.round((2 * length) / TWIST_PITCH);
  return series(steps - 1, (index) => {
    const [from, to] = [at(index / steps), at((index + 2) / steps)];
    return [plus(from, across(heading(from, to)), index % 2 ? 2.6 : -2.6), between(from, to, 0.8)];
  });
}
