import type { CoachIntent } from '@/types/coach';
import { countWords } from './words';

const SMOOTHING = 0.3;

export interface IntentSample {
  intent: CoachIntent;
  terms: readonly string[];
}

/** Gives each intent's log-likelihood for a question's terms. */
export type IntentOdds = (terms: readonly string[]) => Map<CoachIntent, number>;

/**
 * Naive Bayes over the answer bank's own words. It knows that "rinse" and "water" lean toward hair
 * care, even in a question that fits no phrasing.
 */
export function learnIntentOdds(samples: readonly IntentSample[]): IntentOdds {
  const known = new Set(samples.flatMap(({ terms }) => terms));
  const models = [...new Set(samples.map(({ intent }) => intent))].map((intent) => {
    const terms = samples.flatMap((sample) => (sample.intent === intent ? sample.terms : []));
    return { intent, counts: countWords(terms), total: terms.length + SMOOTHING * known.size };
  });

  return (asked) => {
    const terms = asked.filter((term) => known.has(term));
    return new Map(
      models.map(({ intent, counts, total }) => [
        intent,
        terms.reduce(
          (sum, term) => sum + Math.log(((counts.get(term) ?? 0) + SMOOTHING) / total),
          0,
        ),
      ]),
    );
  };
}
