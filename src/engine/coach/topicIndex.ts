import MiniSearch from 'minisearch';
import { RELATED_WORDS } from '@/data/coach/relatedWords';
import { LOOSE_SUBJECTS, OTHER_SUBJECTS } from '@/data/coach/subjects';
import { STOP_WORDS, SYNONYMS, WEAK_WORDS } from '@/data/coach/synonyms';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import type { CoachFacts, CoachTopic, TopicGroup } from '@/types/coach';
import type { FamilyId } from '@/types/family';
import { learnIntentOdds, type IntentOdds } from './intentOdds';
import { compilePhrases } from './phrases';
import { createSpeller } from './speller';
import { parsePhrasing, toTerms, type Phrasing } from './terms';
import { countWords, listWords, splitWords, stem, stemSet } from './words';

const WEAK_RARITY = 2;
const RELATED_WORD_WEIGHT = 4;

export interface TopicEntry {
  topic: CoachTopic;
  group: TopicGroup;
  subjects: ReadonlySet<string>;
  cues: RegExp | null;
  phrasings: Phrasing[];
}

export interface TopicIndex {
  entries: TopicEntry[];
  /** A result's ID is its place in `entries`. */
  search: MiniSearch;
  intentOdds: IntentOdds;
  spell: (word: string) => string;
  /** From about 2 for a term that many topics use, to about 5 for a term of one topic. */
  rarity: (term: string) => number;
  subjects: ReadonlySet<string>;
  looseSubjects: ReadonlySet<string>;
  /** Every term of every topic. */
  known: ReadonlySet<string>;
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
  const subjects = stemSet(group.subjects);
  const cues = group.cues === undefined ? null : compilePhrases(group.cues);
  return group.topics.map((topic) => {
    const asOffered = termsOf(topic.question).map((term) => [term]);
    return {
      topic,
      group,
      subjects,
      cues,
      phrasings: [asOffered, ...topic.asks.split(',').map(parsePhrasing)],
    };
  });
}

function buildIndex(): TopicIndex {
  const entries = TOPIC_GROUPS.flatMap(listEntries);
  const texts = entries.map(({ topic, group, phrasings }) => ({
    intent: group.intent,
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

  const samples = texts.map(({ intent, asks, answer }) => {
    const asked = new Set(asks);
    // How a topic is asked counts for twice as much as how it is answered.
    return { intent, terms: [...asked, ...asked, ...new Set(answer)] };
  });
  const leanings = [...new Set(texts.map(({ intent }) => intent))].map((intent) => ({
    intent,
    terms: termsOf(`${RELATED_WORDS[intent] ?? ''} `.repeat(RELATED_WORD_WEIGHT)),
  }));
  const topicCounts = countWords(texts.flatMap(({ asks }) => [...new Set(asks)]));
  const weak = stemSet(WEAK_WORDS);
  const subjects = TOPIC_GROUPS.map((group) => group.subjects).join();
  const vocabulary = [
    ...entries.flatMap(({ topic }) => [topic.question, topic.asks, wordAnswer(topic)]),
    ...Object.entries(SYNONYMS).flat(),
    ...Object.values(RELATED_WORDS),
    subjects,
    STOP_WORDS,
    OTHER_SUBJECTS,
  ];

  return {
    entries,
    search,
    intentOdds: learnIntentOdds([...samples, ...leanings]),
    spell: createSpeller(listWords(vocabulary.join().toLowerCase())),
    rarity: (term) =>
      weak.has(term)
        ? WEAK_RARITY
        : Math.log(entries.length / ((topicCounts.get(term) ?? 0) + 3)) + 1,
    subjects: stemSet(subjects),
    looseSubjects: stemSet(LOOSE_SUBJECTS),
    known: new Set([...samples, ...leanings].flatMap(({ terms }) => terms)),
  };
}

let index: TopicIndex | undefined;

/** Built at the first question, to keep it off the launch path. */
export function topicIndex(): TopicIndex {
  index ??= buildIndex();
  return index;
}
