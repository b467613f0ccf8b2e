import type { DateKey } from '@/types/routine';
import type { WidgetCard, WidgetSnapshot } from '@/types/widget';

import type { Tier } from '../access/access';
import { momentOf, shiftDate } from '../routine/calendar';
import { BLANK_CARD, FREE_CARD, LAPSED_CARD, routineCard, type RoutineFacts } from './cards';

export function lockedSnapshot(tier: Tier): WidgetSnapshot {
  return { entries: [{ startsAt: 0, card: tier === 'lapsed' ? LAPSED_CARD : FREE_CARD }] };
}

/** Today, then a fresh day from midnight on, then the lapsed card if his plan is known to end. */
export function routineSnapshot(
  routine: RoutineFacts & { today: DateKey },
  planEndsAt: string | null,
): WidgetSnapshot {
  const midnight = momentOf(shiftDate(routine.today, 1)).getTime();
  const days = [
    { startsAt: 0, card: routineCard(routine) },
    { startsAt: midnight, card: routineCard({ ...routine, doneIds: [] }) },
  ];
  if (!planEndsAt) return { entries: days };
  const lapse = { startsAt: Date.parse(planEndsAt), card: LAPSED_CARD };
  return { entries: [...days.filter(({ startsAt }) => startsAt < lapse.startsAt), lapse] };
}

export function cardAt(snapshot: WidgetSnapshot | null, now: Date): WidgetCard {
  const started = snapshot?.entries.filter(({ startsAt }) => startsAt <= now.getTime());
  return started?.at(-1)?.card ?? BLANK_CARD;
}

export function nextChangeAfter(snapshot: WidgetSnapshot | null, now: Date): number | null {
  return snapshot?.entries.find(({ startsAt }) => startsAt > now.getTime())?.startsAt ?? null;
}
