import type { BeardId } from '@/types/styleIds';

import type { Beard } from '../types';
import { FULL_BEARDS } from './full';
import { PARTIAL_BEARDS } from './partial';
import { STUBBLE_BEARDS } from './stubble';

export const BEARD_DRAWINGS: Record<BeardId, Beard> = {
  ...STUBBLE_BEARDS,
  ...FULL_BEARDS,
  ...PARTIAL_BEARDS,
};
