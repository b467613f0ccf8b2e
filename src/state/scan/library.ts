import { spendsFreeScan } from '@/engine/scan/freeScan';
import { insertGuidance } from '@/services/database/guidance';
import {
  hasCompleteFreeScan,
  insertScan,
  listScans,
  readLatestCompleteScan,
  readScan,
} from '@/services/database/scans';
import { deleteForGood, saveWithPhotos } from '@/services/photos/owners';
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

export async function addScan(
  record: ScanRecord,
  stills: Record<ViewName, Pick<Still, 'uri'>>,
  guidance: ScanGuidance,
): Promise<void> {
  await saveWithPhotos(
    record.views.map(({ view, imagePath }) => ({ uri: stills[view].uri, path: imagePath })),
    async (db) => {
      await insertScan(db, record);
      await insertGuidance(db, record.scan.id, guidance);
    },
  );
  if (spendsFreeScan(record.scan)) await spendFreeScan();
  await refresh();
}

export async function deleteScan(id: string): Promise<void> {
  await deleteForGood((db) => db.runAsync('DELETE FROM scans WHERE id = ?', [id]));
  await refresh();
}

const useRevision = (): number => useScans(({ revision }) => revision);

export const useScanRecord = (id: string): Loaded<ScanRecord | null> =>
  useLoaded(readScan, id, useRevision());

/** The newest scans. Raise the limit to page: the shorter list stays until the longer one loads. */
export const useScanList = (limit: number): Loaded<ScanSummary[]> =>
  useLoaded(listScans, limit, useRevision());

export const usePhotoUri = (path: string): Loaded<string | null> => useLoaded(photos.locate, path);
