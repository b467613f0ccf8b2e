import type { Haircut } from '@/types/style';
import type { HaircutId } from '@/types/styleIds';

import { clippedCuts } from './clipped';
import { coilyCuts } from './coily';
import { combedCuts } from './combed';
import { curlyCuts } from './curly';
import { longCuts } from './long';
import { shavedCuts } from './shaved';
import { shortCuts } from './short';

export const haircuts: Record<HaircutId, Haircut> = {
  ...shavedCuts,
  ...clippedCuts,
  ...shortCuts,
  ...combedCuts,
  ...longCuts,
  ...curlyCuts,
  ...coilyCuts,
};
