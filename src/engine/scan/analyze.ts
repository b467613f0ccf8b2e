import { hasFullBeard } from '@/engine/face/covers';
import type { Retake, ScanAnalysis, ViewName } from '@/types/scan';

import { findWeakFront, judgeConfidence } from './confidence';
import { scoreConsistency } from './consistency';
import { chooseFamily, type EarlierScan } from './family';
import type { SoundView } from './judgeView';
import { measureFace } from './measure';
import { mapViews } from './views';

export type JudgedViews = Record<ViewName, SoundView | Retake>;

/** Turns three judged views into a family, an abstention, or the first view to take again. */
export function analyzeScan(
  { front, left, right }: JudgedViews,
  earlier: EarlierScan | null,
): ScanAnalysis {
  if (front.status === 'failed') return front;
  if (left.status === 'failed') return left;
  if (right.status === 'failed') return right;

  const views = { front, left, right };
  const qualities = mapViews((view) => views[view].quality);
  const consistency = scoreConsistency(mapViews((view) => views[view].head));
  const weakness = findWeakFront(qualities, consistency);
  if (weakness) return { status: 'failed', view: 'front', fault: 'weakFront', weakness };

  const scan = {
    ...judgeConfidence(qualities, consistency),
    measurement: measureFace(front.head),
    readings: mapViews((view) => views[view].reading),
    hasFullBeard: hasFullBeard(front.photo),
  };
  return scan.confidenceBand === 'low'
    ? { ...scan, status: 'abstained', familyId: null, nearFamilyId: null, keptEarlierFamily: false }
    : { ...scan, status: 'complete', ...chooseFamily(scan, earlier) };
}
