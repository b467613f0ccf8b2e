import { useMemo } from 'react';

import { faceOf } from '@/engine/guidance/face';
import { readGuidance, readLatestGuidance } from '@/services/database/guidance';
import type { LatestGuidance, ScanGuidance } from '@/types/guidance';
import type { Face } from '@/types/style';

import { useAccess } from '../access';
import { useScanRecord, useScans } from '../scan/library';
import { useLoaded, type Loaded } from '../useLoaded';

/** Null without Pro, and for a scan that is not there. */
export function useGuidance(scanId: string): Loaded<ScanGuidance | null> {
  const guidance = useLoaded(readGuidance, scanId);
  return useAccess('guidance') ? guidance : null;
}

/** Null without Pro, and until a scan has given a family. */
export function useLatestGuidance(): Loaded<LatestGuidance | null> {
  const guidance = useLoaded(
    readLatestGuidance,
    null,
    useScans(({ revision }) => revision),
  );
  return useAccess('guidance') ? guidance : null;
}

/** The face in a scan, or in his latest one. Null when there is none. */
export function useFace(scanId?: string): Loaded<Face | null> {
  const latestId = useScans(({ latest }) => latest?.id);
  const record = useScanRecord(scanId ?? latestId ?? '');
  return useMemo(() => record && faceOf(record), [record]);
}
