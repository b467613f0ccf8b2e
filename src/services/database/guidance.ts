import type { ScanGuidance } from '@/types/guidance';

import type { Database } from './connection';

export async function insertGuidance(
  db: Database,
  scanId: string,
  guidance: ScanGuidance,
): Promise<void> {}
