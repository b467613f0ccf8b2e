import { readScanSummary } from '@/services/database/scans';
import type { ScanSummary } from '@/types/scanRecord';

import { useLoaded, type Loaded } from '../useLoaded';

export const useScanSummary = (id: string): Loaded<ScanSummary | null> =>
  useLoaded(readScanSummary, id);
