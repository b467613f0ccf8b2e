import { DISC } from '@/data/drawings/canvas';
import type { Fade, FadeStop, Figures, Ink, Layer } from '@/data/drawings/types';

import { chord, subdivide, type Curve, type Point } from './curve';
import { readFigures } from './figures';
import { combed, scattered, swell, twisted } from './texture';

/** One SVG path. A drawing is a list of them, from back to front. */
export interface Mark {
  d: string;
  fill?: Ink;
  stroke?: Ink;
  width?: number;
  dashed?: boolean;
  opacity?: number;
  fade?: Fade;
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

function pathData(curves: readonly Curve[], warp: Warp, closed: boolean): string {
  const print = (point: Point): string => {
    const [x, y] = warp(point);
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  };
  return curves
    .map((curve) => {
      const straight = curve.length === 2;
      const [start, ...rest] = (straight ? curve : subdivide(curve, LONGEST_SEGMENT)).map(print);
      return `M${start}${straight ? 'L' : 'C'}${rest.join(' ')}${closed ? 'Z' : ''}`;
    })
    .join('');
}

function inked(layer: Layer, warp: Warp): Mark {
  const { ink, width = PEN_WIDTH } = layer;
  const filled = (d: string): Mark => ({
    d,
    fill: ink ?? 'hair',
    stroke: layer.outlined ? 'line' : undefined,
    width,
    holes: 'shape' in layer,
  });
  const stroked = (d: string): Mark => ({ d, stroke: ink ?? 'line', width, dashed: layer.dashed });
  const penned = (curves: readonly Curve[], widthOf = (_: Curve): number => width): Mark => ({
    d: pathData(
      curves.map((curve) => swell(curve, widthOf(curve))),
      warp,
      true,
    ),
    fill: ink ?? 'sheen',
  });

  if ('solid' in layer) return filled(layer.solid);
  if ('wire' in layer) return stroked(layer.wire);
  if ('shape' in layer) return filled(pathData(readFigures(layer.shape, true), warp, true));
  if ('line' in layer) return stroked(pathData(readFigures(layer.line, false), warp, false));
  if ('contour' in layer) return stroked(pathData(readFigures(layer.contour, true), warp, true));
  if ('strokes' in layer) return penned(readFigures(layer.strokes, false));
  if ('comb' in layer) {
    const strands = combed(readFigures(layer.comb, false), layer.count, layer.broken ?? 1);
    // A short strand at full width would look like a seed.
    return penned(strands, (strand) => Math.min(width, chord(strand) / 11));
  }
  if ('twists' in layer) {
    const turns = readFigures(layer.twists, false).flatMap(twisted);
    return stroked(pathData(turns, warp, false));
  }
  const motifs = scattered(readFigures(layer.scatter, true), layer.motif, layer.gap);
  return layer.motif === 'dot' ? stroked(pathData(motifs, warp, false)) : penned(motifs);
}

export const unwarped: Warp = (point) => point;

export function toMarks(layers: readonly Layer[], warp = unwarped, headOutline?: Figures): Mark[] {
  const clips = {
    disc: DISC,
    head: headOutline && pathData(readFigures(headOutline, true), warp, true),
  };
  const moved = ([x, y, opacity]: FadeStop): FadeStop => [...warp([x, y]), opacity];
  return layers.map((layer) => ({
    ...inked(layer, warp),
    opacity: layer.opacity,
    fade: layer.fade && [moved(layer.fade[0]), moved(layer.fade[1])],
    clip: layer.within && clips[layer.within],
  }));
}

export const placed = (marks: readonly Mark[], transform?: string): Mark[] =>
  marks.map((mark) => ({ ...mark, transform }));
