import type { Haircut } from '@/types/style';
import type { HaircutId } from '@/types/styleIds';

import { braidedCuts } from './braided';
import { clippedCuts } from './clipped';
import { coilyCuts } from './coily';
import { combedCuts } from './combed';
import { curlyCuts } from './curly';
import { fadedCuts } from './faded';
import { fringedCuts } from './fringed';
import { longCuts } from './long';
import { shavedCuts } from './shaved';
import { shortCuts } from './short';

export const haircuts: Record<HaircutId, Haircut> = {
  ...shavedCuts,
  ...clippedCuts,
  ...fadedCuts,
  ...shortCuts,
  ...fringedCuts,
  ...combedCuts,
  ...longCuts,
  ...curlyCuts,
  ...coilyCuts,
  ...braidedCuts,
};
