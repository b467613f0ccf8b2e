/**
 * Figures on a canvas that runs from -100 to 100 across and from 0 to 200 down.
 *
 * A figure is a list of `x,y` points joined by a smooth curve, and `;` separates figures.
 * `x,y!` is a corner. A leading `=` mirrors the figure: one that starts and ends on the center line
 * is joined to its reflection, any other is drawn twice. The name of an edge in edges.ts textures
 * the outline from the last point on, until `smooth`.
 */
export type Figures = string;

export type HeadView = 'front' | 'side';

export type Ink =
  | 'line'
  | 'hair'
  | 'stubble'
  | 'gloss'
  | 'sheen'
  | 'skin'
  | 'shade'
  | 'paper'
  | 'brass'
  | 'guide'
  | 'accent'
  | 'disc';

/** Opacity runs from the first `[x, y, opacity]` to the second. */
export type Fade = readonly [FadeStop, FadeStop];
export type FadeStop = readonly [x: number, y: number, opacity: number];

export type Motif = 'dot' | 'coil' | 'curl';

interface Finish {
  ink?: Ink;
  width?: number;
  opacity?: number;
  fade?: Fade;
  dashed?: boolean;
  /** Adds the ink outline to a filled shape. */
  outlined?: boolean;
  /** Keeps the layer inside the head's outline, or inside the disc behind it. */
  within?: 'head' | 'disc';
}

export type Layer = Finish &
  (
    | { shape: Figures }
    | { line: Figures }
    /** Pen strokes that swell in the middle. */
    | { strokes: Figures }
    /** `count` pen strokes spread between guide lines, each cut into `pieces` for short hair. */
    | { comb: Figures; count: number; pieces?: number }
    /** A motif repeated about every `gap` across an area. */
    | { scatter: Figures; motif: Motif; gap: number }
    /** The slanted turns of a rope along each line. */
    | { twists: Figures }
    /** SVG path data for objects, which never bend to a face: `solid` is filled, `wire` stroked. */
    | { solid: string }
    | { wire: string }
  );

export interface HairLayers {
  /** Hangs behind the head and neck. */
  behind?: readonly Layer[];
  /** Lies on the head, tucked behind the ears. */
  on: readonly Layer[];
  /** Falls over the ears. */
  over?: readonly Layer[];
}

export type Haircut = Record<HeadView, HairLayers>;
export type Beard = Record<HeadView, readonly Layer[]>;

export interface Head {
  outline: Figures;
  /** Whatever of the neck and shirt stands behind the head. */
  bust: readonly Layer[];
  shading: readonly Layer[];
  collar: readonly Layer[];
  ears: readonly Layer[];
  features: readonly Layer[];
}
