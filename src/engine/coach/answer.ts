import { OFF_TOPIC, SAFETY_NET, UNSURE } from '@/data/coach/fallbacks';
import { NOT_FORGOTTEN, wordRefusals } from '@/data/coach/refusals/wording';
import { paragraphs } from '@/data/coach/sentences';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { SMALL_TALK } from '@/data/coach/topics/other';
import type { CoachFacts, CoachMemory, CoachReply, Concern } from '@/types/coach';
import type { Draft } from './answers/draft';
import { findStand } from './carryOver';
import { mergeTold, pictureHim } from './him';
import { NO_MEMORY, rememberAnswer, rememberRefusal, rememberTold } from './memory';
import type { Heard } from './movingOn';
import { isNaming, readQuestion, type Reading } from './reading/read';
import { findConcern, isDistress, scoreConcerns } from './refusal';
import { draftAnswer } from './routing/draftAnswer';
import { intentOf, unsaidIn, zoneOf } from './routing/thread';
import { findOffered } from './topicIndex';

const FOLLOW_UP_COUNT = 3;
const RUNNER_UP_FROM = 0.25;
/** From here, a question that gets no sure answer may be about his health or his feelings. */
const FAINT_SIGN = -0.7;
const OF_WELLBEING: readonly Concern[] = ['crisis', 'urgent', 'support', 'medical'];

/** Tops a short list up from the starter questions. */
const offer = (questions: readonly string[], asked: string): string[] =>
  [...new Set([...questions, ...STARTER_QUESTIONS])]
    .filter((question) => question !== asked)
    .slice(0, FOLLOW_UP_COUNT);

/** If the answer is to the wrong question, the right one is likely a tap away. */
function runnersUp({ odds }: Reading, { topic, subject, listed }: Draft): string[] {
  const isFromCatalog = listed ?? (subject && !topic);
  if (isFromCatalog) return [];
  return [...odds]
    .filter(([question, chance]) => chance >= RUNNER_UP_FROM && question !== topic)
    .sort((a, b) => b[1] - a[1])
    .map(([question]) => question)
    .filter(findOffered);
}

/** A guess is worth giving only to a question that is plainly about grooming. */
function orFallback({ draft, reading, score }: Heard): Draft {
  if (draft && !draft.isGuess) return draft;
  const isOfGrooming = reading.zone !== null || isNaming(reading) || /\bbarber/.test(reading.line);
  const isGrooming =
    (isOfGrooming && !reading.isForeign) || draft?.isPrivate || draft?.isOfOneClause;
  const net = (!isGrooming || OF_WELLBEING.some((one) => score(one) > FAINT_SIGN)) && SAFETY_NET;
  if (!draft)
    return { intent: 'out_of_scope', text: paragraphs(isGrooming ? UNSURE : OFF_TOPIC, net) };
  if (isGrooming) return { ...draft, text: paragraphs(draft.text, net) };
  const followUps = [draft.topic ?? [], draft.followUps ?? []].flat();
  return { intent: draft.intent, text: paragraphs(UNSURE, net), followUps };
}

/** Thanks, or a question about something else, ends neither a subject nor a refusal. */
const isAside = ({ intent, topic, subject }: Draft): boolean =>
  intent === 'out_of_scope' &&
  !subject &&
  (!topic || SMALL_TALK.topics.some(({ question }) => question === topic));

/** `earlier` is what the last answer left. The same three always give the same reply. */
export function answerLocally(
  question: string,
  facts: CoachFacts,
  earlier: CoachMemory = NO_MEMORY,
): CoachReply {
  const reading = readQuestion(question, {
    zone: zoneOf(earlier),
    intent: intentOf(earlier),
    before: unsaidIn(earlier),
    listed: earlier.listed,
    isOfGuards: earlier.subject?.kind === 'guard',
  });
  const memory = rememberTold(earlier, reading, facts);
  const him = pictureHim(facts, mergeTold(memory.supposed, memory.told));
  const heard = {
    reading,
    draft: draftAnswer(reading, memory, him),
    score: scoreConcerns(question),
  };

  const stand = findStand(heard, memory);
  if (stand)
    return {
      ...wordRefusals(facts.region)[stand.wording],
      followUps: stand.concern === 'rating' ? offer([], question) : [],
      link: null,
      styleIds: [],
      step: null,
      staysLocal: true,
      memory: rememberRefusal(memory, stand.concern),
    };

  const draft = orFallback(heard);
  const isInShadow = isAside(draft) && (memory.concern !== null || memory.wasInDistress);
  return {
    intent: draft.intent,
    urgency: null,
    answer: paragraphs(draft.text, isDistress(memory.concern) && NOT_FORGOTTEN),
    followUps: offer([...runnersUp(reading, draft), ...(draft.followUps ?? [])], question),
    link: draft.link ?? null,
    styleIds: [...(draft.styleIds ?? [])],
    step: draft.step ?? null,
    // The server reads a question with no leeway, and would refuse one that was let through here.
    staysLocal: draft.isPrivate === true || isInShadow || findConcern(heard.score) !== null,
    memory: isAside(draft) ? earlier : rememberAnswer(memory, draft),
  };
}
