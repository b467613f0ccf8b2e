import type { HairProfile } from '@/types/hairProfile';
import type { IncomingRows } from '@/types/stored/declare';
import { measurementsTable, scansTable } from '@/types/stored/scans';

import { faceOf } from '../guidance/face';
import { recommenderFor } from '../guidance/recommend';
import type { OutgoingExport } from './format';

export function listShownStyles(
  rowsOf: IncomingRows,
  profile: HairProfile,
): OutgoingExport['shownStyles'] {
  const measurements = new Map(rowsOf(measurementsTable).map((row) => [row.scanId, row]));
  const haircutsFor = recommenderFor('haircut', profile);
  const beardsFor = recommenderFor('beard', profile);
  return rowsOf(scansTable).flatMap((scan) => {
    const measurement = measurements.get(scan.id);
    const face = measurement && faceOf({ scan, measurement });
    if (!face) return [];
    return {
      scanId: scan.id,
      haircutIds: haircutsFor(face).styleIds,
      beardIds: beardsFor(face).styleIds,
    };
  });
}
