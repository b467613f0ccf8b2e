import { CONCEPTS } from '@/data/coach/concepts';
import TOPIC_WEIGHTS from '@/data/coach/weights/topic.json';
import { createClassifier, type Classifier } from './classifier';
import { readFeatures } from './features';
import { readClauses } from './reading/clauses';
import { termsOf } from './terms';

/** The label of questions that the catalog, a product's facts or the last answer can settle. */
export const NO_TOPIC = 'catalog';
/** The label of what is not about grooming, or is refused. */
export const NOT_GROOMING = 'none';
/** Turns a score into the logarithm of its odds. */
export const SHARPNESS = 10;
/** Every question has it, so its weights say how common each topic is. */
const ANY = '';

/** `before` is what the thread was about. Its terms are kept apart from those of the question. */
export function readTopicFeatures(question: string, before: string): Set<string> {
  return new Set([
    ANY,
    ...readClauses(question).flatMap(({ text }) => termsOf(text)),
    ...[...readFeatures(question)].filter((feature) => feature in CONCEPTS),
    ...termsOf(before).map((term) => `<${term}`),
  ]);
}

export type TopicOdds = ReadonlyMap<string, number>;

let classify: Classifier<string> | undefined;

/** Each topic's chance of being the answer, by its question. With the two above, they add up to 1. */
export function weighTopics(question: string, before = ''): TopicOdds {
  classify ??= createClassifier(TOPIC_WEIGHTS);
  const odds = Object.entries(classify(readTopicFeatures(question, before))).map(
    ([label, score]) => [label, Math.exp(SHARPNESS * score)] as const,
  );
  const total = odds.reduce((sum, [, one]) => sum + one, 0);
  return new Map(odds.map(([label, one]) => [label, one / total]));
}
