import { FAMILY_CENTERS, POPULATION } from '@/data/scan/calibration';
import { FAMILY_IDS, type FamilyId } from '@/types/family';
import type { Measurement, Proportions } from '@/types/scan';

import { placeProportions } from './proportions';

export interface FamilyChoice {
  familyId: FamilyId;
  nearFamilyId: FamilyId | null;
  keptEarlierFamily: boolean;
}

/** Two scans of one man differ by about this many standard deviations. */
const MEASURING_ERROR = 0.5;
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

/** The family whose typical man he is nearest, or his earlier one while it is within error. */
export function chooseFamily(
  measurement: Measurement,
  earlierFamilyId: FamilyId | null,
  population = POPULATION,
): FamilyChoice {
  const his = placeProportions(measurement, population);
  const outside = (id: FamilyId): number => distanceOutside(his, id);
  const nearest = (ids: readonly FamilyId[]): FamilyId =>
    ids.reduce((best, id) => (outside(id) < outside(best) ? id : best));

  const keepsEarlier = earlierFamilyId !== null && outside(earlierFamilyId) <= MEASURING_ERROR;
  const familyId =
    findUnmistakable(measurement) ?? (keepsEarlier ? earlierFamilyId : nearest(FAMILY_IDS));
  const runnerUp = nearest(FAMILY_IDS.filter((id) => id !== familyId));
  return {
    familyId,
    nearFamilyId: outside(runnerUp) <= CLOSE_TO_BORDER ? runnerUp : null,
    keptEarlierFamily: !findUnmistakable(measurement) && familyId !== nearest(FAMILY_IDS),
  };
}
