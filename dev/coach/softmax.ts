import { codeOf, featureShare } from '@/engine/coach/classifier';
import { SHARPNESS } from '@/engine/coach/topicOdds';
import type { Weights } from '@/types/coachKnowledge';
import { pack } from './svm';

const PASSES = 4;
/** How far the first error moves a weight. */
const RATE = 0.3;
/** Keeps a slight first error from moving a weight that far. */
const DAMPING = 0.05;

interface Example {
  features: ReadonlySet<string>;
  label: string;
}

interface Label {
  name: string;
  /** For the example at hand. */
  score: number;
  odds: number;
}

/** A feature has one for each label that it was seen with. */
interface Weight {
  code: string;
  label: Label;
  uses: number;
  value: number;
  errors: number;
}

interface Row {
  label: Label;
  share: number;
  features: { weights: Weight[] }[];
}

/** One step of AdaGrad on the cross entropy. */
function learnFrom({ label: right, share, features }: Row, labels: readonly Label[]): void {
  for (const label of labels) label.score = 0;
  for (const { weights } of features) for (const { label, value } of weights) label.score += value;
  let total = 0;
  for (const label of labels) total += label.odds = Math.exp(SHARPNESS * share * label.score);
  for (const { weights } of features)
    for (const weight of weights) {
      const error = share * (Number(weight.label === right) - weight.label.odds / total);
      weight.errors += error * error;
      weight.value += (RATE * error) / Math.sqrt(weight.errors);
    }
}

const workOf = ({ value, uses }: Weight): number => Math.abs(value) * Math.sqrt(uses);

/**
 * Weights that choose one label for each example, which must come shuffled. It learns every weight,
 * keeps the `size` that do the most work, and learns those again alone.
 */
export function learnChoice(examples: readonly Example[], size: number): Weights<string> {
  const byName = new Map<string, Label>();
  const byCode = new Map<string, { weights: Weight[] }>();
  const rows = examples.map(({ features, label: name }): Row => {
    const label = byName.get(name) ?? { name, score: 0, odds: 0 };
    byName.set(name, label);
    const own = Array.from(features, codeOf).map((code) => {
      const feature = byCode.get(code) ?? { weights: [] };
      byCode.set(code, feature);
      const known = feature.weights.find((weight) => weight.label === label);
      if (known) known.uses += 1;
      else feature.weights.push({ code, label, uses: 1, value: 0, errors: DAMPING });
      return feature;
    });
    return { label, share: featureShare(features), features: own };
  });
  const labels = [...byName.values()].sort((a, b) => (a.name < b.name ? -1 : 1));
  const descend = (): Weight[] => {
    for (let pass = 0; pass < PASSES; pass += 1) for (const row of rows) learnFrom(row, labels);
    return [...byCode.values()].flatMap(({ weights }) => weights);
  };

  const bar =
    Float64Array.from(descend(), workOf)
      .sort()
      .at(-size - 1) ?? 0;
  for (const feature of byCode.values())
    feature.weights = feature.weights
      .filter((weight) => workOf(weight) > bar)
      .map((weight) => ({ ...weight, value: 0, errors: DAMPING }));
  const kept = descend();
  return Object.fromEntries(
    labels.map((label) => [
      label.name,
      pack(kept.flatMap((one) => (one.label === label ? [[one.code, one.value] as const] : []))),
    ]),
  );
}
