import { listWords, toSentences } from '@/data/phrases';
import { beards } from '@/data/styles/beards';
import { FRONT_WORDS, TRAIT_WORDS } from '@/data/styles/cardWords';
import { haircuts } from '@/data/styles/haircuts';
import type { BeardOrder, HairOrder, Length, Units } from '@/types/barberCard';
import type { FamilyId } from '@/types/family';
import type { HairProfile, HairTrait } from '@/types/hairProfile';
import type { Beard, Haircut } from '@/types/style';
import type { StyleId } from '@/types/styleIds';

import { BEARD_PLACES, nameFade, orderBeard, orderHaircut } from './card/orders';
import { spanTop } from './card/sentence';
import { isBeard, isHaircut, kindOf } from './catalog';
import { monthsToGrow, sayMeanwhile } from './growth';
import { isSameLength, sayLength } from './lengths';
import { adviseOn, findPitfall, outlinesOf, steerClear } from './outline';
import { shunsRazor, traitsOf } from './traits';

/** `avoid` is a style that no change takes off his family's avoid list. */
export type Fit = 'suits' | 'change' | 'avoid' | 'notForHair';

export interface Verdict {
  fit: Fit;
  /** Which change, or why not. Null when it suits him. */
  note: string | null;
  /** Set when he could wear it with more hair than he has today. */
  wait: { months: number; meanwhile: string } | null;
}

const RULED_OUT = {
  thin: 'It needs density: thin hair parts and shows the scalp in this cut.',
  receding: 'It needs a full hairline, and would put the corners on show.',
  crown: 'It needs a full crown, and would open up where yours is thinning.',
};

function ruleOutHaircut(
  { textures, notFor, bareTop }: Haircut,
  profile: HairProfile,
): string | null {
  const { texture, hairline } = profile;
  if (hairline === 'bald' && !bareTop) return 'It needs hair on top.';
  if (hairline && hairline !== 'bald' && bareTop === 'needed')
    return 'It is for a top that is already bare.';
  if (texture && !textures.includes(texture))
    return `It needs ${listWords(textures, 'or')} hair: ${texture} hair does not hold this shape.`;
  const trait = notFor?.find((ruled) => traitsOf(profile).includes(ruled));
  return trait ? RULED_OUT[trait] : null;
}

function ruleOutBeard({ needs }: Beard, { beardGrowth }: HairProfile): string | null {
  if (beardGrowth === 'light' && needs !== 'light')
    return 'It needs denser growth: light growth looks wispy at this length.';
  if (beardGrowth === 'patchy' && needs === 'full')
    return 'It needs full cheeks: the gaps would show at this length.';
  return null;
}

/** Why his hair cannot wear a style, or null when it can. */
export const ruleOut = (id: StyleId, profile: HairProfile): string | null =>
  isBeard(id) ? ruleOutBeard(beards[id], profile) : ruleOutHaircut(haircuts[id], profile);

const sparesNape = (usual: HairOrder, his: HairOrder): boolean =>
  usual.fade?.shortest === 'shaved' && his.fade?.shortest !== 'shaved';

function compareHaircuts(usual: HairOrder, his: HairOrder, units: Units): (string | false)[] {
  const isOneLength = isSameLength(his.top, his.sides);
  return [
    !isSameLength(usual.top, his.top) &&
      `${sayLength(spanTop(his), units)} ${isOneLength ? 'all over' : 'on top'}`,
    usual.front !== his.front && FRONT_WORDS[his.front].say,
    !isSameLength(usual.sides, his.sides) &&
      !isOneLength &&
      `${sayLength([his.sides], units)} on the sides`,
    his.fade !== null && usual.fade?.height !== his.fade.height && `with a ${nameFade(his.fade)}`,
    sparesNape(usual, his) && 'with the back and sides stopping short of skin',
  ];
}

const compareBeards = (usual: BeardOrder, his: BeardOrder, units: Units): (string | false)[] => [
  !isSameLength(usual.chin, his.chin) && `kept to ${sayLength([his.chin], units)}`,
];

export function isAllShaved(id: StyleId): boolean {
  const lengths: Length[] = isBeard(id)
    ? BEARD_PLACES.map((place) => beards[id].order[place])
    : [haircuts[id].order.top, haircuts[id].order.sides];
  return lengths.every((length) => length === 'shaved');
}

/** How his card differs from the usual one, and why. It is read from the two orders. */
function describeChange(
  id: StyleId,
  traits: HairTrait[],
  steered: HairOrder | null,
  units: Units,
): string {
  if (isAllShaved(id) && shunsRazor(traits))
    return 'By trimmer, with the grain. A razor invites bumps.';
  const differences = isBeard(id)
    ? compareBeards(orderBeard(id), orderBeard(id, traits), units)
    : compareHaircuts(orderHaircut(id), steered ?? orderHaircut(id, traits), units);
  const { changes } = isBeard(id) ? beards[id] : haircuts[id];
  const isForBumps = isHaircut(id) && sparesNape(orderHaircut(id), orderHaircut(id, traits));
  const cause = isForBumps ? 'bumps' : traits.findLast((trait) => changes?.[trait]);
  return [toSentences(differences.filter(Boolean).join(', ')), cause && TRAIT_WORDS[cause].because]
    .filter(Boolean)
    .join(' ');
}

function findWait(order: HairOrder, profile: HairProfile, units: Units): Verdict['wait'] {
  const months = profile.hairline === 'bald' ? 0 : monthsToGrow(order, profile);
  return months ? { months, meanwhile: sayMeanwhile(order, units) } : null;
}

/** Without a family, it goes by his hair alone. `makeCard` makes the change that it names. */
export function judgeStyle(
  id: StyleId,
  profile: HairProfile,
  familyId: FamilyId | null,
  units: Units,
): Verdict {
  const whyNot = ruleOut(id, profile);
  if (whyNot) return { fit: 'notForHair', note: whyNot, wait: null };

  const traits = traitsOf(profile);
  const wait = isHaircut(id) ? findWait(orderHaircut(id, traits), profile, units) : null;
  const pitfall =
    familyId && findPitfall(outlinesOf(id, traits), adviseOn(kindOf(id), familyId, traits));
  const warning = pitfall && `Avoid ${pitfall.name.toLowerCase()}. ${pitfall.reason}`;
  const steered = pitfall && isHaircut(id) ? steerClear(id, traits, familyId) : null;
  if (pitfall && !steered) return { fit: 'avoid', note: warning, wait };

  const change = describeChange(id, traits, steered, units);
  if (!change) return { fit: 'suits', note: null, wait };
  return { fit: 'change', note: [change, warning].filter(Boolean).join(' '), wait };
}
