import { haircuts } from '@/data/styles/haircuts';
import type { BarberCard, Length } from '@/types/barberCard';
import { TEXTURES } from '@/types/hairProfile';
import { BEARD_IDS, HAIRCUT_IDS, type BeardId, type HaircutId } from '@/types/styleIds';

import { lengthGap, millimetersOf } from '../lengths';
import { BEARD_PLACES, beardOn, haircutOn, orderBeard, orderHaircut } from './orders';

const OTHER_FRONT = 0.5;

const gap = (a: Length, b: Length): number => lengthGap(millimetersOf(a), millimetersOf(b));

const nearest = <Id>(ids: readonly Id[], distance: (id: Id) => number): Id =>
  ids.reduce((best, id) => (distance(id) < distance(best) ? id : best));

function nearestHaircut(card: BarberCard): HaircutId | undefined {
  const { haircut, traits } = card;
  if (!haircut) return undefined;
  if (haircut.styleId && haircutOn(card)) return haircut.styleId;
  const texture = TEXTURES.find((his) => traits.includes(his)) ?? 'straight';
  const wearable = HAIRCUT_IDS.filter((id) => haircuts[id].textures.includes(texture));
  return nearest(wearable, (id) => {
    const { top, sides, front } = orderHaircut(id, traits);
    return (
      2 * gap(top, haircut.top) +
      gap(sides, haircut.sides) +
      (front === haircut.front ? 0 : OTHER_FRONT)
    );
  });
}

function nearestBeard(card: BarberCard): BeardId | undefined {
  const { beard } = card;
  if (!beard) return undefined;
  if (beard.styleId && beardOn(card)) return beard.styleId;
  return nearest(BEARD_IDS, (id) =>
    BEARD_PLACES.reduce((sum, place) => sum + gap(orderBeard(id)[place], beard[place]), 0),
  );
}

/** What to draw for a card: its own styles, or those most like the lengths that he has set. */
export const nearestStyles = (card: BarberCard): { haircutId?: HaircutId; beardId?: BeardId } => ({
  haircutId: nearestHaircut(card),
  beardId: nearestBeard(card),
});
