import { readGuidance } from '@/services/database/guidance';
import type { ScanGuidance } from '@/types/guidance';

import { useAccess } from '../access';
import { useLoaded, type Loaded } from '../useLoaded';

/** Null without Pro, and for a scan that is not there. */
export function useGuidance(scanId: string): Loaded<ScanGuidance | null> {
  const guidance = useLoaded(readGuidance, scanId);
  return useAccess('guidance') ? guidance : null;
}
