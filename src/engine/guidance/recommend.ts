import { families } from '@/data/families';
import { beardAdvice, sparseBeardPitfall } from '@/data/styles/beardAdvice';
import { beards } from '@/data/styles/beards';
import { baldAdvice, haircutAdvice, recedingPitfall } from '@/data/styles/haircutAdvice';
import { haircuts } from '@/data/styles/haircuts';
import type { FamilyId } from '@/types/family';
import type { BeardGrowth, Effort, HairProfile, StyleKind } from '@/types/guidance';
import type { Advice, Haircut, Style } from '@/types/style';
import type { BeardId, HaircutId } from '@/types/styleIds';

export interface Recommendation<Id> extends Advice {
  /** Three to five, best first. */
  styleIds: Id[];
}

const FEWEST = 3;
const MOST = 5;
const EFFORT_RANK: Record<Effort, number> = { low: 0, medium: 1, high: 2 };
const GROWTH_RANK: Record<BeardGrowth, number> = { light: 0, patchy: 1, full: 2 };

/** His hair is a fact and his time a preference, so only the time gives way to fill a short list. */
function shortlist<Id extends string>(
  wearable: readonly Id[],
  catalog: Record<Id, Style>,
  advice: Advice,
  effort: Effort | null,
): Recommendation<Id> {
  const isAvoided = (id: Id): boolean =>
    advice.avoid.some(
      ({ silhouette }) => silhouette && catalog[id].silhouettes.includes(silhouette),
    );
  const extraEffort = (id: Id): number =>
    Math.max(0, EFFORT_RANK[catalog[id].effort] - EFFORT_RANK[effort ?? 'high']);
  const ranked = wearable
    .filter((id) => !isAvoided(id))
    .sort((a, b) => extraEffort(a) - extraEffort(b));
  const withinEffort = ranked.filter((id) => extraEffort(id) === 0).length;
  return { ...advice, styleIds: ranked.slice(0, Math.min(MOST, Math.max(FEWEST, withinEffort))) };
}

function canWear(cut: Haircut, { texture, density, hairline }: HairProfile): boolean {
  return (
    (!texture || cut.textures.includes(texture)) &&
    (density !== 'thin' || cut.worksThin) &&
    cut.hairlines.includes(hairline ?? 'full')
  );
}

function adviseOnHair(familyId: FamilyId, { hairline }: HairProfile): Advice {
  if (hairline === 'bald') return baldAdvice;
  const { aim, avoid } = haircutAdvice[familyId];
  return { aim, avoid: hairline === 'receding' ? [...avoid, recedingPitfall] : avoid };
}

export function recommendHaircuts(
  familyId: FamilyId,
  profile: HairProfile,
): Recommendation<HaircutId> {
  // Cuts made for curls and coils come before those that merely allow them.
  const isGeneral = (id: HaircutId): number =>
    Number(!profile.texture || haircuts[id].textures.includes('straight'));
  const wearable = families[familyId].haircutIds
    .filter((id) => canWear(haircuts[id], profile))
    .sort((a, b) => isGeneral(a) - isGeneral(b));
  return shortlist(wearable, haircuts, adviseOnHair(familyId, profile), profile.effort);
}

export function recommendBeards(familyId: FamilyId, profile: HairProfile): Recommendation<BeardId> {
  const growth = profile.beardGrowth ?? 'full';
  const wearable = families[familyId].beardIds.filter(
    (id) => GROWTH_RANK[beards[id].needs] <= GROWTH_RANK[growth],
  );
  const { aim, avoid } = beardAdvice[familyId];
  const advice = { aim, avoid: growth === 'full' ? avoid : [...avoid, sparseBeardPitfall] };
  return shortlist(wearable, beards, advice, profile.effort);
}

export function recommendStyles(
  kind: StyleKind,
  familyId: FamilyId,
  profile: HairProfile,
): Recommendation<HaircutId | BeardId> {
  return (kind === 'haircut' ? recommendHaircuts : recommendBeards)(familyId, profile);
}
