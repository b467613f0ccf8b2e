import { FRONT_HEAD } from '@/data/drawings/frontHead';
import { NEUTRAL_CUT } from '@/data/drawings/haircuts/neutral';
import { TURN_ARROW, TURNED_HAIR, TURNED_HEAD } from '@/data/drawings/turnedHead';

import { placed, toMarks, type Mark } from './marks';
import { portrait } from './portrait';

export type Turn = 'front' | 'left' | 'right';

export function turnMarks(view: Turn): Mark[] {
  if (view === 'front') return portrait({ head: FRONT_HEAD, hair: NEUTRAL_CUT.front });
  const left = [...portrait({ head: TURNED_HEAD, hair: TURNED_HAIR }), ...toMarks([TURN_ARROW])];
  return view === 'left' ? left : placed(left, 'scale(-1 1)');
}
