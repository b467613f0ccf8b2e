import { spendsFreeScan } from '@/engine/scan/freeScan';
import { takeTurns } from '@/engine/takeTurns';
import { transaction } from '@/services/database/connection';
import { insertGuidance } from '@/services/database/guidance';
import {
  deleteScanRow,
  hasCompleteFreeScan,
  insertScan,
  listImagePaths,
  listScans,
  readLatestCompleteScan,
  readScan,
} from '@/services/database/scans';
import { photos } from '@/services/photos/photos';
import type { Still } from '@/types/observation';
import type { ViewName } from '@/types/scan';
import type { ScanRecord, ScanSummary } from '@/types/scanRecord';
import type { ScanGuidance } from '@/types/guidance';

import { createStore } from '../createStore';
import { raiseFlag, useFlags } from '../flags';
import { useLoaded, type Loaded } from '../useLoaded';

interface ScanLibrary {
  /** The newest scan that gave a family. */
  latest: ScanSummary | null;
  /** Rises whenever a scan is added or deleted. */
  revision: number;
}

export const useScans = createStore<ScanLibrary>({ latest: null, revision: 0 });

// A sweep must never see the photos of a scan whose rows are not written yet.
const inTurn = takeTurns();

async function refresh(): Promise<void> {
  const latest = await readLatestCompleteScan();
  useScans.setState(({ revision }) => ({ latest, revision: revision + 1 }));
}

// The saved scan is the record of truth: a flag that cannot be written is raised at next launch.
const spendFreeScan = (): Promise<unknown> => Promise.allSettled([raiseFlag('freeScanUsed')]);

export async function loadScans(): Promise<void> {
  await refresh();
  const mayBeUnrecorded = useScans.getState().latest && !useFlags.getState().freeScanUsed;
  if (mayBeUnrecorded && (await hasCompleteFreeScan())) await spendFreeScan();
}

async function deleteOrphanPhotos(): Promise<void> {
  const kept = new Set(await listImagePaths());
  await photos.remove((await photos.list()).filter((path) => !kept.has(path)));
}

/** Deletes every photo that belongs to no saved scan. */
export async function sweepPhotos(): Promise<void> {
  await Promise.all([photos.discardCaptures(), inTurn(deleteOrphanPhotos)]);
}

export function addScan(
  record: ScanRecord,
  stills: Record<ViewName, Pick<Still, 'uri'>>,
  guidance: ScanGuidance,
): Promise<void> {
  return inTurn(async () => {
    try {
      for (const { view, imagePath } of record.views)
        await photos.keep(stills[view].uri, imagePath);
      await transaction(async (db) => {
        await insertScan(db, record);
        await insertGuidance(db, record.scan.id, guidance);
      });
    } catch (error) {
      await deleteOrphanPhotos();
      throw error;
    }
    if (spendsFreeScan(record.scan)) await spendFreeScan();
    await refresh();
  });
}

export function deleteScan(id: string): Promise<void> {
  return inTurn(async () => {
    await deleteScanRow(id);
    await refresh();
    await deleteOrphanPhotos();
  });
}

const useRevision = (): number => useScans(({ revision }) => revision);

export const useScanRecord = (id: string): Loaded<ScanRecord | null> =>
  useLoaded(readScan, id, useRevision());

/** The newest scans. Raise the limit to page: the shorter list stays until the longer one loads. */
export const useScanList = (limit: number): Loaded<ScanSummary[]> =>
  useLoaded(listScans, limit, useRevision());

export const usePhotoUri = (path: string): Loaded<string | null> => useLoaded(photos.locate, path);
