import { families } from '@/data/families';
import { listWords } from '@/data/phrases';
import { FAMILY_CENTERS } from '@/data/scan/calibration';
import { sideOf } from '@/engine/guidance/standing';
import { placeProportions, type ProportionName } from '@/engine/scan/proportions';
import { FAMILY_IDS, type FamilyId } from '@/types/family';
import type { Measurement, Proportions, Scan } from '@/types/scan';

import { nameTrait, PROPORTION_NAMES, readScale, type Scale } from './scales';

const MOST_CITED = 2;

const largestFirst = <Item>(items: readonly Item[], size: (item: Item) => number): Item[] =>
  [...items].sort((a, b) => size(b) - size(a));

/** What most tells a family from its nearest neighbor, as length tells Diamond from Heart. */
function findTelling(familyId: FamilyId): ProportionName | undefined {
  const gap = (other: FamilyId, name: ProportionName): number =>
    Math.abs(FAMILY_CENTERS[familyId][name] - FAMILY_CENTERS[other][name]);
  const [, neighbor = familyId] = largestFirst(
    FAMILY_IDS,
    (other) => -Math.hypot(...PROPORTION_NAMES.map((name) => gap(other, name))),
  );
  return largestFirst(PROPORTION_NAMES, (name) => gap(neighbor, name))[0];
}

/** The telling proportion, then those that pull him toward the family the most. */
function rankProportions(familyId: FamilyId, his: Proportions): ProportionName[] {
  const telling = findTelling(familyId);
  return largestFirst(PROPORTION_NAMES, (name) =>
    name === telling ? Infinity : his[name] * FAMILY_CENTERS[familyId][name],
  );
}

/** Where he is like the family's typical man. Being mid-range is a reason only for Oval. */
const findReasons = (familyId: FamilyId, his: Proportions): ProportionName[] =>
  rankProportions(familyId, his)
    .filter((name) => sideOf(his[name]) === sideOf(FAMILY_CENTERS[familyId][name]))
    .filter((name) => sideOf(his[name]) !== 0 || familyId === 'oval')
    .slice(0, MOST_CITED);

function cite(scales: Scale[]): string {
  if (scales.length > 1 && scales.every(({ side }) => side === 0)) {
    const parts = scales.map(({ name, figure }) => `${name} (${figure})`);
    return `you are mid-range in ${listWords(parts, 'and')}`;
  }
  return listWords(
    scales.map(({ claim, figure }) => `${claim} (${figure})`),
    'and',
  );
}

/** One sentence on why he is in this family, in the words and figures of his own scales. */
export function explainFamily(familyId: FamilyId, measurement: Measurement): string {
  const his = placeProportions(measurement);
  const compare = (names: ProportionName[]): string =>
    `Compared with other men, ${cite(names.map((name) => readScale(name, measurement)))}`;
  const reasons = findReasons(familyId, his);
  return reasons.length > 0
    ? `${compare(reasons)}.`
    : `${compare(rankProportions(familyId, his).slice(0, 1))}, and the family rests on all four proportions together.`;
}

/** What marks a family, for someone who has no figures yet. */
export function describeTypical(familyId: FamilyId): string {
  const typical = FAMILY_CENTERS[familyId];
  const traits = findReasons(familyId, typical)
    .filter((name) => sideOf(typical[name]) !== 0)
    .map((name) => nameTrait(name, sideOf(typical[name])));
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
