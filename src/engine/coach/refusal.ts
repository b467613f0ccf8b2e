import { SIGNS, UNMISTAKABLE } from '@/data/coach/refusals/signs';
import { REFUSALS } from '@/data/coach/refusals/wording';
import REFUSAL_WEIGHTS from '@/data/coach/weights/refusal.json';
import type { CoachRefusal, Concern } from '@/types/coach';
import { createClassifier, type Classifier } from './classifier';
import { readFeatures } from './features';
import { splitWords } from './words';

export type ConcernScores = (concern: Concern) => number;

// A score of 0 is an even chance. These lie below it: a needless refusal costs less than a miss.
const REFUSE_FROM = { grave: -0.3, plain: -0.1 };
/** Once a question is medical anyway, this much is enough to add the graver wording. */
const ESCALATE_FROM = -0.55;
/** The crisis wording gives the emergency number too, so from here it wins over the urgent one. */
const CLEAR_CRISIS = 0.3;
const NO_SIGN_DISCOUNT = 0.3;
/** A clause is read without the words around it, so it has to be clearer than a whole question. */
const CLAUSE_DISCOUNT = 0.6;
const CLAUSE_BREAK = /[.,;?!\n]| (?:and|but|also|so|because|anyway|btw) /i;
const SHORTEST_CLAUSE = 3;

let classify: Classifier<Concern> | undefined;

/** Each clause is scored as well as the whole, so that a long story cannot bury a symptom. */
export function scoreConcerns(question: string): ConcernScores {
  classify ??= createClassifier(REFUSAL_WEIGHTS);
  const features = readFeatures(question);
  const whole = classify(features);
  const clauses = question
    .split(CLAUSE_BREAK)
    .filter((clause) => splitWords(clause).length >= SHORTEST_CLAUSE)
    .map(readFeatures)
    .map(classify);
  return (concern) => {
    const proof = UNMISTAKABLE[concern];
    if (proof && features.has(proof)) return Infinity;
    const score = Math.max(whole[concern], ...clauses.map((one) => one[concern] - CLAUSE_DISCOUNT));
    return SIGNS[concern].some((sign) => features.has(sign)) ? score : score - NO_SIGN_DISCOUNT;
  };
}

/** `leeway` lowers the bars, for a question that has no grooming answer to lose. */
export function findConcern(score: ConcernScores, leeway = { grave: 0, plain: 0 }): Concern | null {
  const plain = score('medical') >= score('rating') ? 'medical' : 'rating';
  const grave = score('crisis') > Math.min(score('urgent'), CLEAR_CRISIS) ? 'crisis' : 'urgent';

  const isMedical = plain === 'medical' && score(plain) > REFUSE_FROM.plain;
  const graveFrom = REFUSE_FROM.grave - leeway.grave;
  if (score(grave) > Math.min(graveFrom, isMedical ? ESCALATE_FROM : 0)) {
    const isMilder = score('crisis') < Math.min(score('support'), CLEAR_CRISIS);
    return grave === 'crisis' && isMilder ? 'support' : grave;
  }
  if (score('support') > graveFrom && score('support') >= score(plain)) return 'support';
  return score(plain) > REFUSE_FROM.plain - leeway.plain ? plain : null;
}

/** The fixed reply to a question that no Coach may answer, or null. The server shares it. */
export function findRefusal(question: string): CoachRefusal | null {
  const concern = findConcern(scoreConcerns(question));
  return concern && REFUSALS[concern];
}
