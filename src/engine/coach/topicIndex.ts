import MiniSearch from 'minisearch';
import { CONCEPTS } from '@/data/coach/concepts';
import { STOP_WORDS, SYNONYMS, WEAK_WORDS } from '@/data/coach/synonyms';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import type { CoachFacts, CoachTopic, TopicGroup } from '@/types/coach';
import type { FamilyId } from '@/types/family';
import { createSpeller } from './speller';
import { parsePhrasing, toTerms, type Phrasing } from './terms';
import { countWords, listWords, splitWords, stem, stemSet } from './words';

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
  spell: (word: string) => string;
  /** From about 2 for a term that many topics use, to about 5 for a term of one topic. */
  rarity: (term: string) => number;
}

export function wordAnswer(
  { answer }: CoachTopic,
  facts: CoachFacts = {},
  family: FamilyId | null = null,
): string {
  return typeof answer === 'string' ? answer : answer(facts, family);
}

const termsOf = (text: string): string[] => toTerms(splitWords(text).map(stem));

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
  const texts = entries.map(({ topic, phrasings }) => ({
    asks: phrasings.flat(2),
    answer: termsOf(wordAnswer(topic)),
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
  const vocabulary = [
    ...entries.flatMap(({ topic }) => [topic.question, topic.asks, wordAnswer(topic)]),
    ...Object.entries(SYNONYMS).flat(),
    ...Object.values(CONCEPTS),
    STOP_WORDS,
  ];

  return {
    entries,
    search,
    spell: createSpeller(listWords(vocabulary.join().toLowerCase())),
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
