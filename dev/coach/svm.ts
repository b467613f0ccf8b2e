import { featureShare, STARTING_SCORE, WEIGHT_STEP } from '@/engine/coach/classifier';

const PASSES = 12;
/** How much a misread example costs against large weights. */
const ERROR_COST = 2;
/** Concepts carry over to new wording best, so they take on weight more freely than the rest. */
const CONCEPT_FREEDOM = 3;

export interface Example {
  features: ReadonlySet<string>;
  holds: boolean;
}

interface Weight {
  feature: string;
  uses: number;
  freedom: number;
  value: number;
}

function freedomOf(feature: string): number {
  return /^[A-Z]+$/.test(feature) ? CONCEPT_FREEDOM : 1;
}

interface Row {
  sign: number;
  share: number;
  weights: Weight[];
}

/** Dual coordinate descent on the squared hinge loss. It moves the rows' weights in place. */
function descend(rows: readonly Row[]): void {
  const slack = 1 / (2 * ERROR_COST);
  const states = rows.map((row) => ({
    ...row,
    pull: 0,
    curvature: slack + row.share ** 2 * row.weights.reduce((sum, one) => sum + one.freedom, 0),
  }));
  for (let pass = 0; pass < PASSES; pass += 1) {
    for (const state of states) {
      const { sign, share, weights, pull, curvature } = state;
      const score = STARTING_SCORE + share * weights.reduce((sum, one) => sum + one.value, 0);
      state.pull = Math.max(0, pull - (sign * score - 1 + slack * pull) / curvature);
      const step = (state.pull - pull) * sign * share;
      if (step !== 0) for (const weight of weights) weight.value += step * weight.freedom;
    }
  }
}

function pack(weights: readonly Weight[]): Record<string, string> {
  const groups: Record<string, string[]> = {};
  for (const { feature, value } of weights) {
    const steps = Math.round(value / WEIGHT_STEP);
    if (steps !== 0) (groups[steps] ??= []).push(feature);
  }
  return Object.fromEntries(
    Object.entries(groups).map(([steps, features]) => [steps, features.sort().join(' ')]),
  );
}

/**
 * A linear support vector machine for one label. It learns every weight, keeps the `size` that do
 * the most work, and learns those again alone. The examples must come shuffled.
 */
export function learnWeights(examples: readonly Example[], size: number): Record<string, string> {
  const all = new Map<string, Weight>();
  const rows = examples.map(({ features, holds }) => ({
    sign: holds ? 1 : -1,
    share: featureShare(features),
    weights: [...features].map((feature) => {
      const weight = all.get(feature) ?? {
        feature,
        uses: 0,
        freedom: freedomOf(feature),
        value: 0,
      };
      weight.uses += 1;
      all.set(feature, weight);
      return weight;
    }),
  }));
  descend(rows);

  const kept = new Set(
    [...all.values()]
      .map((weight) => ({ weight, work: Math.abs(weight.value) * weight.uses ** 0.25 }))
      .sort((a, b) => b.work - a.work)
      .slice(0, size)
      .map(({ weight }) => weight),
  );
  for (const weight of kept) weight.value = 0;
  descend(rows.map((row) => ({ ...row, weights: row.weights.filter((one) => kept.has(one)) })));
  return pack([...kept]);
}
