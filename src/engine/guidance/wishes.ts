import { beards } from '@/data/styles/beards';
import { TOP_TODAY } from '@/data/styles/hairQuestions';
import type { Answer, HairProfile } from '@/types/hairProfile';
import type { BeardId, HaircutId, StyleId } from '@/types/styleIds';

import { clamp } from '../clamp';
import { BEARD_PLACES, orderHaircut } from './card/orders';
import { isHaircut, styleOf } from './catalog';
import { lengthAsItSits } from './growth';
import { lengthGap, millimetersOf, STUBBLE_MM } from './lengths';
import { traitsOf } from './traits';
import { MINUTES_A_DAY } from './upkeep';

type Range = readonly [number, number];

/** The top that each goal asks for, as a share of today's. */
const GOAL_SHARES: Record<Answer<'goal'>, Range> = {
  shorter: [0.25, 0.8],
  keep: [0.65, 1.25],
  grow: [1.5, 4],
};

/** The longest part of the beard that each wish asks for, in millimeters. */
const BEARD_WISHES: Record<Answer<'beardWish'>, Range> = {
  none: [0, 0],
  stubble: [1, STUBBLE_MM],
  beard: [STUBBLE_MM + 1, Infinity],
};

/** Growing from nothing starts as growing from a buzz cut does. */
const LEAST_TO_GROW_MM = TOP_TODAY.buzzed;

const outside = (mm: number, [least, most]: Range): number => lengthGap(mm, clamp(mm, least, most));

function missGoal(id: HaircutId, profile: HairProfile): number {
  const { goal, length, hairline } = profile;
  if (!goal || hairline === 'bald' || (!length && goal === 'keep')) return 0;
  const today = Math.max(TOP_TODAY[length ?? 'short'], goal === 'grow' ? LEAST_TO_GROW_MM : 0);
  const [least, most] = GOAL_SHARES[goal];
  const needed = lengthAsItSits(orderHaircut(id, traitsOf(profile)), profile);
  return outside(Math.round(needed), [least * today, most * today]);
}

function missBeardWish(id: BeardId, { beardWish }: HairProfile): number {
  const lengths = BEARD_PLACES.map((place) => millimetersOf(beards[id].order[place]));
  return beardWish ? outside(Math.max(...lengths), BEARD_WISHES[beardWish]) : 0;
}

/** How far a style is from the length that he asked for, and then from the time. Each is 0 if met. */
export function missWishes(id: StyleId, profile: HairProfile): { length: number; time: number } {
  const extraMinutes = MINUTES_A_DAY[styleOf(id).effort] - MINUTES_A_DAY[profile.effort ?? 'high'];
  return {
    length: isHaircut(id) ? missGoal(id, profile) : missBeardWish(id, profile),
    time: Math.max(0, extraMinutes),
  };
}
