import { getLocales } from 'expo-localization';

import type { Units } from '@/types/barberCard';

/** A browser gives only its region. */
const BY_REGION: Partial<Record<string, Units>> = { US: 'us', GB: 'uk' };

export function readUnits(): Units {
  const [{ measurementSystem, regionCode }] = getLocales();
  return measurementSystem ?? BY_REGION[regionCode ?? ''] ?? 'metric';
}
