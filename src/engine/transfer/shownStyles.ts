import type { HairProfile } from '@/types/guidance';
import type { IncomingRows } from '@/types/stored/declare';
import { scansTable } from '@/types/stored/scans';

import { recommendBeards, recommendHaircuts } from '../guidance/recommend';
import type { OutgoingExport } from './format';

export function listShownStyles(
  rowsOf: IncomingRows,
  profile: HairProfile,
): OutgoingExport['shownStyles'] {
  return rowsOf(scansTable).flatMap(({ id, familyId }) =>
    familyId
      ? {
          scanId: id,
          haircutIds: recommendHaircuts(familyId, profile).styleIds,
          beardIds: recommendBeards(familyId, profile).styleIds,
        }
      : [],
  );
}
