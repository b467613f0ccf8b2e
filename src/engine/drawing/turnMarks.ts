import { FRONT_HEAD } from '@/data/drawings/frontHead';
import { TURN_ARROW, TURNED_HAIR, TURNED_HEAD } from '@/data/drawings/turnedHead';

import { dressed, plainCut, retextured, type OwnHair } from './hair';
import { placed, toMarks, type Mark } from './marks';
import { portrait } from './portrait';

export type Turn = 'front' | 'left' | 'right';

export function turnMarks(view: Turn, own: OwnHair = {}): Mark[] {
  if (view === 'front')
    return portrait({ head: FRONT_HEAD, hair: dressed(plainCut(own), 'front', own.texture) });
  const hair = own.bald ? {} : { on: retextured(TURNED_HAIR, own.texture) };
  const left = [...portrait({ head: TURNED_HEAD, hair }), ...toMarks([TURN_ARROW])];
  return view === 'left' ? left : placed(left, 'scale(-1 1)');
}
