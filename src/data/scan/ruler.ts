import type { CoverFault } from '@/types/scan';

import fitted from './fitted/ruler.json';

export type FigureName =
  'lengthToWidth' | 'jawToCheek' | 'foreheadToJaw' | 'chinAngle' | 'cheekWidth';
export type Finding = CoverFault | 'fullBeard';

/** A reading scores in full from `good`, and least at `gate`. */
export type Limits = Record<'gate' | 'good', number>;

export interface RulerFit {
  /** The weights that turn a head into the logarithm of each figure. */
  figures: Record<FigureName, number[]>;
  /** The ways in which men's heads differ most, and the views of one head least. */
  identityAxes: number[][];
  mismatch: Limits;
  sharpness: Limits;
  evenness: Limits;
  /** What each sign reads on a face without that finding: typically, and at the low edge. */
  signs: Record<Finding, Record<'typical' | 'edge', number>[]>;
}

/** `npm run bench:faces -- --fit` writes the fitted files. */
export const RULER: RulerFit = fitted;

/** Hairline to chin over the oval's length, since the oval stops below the hairline. */
export const HAIRLINE = 1.13;
/** Oval points on the picture's right. Each is measured to its mirror point. */
export const MEASURED_POINTS = { forehead: 4, cheek: 8, jaw: 11, chin: 13 };
