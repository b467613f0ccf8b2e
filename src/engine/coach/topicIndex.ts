import MiniSearch from 'minisearch';
import { OTHER_SUBJECTS } from '@/data/coach/subjects';
import { STOP_WORDS, SYNONYMS, WEAK_WORDS } from '@/data/coach/synonyms';
import { TOPIC_GROUPS } from '@/data/coach/topics';
import type { CoachFacts, CoachTopic, TopicGroup } from '@/types/coach';
import type { FamilyId } from '@/types/family';
import { createSpeller } from './speller';
import { parsePhrasing, toTerms, type Phrasing } from './terms';
import { listWords, splitWords, stem, stemSet } from './words';

export interface TopicEntry {
  id: number;
  topic: CoachTopic;
  group: TopicGroup;
  subjects: ReadonlySet<string>;
  phrasings: Phrasing[];
}

export interface TopicIndex {
  entries: TopicEntry[];
  search: MiniSearch<TopicEntry>;
  spell: (word: string) => string;
  /** High for a term that few topics use. */
  rarity: (term: string) => number;
  subjects: ReadonlySet<string>;
}

const WEAK_RARITY = 2;

export function wordAnswer(
  { answer }: CoachTopic,
  facts: CoachFacts = {},
  family: FamilyId | null = null,
): string {
  return typeof answer === 'string' ? answer : answer(facts, family);
}

function listEntries(): TopicEntry[] {
  return TOPIC_GROUPS.flatMap((group) => {
    const subjects = stemSet(group.subjects);
    return group.topics.map((topic) => {
      const asOffered = toTerms(splitWords(topic.question).map(stem)).map((term) => [term]);
      return {
        topic,
        group,
        subjects,
        phrasings: [asOffered, ...topic.asks.split(',').map(parsePhrasing)],
      };
    });
  }).map((entry, id) => ({ ...entry, id }));
}

function buildIndex(): TopicIndex {
  const entries = listEntries();
  const search = new MiniSearch<TopicEntry>({
    fields: ['asks', 'answer'],
    extractField: (entry, field) => {
      if (field === 'id') return entry.id;
      const terms =
        field === 'asks'
          ? entry.phrasings.flat(2)
          : listWords(wordAnswer(entry.topic).toLowerCase()).map(stem);
      return terms.join(' ');
    },
    tokenize: (text) => text.split(' '),
  });
  search.addAll(entries);

  const topicCounts = new Map<string, number>();
  for (const { phrasings } of entries) {
    for (const term of new Set(phrasings.flat(2)))
      topicCounts.set(term, (topicCounts.get(term) ?? 0) + 1);
  }

  const subjects = TOPIC_GROUPS.map((group) => group.subjects).join();
  const weak = stemSet(WEAK_WORDS);
  const texts = entries.flatMap(({ topic }) => [topic.question, topic.asks, wordAnswer(topic)]);
  const vocabulary = [
    ...texts,
    subjects,
    STOP_WORDS,
    OTHER_SUBJECTS,
    ...Object.entries(SYNONYMS).flat(),
  ];
  return {
    entries,
    search,
    spell: createSpeller(listWords(vocabulary.join().toLowerCase())),
    rarity: (term) =>
      weak.has(term)
        ? WEAK_RARITY
        : Math.log(entries.length / ((topicCounts.get(term) ?? 0) + 3)) + 1,
    subjects: stemSet(subjects),
  };
}

let index: TopicIndex | undefined;

/** Built at the first question, to keep it off the launch path. */
export function topicIndex(): TopicIndex {
  index ??= buildIndex();
  return index;
}
