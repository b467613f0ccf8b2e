import { beards } from '@/data/styles/beards';
import { FADE_NAMES, FRONT_WORDS } from '@/data/styles/cardWords';
import { haircuts } from '@/data/styles/haircuts';
import type { BarberCard, BeardOrder, Fade, HairOrder, Length } from '@/types/barberCard';
import type { HairTrait } from '@/types/hairProfile';
import type { Beard, Haircut } from '@/types/style';
import type { BeardId, HaircutId } from '@/types/styleIds';

import { millimetersOf } from '../lengths';
import { reachesNape, settleHaircut } from './settle';

export const BEARD_PLACES = ['cheeks', 'chin', 'mustache'] as const;

/** A length may be this many times a style's own, or that share of it, and still be that style. */
const LEEWAY = 2.1;

/** The fade stops short of skin, unless skin is in the cut's name. */
function spareNape(style: Haircut, order: HairOrder): HairOrder {
  if (!reachesNape(order.fade) || order.fade.shortest !== 'shaved') return order;
  const fade: Fade = { ...order.fade, shortest: { guard: 0 } };
  return hasFadeOf(style, fade) ? { ...order, fade } : order;
}

export function orderHaircut(styleId: HaircutId, traits: readonly HairTrait[] = []): HairOrder {
  const { order, changes } = haircuts[styleId];
  const usual: HairOrder = { styleId, crown: null, back: null, fade: null, ...order };
  const topOf = ({ top = order.top }: Partial<HairOrder>): number => millimetersOf(top);
  // Where two traits both change the top, the shorter wins.
  const his = traits
    .flatMap((trait) => changes?.[trait] ?? [])
    .sort((a, b) => topOf(b) - topOf(a))
    .reduce<HairOrder>((before, change) => ({ ...before, ...change }), usual);
  return settleHaircut(traits.includes('bumps') ? spareNape(haircuts[styleId], his) : his);
}

export function orderBeard(styleId: BeardId, traits: readonly HairTrait[] = []): BeardOrder {
  const { order, changes } = beards[styleId];
  const usual: BeardOrder = { styleId, cheekLine: 'natural', neckline: 'defined', ...order };
  return traits.reduce((his, trait) => ({ ...his, ...changes?.[trait] }), usual);
}

/** Such as "mid skin fade". */
export const nameFade = ({ kind, height, shortest }: Fade): string =>
  [
    kind !== 'temple' && height,
    kind === 'fade' && shortest === 'shaved' && 'skin',
    FADE_NAMES[kind],
  ]
    .filter(Boolean)
    .join(' ');

function isNear(a: Length, b: Length): boolean {
  const both = [a, b].map(millimetersOf);
  return Math.max(...both) <= LEEWAY * Math.min(...both);
}

/** A name such as "Mid skin fade" is an order in itself. */
function hasFadeOf({ name, isDisconnected }: Haircut, fade: Fade | null): boolean {
  const promised = name.toLowerCase().match(/\b(low|mid|high|skin|burst|fade|taper)/g) ?? [];
  if (!fade) return promised.length === 0;
  return !isDisconnected && promised.every((word) => nameFade(fade).includes(word));
}

/** The style that an order still is. Once changed past that, its name and words no longer apply. */
export function haircutOn({
  haircut,
  traits,
}: Pick<BarberCard, 'haircut' | 'traits'>): Haircut | null {
  if (!haircut?.styleId) return null;
  const { styleId, top, sides, back, front, fade } = haircut;
  const isLike = (usual: HairOrder): boolean =>
    isNear(top, usual.top) &&
    isNear(sides, usual.sides) &&
    isNear(back ?? sides, usual.back ?? usual.sides) &&
    FRONT_WORDS[front].group === FRONT_WORDS[usual.front].group;
  const isStyle = isLike(orderHaircut(styleId, traits)) || isLike(orderHaircut(styleId));
  return isStyle && hasFadeOf(haircuts[styleId], fade) ? haircuts[styleId] : null;
}

export function beardOn({ beard }: Pick<BarberCard, 'beard'>): Beard | null {
  if (!beard?.styleId) return null;
  const style = beards[beard.styleId];
  return BEARD_PLACES.every((place) => isNear(beard[place], style.order[place])) ? style : null;
}
