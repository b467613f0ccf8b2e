import type { BeardGrowth, Effort, Hairline, Texture } from './guidance';

export type Guard = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** By clipper, by scissors, or by a stubble trimmer's own scale. */
export type Length =
  | { guards: readonly [Guard] | readonly [Guard, Guard] }
  | { inches: readonly [number, number] }
  | { millimeters: readonly [number, number] }
  | 'shaved';

export interface Cutting {
  length: Length;
  how: string;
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

export interface Style {
  name: string;
  summary: string;
  /** Why it suits a face with each trait. */
  why: Partial<Record<FaceTrait, string>>;
  silhouettes: readonly Silhouette[];
  effort: Effort;
  /** One sentence for the chair. */
  say: string;
  neckline: string;
  finish: string;
  upkeep: { trim: string; daily: string; product: string };
}

export interface Haircut extends Style {
  textures: readonly Texture[];
  hairlines: readonly Hairline[];
  worksThin: boolean;
  top: Cutting;
  sides: Cutting;
  sideburns: string;
  /** What to add for his own hair. */
  tips: Partial<Record<Texture | 'thin' | 'thick' | 'receding' | 'bald', string>>;
}

export interface Beard extends Style {
  /** The least growth that can wear it. */
  needs: BeardGrowth;
  growIn: string | null;
  cheeks: Cutting;
  chin: Cutting;
  mustache: Cutting;
  tips: Partial<Record<'light' | 'patchy' | 'coily' | 'bald', string>>;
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
