import { formatMoment } from '@/engine/dates';
import { readTimeSettings } from '@/services/clock/timeSettings';
import type { ScanSummary } from '@/types/scanRecord';

/** When a scan was made, exactly enough to tell it from every other. */
export const scanMoment = ({ createdAt, sharesMinute }: ScanSummary): string =>
  formatMoment(createdAt, readTimeSettings().uses24Hours, sharesMinute);
