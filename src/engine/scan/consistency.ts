import { RULER } from '@/data/scan/ruler';
import type { ViewName } from '@/types/scan';

import type { Head } from './measure';
import { dot, ramp } from './statistics';

const USUAL_TURN = 30;
/** Two turned views are traced less surely than a front and the mean of both. */
const SIDES_WEIGHT = 0.75;

/** How the front's shape differs from the sides', then what makes one man's views differ. */
export function compareViews({
  front,
  left,
  right,
}: Record<ViewName, Head>): Record<'gap' | 'causes', number[]> {
  return {
    gap: front.shape.map(
      (value, index) => value - ((left.shape[index] ?? 0) + (right.shape[index] ?? 0)) / 2,
    ),
    causes: [(left.yaw - right.yaw) / 2 / USUAL_TURN, front.nearness, 1],
  };
}

/** About 1 for the views of one unchanged head, and 3 when the front is another man's. */
export function measureMismatch(heads: Record<ViewName, Head>, axes = RULER.identityAxes): number {
  const { gap, causes } = compareViews(heads);
  const { left, right } = heads;
  const betweenSides = left.shape.map((value, index) => value - (right.shape[index] ?? 0));
  const sizeOf = (inputs: number[]): number =>
    Math.hypot(...axes.map((axis) => dot(inputs, axis))) / Math.sqrt(axes.length);
  return Math.max(
    sizeOf([...gap, ...causes]),
    SIDES_WEIGHT * sizeOf([...betweenSides, -(left.yaw + right.yaw) / USUAL_TURN]),
  );
}

/** 1 when the three views show one unchanged head, falling to 0 when they cannot. */
export const scoreConsistency = (heads: Record<ViewName, Head>): number =>
  ramp(measureMismatch(heads), RULER.mismatch.gate, RULER.mismatch.good);
