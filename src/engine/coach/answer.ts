import { OFF_TOPIC, UNSURE } from '@/data/coach/fallbacks';
import { STARTER_QUESTIONS } from '@/data/coach/starters';
import { SMALL_TALK } from '@/data/coach/topics/other';
import type { CoachFacts, CoachIntent, CoachReply } from '@/types/coach';
import { judgeMatch } from './certainty';
import { findNamedFamily } from './namedFamily';
import { rankTopics, type TopicMatch } from './rank';
import { findRefusal } from './refusal';
import { topicIndex, wordAnswer, type TopicEntry } from './topicIndex';
import { splitWords } from './words';

const FOLLOW_UP_COUNT = 3;

/** Tops a short list up from the starter questions. */
function offer(questions: readonly string[]): string[] {
  return [...new Set([...questions, ...STARTER_QUESTIONS])].slice(0, FOLLOW_UP_COUNT);
}

function nearestQuestions(matches: readonly TopicMatch[]): string[] {
  return matches
    .filter(({ entry }) => entry.group !== SMALL_TALK)
    .map(({ entry }) => entry.topic.question);
}

function nextQuestions({ topic, group }: TopicEntry): string[] {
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

  const stems = splitWords(question).map(topicIndex().spell);
  const matches = rankTopics(stems);
  const [best] = matches;
  const certainty = best && judgeMatch(best, stems);
  if (!best || certainty === 'offTopic') return plainReply('out_of_scope', OFF_TOPIC, []);

  const { topic, group } = best.entry;
  if (certainty === 'unsure') return plainReply(group.intent, UNSURE, nearestQuestions(matches));

  const answer = wordAnswer(topic, facts, findNamedFamily(stems) ?? facts.familyId);
  return {
    ...plainReply(group.intent, answer, nextQuestions(best.entry)),
    link: topic.link ?? null,
  };
}
