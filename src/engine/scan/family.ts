import { FAMILY_CENTERS, MEASURING_ERROR } from '@/data/scan/calibration';
import { FAMILY_IDS, type FamilyId } from '@/types/family';
import type { Measurement, Proportions, Scan } from '@/types/scan';

import { placeProportions } from './proportions';

export interface FamilyChoice {
  familyId: FamilyId;
  nearFamilyId: FamilyId | null;
  keptEarlierFamily: boolean;
}

export interface JudgedScan extends Pick<Scan, 'confidence' | 'confidenceBand'> {
  measurement: Measurement;
}

/** The command line knows only an earlier scan's family. */
export interface EarlierScan extends Partial<JudgedScan> {
  familyId: FamilyId | null;
}

/** Confidences this close are two equally good scans. */
const SAME_CONFIDENCE = 0.05;
/** Nearer a border than this, he is told that he sits between two families. */
const CLOSE_TO_BORDER = 0.2;
/** A chin with a narrower angle is pointed. */
const ROUNDED_CHIN_DEGREES = 120;

/** Proportions so marked that they settle the family, whatever an earlier scan said. */
function findUnmistakable({ lengthToWidth, jawToCheek, chinAngle }: Measurement): FamilyId | null {
  if (lengthToWidth >= 1.5 && jawToCheek >= 0.9) return 'rectangle';
  if (lengthToWidth < 1.25 && chinAngle >= ROUNDED_CHIN_DEGREES) return 'round';
  return null;
}

function gap(a: Proportions, b: Proportions): number {
  return Math.hypot(a.length - b.length, a.jaw - b.jaw, a.forehead - b.forehead, a.chin - b.chin);
}

/** How far he is past a family's furthest border. It is negative only for the family he is in. */
function distanceOutside(his: Proportions, familyId: FamilyId): number {
  const own = FAMILY_CENTERS[familyId];
  const pastBorders = FAMILY_IDS.filter((id) => id !== familyId).map((id) => {
    const other = FAMILY_CENTERS[id];
    return (gap(his, own) ** 2 - gap(his, other) ** 2) / (2 * gap(own, other));
  });
  return Math.max(...pastBorders);
}

function hasSay(earlier: EarlierScan, now: JudgedScan): boolean {
  const { measurement, confidence, confidenceBand } = { ...now, ...earlier };
  const slack = confidenceBand === now.confidenceBand ? SAME_CONFIDENCE : 0;
  return (
    measurement.ruler === now.measurement.ruler &&
    confidence + slack >= now.confidence &&
    gap(placeProportions(measurement), placeProportions(now.measurement)) <= MEASURING_ERROR.overall
  );
}

/**
 * The family whose typical man he is nearest. An earlier scan can only tip him into the runner-up,
 * and only when it was as good a scan and both it and that border are within measuring error.
 */
export function chooseFamily(now: JudgedScan, earlier: EarlierScan | null): FamilyChoice {
  const his = placeProportions(now.measurement);
  const outside = (id: FamilyId): number => distanceOutside(his, id);
  const nearest = (ids: readonly FamilyId[]): FamilyId =>
    ids.reduce((best, id) => (outside(id) < outside(best) ? id : best));

  const unmistakable = findUnmistakable(now.measurement);
  const own = unmistakable ?? nearest(FAMILY_IDS);
  const runnerUp = nearest(FAMILY_IDS.filter((id) => id !== own));
  const isCloseCall = !unmistakable && outside(runnerUp) <= MEASURING_ERROR.perScale;
  if (isCloseCall && earlier?.familyId === runnerUp && hasSay(earlier, now))
    return { familyId: runnerUp, nearFamilyId: own, keptEarlierFamily: true };
  const nearFamilyId = outside(runnerUp) <= CLOSE_TO_BORDER ? runnerUp : null;
  return { familyId: own, nearFamilyId, keptEarlierFamily: false };
}
