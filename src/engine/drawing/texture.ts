import type { Motif } from '@/data/drawings/types';

import {
  across,
  between,
  flatten,
  heading,
  plus,
  pointAt,
  through,
  track,
  wobble,
  type Curve,
  type Point,
} from './curve';

const series = <Item>(length: number, item: (index: number) => Item): Item[] =>
  Array.from({ length }, (_, index) => item(index));

/** The outline of a pen stroke along the curve: pointed at both ends, `width` in the middle. */
export function swell(curve: Curve, width: number): Curve {
  const side = (sign: number): Point[] =>
    curve.map((point, index) => {
      const normal = across(heading(pointAt(curve, index - 1), pointAt(curve, index + 1)));
      return plus(
        point,
        normal,
        sign * width * 0.55 * Math.sin((Math.PI * index) / (curve.length - 1)),
      );
    });
  return [...side(1), ...side(-1).reverse().slice(1)];
}

/** Strands spread evenly from the first guide to the last, each in `pieces` uneven lengths. */
export function combed(guides: readonly Curve[], count: number, pieces: number): Curve[] {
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
      const steps = Math.max(2, Math.round((near.length * (to - from)) / 8));
      return through(
        series(steps + 1, (step) => {
          const share = from + ((to - from) * step) / steps;
          return between(near.at(share), far.at(share), place % 1);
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
      const to = pointAt(polygon, index + 1);
      if (from[1] > y !== to[1] > y)
        found.push(between(from, to, (y - from[1]) / (to[1] - from[1]))[0]);
    });
  }
  return found;
}

function motifAt(center: Point, motif: Motif, gap: number, seed: number): Curve {
  if (motif === 'dot') return [center, plus(center, [wobble(seed) * 0.4 - 0.2, 0.6])];
  const start = wobble(seed) * 2 * Math.PI;
  const radius = gap * (0.27 + 0.14 * wobble(seed + 1));
  return through(
    series(motif === 'curl' ? 4 : 3, (index) => {
      const angle = start + index * 1.55;
      return plus(center, [Math.cos(angle), Math.sin(angle)], radius * (1.1 - index * 0.14));
    }),
  );
}

/** A motif on a loose honeycomb across the area. A figure inside another is a hole. */
export function scattered(area: readonly Curve[], motif: Motif, gap: number): Curve[] {
  const polygons = area.map((curve) => flatten(curve, 8));
  const motifs: Curve[] = [];
  for (let row = 0, y = 0; y < 200; row++, y += gap * 0.87) {
    const edges = crossings(polygons, y);
    for (let x = -100 + (row % 2) * gap * 0.5, last = Math.max(...edges); x < last; x += gap) {
      if (edges.filter((edge) => edge < x).length % 2 === 0) continue;
      const seed = row * 211 + x;
      const nudge: Point = [wobble(seed + 0.3) - 0.5, wobble(seed + 0.6) - 0.5];
      motifs.push(
        motifAt(plus([x, y], nudge, gap * (motif === 'dot' ? 0.7 : 0.36)), motif, gap, seed),
      );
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
