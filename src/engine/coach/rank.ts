import { LEADING_SUBJECTS } from '@/data/coach/subjects';
import { toLine } from './phrases';
import { toTerms, type Phrasing } from './terms';
import { topicIndex, type TopicEntry } from './topicIndex';
import { PAUSE, stemSet } from './words';

const STORY_WEIGHT = 0.6;
const IN_ORDER_BONUS = 1.25;
/** A missing "not" matters, although the word weighs little when present. */
const LEAST_GAP_COST = 3.5;
const ANSWER_TEXT_BOOST = 0.2;
const RELEVANCE_WEIGHT = 0.03;
/** What a topic keeps of its score when the question names only other subjects. */
const OFF_SUBJECT_FACTOR = 0.5;
const SUBJECT_WEIGHTS = { loose: 0.4, leading: 3 };
const NO_CUE_FACTOR = 0.6;
const INTENT_ODDS_WEIGHT = 0.6;

// Read against stems, hence "ar", "doe" and "ani".
const ASKING =
  /^(?:\w+ )?(?:is|ar|do|doe|can|would|will|ani) |\b(?:what|which|how|why|where|should)\b/;

const leadingSubjects = stemSet(LEADING_SUBJECTS);

type Weights = ReadonlyMap<string, number>;

export interface TopicMatch {
  entry: TopicEntry;
  score: number;
  /** The question's terms that the topic's phrasings use. */
  shared: string[];
  /** Their part of the question's whole weight, from 0 to 1. */
  share: number;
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
function fitPhrasing(phrasing: Phrasing, weights: Weights, terms: readonly string[]): number {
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
  return found * (found / (found + missing)) ** 2;
}

function subjectWeight(term: string): number {
  if (leadingSubjects.has(term)) return SUBJECT_WEIGHTS.leading;
  return topicIndex().looseSubjects.has(term) ? SUBJECT_WEIGHTS.loose : 1;
}

function subjectFactor({ subjects }: TopicEntry, named: readonly string[]): number {
  const count = (terms: readonly string[]): number =>
    terms.reduce((sum, term) => sum + subjectWeight(term), 0);
  const strays = count(named.filter((term) => !subjects.has(term)));
  return strays === 0 ? 1 : 1 - ((1 - OFF_SUBJECT_FACTOR) * strays) / count(named);
}

/** The topics that share anything with the question, best first. */
export function rankTopics(stems: readonly string[]): TopicMatch[] {
  const { entries, search, intentOdds, subjects } = topicIndex();
  const line = toLine(stems);
  const terms = toTerms(stems);
  const weights = weighTerms(stems);
  const asked = [...weights.keys()];
  const weigh = (some: string[]): number =>
    some.reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);
  const named = asked.filter((term) => subjects.has(term));
  const odds = intentOdds(asked);
  const standing = ({ entry, score }: TopicMatch): number =>
    score + INTENT_ODDS_WEIGHT * (odds.get(entry.group.intent) ?? 0);

  return search
    .search(asked.join(' '), {
      boost: { answer: ANSWER_TEXT_BOOST },
      boostTerm: (term) => weigh([term]),
    })
    .flatMap(({ id, score, queryTerms, match }) => {
      const entry = entries[id];
      if (!entry) return [];
      const fit = Math.max(
        ...entry.phrasings.map((phrasing) => fitPhrasing(phrasing, weights, terms)),
      );
      // MiniSearch multiplies by the number of terms matched, which favors wordy topics.
      const relevance = score / queryTerms.length;
      const shared = queryTerms.filter((term) => match[term]?.includes('asks'));
      return {
        entry,
        score:
          (fit + RELEVANCE_WEIGHT * relevance) *
          subjectFactor(entry, named) *
          (entry.cues?.test(line) === false ? NO_CUE_FACTOR : 1),
        shared,
        share: weigh(shared) / weigh(asked),
      };
    })
    .sort((a, b) => standing(b) - standing(a));
}
