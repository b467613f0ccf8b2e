import { FAMILY_CENTERS } from '@/data/scan/calibration';
import { placeProportions } from '@/engine/scan/proportions';
import type { FamilyId } from '@/types/family';
import type { ScanRecord } from '@/types/scanRecord';
import type { Face } from '@/types/style';

export const typicalFace = (familyId: FamilyId): Face => ({
  familyId,
  proportions: FAMILY_CENTERS[familyId],
});

/** Null for a scan that abstained. */
export const faceOf = ({
  scan,
  measurement,
}: Pick<ScanRecord, 'scan' | 'measurement'>): Face | null =>
  scan.familyId && {
    familyId: scan.familyId,
    proportions: placeProportions(measurement),
    measurement,
  };
