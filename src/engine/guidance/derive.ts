import type { ScanGuidance } from '@/types/guidance';
import type { Still } from '@/types/observation';
import type { MeasuredScan } from '@/types/scan';

export function deriveGuidance(scan: MeasuredScan, front: Still): ScanGuidance {
  return {};
}
