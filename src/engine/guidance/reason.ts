import { families } from '@/data/families';
import { placeProportions, type ProportionName } from '@/engine/scan/proportions';
import type { FamilyId } from '@/types/family';
import type { Measurement } from '@/types/scan';
import type { FaceTrait } from '@/types/style';

import { styleOf, type StyleId } from './catalog';
import { percent, sideOf, type Side } from './standing';

export interface Reason {
  line: string;
  /** The measurement that the line rests on. */
  evidence: string;
}

/** The proportion behind each trait, and the side of the average that it lies on. */
const TRAITS: Record<FaceTrait, { proportion: ProportionName; side: Side }> = {
  long: { proportion: 'length', side: 1 },
  short: { proportion: 'length', side: -1 },
  balanced: { proportion: 'length', side: 0 },
  broadJaw: { proportion: 'jaw', side: 1 },
  narrowJaw: { proportion: 'jaw', side: -1 },
  wideForehead: { proportion: 'forehead', side: 1 },
  narrowForehead: { proportion: 'forehead', side: -1 },
  broadChin: { proportion: 'chin', side: 1 },
  narrowChin: { proportion: 'chin', side: -1 },
};

/** The traits that are cited when he measures so. The first defines the family. */
const FAMILY_TRAITS: Record<FamilyId, readonly [FaceTrait, ...FaceTrait[]]> = {
  oval: ['balanced', 'long', 'short', 'broadJaw'],
  round: ['short', 'broadChin'],
  square: ['broadJaw', 'broadChin', 'short'],
  rectangle: ['long', 'broadJaw'],
  diamond: ['narrowJaw', 'narrowChin', 'long'],
  heart: ['wideForehead', 'narrowChin', 'long'],
  triangle: ['narrowForehead', 'broadJaw', 'long'],
};

const EVIDENCE: Record<ProportionName, (measurement: Measurement) => string> = {
  length: ({ lengthToWidth }) =>
    `Your face measured ${lengthToWidth.toFixed(2)} times as long as it is wide.`,
  jaw: ({ jawToCheek }) => `Your jaw measured ${percent(jawToCheek)} of the width of your cheeks.`,
  forehead: ({ foreheadToJaw }) =>
    `Your forehead measured ${percent(foreheadToJaw)} of the width of your jaw.`,
  chin: ({ chinAngle }) => `The sides of your chin meet at ${Math.round(chinAngle)}°.`,
};

/** "Your broad jaw" becomes "your jaw", for a man in the family who did not measure so. */
const withoutTraitWord = (line: string): string =>
  line.replace(/\b(your) (even|shorter|longer|broad|narrower|wider)\b/gi, '$1');

/** Why a style suits him, from his own proportions. Null for a style outside his family. */
export function explainStyle(
  id: StyleId,
  familyId: FamilyId,
  measurement: Measurement,
): Reason | null {
  const { name, haircutIds, beardIds } = families[familyId];
  const standing = placeProportions(measurement);
  const traits = FAMILY_TRAITS[familyId];
  const { why } = styleOf(id);
  const reasons = traits.flatMap((trait) => {
    const { proportion, side } = TRAITS[trait];
    const line = why[trait];
    const isHis = sideOf(standing[proportion]) === side;
    return line && isHis ? [{ line, evidence: EVIDENCE[proportion](measurement) }] : [];
  });
  const usual = why[traits[0]];
  if (reasons.length === 0 && usual) {
    const evidence = `This is the usual reason in the ${name} family, which goes by all four of your proportions together.`;
    reasons.push({ line: withoutTraitWord(usual), evidence });
  }
  // Neighbors in the list take turns among his traits, so the cards do not all make one point.
  const place = [...haircutIds, ...beardIds].indexOf(id);
  return place < 0 ? null : (reasons[place % reasons.length] ?? null);
}
