import type { OwnCard, Visit, VisitDraft } from '@/types/notebook';
import type { DateKey } from '@/types/routine';
import { dateKey } from '@/types/stored/declare';
import { PHOTO_POSITIONS } from '@/types/stored/notebook';
import * as v from '@/types/stored/valibot';

import { tidyLength, tidyLine } from '../typedText';

export const PHOTO_LIMIT = PHOTO_POSITIONS.length;
export const EARLIEST_DATE: DateKey = '2000-01-01';
const TEXT_LIMITS = { barber: 60, ownLine: 200, nextTime: 500 };

/** A note keeps its lines. */
export const tidyNote = (typed: string): string =>
  typed
    .split(/\r\n?|\n/)
    .map(tidyLine)
    .filter(Boolean)
    .join('\n');

export function findTextFault(field: keyof typeof TEXT_LIMITS, typed: string): string | null {
  const length = tidyLength(typed);
  return length > TEXT_LIMITS[field]
    ? `That has ${length} characters. Shorten it to ${TEXT_LIMITS[field]} or fewer.`
    : null;
}

function findDateFault(date: string, today: DateKey): string | null {
  if (!v.safeParse(dateKey, date).success) return 'Give the day, the month and the year.';
  if (date > today) return 'That date is in the future. Log the cut once you have had it.';
  return date < EARLIEST_DATE ? 'Check the year. It should be 2000 or later.' : null;
}

export const findVisitFaults = (
  { date, barber, nextTime }: VisitDraft,
  today: DateKey,
): Record<'date' | 'barber' | 'nextTime', string | null> => ({
  date: findDateFault(date, today),
  barber: findTextFault('barber', barber),
  nextTime: findTextFault('nextTime', nextTime),
});

export const newDraft = (start: Pick<Visit, 'id' | 'date' | 'createdAt' | 'card'>): VisitDraft => ({
  ...start,
  kind: start.card?.order.haircut && start.card.order.beard ? 'both' : 'haircut',
  followedCard: true,
  photos: [],
  barber: '',
  wouldHaveAgain: null,
  nextTime: '',
});

/** A visit that was logged without a card can be given today's. */
export const draftOfVisit = (visit: Visit, cardToday: OwnCard | null): VisitDraft => ({
  ...visit,
  card: visit.card ?? cardToday,
  followedCard: visit.card !== null,
  photos: visit.photos.map((path) => ({ path })),
});

export const visitOfDraft = ({ followedCard, ...draft }: VisitDraft): Visit => ({
  ...draft,
  card: followedCard ? draft.card : null,
  photos: draft.photos.map(({ path }) => path),
  barber: tidyLine(draft.barber),
  nextTime: tidyNote(draft.nextTime),
});
