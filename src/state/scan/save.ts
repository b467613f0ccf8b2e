import { randomUUID } from 'expo-crypto';

import { deriveGuidance } from '@/engine/guidance/derive';
import { analyzeScan } from '@/engine/scan/analyze';
import type { EarlierScan } from '@/engine/scan/family';
import { traceOverlay } from '@/engine/scan/overlay';
import { mapViews } from '@/engine/scan/views';
import { readLatestUndertone } from '@/services/database/guidance';
import { readScan } from '@/services/database/scans';
import { VIEW_NAMES, type Retake } from '@/types/scan';
import type { ScanRecord } from '@/types/scanRecord';

import { currentTier } from '../access';
import { addScan, useScans } from './library';
import { checkViews, type Captures } from './measuring';

async function readEarlierScan(): Promise<EarlierScan | null> {
  const { latest } = useScans.getState();
  const record = latest && (await readScan(latest.id));
  return record && { ...record.scan, measurement: record.measurement };
}

/** Measures three captured views and saves the result. A scan that fails leaves no record. */
export async function measureAndSave(
  captures: Captures,
  takenAt: Date,
): Promise<ScanRecord | Retake> {
  const views = await checkViews(captures);
  const { front } = views;
  if (front.status === 'failed') return front;
  const analysis = analyzeScan(views, await readEarlierScan());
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
    overlay: traceOverlay(front.photo.landmarks, front.photo.pixels),
  };
  const stills = mapViews((view) => captures[view].still);
  await addScan(record, stills, deriveGuidance(analysis, front.photo, await readLatestUndertone()));
  return record;
}
