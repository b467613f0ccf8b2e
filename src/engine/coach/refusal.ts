import { TOLD_IN_PASSING, UNMISTAKABLE } from '@/data/coach/refusals/signs';
import { REFUSALS } from '@/data/coach/refusals/wording';
import REFUSAL_WEIGHTS from '@/data/coach/weights/refusal.json';
import type { CoachRefusal, Concern } from '@/types/coach';
import { createClassifier, type Classifier } from './classifier';
import { readFeatures } from './features';
import { splitWords } from './words';

export type ConcernScores = (concern: Concern) => number;

// A score of 0 is an even chance. These lie below it: a needless refusal costs less than a miss.
const REFUSE_FROM = { grave: -0.4, plain: -0.15 };
/** Once a question is medical anyway, this much is enough to add the graver wording. */
const ESCALATE_FROM = -0.55;
/** The crisis wording gives the emergency number too, so from here it wins over the urgent one. */
export const CLEAR_CRISIS = 0.6;
/** A clause is read without the words around it, so it has to be clearer than a whole question. */
const CLAUSE_DISCOUNT = 0.8;
const CLAUSE_BREAK = /[.,;?!\n]| (?:and|but|also|so|because|anyway|btw) /i;
const SHORTEST_CLAUSE = 3;

export const splitClauses = (question: string): string[] =>
  question
    .split(CLAUSE_BREAK)
    .filter((clause) => clause !== question && splitWords(clause).length >= SHORTEST_CLAUSE);

export const isDistress = (concern: Concern | null): boolean =>
  concern === 'crisis' || concern === 'support';

let classify: Classifier<Concern> | undefined;

/** "I'm on minoxidil, which cut suits me?" names a drug, but asks nothing about it. */
const dropClinicalInPassing = (question: string): string =>
  question.replace(TOLD_IN_PASSING, (word) => (readFeatures(word).has('CLINICAL') ? '' : word));

/**
 * Each clause is scored as well as the whole, so that a long story cannot bury a symptom. As
 * `medical` takes in what is urgent, `support` takes in a crisis.
 */
export function scoreConcerns(typed: string): ConcernScores {
  const question = dropClinicalInPassing(typed);
  classify ??= createClassifier(REFUSAL_WEIGHTS);
  const features = readFeatures(question);
  const whole = classify(features);
  const clauses = splitClauses(question).map(readFeatures).map(classify);
  const score = (concern: Concern): number =>
    UNMISTAKABLE[concern].some((sign) => features.has(sign))
      ? Infinity
      : Math.max(whole[concern], ...clauses.map((one) => one[concern] - CLAUSE_DISCOUNT));
  // Its own weights only tell a crisis from milder distress.
  return (concern) =>
    concern === 'crisis' ? Math.min(score('crisis'), score('support')) : score(concern);
}

/** `leeway` moves the bars, by what else is known of the question. */
export function findConcern(score: ConcernScores, leeway = { grave: 0, plain: 0 }): Concern | null {
  const plain = score('medical') >= score('rating') ? 'medical' : 'rating';
  const isMedical = plain === 'medical' && score(plain) > REFUSE_FROM.plain;
  const graveFrom = REFUSE_FROM.grave - leeway.grave;

  if (score('crisis') > CLEAR_CRISIS) return 'crisis';
  if (score('urgent') >= Math.max(score('support'), isMedical ? ESCALATE_FROM : graveFrom))
    return 'urgent';
  if (score('support') > graveFrom) return score('crisis') > graveFrom ? 'crisis' : 'support';
  return score(plain) > REFUSE_FROM.plain - leeway.plain ? plain : null;
}

/** The fixed reply to a question that no Coach may answer, or null. The server shares it. */
export function findRefusal(question: string): CoachRefusal | null {
  const concern = findConcern(scoreConcerns(question));
  return concern && REFUSALS[concern];
}
