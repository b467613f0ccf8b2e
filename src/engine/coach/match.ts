import { isPlain, toTerms, type Phrasing } from './terms';
import { topicIndex, type TopicEntry } from './topicIndex';
import { PAUSE } from './words';

const STORY_WEIGHT = 0.6;
const IN_ORDER_BONUS = 1.25;
/** A missing "not" matters, although the word weighs little when present. */
const LEAST_GAP_COST = 3.5;
const ANSWER_TEXT_BOOST = 0.2;
const RELEVANCE_WEIGHT = 0.03;

// Read against stems, hence "ar", "doe" and "ani".
const ASKING =
  /^(?:\w+ )?(?:is|ar|do|doe|can|would|will|ani) |\b(?:what|which|how|why|where|should)\b/;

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
  /** The terms of the question that it does not know, weak ones aside. */
  unknown: string[];
}

interface Fit {
  score: number;
  used: string[];
  isWhole: boolean;
}

/** In a long message, the clause that asks counts for more than the story around it. */
function weighTerms(stems: readonly string[]): Weights {
  const { rarity } = topicIndex();
  const clauses = stems.join(' ').split(` ${PAUSE} `);
  const hasAsking = clauses.some((clause) => ASKING.test(clause));
  const weights = new Map<string, number>();
  for (const clause of clauses) {
    const share = hasAsking && !ASKING.test(clause) ? STORY_WEIGHT : 1;
    for (const term of toTerms(clause.split(' '))) {
      weights.set(term, Math.max(weights.get(term) ?? 0, share * rarity(term)));
    }
  }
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
  return { score: found * (found / (found + missing)) ** 2, used, isWhole: missing === 0 };
}

/** The topics that share anything with the question. */
export function matchTopics(stems: readonly string[]): TopicMatch[] {
  const { entries, search } = topicIndex();
  const terms = toTerms(stems);
  const weights = weighTerms(stems);
  const asked = [...weights.keys()];
  const weigh = (some: string[]): number =>
    some.reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);

  return search
    .search(asked.join(' '), {
      boost: { answer: ANSWER_TEXT_BOOST },
      boostTerm: (term) => weigh([term]),
    })
    .flatMap(({ id, score, queryTerms, match }) => {
      const entry = entries[id];
      if (!entry) return [];
      const fits = entry.phrasings.map((phrasing) => fitPhrasing(phrasing, weights, terms));
      // MiniSearch multiplies by the number of terms matched, which favors wordy topics.
      const relevance = score / queryTerms.length;
      const shared = queryTerms.filter((term) => match[term]?.includes('asks'));
      return {
        entry,
        score: Math.max(...fits.map((fit) => fit.score)) + RELEVANCE_WEIGHT * relevance,
        share: weigh(shared) / weigh(asked),
        hasTitle: fits[0]?.isWhole === true && fits[0].used.length > 1,
        unknown: asked.filter((term) => !shared.includes(term) && !isPlain(term)),
        filled: fits.flatMap(({ used, isWhole }) => (isWhole ? [used] : [])),
      };
    });
}
