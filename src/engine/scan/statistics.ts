export function mean(values: readonly number[]): number {
  'worklet';
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** 0 at `from`, 1 at `to`, a straight line between them and flat beyond. */
export function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}

export function dot(a: readonly number[], b: readonly number[]): number {
  return a.reduce((sum, value, index) => sum + value * (b[index] ?? 0), 0);
}

/** What is left of `values` after the least-squares mix of `trends` is taken away. */
export function removeTrends(values: number[], [trend, ...others]: number[][]): number[] {
  if (!trend) return values;
  const size = dot(trend, trend);
  const remove = (from: number[]): number[] => {
    const weight = size > Number.EPSILON ? dot(from, trend) / size : 0;
    return from.map((value, index) => value - weight * (trend[index] ?? 0));
  };
  return removeTrends(remove(values), others.map(remove));
}
