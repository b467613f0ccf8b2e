import { randomUUID } from 'expo-crypto';

import { deriveGuidance } from '@/engine/guidance/derive';
import { analyzeScan } from '@/engine/scan/analyze';
import { traceOverlay } from '@/engine/scan/overlay';
import { mapViews } from '@/engine/scan/views';
import { readLatestUndertone } from '@/services/database/guidance';
import { VIEW_NAMES, type FailedScan } from '@/types/scan';
import type { ScanRecord } from '@/types/scanRecord';

import { currentTier } from '../access';
import { addScan, useScans } from './library';
import type { Capture, Captures } from './measuring';

export type { Capture, Captures };

/** Measures three captured views and saves the result. A scan that fails leaves no record. */
export async function measureAndSave(
  captures: Captures,
  takenAt: Date,
): Promise<ScanRecord | FailedScan> {
  const { front } = captures;
  const { landmarks, pixels } = front.still;
  const faceless = VIEW_NAMES.find((view) => !captures[view].still.landmarks);
  if (faceless || !landmarks)
    return { status: 'failed', view: faceless ?? 'front', fault: 'noFace' };

  const earlierFamilyId = useScans.getState().latest?.familyId ?? null;
  const analysis = analyzeScan(
    mapViews((view) => captures[view].frames),
    earlierFamilyId,
  );
  if (analysis.status === 'failed') return analysis;

  const { measurement, readings, ...result } = analysis;
  const scanId = randomUUID();
  const record: ScanRecord = {
    scan: {
      ...result,
      id: scanId,
      createdAt: takenAt.toISOString(),
      isFreeScan: currentTier() !== 'pro',
    },
    views: VIEW_NAMES.map((view) => ({
      ...readings[view],
      id: randomUUID(),
      scanId,
      view,
      imagePath: `${scanId}-${view}.jpg`,
    })),
    measurement,
    overlay: traceOverlay(landmarks, pixels.width, pixels.height),
  };
  const stills = mapViews((view) => captures[view].still);
  await addScan(record, stills, deriveGuidance(analysis, front.still, await readLatestUndertone()));
  return record;
}
