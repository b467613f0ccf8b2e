import { beards } from '@/data/styles/beards';
import { haircuts } from '@/data/styles/haircuts';
import type { BarberCard, BeardOrder, HairOrder } from '@/types/barberCard';
import type { FamilyId } from '@/types/family';
import type { HairProfile } from '@/types/hairProfile';
import type { StyleId } from '@/types/styleIds';

import { isHaircut } from '../catalog';
import { steerClear } from '../outline';
import { traitsOf } from '../traits';
import { orderBeard, orderHaircut } from './orders';
import { settleCard } from './settle';

/** Where a card of no style starts. */
export const PLAIN_HAIRCUT: HairOrder = {
  styleId: null,
  top: { mm: 50 },
  crown: null,
  front: 'natural',
  sides: { guard: 3 },
  back: null,
  fade: null,
  neckline: 'tapered',
};

export const PLAIN_BEARD: BeardOrder = {
  styleId: null,
  cheeks: { guard: 3 },
  chin: { guard: 3 },
  mustache: { guard: 3 },
  cheekLine: 'natural',
  neckline: 'defined',
};

/** The sideburns go with a beard that reaches them, and otherwise with the cut. */
function chooseSideburns({ haircut, beard, sideburns }: BarberCard): BarberCard['sideburns'] {
  const ofCut = haircut?.styleId && haircuts[haircut.styleId].sideburns;
  const ofBeard = beard?.styleId && beards[beard.styleId].sideburns;
  return (beard?.cheeks === 'shaved' ? (ofCut ?? ofBeard) : (ofBeard ?? ofCut)) ?? sideburns;
}

/** The card with its cut or its beard replaced by this style, fitted to his hair and his face. */
export function withStyle(
  card: BarberCard,
  id: StyleId,
  profile: HairProfile,
  familyId: FamilyId | null,
): BarberCard {
  const traits = traitsOf(profile);
  const order = isHaircut(id)
    ? { haircut: (familyId && steerClear(id, traits, familyId)) ?? orderHaircut(id, traits) }
    : { beard: orderBeard(id, traits) };
  const changed = { ...card, ...order, traits };
  return settleCard({ ...changed, sideburns: chooseSideburns(changed) });
}

/** From a cut, a beard, both or neither. */
export const makeCard = (
  styleIds: readonly StyleId[],
  profile: HairProfile,
  familyId: FamilyId | null,
): BarberCard =>
  styleIds.reduce<BarberCard>((card, id) => withStyle(card, id, profile, familyId), {
    haircut: null,
    beard: null,
    sideburns: 'midEar',
    traits: traitsOf(profile),
  });
