import { beardAdvice, sparseBeardPitfall } from '@/data/styles/beardAdvice';
import { beards } from '@/data/styles/beards';
import { baldAdvice, haircutAdvice, recedingPitfall } from '@/data/styles/haircutAdvice';
import { haircuts } from '@/data/styles/haircuts';
import type { Front, HairOrder } from '@/types/barberCard';
import type { FamilyId } from '@/types/family';
import type { StyleKind } from '@/types/guidance';
import type { HairTrait } from '@/types/hairProfile';
import type { Advice, Haircut, Pitfall, Silhouette } from '@/types/style';
import type { HaircutId, StyleId } from '@/types/styleIds';

import { haircutOn, orderHaircut } from './card/orders';
import { isBeard } from './catalog';
import { isShorter, millimetersOf } from './lengths';

const WIDE_SIDES_MM = 25;
const JAW_LENGTH_SIDES_MM = 100;

/** The outline that a front makes, and the nearest front that does not make it. */
const FRONT_OUTLINES: Partial<Record<Front, { outline: Silhouette; softer: Front }>> = {
  longFringe: { outline: 'heavyFringe', softer: 'lightFringe' },
  bluntFringe: { outline: 'bluntFringe', softer: 'lightFringe' },
  middlePart: { outline: 'centerPart', softer: 'offCenter' },
  slicked: { outline: 'sweptFlat', softer: 'pushedBack' },
};
const FADE_OUTLINES: readonly Silhouette[] = ['tightSides', 'highFade', 'tallOnTight'];

/** The aim and the avoid list that he is shown. */
export function adviseOn(kind: StyleKind, familyId: FamilyId, traits: HairTrait[]): Advice {
  if (kind === 'beard') {
    const { aim, avoid } = beardAdvice[familyId];
    const isSparse = traits.includes('light') || traits.includes('patchy');
    return { aim, avoid: isSparse ? [...avoid, sparseBeardPitfall] : avoid };
  }
  if (traits.includes('bald')) return baldAdvice;
  const { aim, avoid } = haircutAdvice[familyId];
  return { aim, avoid: traits.includes('receding') ? [...avoid, recedingPitfall] : avoid };
}

function outlineOrder({ silhouettes = [], isTall }: Haircut, order: HairOrder): Silhouette[] {
  const { front, sides, fade } = order;
  const looseSides = front === 'slicked' ? 0 : millimetersOf(sides);
  const isTight =
    silhouettes.includes('tightSides') ||
    isShorter(sides, { guard: 1 }) ||
    (fade !== null && fade.height !== 'low');
  const found: (Silhouette | false | undefined)[] = [
    FRONT_OUTLINES[front]?.outline,
    isTight && 'tightSides',
    isTight && isTall && 'tallOnTight',
    fade?.height === 'high' && 'highFade',
    looseSides >= WIDE_SIDES_MM && 'wideSides',
    looseSides >= JAW_LENGTH_SIDES_MM && 'jawBulk',
  ];
  return [...silhouettes, ...found.flatMap((outline) => outline || [])];
}

export const outlinesOf = (id: StyleId, traits: HairTrait[]): readonly Silhouette[] =>
  isBeard(id)
    ? (beards[id].silhouettes ?? [])
    : outlineOrder(haircuts[id], orderHaircut(id, traits));

export const findPitfall = (outlines: readonly Silhouette[], { avoid }: Advice): Pitfall | null =>
  avoid.find(({ silhouette }) => silhouette && outlines.includes(silhouette)) ?? null;

/** The cut with a softer front or a lower fade, if that clears his avoid list and it is still that cut. */
export function steerClear(
  id: HaircutId,
  traits: HairTrait[],
  familyId: FamilyId,
): HairOrder | null {
  const advice = adviseOn('haircut', familyId, traits);
  const order = orderHaircut(id, traits);
  const { front, fade } = order;
  const made = FRONT_OUTLINES[front];
  const fadeOutlines = outlinesOf(id, traits).filter((outline) => FADE_OUTLINES.includes(outline));
  const haircut: HairOrder = {
    ...order,
    front: made && findPitfall([made.outline], advice) ? made.softer : front,
    fade: fade && findPitfall(fadeOutlines, advice) ? { ...fade, height: 'low' } : fade,
  };
  const isClear = !findPitfall(outlineOrder(haircuts[id], haircut), advice);
  return isClear && haircutOn({ haircut, traits }) ? haircut : null;
}
