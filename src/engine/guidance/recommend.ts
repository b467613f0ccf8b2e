import { families } from '@/data/families';
import { haircuts } from '@/data/styles/haircuts';
import { RANKING_WEIGHTS, type RankingWeights } from '@/data/styles/ranking';
import { FAMILY_IDS, type FamilyId } from '@/types/family';
import type { StyleKind } from '@/types/guidance';
import type { HairProfile, HairTrait, Texture } from '@/types/hairProfile';
import type { Proportions } from '@/types/scan';
import type { Advice, Face, FacePoint } from '@/types/style';
import type { HaircutId, StyleId } from '@/types/styleIds';

import { orderHaircut } from './card/orders';
import { isHaircut, kindOf, STYLE_IDS, styleOf } from './catalog';
import { typicalFace } from './face';
import { monthsToGrow } from './growth';
import { adviseOn, findPitfall, outlinesOf } from './outline';
import { traitsOf } from './traits';
import { ruleOut } from './verdict';
import { missWishes } from './wishes';

interface Recommendation extends Advice {
  /** Three to five, best first. */
  styleIds: StyleId[];
}

const FEWEST = 3;
const MOST = 5;

/** A beard redraws the jaw itself, so his face counts for more than fashion does. */
const BEARD_DEMAND = 0.35;
const GOOD_FOR_TRAIT = 0.8;
const MADE_FOR_TEXTURE = 1.8;
const PER_MONTH_AWAY = 0.4;
/** Until he gives his texture, a cut scores by the chance that he can wear it. */
const TEXTURE_ODDS: Record<Texture, number> = { straight: 1, wavy: 0.8, curly: 0.2, coily: 0.2 };

type Nearness = { familyId: FamilyId; share: number }[];

/** Jaw, forehead and chin move together, and their blend is steadier than any one of them. */
const toPoint = ({ length, jaw, forehead, chin }: Proportions): FacePoint => [
  length,
  0.45 * jaw - 0.5 * forehead + 0.15 * chin,
];

/** Shares that add up to 1 and change smoothly, where the family itself jumps at a border. */
function weighFamilies({ length, jaw, forehead, chin }: Proportions): Nearness {
  const pulls = FAMILY_IDS.map((familyId) => {
    const to = typicalFace(familyId).proportions;
    const gap = Math.hypot(
      length - to.length,
      jaw - to.jaw,
      forehead - to.forehead,
      chin - to.chin,
    );
    return { familyId, pull: 1 / (1 + gap ** 2) ** 3 };
  });
  const total = pulls.reduce((sum, { pull }) => sum + pull, 0);
  return pulls.map(({ familyId, pull }) => ({ familyId, share: pull / total }));
}

function scoreForFace(
  id: StyleId,
  [length, breadth]: FacePoint,
  nearness: Nearness,
  traits: HairTrait[],
  weights: RankingWeights,
): number {
  const { bestFor, demand } = styleOf(id);
  const outlines = outlinesOf(id, traits);
  const byFamily = nearness.map(({ familyId, share }) => {
    const { haircutIds, beardIds } = families[familyId];
    if (findPitfall(outlines, adviseOn(kindOf(id), familyId, traits)))
      return -weights.avoided * share;
    return [...haircutIds, ...beardIds].includes(id) ? weights.classic * share : 0;
  });
  return (
    byFamily.reduce(
      (sum, part) => sum + part,
      (isHaircut(id) ? weights.demand : BEARD_DEMAND) * demand,
    ) -
    weights.length * (length - bestFor[0]) ** 2 -
    weights.breadth * (breadth - bestFor[1]) ** 2
  );
}

function scoreTexture(id: HaircutId, { texture }: HairProfile): number {
  const { textures } = haircuts[id];
  if (!texture) return textures.reduce((odds, worn) => odds + TEXTURE_ODDS[worn], 0);
  return texture === textures[0] && texture !== 'straight' ? MADE_FOR_TEXTURE : 0;
}

function scoreForHair(id: StyleId, profile: HairProfile, traits: HairTrait[]): number {
  const served = traits.filter((trait) => styleOf(id).goodFor?.includes(trait));
  if (!isHaircut(id)) return GOOD_FOR_TRAIT * served.length;
  const isWaiting = profile.goal === 'grow' || profile.hairline === 'bald';
  const months = isWaiting ? 0 : (monthsToGrow(orderHaircut(id, traits), profile) ?? 0);
  return GOOD_FOR_TRAIT * served.length + scoreTexture(id, profile) - PER_MONTH_AWAY * months;
}

/** Nobody is offered a cut for a bare top before he says that he has one. */
const presumesBald = (id: StyleId, { hairline }: HairProfile): boolean =>
  isHaircut(id) && haircuts[id].bareTop === 'needed' && hairline !== 'bald';

/**
 * Every style that his hair can wear and his avoid list allows, best first. His hair is a fact and
 * his wishes are not, so styles that miss a wish come last instead of being dropped.
 */
export function rankStyles(
  kind: StyleKind,
  { familyId, proportions }: Face,
  profile: HairProfile,
  weights = RANKING_WEIGHTS,
): StyleId[] {
  const traits = traitsOf(profile);
  const advice = adviseOn(kind, familyId, traits);
  const [point, nearness] = [toPoint(proportions), weighFamilies(proportions)];
  return STYLE_IDS[kind]
    .filter((id) => !ruleOut(id, profile) && !presumesBald(id, profile))
    .filter((id) => !findPitfall(outlinesOf(id, traits), advice))
    .map((id) => ({
      id,
      miss: missWishes(id, profile),
      score: scoreForFace(id, point, nearness, traits, weights) + scoreForHair(id, profile, traits),
    }))
    .sort((a, b) => a.miss.length - b.miss.length || a.miss.time - b.miss.time || b.score - a.score)
    .map(({ id }) => id);
}

export function recommendStyles(
  kind: StyleKind,
  face: Face,
  profile: HairProfile,
  weights = RANKING_WEIGHTS,
): Recommendation {
  const meetsWishes = (id: StyleId): boolean =>
    Object.values(missWishes(id, profile)).every((miss) => miss === 0);
  const styleIds = rankStyles(kind, face, profile, weights)
    .slice(0, MOST)
    .filter((id, place) => place < FEWEST || meetsWishes(id));
  return { ...adviseOn(kind, face.familyId, traitsOf(profile)), styleIds };
}
