import { dot, mean, spread } from '@/engine/scan/statistics';

/** A list of rows. */
export type Matrix = number[][];

export const plus = (a: number[], b: number[], times = 1): number[] =>
  a.map((value, index) => value + times * (b[index] ?? 0));

export const addMatrices = (a: Matrix, b: Matrix, times: number): Matrix =>
  a.map((row, index) => plus(row, b[index] ?? [], times));

export const apply = (matrix: Matrix, vector: number[]): number[] =>
  matrix.map((row) => dot(row, vector));

export const columnsOf = (rows: Matrix): Matrix =>
  (rows[0] ?? []).map((_, column) => rows.map((row) => row[column] ?? 0));

export function centered(values: number[]): number[] {
  const average = mean(values);
  return values.map((value) => value - average);
}

/** Of the least-squares line through the points. */
export const slope = (xs: number[], ys: number[]): number =>
  dot(centered(xs), ys) / dot(centered(xs), xs);

export const correlation = (xs: number[], ys: number[]): number =>
  (slope(xs, ys) * spread(xs)) / spread(ys);

/** The covariance of rows about the mean of their own group. */
export function covariance(groups: Matrix[]): Matrix {
  const rows = groups.flatMap((group) => columnsOf(columnsOf(group).map(centered)));
  const columns = columnsOf(rows);
  return columns.map((column) =>
    apply(columns, column).map((sum) => sum / (rows.length - groups.length)),
  );
}

/** Adds a share of the mean variance in every direction, so that none is trusted on too few men. */
export function withRidge(matrix: Matrix, share: number): Matrix {
  const ridge = share * mean(matrix.map((row, index) => row[index] ?? 0));
  return matrix.map((row, at) => row.map((value, index) => (index === at ? value + ridge : value)));
}

/** By Gauss-Jordan elimination, which needs no pivoting on a covariance. */
export function invert(matrix: Matrix): Matrix {
  let rows = matrix.map((row, at) => [...row, ...row.map((_, index) => Number(index === at))]);
  for (let step = 0; step < matrix.length; step++) {
    const pivot = (rows[step] ?? []).map((value, _, row) => value / (row[step] ?? NaN));
    rows = rows.map((row, at) => (at === step ? pivot : plus(row, pivot, -(row[step] ?? 0))));
  }
  return rows.map((row) => row.slice(matrix.length));
}
