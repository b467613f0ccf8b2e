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
import { isHaircut, STYLE_IDS, styleOf } from './catalog';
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

/** What is known of a style before his face is. */
interface Candidate {
  id: StyleId;
  miss: ReturnType<typeof missWishes>;
  hairScore: number;
  avoidedBy: FamilyId[];
}

function scoreForFace(
  { id, avoidedBy }: Candidate,
  [length, breadth]: FacePoint,
  nearness: Nearness,
  weights: RankingWeights,
): number {
  const { bestFor, demand } = styleOf(id);
  const byFamily = nearness.map(({ familyId, share }) => {
    if (avoidedBy.includes(familyId)) return -weights.avoided * share;
    const { haircutIds, beardIds } = families[familyId];
    const classics: readonly StyleId[] = isHaircut(id) ? haircutIds : beardIds;
    return classics.includes(id) ? weights.classic * share : 0;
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

function listCandidates(kind: StyleKind, profile: HairProfile): Candidate[] {
  const traits = traitsOf(profile);
  return STYLE_IDS[kind]
    .filter((id) => !ruleOut(id, profile) && !presumesBald(id, profile))
    .map((id) => {
      const outlines = outlinesOf(id, traits);
      return {
        id,
        miss: missWishes(id, profile),
        hairScore: scoreForHair(id, profile, traits),
        avoidedBy: FAMILY_IDS.filter((one) => findPitfall(outlines, adviseOn(kind, one, traits))),
      };
    });
}

/** His hair is a fact and his wishes are not, so styles that miss a wish come last, and stay. */
function rank(
  candidates: Candidate[],
  { familyId, proportions }: Face,
  weights: RankingWeights,
): Candidate[] {
  const [point, nearness] = [toPoint(proportions), weighFamilies(proportions)];
  return candidates
    .filter(({ avoidedBy }) => !avoidedBy.includes(familyId))
    .map((one) => ({ ...one, score: scoreForFace(one, point, nearness, weights) + one.hairScore }))
    .sort(
      (a, b) => a.miss.length - b.miss.length || a.miss.time - b.miss.time || b.score - a.score,
    );
}

/** Every style that his hair can wear and his avoid list allows, best first. */
export const rankStyles = (kind: StyleKind, face: Face, profile: HairProfile): StyleId[] =>
  rank(listCandidates(kind, profile), face, RANKING_WEIGHTS).map(({ id }) => id);

/** For many faces with the same hair, which is most of the work and is judged once. */
export function recommenderFor(
  kind: StyleKind,
  profile: HairProfile,
  weights = RANKING_WEIGHTS,
): (face: Face) => Recommendation {
  const candidates = listCandidates(kind, profile);
  return (face) => ({
    ...adviseOn(kind, face.familyId, traitsOf(profile)),
    styleIds: rank(candidates, face, weights)
      .slice(0, MOST)
      .filter(({ miss }, place) => place < FEWEST || (miss.length === 0 && miss.time === 0))
      .map(({ id }) => id),
  });
}

export const recommendStyles = (
  kind: StyleKind,
  face: Face,
  profile: HairProfile,
): Recommendation => recommenderFor(kind, profile)(face);
