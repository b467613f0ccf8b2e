import { NEAREST } from '@/data/coach/fallbacks';
import { paragraphs } from '@/data/coach/sentences';
import type { CoachTopic } from '@/types/coachKnowledge';
import type { Draft } from '../answers/draft';
import { answerTopic } from '../answers/topic';
import { asksAny, isNaming } from '../reading/read';
import { findOffered, type PlacedTopic } from '../topicIndex';
import type { InThread } from './asked';
import { leadWithNote } from './notes';
import { OF_THE_STYLE } from './styles';

/** How likely the likeliest topic must be to overrule the rules. The surer they are, the higher. */
const BAR = { slight: 0.2, even: 0.55, firm: 0.75, high: 0.9, never: Infinity };
/** The rules' own topic stands while it has this share of the likeliest one's odds. */
const NEAR_RIVAL = 0.2;

const isInThread = ({ memory }: InThread): boolean => (memory.subject ?? memory.topic) !== null;

function barAgainstNoAnswer(asked: InThread): number {
  const { reading } = asked;
  const isOfGrooming = reading.zone !== null || isNaming(reading) || isInThread(asked);
  if (reading.isForeign) return isOfGrooming ? BAR.firm : BAR.high;
  return isOfGrooming ? BAR.slight : BAR.firm;
}

function barAgainstStyles(draft: Draft, topic: CoachTopic, { reading, memory }: InThread): number {
  if (draft.listed && !isNaming(reading)) return topic.answer === '' ? BAR.never : BAR.firm;
  if (reading.rest.length === 0 || topic.styles) return BAR.never;
  // "And the cheeks?" asks the last thing again.
  if (draft.aspect === memory.aspect && reading.carriesOn && reading.aspects.length === 0)
    return BAR.never;
  return asksAny(reading, OF_THE_STYLE) ? BAR.high : BAR.even;
}

function barAgainst(draft: Draft | null, { topic, group }: PlacedTopic, asked: InThread): number {
  const { reading, memory } = asked;
  if (!draft || draft.isGuess) return barAgainstNoAnswer(asked);
  const kind = draft.subject?.kind;
  if (draft.isCertain || reading.places.length > 0 || kind === 'notebook') return BAR.never;
  // His palette has the last word on a color to wear, but hair can turn yellow too.
  if (kind === 'color') return group.intent === 'color' ? BAR.never : BAR.high;
  if (draft.topic) return draft.topic === memory.topic ? BAR.firm : BAR.even;
  if (kind === 'style') return barAgainstStyles(draft, topic, asked);
  return kind === 'care' && draft.aspect && reading.rest.length === 0 ? BAR.never : BAR.firm;
}

/** Rules know only the wording that they were given, so a likely enough topic may overrule them. */
export function withSecondOpinion(draft: Draft | null, asked: InThread): Draft | null {
  const { reading, him } = asked;
  const [question, chance] = [...reading.odds].reduce((a, b) => (b[1] > a[1] ? b : a));
  const placed = findOffered(question);
  if (!placed || chance < barAgainst(draft, placed, asked)) return draft;
  const isUpheld =
    draft?.topic === question
      ? !draft.isGuess
      : (reading.odds.get(draft?.topic ?? '') ?? 0) > chance * NEAR_RIVAL;
  if (isUpheld) return draft;

  const written = leadWithNote(answerTopic(placed, him, reading.aspects), asked);
  // What the catalog says of a style or product that he named is still worth having.
  const isOfName =
    draft &&
    !draft.isGuess &&
    !draft.topic &&
    !draft.listed &&
    placed.topic.about !== draft.subject?.ids.join();
  const isUnsure = (!draft || draft.isGuess) && chance < BAR.firm;
  return {
    ...written,
    ...(isOfName && { text: paragraphs(written.text, draft.text), subject: draft.subject }),
    ...(isUnsure && { text: paragraphs(NEAREST, written.text), isGuess: chance < BAR.even }),
    isPrivate: draft?.isPrivate === true || (!reading.zone && isInThread(asked)),
  };
}
