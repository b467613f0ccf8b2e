import { BEARD_DRAWINGS } from '@/data/drawings/beards';
import { BEARD_LINES } from '@/data/drawings/beards/lines';
import { FRONT_HEAD } from '@/data/drawings/frontHead';
import { HAIRCUT_DRAWINGS } from '@/data/drawings/haircuts';
import { NEUTRAL_CUT } from '@/data/drawings/haircuts/neutral';
import { SIDE_HEAD } from '@/data/drawings/sideHead';
import type { HeadView } from '@/data/drawings/types';
import type { FamilyId } from '@/types/family';
import type { BeardId, HaircutId } from '@/types/styleIds';

import { familyWarp } from './familyWarp';
import type { Mark } from './marks';
import { portrait } from './portrait';

export interface StyleSitting {
  familyId: FamilyId;
  view: HeadView;
  haircutId?: HaircutId;
  beardId?: BeardId;
}

const HEADS = { front: FRONT_HEAD, side: SIDE_HEAD };

export function styleMarks({ familyId, view, haircutId, beardId }: StyleSitting): Mark[] {
  return portrait({
    head: HEADS[view],
    hair: ((haircutId && HAIRCUT_DRAWINGS[haircutId]) ?? NEUTRAL_CUT)[view],
    beard: beardId && BEARD_DRAWINGS[beardId]?.[view],
    warp: familyWarp(familyId, view),
  });
}

export function beardLinesMarks(view: HeadView): Mark[] {
  return portrait({ head: HEADS[view], hair: NEUTRAL_CUT[view], beard: BEARD_LINES[view] });
}
