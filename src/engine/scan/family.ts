import type { FamilyId } from '@/types/family';
import type { Measurement } from '@/types/scan';

import { placeProportions } from './proportions';

export function classifyFamily(measurement: Measurement): FamilyId {
  const { length, jaw, forehead, chin } = placeProportions(measurement);
  if (measurement.lengthToWidth >= 1.5 && measurement.jawToCheek >= 0.9) return 'rectangle';
  if (measurement.lengthToWidth < 1.25) return 'round';
  if (forehead > 1) return 'heart';
  if (forehead < -1.1) return 'triangle';
  if (length > 0.6 && jaw > -0.3) return 'rectangle';
  if (jaw < -0.6 && chin < 0.5) return 'diamond';
  if (jaw > 0.4) return 'square';
  return length < -0.6 ? 'round' : 'oval';
}
