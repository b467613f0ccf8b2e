import { STARTER_QUESTIONS } from '@/data/coach/starters';
import type { CoachFacts, CoachReply, Refusal } from '@/types/coach';
import { FAMILY_IDS, type FamilyId } from '@/types/family';
import { compilePhrases } from './phrases';
import { readQuestion } from './rank';
import { findRefusal } from './refusal';
import type { TopicEntry } from './topicIndex';

const FOLLOW_UP_COUNT = 3;
const STARTERS = STARTER_QUESTIONS.slice(0, FOLLOW_UP_COUNT);

const UNSURE =
  'I’m not sure what you mean, and I’d rather not guess. Is one of these close? If it is about your health, please ask a doctor or pharmacist.';
const OFF_TOPIC =
  'That’s outside what I know. I can help with haircuts, what to tell your barber, beards, shaving, skin care, colors, your routine and your scan.';

function refuse(refusal: Refusal): CoachReply {
  return { ...refusal, followUps: refusal.intent === 'attractiveness' ? STARTERS : [], link: null };
}

function offerNearest(nearest: TopicEntry[]): CoachReply {
  const offers = nearest.slice(0, FOLLOW_UP_COUNT).map(({ topic }) => topic.question);
  const wording = offers.length
    ? { answer: UNSURE, followUps: offers }
    : { answer: OFF_TOPIC, followUps: STARTERS };
  return { intent: 'out_of_scope', urgency: null, ...wording, link: null };
}

function nextQuestions({ topic, group: { topics } }: TopicEntry): string[] {
  const at = topics.indexOf(topic);
  const others = [...topics.slice(at + 1), ...topics.slice(0, at)];
  return others.length < FOLLOW_UP_COUNT
    ? STARTERS
    : others.slice(0, FOLLOW_UP_COUNT).map(({ question }) => question);
}

/** "A round face" names a family. "A round brush" does not. */
function namedFamily(line: string): FamilyId | undefined {
  return FAMILY_IDS.find((id) => {
    const name = id === 'rectangle' ? 'rectangle/rectangular/oblong' : id;
    const longFace = id === 'rectangle' ? ', long face' : '';
    return compilePhrases(
      `${name} face/shape/head/jaw/family/mean, face/am/got/says/said * ${name}${longFace}`,
    ).test(line);
  });
}

export function answerLocally(question: string, facts: CoachFacts): CoachReply {
  const refusal = findRefusal(question);
  if (refusal) return refuse(refusal);

  const { line, nearest, isSure } = readQuestion(question);
  const [best] = nearest;
  if (!best || !isSure) return offerNearest(nearest);

  const { answer, link = null } = best.topic;
  return {
    intent: best.group.intent,
    urgency: null,
    answer:
      typeof answer === 'string'
        ? answer
        : answer(facts, namedFamily(line) ?? facts.familyId ?? null),
    followUps: nextQuestions(best),
    link,
  };
}
