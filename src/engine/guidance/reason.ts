import { families } from '@/data/families';
import type { Proportions } from '@/types/scan';
import type { Face, FaceTrait } from '@/types/style';
import type { StyleId } from '@/types/styleIds';

import { styleOf } from './catalog';
import { sideOf, type Side } from './standing';

export interface Reason {
  line: string;
  /** What in his scan the line rests on. */
  evidence: string;
}

interface Reading {
  trait: FaceTrait;
  proportion: keyof Proportions;
  side: Side;
  found: string;
}

// prettier-ignore
const READINGS: readonly Reading[] = [
  { trait: 'long',           proportion: 'length',   side:  1, found: 'face measured longer than most men’s, for its width' },
  { trait: 'short',          proportion: 'length',   side: -1, found: 'face measured shorter than most men’s, for its width' },
  { trait: 'balanced',       proportion: 'length',   side:  0, found: 'face measured mid-range in length, for its width' },
  { trait: 'broadJaw',       proportion: 'jaw',      side:  1, found: 'jaw measured wider than most men’s, against the cheeks' },
  { trait: 'narrowJaw',      proportion: 'jaw',      side: -1, found: 'jaw measured narrower than most men’s, against the cheeks' },
  { trait: 'wideForehead',   proportion: 'forehead', side:  1, found: 'forehead measured wider than most men’s, against the jaw' },
  { trait: 'narrowForehead', proportion: 'forehead', side: -1, found: 'forehead measured narrower than most men’s, against the jaw' },
  { trait: 'broadChin',      proportion: 'chin',     side:  1, found: 'chin measured broader than most men’s' },
  { trait: 'narrowChin',     proportion: 'chin',     side: -1, found: 'chin measured narrower than most men’s' },
];

/** Why a style suits him: by the most marked of his proportions that it serves. */
export function explainStyle(id: StyleId, { familyId, proportions }: Face): Reason {
  const { why } = styleOf(id);
  const strength = ({ proportion }: Reading): number => Math.abs(proportions[proportion]);
  const [reason] = READINGS.filter(
    ({ proportion, side }) => sideOf(proportions[proportion]) === side,
  )
    .sort((a, b) => strength(b) - strength(a))
    .flatMap(({ trait, found }) => {
      const line = why[trait];
      return line ? { line, evidence: `Your ${found}.` } : [];
    });
  const evidence = `As your card has it, it is clear of the ${families[familyId].name} family’s avoid list.`;
  return reason ?? { line: why.any, evidence };
}
