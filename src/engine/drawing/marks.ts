import { DISC } from '@/data/drawings/canvas';
import type { Figures, Ink, Layer } from '@/data/drawings/types';
import type { Point } from '@/types/scan';

import { chord, subdivide, type Curve } from './curve';
import { readFigures, reEdged } from './figures';
import { braided, combed, scattered, swell, twisted } from './texture';

export interface FadePoint extends Point {
  opacity: number;
}

/** One SVG path. A drawing is a list of them, from back to front. */
export interface Mark {
  d: string;
  fill?: Ink;
  stroke?: Ink;
  width?: number;
  dashed?: boolean;
  opacity?: number;
  fade?: readonly FadePoint[];
  radial?: boolean;
  /** A figure inside another cuts a hole in it. */
  holes?: boolean;
  /** Path data of the area that the mark is confined to. */
  clip?: string;
  transform?: string;
}

export type Warp = (point: Point) => Point;

const PEN_WIDTH = 1.1;
/** Only a segment's four points are warped, so a long one would not follow the jaw. */
const LONGEST_SEGMENT = 9;
/** A strand any stouter than this looks like a seed. */
const LENGTHS_PER_WIDTH = 11;

// Printing a fraction is the dearest step without a JIT, and a drawing needs only a few hundred.
const numerals = new Map<number, string>();

function numeral(tenths: number): string {
  const known = numerals.get(tenths);
  if (known) return known;
  numerals.set(tenths, String(tenths / 10));
  return numeral(tenths);
}

/** Each segment is relative to its start, so the numbers are small and repeat. */
function pathData(curves: readonly Curve[], closed: boolean): string {
  const words: string[] = [];
  for (const curve of curves) {
    let fromX = 0;
    let fromY = 0;
    words.push('M');
    curve.forEach((point, index) => {
      const x = Math.round(point.x * 10);
      const y = Math.round(point.y * 10);
      if (index === 1) words.push(curve.length === 2 ? 'l' : 'c');
      words.push(numeral(x - fromX), numeral(y - fromY));
      if (index % 3 === 0) {
        fromX = x;
        fromY = y;
      }
    });
    if (closed) words.push('Z');
  }
  return words.join(' ');
}

// Figures are warped before they are textured: it is far fewer points, and curls stay round.
function warped(figures: Figures, closed: boolean, warp?: Warp): Curve[] {
  const curves = readFigures(figures, closed);
  return warp ? curves.map((curve) => subdivide(curve, LONGEST_SEGMENT).map(warp)) : curves;
}

export const areaPath = (figures: Figures, warp?: Warp): string =>
  pathData(warped(figures, true, warp), true);

function inked(layer: Layer, warp?: Warp): Mark {
  const { ink, width = PEN_WIDTH } = layer;
  const lines = (figures: Figures): Curve[] => warped(figures, false, warp);
  const filled = (d: string): Mark => ({
    d,
    fill: ink ?? 'hair',
    stroke: layer.outlined ? 'line' : undefined,
    width,
  });
  const stroked = (d: string): Mark => ({ d, stroke: ink ?? 'line', width, dashed: layer.dashed });
  const penned = (outlines: readonly Curve[]): Mark => ({
    d: pathData(outlines, true),
    fill: ink ?? 'sheen',
  });
  const full = (curve: Curve): Curve => swell(curve, width);
  const slender = (curve: Curve): Curve =>
    swell(curve, Math.min(width, chord(curve) / LENGTHS_PER_WIDTH));

  if ('solid' in layer) return filled(layer.solid);
  if ('wire' in layer) return stroked(layer.wire);
  if ('shape' in layer) {
    const { edge } = layer;
    const outlines = warped(layer.shape, true, warp);
    const edged = edge ? outlines.map((outline) => reEdged(outline, edge)) : outlines;
    return { ...filled(pathData(edged, true)), holes: !edge };
  }
  if ('line' in layer) return stroked(pathData(lines(layer.line), false));
  if ('strokes' in layer) return penned(lines(layer.strokes).map(full));
  if ('twists' in layer)
    return stroked(pathData(lines(layer.twists).flatMap(layer.braided ? braided : twisted), false));
  if ('comb' in layer) return penned(combed(lines(layer.comb), layer).map(slender));
  const motifs = scattered(warped(layer.scatter, true, warp), layer.motif, layer.gap);
  return layer.motif === 'dot' ? stroked(pathData(motifs, false)) : penned(motifs.map(full));
}

export function toMarks(layers: readonly Layer[], warp?: Warp, headPath?: string): Mark[] {
  const clips = { disc: DISC, head: headPath };
  return layers.map((layer) => {
    const { bend } = layer;
    const move: Warp | undefined = bend && warp ? (point) => warp(bend(point)) : (bend ?? warp);
    return {
      ...inked(layer, move),
      opacity: layer.opacity,
      fade: layer.fade?.map(([x, y, opacity]) => ({ x, y, ...move?.({ x, y }), opacity })),
      radial: layer.radial,
      clip: layer.within && clips[layer.within],
    };
  });
}

export const placed = (marks: readonly Mark[], transform?: string): Mark[] =>
  marks.map((mark) => ({ ...mark, transform }));
