import { NOTEBOOK_CUES, type NotebookPage } from '@/data/coach/recordCues';
import { paragraphs, say } from '@/data/coach/sentences';
import { counting } from '@/data/phrases';
import type { NotebookFacts, VisitFacts } from '@/types/coach';
import type { Him } from '@/types/coachKnowledge';
import type { StyleId } from '@/types/styleIds';
import type { Reading } from '../reading/read';
import type { Draft } from './draft';
import { tellTrims } from './styleFacts';

const MOST_OTHER_TERMS = 2;

const QUESTIONS: Record<NotebookPage, string> = {
  due: 'When is my next cut due?',
  last: 'What did I get last time?',
  card: 'What is on my card?',
};

const sayDays = (days: number): string =>
  days < 14 ? counting(days, 'day') : counting(Math.round(days / 7), 'week');

const sayAgo = ({ daysAgo }: VisitFacts): string =>
  ['today', 'yesterday'][daysAgo] ?? `${sayDays(daysAgo)} ago`;

export const stylesOn = (card?: NotebookFacts['card']): StyleId[] =>
  [card?.haircutId, card?.beardId].flatMap((id) => id ?? []);

function tellVisit(what: string, visit?: VisitFacts | null): string {
  if (!visit)
    return `You haven’t logged a ${what} yet, so I have no record of your last one. After the next, tap “Log a haircut” on Home, and I can tell you what you had and when you are due.`;
  const { on, card, barber, wouldHaveAgain, nextTime } = visit;
  return paragraphs(
    say(
      `Your last ${what} was ${sayAgo(visit)}, on ${on}${barber ? `, with ${barber}` : ''}.`,
      wouldHaveAgain !== null &&
        `You said that you would${wouldHaveAgain ? '' : ' not'} have it again.`,
    ),
    card && `You asked for: “${card.words}”`,
    nextTime && `Your note for next time: “${nextTime}”`,
  );
}

function tellDue(him: Him): string {
  const { nextCut, lastHaircut, card } = him.facts.notebook ?? {};
  if (!nextCut)
    return say(
      'You haven’t logged a haircut yet, so I can’t tell when the next is due. Log your last one on Home and I will.',
      card?.haircutId
        ? tellTrims(card.haircutId, him)
        : 'As a guide, a fade lasts 2 to 3 weeks, a classic short cut 4 to 5, and longer hair 6 to 8.',
    );
  const { on, inDays } = nextCut;
  const when =
    inDays > 0
      ? `is due in ${sayDays(inDays)}, on ${on}`
      : `was due ${sayDays(-inDays)} ago, on ${on}`;
  return say(
    `Your next cut ${inDays === 0 ? 'is due today' : when}.`,
    lastHaircut && `The last one was ${sayAgo(lastHaircut)}.`,
  );
}

function tellCard({ facts: { notebook } }: Him): string {
  const note = notebook?.lastHaircut?.nextTime;
  return notebook?.card
    ? paragraphs(
        `Your card is ${notebook.card.name}. Tell your barber: “${notebook.card.words}”`,
        note && `Your note from last time: “${note}”`,
      )
    : 'You don’t have a barber card yet. Open any cut or beard and make it your card, and it will hold the exact words to say.';
}

export const isNotebookPage = (id: string): id is NotebookPage => Object.hasOwn(NOTEBOOK_CUES, id);

/** A bank has cards and due dates too, so with other words about, he has to speak of his hair. */
export function findNotebookPage({
  line,
  zone,
  rest,
  isForeign,
}: Reading): NotebookPage | undefined {
  const isOfGrooming =
    zone !== null ||
    /\b(barbers?|trim|note)\b/.test(line) ||
    (!isForeign && rest.length <= MOST_OTHER_TERMS);
  return Object.keys(NOTEBOOK_CUES)
    .filter(isNotebookPage)
    .find((page) => isOfGrooming && NOTEBOOK_CUES[page].test(line));
}

export function answerNotebook(page: NotebookPage, isBeard: boolean, him: Him): Draft {
  const { notebook } = him.facts;
  const visit = isBeard ? notebook?.lastBeardTrim : notebook?.lastHaircut;
  const styleIds = stylesOn(page === 'last' ? visit?.card : notebook?.card);
  const beardId = notebook?.card?.beardId;
  const last = tellVisit(isBeard ? 'beard trim' : 'haircut', visit);
  const due = isBeard ? paragraphs(beardId && tellTrims(beardId, him), last) : tellDue(him);
  return {
    intent: 'barber_talk',
    text: { card: tellCard(him), last, due }[page],
    link: page === 'last' && visit ? 'history' : 'card',
    styleIds: page === 'due' ? [] : styleIds,
    followUps: Object.values(QUESTIONS).filter((question) => question !== QUESTIONS[page]),
    subject: { kind: 'notebook', ids: [page, ...styleIds] },
    isPrivate: true,
  };
}
