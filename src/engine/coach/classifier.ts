import type { Weights } from '@/types/coachKnowledge';

/** Weights are stored as whole numbers of this. */
export const WEIGHT_STEP = 0.1;
/** Every label starts here, so that only evidence can raise it. */
export const STARTING_SCORE = -1;

/** A score for each label: about 1 where it clearly holds, and about -1 where it clearly does not. */
export type Classifier<Label extends string> = (
  features: ReadonlySet<string>,
) => Record<Label, number>;

/** What each feature counts for, so that a long message scores no higher than a short one. */
export function featureShare(features: ReadonlySet<string>): number {
  return 1 / Math.sqrt(features.size);
}

function unpack(groups: Readonly<Record<string, string>>): Map<string, number> {
  const weights = new Map<string, number>();
  for (const [steps, features] of Object.entries(groups)) {
    for (const feature of features.split(' ')) weights.set(feature, Number(steps) * WEIGHT_STEP);
  }
  return weights;
}

/** A linear classifier: it adds up each label's weights for the features that are present. */
export function createClassifier<Label extends string>(weights: Weights<Label>): Classifier<Label> {
  const labels = Object.keys(weights) as Label[];
  const tables = labels.map((label) => ({ label, table: unpack(weights[label]) }));
  return (features) => {
    const scores = tables.map(({ label, table }) => {
      const sum = [...features].reduce((total, one) => total + (table.get(one) ?? 0), 0);
      return [label, STARTING_SCORE + sum * featureShare(features)];
    });
    return Object.fromEntries(scores);
  };
}
