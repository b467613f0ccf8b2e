import { families } from '@/data/families';
import { readScale } from '@/engine/result/scales';
import type { Measurement, Proportions } from '@/types/scan';
import type { Face, FaceTrait } from '@/types/style';
import type { StyleId } from '@/types/styleIds';

import { styleOf } from './catalog';
import { sideOf, type Side } from './standing';

interface Reason {
  line: string;
  /** What in his scan the line rests on. */
  evidence: string;
}

interface Reading {
  trait: FaceTrait;
  proportion: keyof Proportions;
  side: Side;
}

const READINGS: readonly Reading[] = [
  { trait: 'long', proportion: 'length', side: 1 },
  { trait: 'short', proportion: 'length', side: -1 },
  { trait: 'balanced', proportion: 'length', side: 0 },
  { trait: 'broadJaw', proportion: 'jaw', side: 1 },
  { trait: 'narrowJaw', proportion: 'jaw', side: -1 },
  { trait: 'wideForehead', proportion: 'forehead', side: 1 },
  { trait: 'narrowForehead', proportion: 'forehead', side: -1 },
  { trait: 'broadChin', proportion: 'chin', side: 1 },
  { trait: 'narrowChin', proportion: 'chin', side: -1 },
];

function citeScale(proportion: keyof Proportions, measurement: Measurement): string {
  const { title, figure, average } = readScale(proportion, measurement);
  return `${title}: ${figure}. The average is ${average}.`;
}

/** Why a style suits him: by the most marked of his proportions that it serves. */
export function explainStyle(id: StyleId, { familyId, proportions, measurement }: Face): Reason {
  const { why } = styleOf(id);
  const strength = ({ proportion }: Reading): number => Math.abs(proportions[proportion]);
  const isEven = sideOf(proportions.jaw) === 0 && sideOf(proportions.forehead) === 0;
  const [served] = READINGS.filter(
    ({ trait, proportion, side }) =>
      why[trait] && sideOf(proportions[proportion]) === side && (side !== 0 || isEven),
  ).sort((a, b) => strength(b) - strength(a));
  return {
    line: (served && why[served.trait]) ?? why.any,
    evidence:
      served && measurement
        ? citeScale(served.proportion, measurement)
        : `Cut this way, it has nothing that the ${families[familyId].name} family should avoid.`,
  };
}
