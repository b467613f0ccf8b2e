import { families } from '@/data/families';
import { FAMILY_CENTERS } from '@/data/scan/calibration';
import { listWords } from '@/engine/guidance/phrases';
import { sideOf } from '@/engine/guidance/standing';
import type { FamilyId } from '@/types/family';
import type { Measurement, Scan } from '@/types/scan';

import { nameTrait, PROPORTION_NAMES, readScales, type Scale } from './scales';

const MOST_CITED = 2;
/** A trait marks a family when it is at least this share of the family's strongest. */
const MARKING_SHARE = 0.6;

const cite = (scales: Scale[]): string =>
  scales
    .slice(0, MOST_CITED)
    .map(({ claim, figure }) => `${claim} (${figure})`)
    .join(' and ');

/** One sentence on why he is in this family: the scales on which he is like its typical man. */
export function explainFamily(familyId: FamilyId, measurement: Measurement): string {
  const typical = FAMILY_CENTERS[familyId];
  const scales = readScales(measurement);
  const shared = scales.filter(({ name, side }) => side === sideOf(typical[name]));
  const pull = ({ name, standing }: Scale): number => standing * typical[name];
  const byPull = (a: Scale, b: Scale): number => pull(b) - pull(a);

  // Oval is the family of the middle, so being mid-range is a reason for it and for no other.
  const reasons = shared.filter(({ side }) => side !== 0 || familyId === 'oval').sort(byPull);
  if (reasons.length > 0) return `Compared with other men, ${cite(reasons)}.`;

  const strongest = scales.sort(byPull).slice(0, 1);
  return `Compared with other men, ${cite(strongest)}, and the family rests on all four proportions together.`;
}

/** What marks a family, for someone who has no figures yet. */
export function describeTypical(familyId: FamilyId): string {
  const typical = FAMILY_CENTERS[familyId];
  const strongest = Math.max(...Object.values(typical).map(Math.abs));
  const traits = PROPORTION_NAMES.filter(
    (name) => sideOf(typical[name]) !== 0 && Math.abs(typical[name]) >= MARKING_SHARE * strongest,
  ).map((name) => nameTrait(name, sideOf(typical[name])));
  return traits.length === 0
    ? 'Typically mid-range among men in length, jaw, forehead and chin.'
    : `Typically ${listWords(traits, 'and')} than most men.`;
}

/** What shaped the answer beside his figures. */
export function listCaveats({
  familyId,
  nearFamilyId,
  keptEarlierFamily,
  hasFullBeard,
}: Scan): string[] {
  const caveats = [];
  if (keptEarlierFamily && familyId && nearFamilyId)
    caveats.push(
      `On its own, this scan reads ${families[nearFamilyId].name}. It is within measuring error of your earlier scan, so you stay ${families[familyId].name}.`,
    );
  if (hasFullBeard) caveats.push('With a full beard, your family is your outline with the beard.');
  return caveats;
}
