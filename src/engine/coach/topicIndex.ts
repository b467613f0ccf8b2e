import { WEAK_WORDS } from '@/data/coach/synonyms';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import { SMALL_TALK } from '@/data/coach/topics/other';
import type { CoachTopic, TopicGroup } from '@/types/coachKnowledge';
import { parsePhrasings, termsOf, type Phrasing } from './terms';
import { countWords, stemSet } from './words';

const WEAK_RARITY = 2;

export interface PlacedTopic {
  topic: CoachTopic;
  group: TopicGroup;
}

export interface TopicEntry extends PlacedTopic {
  phrasings: Phrasing[];
  /** How often its phrasings use each term. */
  counts: ReadonlyMap<string, number>;
}

export interface TopicIndex {
  /** The topics whose phrasings hold a term. */
  entriesWith: (term: string) => readonly TopicEntry[];
  /** From about 2 for a term that many topics use, to about 5 for a term of one topic. */
  rarity: (term: string) => number;
}

export const TOPICS_BY_QUESTION: ReadonlyMap<string, PlacedTopic> = new Map(
  TOPIC_GROUPS.flatMap((group) => group.topics.map((topic) => [topic.question, { topic, group }])),
);

/** The topic with this question, unless it is small talk, which is never offered or guessed at. */
export function findOffered(question: string): PlacedTopic | undefined {
  const placed = TOPICS_BY_QUESTION.get(question);
  return placed?.group === SMALL_TALK ? undefined : placed;
}

function toEntry(placed: PlacedTopic): TopicEntry {
  const asOffered = termsOf(placed.topic.question).map((term) => [term]);
  const phrasings = [asOffered, ...parsePhrasings(placed.topic.asks)];
  return { ...placed, phrasings, counts: countWords(phrasings.flat(2)) };
}

function buildIndex(): TopicIndex {
  const byTerm = new Map<string, TopicEntry[]>();
  for (const entry of [...TOPICS_BY_QUESTION.values()].map(toEntry))
    for (const term of entry.counts.keys()) byTerm.set(term, [...(byTerm.get(term) ?? []), entry]);

  const weak = stemSet(WEAK_WORDS);
  const entriesWith = (term: string): TopicEntry[] => byTerm.get(term) ?? [];
  return {
    entriesWith,
    rarity: (term) =>
      weak.has(term)
        ? WEAK_RARITY
        : Math.log(TOPICS_BY_QUESTION.size / (entriesWith(term).length + 3)) + 1,
  };
}

let index: TopicIndex | undefined;

/** Built at the first question, to keep it off the launch path. */
export function topicIndex(): TopicIndex {
  index ??= buildIndex();
  return index;
}
