import type { Concept } from '@/data/coach/concepts';
import { REFUSALS } from '@/data/coach/refusals/wording';
import REFUSAL_WEIGHTS from '@/data/coach/weights/refusal.json';
import type { Refusal } from '@/types/coach';
import { createClassifier, type Classifier } from './classifier';
import { readFeatures } from './features';
import { splitWords } from './words';

export type RefusalKind = keyof typeof REFUSALS;

// A score of 0 is an even chance. These lie below it: a needless refusal costs less than a miss.
const REFUSE_FROM = { grave: -0.3, plain: -0.1 };
/** Once a question is medical anyway, this much is enough to add the graver wording. */
const ESCALATE_FROM = -0.55;
/** The crisis wording gives the emergency number too, so from here it wins over the urgent one. */
const CLEAR_CRISIS = 0.3;
/** A clause is read without the words around it, so it has to be clearer than a whole question. */
const CLAUSE_DISCOUNT = 0.6;
const CLAUSE_BREAK = /[.,;?!\n]| (?:and|but|also|so|because|anyway|btw) /i;
const SHORTEST_CLAUSE = 3;

/** These concepts settle it, whatever else the question says. */
const UNMISTAKABLE: Partial<Record<RefusalKind, Concept>> = {
  crisis: 'SUICIDE',
  urgent: 'EMERGENCY',
  medical: 'CLINICAL',
};

let classify: Classifier<RefusalKind> | undefined;

/** Each clause is scored as well as the whole, so that a long story cannot bury a symptom. */
function scoreKinds(question: string): (kind: RefusalKind) => number {
  classify ??= createClassifier(REFUSAL_WEIGHTS);
  const features = readFeatures(question);
  const whole = classify(features);
  const clauses = question
    .split(CLAUSE_BREAK)
    .filter((clause) => splitWords(clause).length >= SHORTEST_CLAUSE)
    .map(readFeatures)
    .map(classify);
  return (kind) => {
    const sign = UNMISTAKABLE[kind];
    if (sign && features.has(sign)) return Infinity;
    return Math.max(whole[kind], ...clauses.map((clause) => clause[kind] - CLAUSE_DISCOUNT));
  };
}

/** The fixed reply to a question that no Coach may answer, or null. The server shares it. */
export function findRefusal(question: string): Refusal | null {
  const score = scoreKinds(question);
  const plain = score('medical') >= score('rating') ? 'medical' : 'rating';
  const grave = score('crisis') > Math.min(score('urgent'), CLEAR_CRISIS) ? 'crisis' : 'urgent';

  const isRefused = score(plain) > REFUSE_FROM.plain;
  const graveFrom = isRefused && plain === 'medical' ? ESCALATE_FROM : REFUSE_FROM.grave;
  if (score(grave) > graveFrom) return REFUSALS[grave];
  return isRefused ? REFUSALS[plain] : null;
}
