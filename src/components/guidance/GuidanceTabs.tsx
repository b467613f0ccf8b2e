import type { ReactNode } from 'react';

import type { ScanRecord } from '@/types/scanRecord';

export function GuidanceTabs(props: { record: ScanRecord }): ReactNode {
  return null;
}
