import { OFF_TOPIC, SAFETY_NET, UNSURE } from '@/data/coach/fallbacks';
import { NOT_FORGOTTEN, wordRefusals } from '@/data/coach/refusals/wording';
import { paragraphs } from '@/data/coach/sentences';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { SMALL_TALK } from '@/data/coach/topics/other';
import type { CoachFacts, CoachMemory, CoachReply } from '@/types/coach';
import type { Draft } from './answers/draft';
import { findStand, isDistress } from './carryOver';
import { zoneOf } from './followUp';
import { dropAnswered, mergeTold, pictureHim } from './him';
import { NO_MEMORY } from './memory';
import { readQuestion, type Reading } from './reading/read';
import { scoreConcerns, type ConcernScores } from './refusal';
import { TOPICS_BY_QUESTION } from './topicIndex';
import { draftAnswer } from './understand';

const FOLLOW_UP_COUNT = 3;
/** From here, a question that gets no sure answer may be about his health or his feelings. */
const FAINT_SIGN = -0.7;
const OF_HIMSELF =
  /\b(i am|i have|i can not|i get|mine|my (?!son|friend|brother|dad|boyfriend|husband|kid))/;

/** Tops a short list up from the starter questions. */
const offer = (questions: readonly string[], asked: string): string[] =>
  [...new Set([...questions, ...STARTER_QUESTIONS])]
    .filter((question) => question !== asked)
    .slice(0, FOLLOW_UP_COUNT);

/** A guess is worth giving only to a question that is plainly about grooming. */
function orFallback(draft: Draft | null, reading: Reading, score: ConcernScores): Draft {
  if (draft && !draft.isGuess) return draft;
  const isGrooming = reading.zone !== null || reading.careIds.length > 0 || draft?.isPrivate;
  const mayNeedHelp = (['crisis', 'urgent', 'support', 'medical'] as const).some(
    (one) => score(one) > FAINT_SIGN,
  );
  const net = (mayNeedHelp || !isGrooming) && SAFETY_NET;
  if (!draft) return { intent: 'out_of_scope', text: paragraphs(OFF_TOPIC, net) };
  if (isGrooming) return { ...draft, text: paragraphs(draft.text, net) };
  const followUps = [draft.topic ?? [], draft.followUps ?? []].flat();
  return { intent: draft.intent, text: paragraphs(UNSURE, net), followUps };
}

/** `memory` is what the last answer left. The same three always give the same reply. */
export function answerLocally(
  question: string,
  facts: CoachFacts,
  memory: CoachMemory = NO_MEMORY,
): CoachReply {
  const reading = readQuestion(question, {
    zone: zoneOf(memory),
    hasList: memory.listed.length > 0,
    isOfGuards: memory.subject?.kind === 'guard',
  });
  // What he supposes ("if it were curly") lasts only until he names a new subject.
  const earlier = reading.zone && !reading.pointsBack && !reading.carriesOn ? [] : memory.supposed;
  const supposed = mergeTold(reading.told, earlier);
  const told = dropAnswered(
    mergeTold(OF_HIMSELF.test(reading.line) ? reading.told : [], memory.told),
    facts,
  );
  const drafted = draftAnswer(reading, memory, pictureHim(facts, mergeTold(supposed, told)));

  const score = scoreConcerns(question);
  const stand = findStand(reading, drafted, score, memory);
  if (stand) {
    const { concern, wording } = stand;
    const wasInDistress = memory.wasInDistress || isDistress(concern);
    return {
      ...wordRefusals(facts.region)[wording],
      followUps: concern === 'rating' ? offer([], question) : [],
      link: null,
      styleIds: [],
      step: null,
      staysLocal: true,
      memory: { ...NO_MEMORY, concern, wasInDistress, listed: memory.listed, told, supposed },
    };
  }

  const draft = orFallback(drafted, reading, score);
  const { subject = null, topic = null, aspect = null } = draft;
  // Thanks, or a question about something else, does not end the subject.
  const isAside =
    draft.intent === 'out_of_scope' &&
    (topic === null || TOPICS_BY_QUESTION.get(topic)?.group === SMALL_TALK) &&
    !subject;
  return {
    intent: draft.intent,
    urgency: null,
    answer: paragraphs(draft.text, isDistress(memory.concern) && NOT_FORGOTTEN),
    followUps: offer(draft.followUps ?? [], question),
    link: draft.link ?? null,
    styleIds: [...(draft.styleIds ?? [])],
    step: draft.step ?? null,
    staysLocal:
      draft.isPrivate === true || (isAside && (memory.concern !== null || memory.wasInDistress)),
    memory: isAside
      ? memory
      : {
          ...memory,
          concern: null,
          subject,
          topic,
          aspect,
          listed: [...(draft.listed ?? memory.listed)],
          told,
          supposed,
        },
  };
}
