import MiniSearch from 'minisearch';
import { wordFor } from '@/data/coach/sentences';
import { WEAK_WORDS } from '@/data/coach/synonyms';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import type { CoachTopic, TopicGroup } from '@/types/coachKnowledge';
import { pictureHim } from './him';
import { parsePhrasing, termsOf, type Phrasing } from './terms';
import { countWords, stemSet } from './words';

const WEAK_RARITY = 2;

export interface PlacedTopic {
  topic: CoachTopic;
  group: TopicGroup;
}

export interface TopicEntry extends PlacedTopic {
  phrasings: Phrasing[];
}

export interface TopicIndex {
  entries: TopicEntry[];
  /** A result's ID is its place in `entries`. */
  search: MiniSearch;
  /** From about 2 for a term that many topics use, to about 5 for a term of one topic. */
  rarity: (term: string) => number;
}

export const TOPICS_BY_QUESTION: ReadonlyMap<string, PlacedTopic> = new Map(
  TOPIC_GROUPS.flatMap((group) => group.topics.map((topic) => [topic.question, { topic, group }])),
);

function listEntries(group: TopicGroup): TopicEntry[] {
  return group.topics.map((topic) => {
    const asOffered = termsOf(topic.question).map((term) => [term]);
    return {
      topic,
      group,
      phrasings: [asOffered, ...topic.asks.split(',').map(parsePhrasing)],
    };
  });
}

function buildIndex(): TopicIndex {
  const entries = TOPIC_GROUPS.flatMap(listEntries);
  const anyone = pictureHim({});
  const texts = entries.map(({ topic, phrasings }) => ({
    asks: phrasings.flat(2),
    answer: termsOf(wordFor(topic.answer, anyone) ?? ''),
  }));

  const search = new MiniSearch({
    fields: ['asks', 'answer'],
    tokenize: (text) => text.split(' '),
  });
  search.addAll(
    texts.map(({ asks, answer }, id) => ({ id, asks: asks.join(' '), answer: answer.join(' ') })),
  );

  const topicCounts = countWords(texts.flatMap(({ asks }) => [...new Set(asks)]));
  const weak = stemSet(WEAK_WORDS);

  return {
    entries,
    search,
    rarity: (term) =>
      weak.has(term)
        ? WEAK_RARITY
        : Math.log(entries.length / ((topicCounts.get(term) ?? 0) + 3)) + 1,
  };
}

let index: TopicIndex | undefined;

/** Built at the first question, to keep it off the launch path. */
export function topicIndex(): TopicIndex {
  index ??= buildIndex();
  return index;
}
