import type { HaircutId } from '@/types/styleIds';

import type { Haircut } from '../types';
import { COILY_CUTS } from './coily';
import { COMBED_CUTS } from './combed';
import { CURLY_CUTS } from './curly';
import { FADED_CUTS } from './faded';
import { FRINGED_CUTS } from './fringed';
import { LONG_CUTS } from './long';
import { ROPED_CUTS } from './roped';
import { SHAVED_CUTS } from './shaved';
import { SHORT_CUTS } from './short';

export const HAIRCUT_DRAWINGS: Record<HaircutId, Haircut> = {
  ...SHAVED_CUTS,
  ...SHORT_CUTS,
  ...COMBED_CUTS,
  ...LONG_CUTS,
  ...CURLY_CUTS,
  ...COILY_CUTS,
  ...FADED_CUTS,
  ...FRINGED_CUTS,
  ...ROPED_CUTS,
};
