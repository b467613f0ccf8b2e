import type { Scan } from '@/types/scan';

/** Only a scan that gives a family is charged to the free allowance. */
export const spendsFreeScan = ({
  isFreeScan,
  status,
}: Pick<Scan, 'isFreeScan' | 'status'>): boolean => isFreeScan && status === 'complete';
