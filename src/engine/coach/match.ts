import type { Clause } from './reading/clauses';
import { isPlain, termsOf, type Phrasing } from './terms';
import { topicIndex, type TopicEntry } from './topicIndex';

const STORY_WEIGHT = 0.75;
const IN_ORDER_BONUS = 1.25;
/** A missing "not" matters, although the word weighs little when present. */
const LEAST_GAP_COST = 3.5;
/** What a term counts for when the topic knows it from another phrasing than the best. */
const FURTHER_WEIGHT = 0.3;
/** Between two that fit as well, the topic that uses his words most often wins. */
const RELEVANCE_WEIGHT = 0.12;

type Weights = ReadonlyMap<string, number>;

export interface TopicMatch {
  entry: TopicEntry;
  /** One rare word that fills a phrasing earns about 5. */
  score: number;
  /** How much of the question the topic's phrasings cover, from 0 to 1. */
  share: number;
  /** The terms of each phrasing that the question fills in every slot. */
  filled: string[][];
  /** The question has every term of the topic's own. */
  hasTitle: boolean;
  /** It shares a term that is not plain. */
  hasSubject: boolean;
  /** The terms of the question that it does not know, weak ones aside. */
  unknown: string[];
}

interface Fit {
  score: number;
  used: string[];
  isWhole: boolean;
}

/** In a long message, the clause that asks counts for more than the story around it. */
function weighTerms(clauses: readonly Clause[]): Weights {
  const { rarity } = topicIndex();
  const weights = new Map<string, number>();
  for (const { text, isStory } of clauses)
    for (const term of termsOf(text))
      weights.set(
        term,
        Math.max(weights.get(term) ?? 0, (isStory ? STORY_WEIGHT : 1) * rarity(term)),
      );
  return weights;
}

/** The weight of the slots that the question fills, marked down for those that it leaves empty. */
function fitPhrasing(phrasing: Phrasing, weights: Weights, terms: readonly string[]): Fit {
  const { rarity } = topicIndex();
  const used: string[] = [];
  let found = 0;
  let missing = 0;
  for (const slot of phrasing) {
    const term = slot.find((choice) => weights.has(choice) && !used.includes(choice));
    if (term === undefined) {
      missing += Math.max(LEAST_GAP_COST, ...slot.map(rarity));
    } else {
      const follows = used.length > 0 && terms[terms.indexOf(term) - 1] === used.at(-1);
      found += (weights.get(term) ?? 0) * (follows ? IN_ORDER_BONUS : 1);
      used.push(term);
    }
  }
  return { score: found * (found / (found + missing)) ** 1.5, used, isWhole: missing === 0 };
}

/** The topics that share anything with the question. */
export function matchTopics(clauses: readonly Clause[]): TopicMatch[] {
  const { entriesWith } = topicIndex();
  const terms = clauses.flatMap(({ text }) => termsOf(text));
  const weights = weighTerms(clauses);
  const asked = [...weights.keys()];
  // A topic that knows none of the question's own terms is about the story alone.
  const pointed = clauses
    .flatMap(({ text, isStory }) => (isStory ? [] : termsOf(text)))
    .filter((term) => !isPlain(term) && entriesWith(term).length > 0);
  const weigh = (some: string[]): number =>
    some.reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);

  return [...new Set(asked.flatMap(entriesWith))].map((entry) => {
    const fits = entry.phrasings.map((phrasing) => fitPhrasing(phrasing, weights, terms));
    const shared = asked.filter((term) => entry.counts.has(term));
    const relevance = shared.reduce(
      (sum, term) => sum + weigh([term]) * Math.log1p(entry.counts.get(term) ?? 0),
      0,
    );
    const best = fits.reduce((a, b) => (b.score > a.score ? b : a));
    const further = shared.filter((term) => !best.used.includes(term) && !isPlain(term));
    return {
      entry,
      score:
        (best.score + FURTHER_WEIGHT * weigh(further) + RELEVANCE_WEIGHT * relevance) *
        (pointed.length > 0 && !pointed.some((term) => shared.includes(term)) ? STORY_WEIGHT : 1),
      share: weigh(shared) / weigh(asked),
      hasTitle: fits[0]?.isWhole === true && fits[0].used.length > 1,
      unknown: asked.filter((term) => !shared.includes(term) && !isPlain(term)),
      hasSubject: !shared.every(isPlain),
      filled: fits.flatMap(({ used, isWhole }) => (isWhole ? [used] : [])),
    };
  });
}
