import {
  FADE_HEIGHTS,
  FRONTS,
  NECKLINES,
  type BarberCard,
  type Fade,
  type Front,
  type HairOrder,
  type Neckline,
  type Sideburns,
} from '@/types/barberCard';

import { GUARD_LENGTHS, isSameLength, isShorter, millimetersOf } from '../lengths';

/** The first is what a card falls back on. */
type Choices<Choice> = readonly [Choice, ...Choice[]];

/** The millimeters on top that each way of wearing the front takes. */
const FRONT_NEEDS: Record<Front, number> = {
  natural: 0,
  linedUp: 1,
  bluntFringe: 12,
  lightFringe: 12,
  lifted: 12,
  aside: 25,
  sidePart: 30,
  longFringe: 60,
  offCenter: 60,
  middlePart: 60,
  pushedBack: 60,
  slicked: 60,
};

export const frontChoices = ({ top }: HairOrder): Front[] =>
  FRONTS.filter((front) => FRONT_NEEDS[front] <= millimetersOf(top));

/** A burst or a temple taper stays around the ears. */
export const reachesNape = (fade: Fade | null): fade is Fade =>
  fade !== null && fade.kind !== 'burst' && fade.kind !== 'temple';

export const fadesOutNape = (fade: Fade | null): boolean =>
  reachesNape(fade) && isShorter(fade.shortest, { guard: 1 });

export const heightChoices = ({ kind }: Fade): Choices<Fade['height']> =>
  kind === 'temple' ? ['low'] : FADE_HEIGHTS;

export function necklineChoices({ sides, back, fade }: HairOrder): Choices<Neckline> {
  if ((back ?? sides) === 'shaved') return ['natural'];
  return fade?.kind === 'taper' || fadesOutNape(fade) ? ['tapered'] : NECKLINES;
}

export function sideburnChoices({
  haircut,
  beard,
}: Pick<BarberCard, 'haircut' | 'beard'>): Choices<Sideburns> {
  const isBareAtEar = haircut && isShorter(haircut.fade?.shortest ?? haircut.sides, { guard: 1 });
  if (beard && beard.cheeks !== 'shaved')
    return isBareAtEar ? ['fadedIntoBeard'] : ['intoBeard', 'fadedIntoBeard'];
  if (haircut?.sides === 'shaved') return ['none'];
  if (isBareAtEar && haircut.fade) return ['fadedOut'];
  return ['midEar', 'short', 'long', 'natural', 'fadedOut', 'none'];
}

const among = <Choice>(choices: Choices<Choice>, wanted: Choice): Choice =>
  choices.includes(wanted) ? wanted : choices[0];

/** A fade runs down from the sides, so it ends shorter than they are. */
function settleFade({ fade, sides }: HairOrder): Fade | null {
  if (!fade || sides === 'shaved') return null;
  const shortest = isShorter(fade.shortest, sides)
    ? fade.shortest
    : (GUARD_LENGTHS.findLast((length) => isShorter(length, sides)) ?? 'shaved');
  return { kind: fade.kind, height: among(heightChoices(fade), fade.height), shortest };
}

export function settleHaircut(order: HairOrder): HairOrder {
  const { top, crown, front, sides, back } = order;
  const lengths = {
    ...order,
    crown: crown && crown !== 'shaved' && isShorter(crown, top) ? crown : null,
    back: back && !reachesNape(order.fade) && !isSameLength(back, sides) ? back : null,
    fade: settleFade(order),
  };
  return {
    ...lengths,
    front: frontChoices(order).includes(front) ? front : 'natural',
    neckline: among(necklineChoices(lengths), order.neckline),
  };
}

/** The nearest card that can be cut. Lengths win, and the edges that they rule out give way. */
export function settleCard(card: BarberCard): BarberCard {
  const haircut = card.haircut && settleHaircut(card.haircut);
  return {
    ...card,
    haircut,
    sideburns: among(sideburnChoices({ ...card, haircut }), card.sideburns),
  };
}
