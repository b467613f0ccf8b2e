import { RULER } from '@/data/scan/ruler';
import type { ViewName } from '@/types/scan';

import type { Head } from './measure';
import { dot, ramp } from './statistics';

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
    causes: [(left.yaw - right.yaw) / 60, front.nearness, 1],
  };
}

/** About 1 for the views of one unchanged head, and 3 when the front is another man's. */
export function measureMismatch(heads: Record<ViewName, Head>, axes = RULER.identityAxes): number {
  const { gap, causes } = compareViews(heads);
  const inputs = [...gap, ...causes];
  return Math.hypot(...axes.map((axis) => dot(axis, inputs))) / Math.sqrt(axes.length);
}

/** 1 when the three views show one unchanged head, falling to 0 when they cannot. */
export const scoreConsistency = (heads: Record<ViewName, Head>): number =>
  ramp(measureMismatch(heads), RULER.mismatch.gate, RULER.mismatch.good);
