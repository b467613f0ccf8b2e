import type { WidgetCard, WidgetEntry, WidgetSnapshot } from '@/types/widget';

import type { Tier } from '../access/access';
import { agendaOn } from '../routine/agenda';
import { datesOf, shiftDate } from '../routine/calendar';
import { DAY_START, EVENING_START, instantOf } from '../routine/localTime';
import {
  BLANK_CARD,
  FREE_CARD,
  INVITATION_CARD,
  LAPSED_CARD,
  routineCard,
  type CardSource,
} from './cards';

const DAYS_AHEAD = 7;

type SnapshotSource = CardSource & { timeZone: string };

export function lockedSnapshot(tier: Tier): WidgetSnapshot {
  return { entries: [{ startsAt: 0, card: tier === 'lapsed' ? LAPSED_CARD : FREE_CARD }] };
}

function weekAhead(source: SnapshotSource): WidgetEntry[] {
  const { today, steps, timeZone } = source;
  const last = shiftDate(today, DAYS_AHEAD);
  const entries = datesOf(today, last).flatMap((date) => {
    const agenda = agendaOn(source, date);
    const startsAt = date === today ? 0 : instantOf(date, DAY_START, timeZone);
    return [
      { startsAt, card: routineCard(source, agenda, false) },
      {
        startsAt: instantOf(date, EVENING_START, timeZone),
        card: routineCard(source, agenda, true),
      },
    ];
  });
  // With no active step, the last card stays true for good.
  if (steps.some((step) => step.active)) {
    const startsAt = instantOf(shiftDate(last, 1), DAY_START, timeZone);
    entries.push({ startsAt, card: INVITATION_CARD });
  }
  const looks = entries.map(({ card }) => JSON.stringify(card));
  return entries.filter((_, place) => looks[place] !== looks[place - 1]);
}

/** Today and the week ahead, then an invitation, or the lapsed card if his plan is known to end. */
export function routineSnapshot(source: SnapshotSource, planEndsAt: Date | null): WidgetSnapshot {
  const days = weekAhead(source);
  if (!planEndsAt) return { entries: days };
  const lapse = { startsAt: planEndsAt.getTime(), card: LAPSED_CARD };
  return { entries: [...days.filter(({ startsAt }) => startsAt < lapse.startsAt), lapse] };
}

export function cardAt(snapshot: WidgetSnapshot | null, now: Date): WidgetCard {
  const started = snapshot?.entries.filter(({ startsAt }) => startsAt <= now.getTime());
  return started?.at(-1)?.card ?? BLANK_CARD;
}

export function nextChangeAfter(snapshot: WidgetSnapshot | null, now: Date): number | null {
  return snapshot?.entries.find(({ startsAt }) => startsAt > now.getTime())?.startsAt ?? null;
}
