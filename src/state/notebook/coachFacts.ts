import { formatDate } from '@/engine/dates';
import { beardOn, haircutOn } from '@/engine/guidance/card/orders';
import { nameCard, sayCard } from '@/engine/guidance/card/sentence';
import { orderAt } from '@/engine/notebook/ownCard';
import { daysBetween, momentOf } from '@/engine/routine/calendar';
import type { NotebookFacts, VisitFacts } from '@/types/coach';
import type { OwnCard, Visit } from '@/types/notebook';

import { readUnits } from '../guidance/units';
import { useSettings } from '../settings';
import { readOwnCard } from './card';
import { dateToday, nextCutOf, useNotebook } from './notebook';

const cardFacts = ({ order, ownLine }: OwnCard): NotebookFacts['card'] => ({
  name: nameCard(order),
  haircutId: (haircutOn(order) && order.haircut?.styleId) ?? null,
  beardId: (beardOn(order) && order.beard?.styleId) ?? null,
  words: `${sayCard(order, readUnits())} ${ownLine}`.trim(),
});

function visitFacts(visit: Visit): VisitFacts {
  const order = orderAt(visit);
  return {
    on: formatDate(momentOf(visit.date)),
    daysAgo: daysBetween(visit.date, dateToday()),
    card: order && visit.card && cardFacts({ ...visit.card, order }),
    barber: visit.barber || null,
    wouldHaveAgain: visit.wouldHaveAgain,
    nextTime: visit.nextTime || null,
  };
}

/** For the local Coach only. */
export function readNotebookFacts(): NotebookFacts {
  const notebook = useNotebook.getState();
  const card = readOwnCard();
  const next = nextCutOf(notebook, useSettings.getState().daysBetweenCuts);
  return {
    card: card && cardFacts(card),
    lastHaircut: notebook.lastHaircut && visitFacts(notebook.lastHaircut),
    lastBeardTrim: notebook.lastBeardTrim && visitFacts(notebook.lastBeardTrim),
    nextCut: next && {
      on: formatDate(momentOf(next.dueOn)),
      inDays: daysBetween(dateToday(), next.dueOn),
    },
  };
}
