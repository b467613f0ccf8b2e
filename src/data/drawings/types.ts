import type { Neckline } from '@/types/barberCard';
import type { Texture } from '@/types/hairProfile';
import type { Point } from '@/types/scan';

/**
 * Figures on a canvas that runs from -100 to 100 across and from 0 to 200 down.
 *
 * A figure is a list of `x,y` points joined by a smooth curve, and `;` separates figures.
 * `x,y!` is a corner. A leading `=` mirrors the figure: one that starts and ends on the center line
 * is joined to its reflection, any other is drawn twice. The name of an edge in edges.ts textures
 * the outline from the last point on, until `smooth`.
 */
export type Figures = string;

export type FaceView = 'front' | 'side';
export type HeadView = FaceView | 'back';

export type Ink =
  | 'line'
  | 'hair'
  | 'root'
  | 'stubble'
  | 'gloss'
  | 'sheen'
  | 'skin'
  | 'shade'
  | 'sore'
  | 'paper'
  | 'brass'
  | 'guide'
  | 'accent'
  | 'disc';

/** Opacity runs from each `[x, y, opacity]` to the next. They lie on one straight line. */
export type Fade = readonly FadeStop[];
export type FadeStop = readonly [x: number, y: number, opacity: number];

export type Motif = 'dot' | 'coil' | 'curl';

interface Finish {
  ink?: Ink;
  width?: number;
  opacity?: number;
  fade?: Fade;
  /** The fade runs in rings around its first stop. */
  radial?: boolean;
  dashed?: boolean;
  /** Adds the ink outline to a filled shape. */
  outlined?: boolean;
  /** Keeps the layer inside the head's outline, or inside the disc behind it. */
  within?: 'head' | 'disc';
  /** Moves the layer's points before they are bent to a family. */
  bend?: (point: Point) => Point;
}

export type Layer = Finish &
  /** `edge` names an edge for the whole outline, in place of any that the figure has. */
  (
    | { shape: Figures; edge?: string }
    | { line: Figures }
    /** Pen strokes that swell in the middle. */
    | { strokes: Figures }
    /** `count` pen strokes spread between guide lines, each cut into `pieces` for short hair. */
    | { comb: Figures; count: number; pieces?: number; wavy?: boolean }
    /** A motif repeated about every `gap` across an area. */
    | { scatter: Figures; motif: Motif; gap: number }
    /** The slanted turns of a rope along each line, or the crossings of a braid. */
    | { twists: Figures; braided?: boolean }
    /** SVG path data for objects, which never bend to a face: `solid` is filled, `wire` stroked. */
    | { solid: string }
    | { wire: string }
  );

export interface HairLayers {
  /** Hangs behind the head and neck. */
  behind?: readonly Layer[];
  /** Lies on the head, tucked behind the ears. */
  on?: readonly Layer[];
  /** Falls over the ears. */
  over?: readonly Layer[];
}

export type FadeHeight = 'none' | 'taper' | 'low' | 'mid' | 'high' | 'drop' | 'burst';

/** What a barber card can change about a cut. */
export interface Sides {
  fade?: FadeHeight;
  toSkin?: boolean;
  neckline?: Neckline;
}

/** The hair that lies close to the skull, under whatever is left longer. */
export interface Clipping extends Sides {
  hairline?: 'natural' | 'edged' | 'receded' | 'horseshoe';
  /** How much of the scalp the hair hides, above any fade. */
  cover?: readonly [top: number, sides: number];
  /** The cut leaves no place for any fade but its own. */
  fixed?: boolean;
}

/** From the back, the front's outline stands behind the head, so `back` need not repeat it. */
export interface Haircut extends Record<HeadView, HairLayers> {
  /** With the fade that its longer hair was drawn over. The catalog and the card have the last word. */
  clipping?: Clipping;
  /** Textures that look like another in this cut, as short curls look like coils. */
  drawnAs?: Partial<Record<Texture, Texture>>;
  /** A drawing of its own, where the name means a different cut on coily hair. */
  coily?: Haircut;
}

export type Beard = Record<FaceView, readonly Layer[]>;

export interface Head {
  outline: Figures;
  /** Whatever of the neck and shirt stands behind the head. */
  bust: readonly Layer[];
  shading: readonly Layer[];
  collar: readonly Layer[];
  ears: readonly Layer[];
  features: readonly Layer[];
}
