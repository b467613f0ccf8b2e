import { codeOf, featureShare, STARTING_SCORE, WEIGHT_STEP } from '@/engine/coach/classifier';

const PASSES = 5;
/** How far the first error moves a weight. */
const RATE = 0.3;
/** Keeps a slight first error from moving a weight that far. */
const DAMPING = 0.02;

/** Gives the stored weights that tell `holds` from the rest, and skips where it is undefined. */
export type Learner<Example> = (
  holds: (example: Example) => boolean | undefined,
  size: number,
) => string;

interface Row {
  sign: number;
  share: number;
  /** Where each of its features stands among the weights. */
  places: Int32Array;
}

/** AdaGrad on the squared hinge loss, so a rare word learns as fast as a common one. */
function descend(rows: readonly Row[], count: number): Float64Array {
  const weights = new Float64Array(count);
  const errors = new Float64Array(count).fill(DAMPING);
  for (let pass = 0; pass < PASSES; pass += 1) {
    const rate = RATE * (1 - pass / PASSES);
    for (const { sign, share, places } of rows) {
      let sum = 0;
      for (let at = 0; at < places.length; at += 1) sum += weights[places[at] ?? 0] ?? 0;
      const error = share * (1 - sign * (STARTING_SCORE + share * sum));
      if (error <= 0) continue;
      places.forEach((place) => {
        const soFar = (errors[place] ?? 0) + error * error;
        errors[place] = soFar;
        weights[place] = (weights[place] ?? 0) + (sign * rate * error) / Math.sqrt(soFar);
      });
    }
  }
  return weights;
}

/** Leaves the rows with only the `size` features that do the most work. */
function prune(rows: readonly Row[], weights: Float64Array, size: number): Row[] {
  const uses = new Int32Array(weights.length);
  for (const { places } of rows) places.forEach((place) => (uses[place] = (uses[place] ?? 0) + 1));
  const work = weights.map((weight, at) => Math.abs(weight) * Math.sqrt(Math.sqrt(uses[at] ?? 0)));
  const bar =
    work
      .slice()
      .sort()
      .at(-size - 1) ?? 0;
  return rows.map((row) => ({
    ...row,
    places: row.places.filter((place) => (work[place] ?? 0) > bar),
  }));
}

export function pack(weights: readonly (readonly [string, number])[]): string {
  const groups: Record<string, string[]> = {};
  for (const [code, weight] of weights) {
    const steps = Math.round(weight / WEIGHT_STEP);
    if (steps !== 0) (groups[steps] ??= []).push(code);
  }
  return Object.entries(groups)
    .map(([steps, group]) => `${steps}!${group.sort().join('')}`)
    .join(' ');
}

/**
 * Linear support vector machines over these examples, which must come shuffled. Each learns every
 * weight, keeps the most useful, and learns those again alone.
 */
export function createLearner<Example extends { features: ReadonlySet<string> }>(
  examples: readonly Example[],
): Learner<Example> {
  const placeOfCode = new Map<string, number>();
  const placeOf = (feature: string): number => {
    const code = codeOf(feature);
    const place = placeOfCode.get(code) ?? placeOfCode.size;
    placeOfCode.set(code, place);
    return place;
  };
  const placed = examples.map((example) => ({
    example,
    share: featureShare(example.features),
    places: Int32Array.from(example.features, placeOf),
  }));
  const codes = [...placeOfCode.keys()];

  return (holds, size) => {
    const rows = placed.flatMap(({ example, share, places }) => {
      const answer = holds(example);
      return answer === undefined ? [] : { sign: answer ? 1 : -1, share, places };
    });
    const pruned = prune(rows, descend(rows, codes.length), size);
    const weights = descend(pruned, codes.length);
    return pack(codes.map((code, place) => [code, weights[place] ?? 0]));
  };
}
