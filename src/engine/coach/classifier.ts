import type { Weights } from '@/types/coachKnowledge';

/** Weights are stored as whole numbers of this. */
export const WEIGHT_STEP = 0.1;
/** Every label starts here, so that only evidence can raise it. */
export const STARTING_SCORE = -1;

const CODE_LENGTH = 3;
/** A code is written in the printable characters from "#" to "~". */
const DIGITS = { first: 35, count: 92 };
const FNV = { start: 0x811c9dc5, prime: 0x01000193 };

/** A score for each label: about 1 where it clearly holds, and about -1 where it clearly does not. */
export type Classifier<Label extends string> = (
  features: ReadonlySet<string>,
) => Record<Label, number>;

/** Weights are kept under a hash of their feature, a third the size of its name. Few collide. */
export function codeOf(feature: string): string {
  let hash = FNV.start;
  for (let at = 0; at < feature.length; at += 1)
    hash = Math.imul(hash ^ feature.charCodeAt(at), FNV.prime) >>> 0;
  let code = '';
  for (; code.length < CODE_LENGTH; hash = Math.floor(hash / DIGITS.count))
    code += String.fromCharCode(DIGITS.first + (hash % DIGITS.count));
  return code;
}

/** What each feature counts for, so that a long message scores no higher than a short one. */
export function featureShare(features: ReadonlySet<string>): number {
  return 1 / Math.sqrt(features.size);
}

function unpack(groups: string): Map<string, number> {
  const weights = new Map<string, number>();
  for (const group of groups.split(' ')) {
    const [steps, codes = ''] = group.split('!');
    const weight = Number(steps) * WEIGHT_STEP;
    for (let at = 0; at < codes.length; at += CODE_LENGTH)
      weights.set(codes.slice(at, at + CODE_LENGTH), weight);
  }
  return weights;
}

/** A linear classifier: it adds up each label's weights for the features that are present. */
export function createClassifier<Label extends string>(weights: Weights<Label>): Classifier<Label> {
  const labels = Object.keys(weights) as Label[];
  const tables = labels.map((label) => ({ label, table: unpack(weights[label]) }));
  return (features) => {
    const codes = Array.from(features, codeOf);
    const scores = tables.map(({ label, table }) => {
      const sum = codes.reduce((total, code) => total + (table.get(code) ?? 0), 0);
      return [label, STARTING_SCORE + sum * featureShare(features)];
    });
    return Object.fromEntries(scores);
  };
}
