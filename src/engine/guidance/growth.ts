import { counting } from '@/data/phrases';
import { haircuts } from '@/data/styles/haircuts';
import { TOP_TODAY } from '@/data/styles/hairQuestions';
import type { HairOrder, Units } from '@/types/barberCard';
import type { HairProfile, Texture } from '@/types/hairProfile';

import { millimetersOf, sayLength } from './lengths';

export const MM_PER_MONTH = 12.5;
/** A barber can make a cut from this share of its length. */
const ENOUGH = 0.8;
/** Sides up to this long are kept short while the top grows. */
const SHORT_SIDES_MM = 26;
/** How much of its true length hair shows as it sits. */
const SHOWN: Record<Texture, number> = { straight: 1, wavy: 0.9, curly: 0.65, coily: 0.5 };

/** The most hair that an order takes, on top or at the back, in millimeters as his hair would sit. */
export function lengthAsItSits(
  { top, back, styleId }: HairOrder,
  { texture }: HairProfile,
): number {
  const isStretched = styleId && haircuts[styleId].isStretched;
  const longest = Math.max(millimetersOf(top), millimetersOf(back ?? top));
  return longest * (isStretched ? SHOWN[texture ?? 'straight'] : 1);
}

/** It is 0 when he has the hair today, and null until he says how long his hair is. */
export function monthsToGrow(order: HairOrder, profile: HairProfile): number | null {
  if (!profile.length) return null;
  const [has, needs] = [TOP_TODAY[profile.length], lengthAsItSits(order, profile)];
  if (has >= ENOUGH * needs) return 0;
  return Math.round((needs - has) / SHOWN[profile.texture ?? 'straight'] / MM_PER_MONTH);
}

export const describeWait = (months: number): string => `About ${counting(months, 'month')} away`;

/** What to ask for at each visit until the top is long enough. */
export function sayMeanwhile({ sides, back }: HairOrder, units: Units): string {
  if (millimetersOf(sides) > SHORT_SIDES_MM)
    return 'I’m growing it out. Leave the length, and only tidy around the ears and the neck.';
  const grown = back ? 'top and back' : 'top';
  return `I’m growing out the ${grown}, so take nothing off there. Keep ${sayLength([sides], units)} on the sides, and tidy the neck.`;
}
