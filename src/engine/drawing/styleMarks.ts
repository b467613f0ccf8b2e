import { BACK_HEAD } from '@/data/drawings/backHead';
import { BEARD_DRAWINGS } from '@/data/drawings/beards';
import { BEARD_LINES } from '@/data/drawings/beards/lines';
import { FRONT_HEAD } from '@/data/drawings/frontHead';
import { HAIRCUT_DRAWINGS } from '@/data/drawings/haircuts';
import { SIDE_HEAD } from '@/data/drawings/sideHead';
import type { FaceView, HeadView, Sides } from '@/data/drawings/types';
import type { FamilyId } from '@/types/family';
import type { BeardId, HaircutId } from '@/types/styleIds';

import { familyWarp } from './familyWarp';
import { dressed, groomed, plainCut, type OwnHair } from './hair';
import type { Mark } from './marks';
import { portrait } from './portrait';
import { restyled } from './restyle';

export interface StyleSitting extends Sides {
  familyId: FamilyId;
  view: HeadView;
  haircutId?: HaircutId;
  beardId?: BeardId;
}

const HEADS = { front: FRONT_HEAD, side: SIDE_HEAD, back: BACK_HEAD };

export function styleMarks(
  { familyId, view, haircutId, beardId, ...sides }: StyleSitting,
  own: OwnHair = {},
): Mark[] {
  const named = (haircutId && HAIRCUT_DRAWINGS[haircutId]) ?? plainCut(own);
  const cut = (own.texture === 'coily' && named.coily) || named;
  const beard = beardId && view !== 'back' ? BEARD_DRAWINGS[beardId]?.[view] : undefined;
  return portrait({
    head: HEADS[view],
    hair: dressed(restyled(cut, view, sides), view, own.texture),
    beard: beard && groomed(beard, own.texture),
    warp: familyWarp(familyId, view),
  });
}

export function beardLinesMarks(view: FaceView, own: OwnHair = {}): Mark[] {
  const hair = dressed(plainCut(own), view, own.texture);
  return portrait({ head: HEADS[view], hair, beard: BEARD_LINES[view] });
}
