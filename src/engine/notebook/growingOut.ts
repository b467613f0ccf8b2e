import type { HairOrder } from '@/types/barberCard';
import type { HairProfile } from '@/types/hairProfile';
import type { GrowthStart } from '@/types/notebook';
import type { DateKey } from '@/types/routine';

import { monthsToGrow } from '../guidance/growth';
import { daysBetween } from '../routine/calendar';

const MONTH = 30;

export interface Growth {
  /** From 0 to 1. */
  share: number;
  /** 0 for the month after it should be long enough. */
  monthsLeft: number;
}

/** Null unless he is growing this cut out. A newer answer about his length outranks the calendar. */
export function growthToward(
  cut: HairOrder | null | undefined,
  start: GrowthStart | null,
  profile: HairProfile,
  today: DateKey,
): Growth | null {
  const byAnswer = cut && monthsToGrow(cut, profile);
  if (!byAnswer || !start) return null;
  const atStart = monthsToGrow(cut, { ...profile, length: start.length }) ?? byAnswer;
  if (byAnswer > atStart) return { share: 0, monthsLeft: byAnswer };
  const left = Math.min(byAnswer, atStart - daysBetween(start.date, today) / MONTH);
  if (left <= -1) return null;
  return { share: Math.min(1, 1 - left / atStart), monthsLeft: Math.max(0, Math.ceil(left)) };
}
