import {
  HAIR_CUT_AGAIN,
  SAYINGS,
  SIGNS,
  STRONG_SIGNS,
  UNMISTAKABLE,
} from '@/data/coach/refusals/signs';
import { REFUSALS } from '@/data/coach/refusals/wording';
import REFUSAL_WEIGHTS from '@/data/coach/weights/refusal.json';
import type { CoachRefusal, Concern } from '@/types/coach';
import { createClassifier, type Classifier } from './classifier';
import { readFeatures } from './features';
import { PAUSE, splitWords } from './words';

export type ConcernScores = (concern: Concern) => number;

// A score of 0 is an even chance. These lie below it: a needless refusal costs less than a miss.
const REFUSE_FROM = { grave: -0.3, plain: -0.1 };
/** Once a question is medical anyway, this much is enough to add the graver wording. */
const ESCALATE_FROM = -0.55;
/** The crisis wording gives the emergency number too, so from here it wins over the urgent one. */
const CLEAR_CRISIS = 0.3;
/** Below this, a plea for support gets the gentler wording, which gives the same numbers. */
const CLEARLY_GRAVE = 0.6;
const NO_SIGN_DISCOUNT = 0.3;
/** A clause is read without the words around it, so it has to be clearer than a whole question. */
const CLAUSE_DISCOUNT = 0.6;
const CLAUSE_BREAK = /[.,;?!\n]| (?:and|but|also|so|because|anyway|btw) /i;
const SHORTEST_CLAUSE = 3;

export const splitClauses = (question: string): string[] =>
  question
    .split(CLAUSE_BREAK)
    .filter((clause) => clause !== question && splitWords(clause).length >= SHORTEST_CLAUSE);

export const isDistress = (concern: Concern | null): boolean =>
  concern === 'crisis' || concern === 'support';

let classify: Classifier<Concern> | undefined;

/** Each clause is scored as well as the whole, so that a long story cannot bury a symptom. */
export function scoreConcerns(typed: string): ConcernScores {
  const question = typed.replace(HAIR_CUT_AGAIN, 'trimmed');
  classify ??= createClassifier(REFUSAL_WEIGHTS);
  const features = readFeatures(question);
  const whole = classify(features);
  const clauses = splitClauses(question).map(readFeatures).map(classify);
  const line = splitWords(question)
    .filter((word) => word !== PAUSE)
    .join(' ');
  const hasAny = (signs: readonly string[]): boolean => signs.some((sign) => features.has(sign));
  return (concern) => {
    const proof = UNMISTAKABLE[concern];
    if ((proof && features.has(proof)) || SAYINGS[concern]?.test(line)) return Infinity;
    const score = Math.max(whole[concern], ...clauses.map((one) => one[concern] - CLAUSE_DISCOUNT));
    const isElsewhere = isDistress(concern) && features.has('FOREIGN') && !hasAny(STRONG_SIGNS);
    return (
      score - (hasAny(SIGNS[concern]) ? 0 : NO_SIGN_DISCOUNT) - (isElsewhere ? NO_SIGN_DISCOUNT : 0)
    );
  };
}

/** `leeway` moves the bars, by what else is known of the question. */
export function findConcern(score: ConcernScores, leeway = { grave: 0, plain: 0 }): Concern | null {
  const plain = score('medical') >= score('rating') ? 'medical' : 'rating';
  const grave = score('crisis') > Math.min(score('urgent'), CLEAR_CRISIS) ? 'crisis' : 'urgent';

  const isMedical = plain === 'medical' && score(plain) > REFUSE_FROM.plain;
  const graveFrom = REFUSE_FROM.grave - leeway.grave;
  const support = score('support');
  if (score(grave) > Math.min(graveFrom, isMedical ? ESCALATE_FROM : 0))
    return score(grave) < Math.min(support, CLEARLY_GRAVE) ? 'support' : grave;
  if (support > Math.max(graveFrom, Math.min(score(plain), 0))) return 'support';
  return score(plain) > REFUSE_FROM.plain - leeway.plain ? plain : null;
}

/** The fixed reply to a question that no Coach may answer, or null. The server shares it. */
export function findRefusal(question: string): CoachRefusal | null {
  const concern = findConcern(scoreConcerns(question));
  return concern && REFUSALS[concern];
}
