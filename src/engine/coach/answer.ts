import { OFF_TOPIC, UNSURE } from '@/data/coach/fallbacks';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { SMALL_TALK } from '@/data/coach/topics/other';
import type { CoachFacts, CoachIntent, CoachReply } from '@/types/coach';
import { chooseTopic } from './choose';
import { findNamedFamily } from './namedFamily';
import { findRefusal } from './refusal';
import { wordAnswer, type PlacedTopic } from './topicIndex';

const FOLLOW_UP_COUNT = 3;

/** Tops a short list up from the starter questions. */
function offer(questions: readonly string[]): string[] {
  return [...new Set([...questions, ...STARTER_QUESTIONS])].slice(0, FOLLOW_UP_COUNT);
}

function nearestQuestions(nearest: readonly PlacedTopic[]): string[] {
  return nearest.filter(({ group }) => group !== SMALL_TALK).map(({ topic }) => topic.question);
}

function nextQuestions({ topic, group }: PlacedTopic): string[] {
  if (group === SMALL_TALK) return [];
  const at = group.topics.indexOf(topic);
  const neighbors = [...group.topics.slice(at + 1), ...group.topics.slice(0, at)];
  return [...(topic.leadsTo ?? []), ...neighbors.map(({ question }) => question)];
}

function plainReply(intent: CoachIntent, answer: string, questions: readonly string[]): CoachReply {
  return { intent, urgency: null, answer, followUps: offer(questions), link: null };
}

export function answerLocally(question: string, facts: CoachFacts): CoachReply {
  const refusal = findRefusal(question);
  if (refusal) {
    return { ...refusal, followUps: refusal.intent === 'medical' ? [] : offer([]), link: null };
  }

  const { nearest, isSure } = chooseTopic(question);
  const [best] = nearest;
  if (!best) return plainReply('out_of_scope', OFF_TOPIC, []);

  const { topic, group } = best;
  if (!isSure) return plainReply(group.intent, UNSURE, nearestQuestions(nearest));

  const answer = wordAnswer(topic, facts, findNamedFamily(question) ?? facts.familyId);
  return { ...plainReply(group.intent, answer, nextQuestions(best)), link: topic.link ?? null };
}
