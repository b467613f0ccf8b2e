import { formatMoment } from '@/engine/dates';
import { uses24HourClock } from '@/services/clock/hourCycle';
import type { ScanSummary } from '@/types/scanRecord';

/** When a scan was made, exactly enough to tell it from every other. */
export const scanMoment = ({ createdAt, sharesMinute }: ScanSummary): string =>
  formatMoment(createdAt, uses24HourClock(), sharesMinute);
