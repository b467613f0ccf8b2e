import type { BeardOrder, HairOrder, Sideburns } from './barberCard';
import type { FamilyId } from './family';
import type { Answer, HairTrait, Texture } from './hairProfile';
import type { Measurement, Proportions } from './scan';

/** What advice takes from a scan. */
export interface Face {
  familyId: FamilyId;
  proportions: Proportions;
  /** A family's typical man has none. */
  measurement?: Measurement;
}

/** What his own proportions are like. */
export type FaceTrait =
  | 'long'
  | 'short'
  | 'balanced'
  | 'broadJaw'
  | 'narrowJaw'
  | 'wideForehead'
  | 'narrowForehead'
  | 'broadChin'
  | 'narrowChin';

/** An outline that some family should avoid. */
export type Silhouette =
  | 'heavyFringe'
  | 'bluntFringe'
  | 'wideSides'
  | 'tightSides'
  | 'highFade'
  | 'tallOnTight'
  | 'centerPart'
  | 'sweptFlat'
  | 'boxyTop'
  | 'jawBulk'
  | 'longBeard'
  | 'pointedChin'
  | 'roundedBeard'
  | 'boxyBeard'
  | 'narrowGoatee';

/** In standard deviations: a longer face, and a jaw that is broader against the forehead. */
export type FacePoint = readonly [length: number, breadth: number];

/** The words that reach a card (`cutting`, `shaping`, `tips`) give no order that its data holds. */
export interface Style {
  name: string;
  otherNames: readonly string[];
  summary: string;
  /** The face that it does most for. */
  bestFor: FacePoint;
  /** How often men ask for it: 0 is a statement, and 2 is in every barbershop every day. */
  demand: 0 | 1 | 2;
  /** Why it suits a face with each trait, and what it does for any face. */
  why: { any: string } & Partial<Record<FaceTrait, string>>;
  /** Outlines that it cannot be worn without. Others follow from its order. */
  silhouettes?: readonly Silhouette[];
  effort: Answer<'effort'>;
  goodFor?: readonly HairTrait[];
  sideburns: Sideburns;
  upkeep: { days: readonly [number, number]; daily: string; product: string };
  /** What to tell the barber about his own hair. */
  tips?: Partial<Record<HairTrait, string>>;
}

type HairLengths = Omit<HairOrder, 'styleId'>;
type BeardLengths = Omit<BeardOrder, 'styleId'>;

export interface Haircut extends Style {
  /** The one that it was made for comes first. */
  textures: readonly Texture[];
  notFor?: readonly ('thin' | 'receding' | 'crown')[];
  /** Without it, the cut needs hair on top. */
  bareTop?: 'allowed' | 'needed';
  /** The top stands up. */
  isTall?: true;
  /** Its lengths are of hair pulled straight, not as it sits. */
  isStretched?: true;
  /** The top hangs over the sides, unblended. */
  isDisconnected?: true;
  order: Pick<HairLengths, 'top' | 'front' | 'sides' | 'neckline'> & Partial<HairLengths>;
  /** How the top is cut, as it reads after its length. */
  cutting: string;
  changes?: Partial<Record<HairTrait, Partial<HairLengths>>>;
}

export interface Beard extends Style {
  /** The least growth that can wear it. */
  needs: Answer<'beardGrowth'>;
  growIn: string | null;
  order: Pick<BeardLengths, 'cheeks' | 'chin' | 'mustache'> & Partial<BeardLengths>;
  /** How each place is shaped, as it reads after its length. */
  shaping: Partial<Record<'cheeks' | 'chin' | 'mustache', string>>;
  changes?: Partial<Record<HairTrait, Partial<BeardLengths>>>;
}

export interface Pitfall {
  name: string;
  reason: string;
  /** No style with this outline is recommended beside the warning. */
  silhouette?: Silhouette;
}

export interface Advice {
  aim: string;
  avoid: readonly Pitfall[];
}
