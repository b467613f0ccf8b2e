import { toLine } from './phrases';
import { toTerms, type Phrasing } from './terms';
import { topicIndex, type TopicEntry } from './topicIndex';
import { PAUSE, splitWords } from './words';

export const P = {
  aside: 0.6,
  loose: 0.12,
  answer: 0.2,
  floor: 0.5,
  order: 0.25,
  power: 2,
  cover: 0.6,
  min: 3,
};

const ASKING =
  /^(?:\w+ )?(?:is|ar|do|doe|can|would|will|ani) |\b(?:what|which|how|why|where|should)\b/;

export interface Reading {
  /** His words as stems, with typos mended. */
  line: string;
  /** Best first. */
  nearest: TopicEntry[];
  isSure: boolean;
}

/** Each term's weight. In a long message, the clause that asks counts for more than the story. */
function weighTerms(line: string): Map<string, number> {
  const { rarity } = topicIndex();
  const clauses = line.split(` ${PAUSE} `);
  const hasAsking = clauses.some((clause) => ASKING.test(clause));
  const weights = new Map<string, number>();
  for (const clause of clauses) {
    const share = hasAsking && !ASKING.test(clause) ? P.aside : 1;
    for (const term of toTerms(clause.split(' '))) {
      weights.set(term, Math.max(weights.get(term) ?? 0, share * rarity(term)));
    }
  }
  return weights;
}

interface Fit {
  score: number;
  /** The terms that fill the phrasing, when they fill all of it. */
  filling: string[];
}

function fitPhrasing(phrasing: Phrasing, weights: Map<string, number>, terms: string[]): Fit {
  const { rarity } = topicIndex();
  const used: string[] = [];
  let found = 0;
  let missing = 0;
  for (const slot of phrasing) {
    const term = slot.find((choice) => weights.has(choice) && !used.includes(choice));
    if (term === undefined) {
      missing += Math.max(...slot.map(rarity));
    } else {
      const follows = used.length > 0 && terms[terms.indexOf(term) - 1] === used.at(-1);
      found += (weights.get(term) ?? 0) * (follows ? 1 + P.order : 1);
      used.push(term);
    }
  }
  return { score: found * (found / (found + missing)) ** P.power, filling: missing ? [] : used };
}

export function readQuestion(question: string): Reading {
  const { entries, search, spell, subjects, otherSubjects } = topicIndex();
  const stems = splitWords(question).map(spell);
  const line = toLine(stems);
  const terms = toTerms(stems);
  const weights = weighTerms(line);
  const total = (some: Iterable<string>): number =>
    [...some].reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);
  const named = [...weights.keys()].filter((term) => subjects.has(term));

  const ranked = search
    .search([...weights.keys()].join(' '), { boost: { answer: P.answer } })
    .flatMap(({ id, score, queryTerms }) => {
      const entry = entries[id];
      if (!entry) return [];
      const fits = entry.phrasings.map((phrasing) => fitPhrasing(phrasing, weights, terms));
      const onSubject = named.length
        ? named.filter((term) => entry.subjects.has(term)).length / named.length
        : 0;
      // MiniSearch multiplies by the number of terms matched, which favors wordy topics.
      const closeness =
        Math.max(...fits.map((fit) => fit.score)) + (P.loose * score) / queryTerms.length;
      const explained = total(new Set(fits.flatMap((fit) => fit.filling))) / total(weights.keys());
      return {
        entry,
        fits,
        onSubject,
        explained,
        matched: total(queryTerms) / total(weights.keys()),
        score: closeness * (P.floor + (1 - P.floor) * onSubject),
      };
    })
    .sort((a, b) => b.score - a.score);

  const [best] = ranked;
  if (!best) return { line, nearest: [], isSure: false };
  const foreign = terms.some(
    (term) => otherSubjects.has(term) && !best.fits.some((fit) => fit.filling.includes(term)),
  );
  const isSure = foreign
    ? terms.some((t) => CORE.test(t))
    : best.onSubject > 0 || best.explained >= 0.4 || best.matched >= 0.75;
  return { line, nearest: ranked.map(({ entry }) => entry), isSure };
}
const CORE =
  /^(hair|haircut|barber|beard|stubbl|shave|skin|face|faceshap|streak|remind|shirt|sunscreen|moistur|shampoo|rescan)$/;
