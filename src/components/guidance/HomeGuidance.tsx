import type { ReactNode } from 'react';

import type { ScanSummary } from '@/types/scanRecord';

export function HomeGuidance(props: { scan: ScanSummary }): ReactNode {
  return null;
}
