import { EXAMPLES, type DrawnTopic } from '@/data/drawings/answers';
import { BACK_HEAD } from '@/data/drawings/backHead';
import { BEARD_DRAWINGS } from '@/data/drawings/beards';
import { BEARD_LINES } from '@/data/drawings/beards/lines';
import { FRONT_HEAD } from '@/data/drawings/frontHead';
import { HAIRCUT_DRAWINGS } from '@/data/drawings/haircuts';
import { SIDE_HEAD } from '@/data/drawings/sideHead';
import type { FaceView, Haircut, HairLayers, HeadView, Sides } from '@/data/drawings/types';
import { haircuts } from '@/data/styles/haircuts';
import type { FamilyId } from '@/types/family';
import type { Answer } from '@/types/hairProfile';
import type { BeardId, HaircutId } from '@/types/styleIds';

import { familyWarp } from './familyWarp';
import { dressed, groomed, plainCut, type OwnHair } from './hair';
import type { Mark } from './marks';
import { portrait } from './portrait';
import { restyled, sidesOf } from './restyle';

export interface StyleSitting extends Sides {
  familyId: FamilyId;
  view: HeadView;
  haircutId?: HaircutId;
  beardId?: BeardId;
}

const HEADS = { front: FRONT_HEAD, side: SIDE_HEAD, back: BACK_HEAD };
/** A bald man's buzz cut is guard 1 all over. */
const GUARD_1_COVER = 0.55;

/** On a bare top, a cut that needs no hair there shows only at the back and sides. */
function drawnCut(haircutId: HaircutId, { bald }: OwnHair): Haircut {
  const cut: Haircut = HAIRCUT_DRAWINGS[haircutId];
  const sides = cut.clipping?.cover?.[1];
  if (!bald || haircuts[haircutId].bareTop !== 'allowed' || !sides) return cut;
  const { clipping, ...views } = HAIRCUT_DRAWINGS['close-horseshoe'];
  return { ...views, clipping: { ...clipping, cover: [0, Math.min(sides, GUARD_1_COVER)] } };
}

function hairOf({ view, haircutId, ...card }: StyleSitting, own: OwnHair): HairLayers {
  const style = haircutId && haircuts[haircutId];
  const named = haircutId ? drawnCut(haircutId, own) : plainCut(own);
  // A cut that his hair cannot wear is shown on hair that can.
  const texture = style ? style.textures.find((worn) => worn === own.texture) : own.texture;
  const cut = (texture === 'coily' && named.coily) || named;
  const usual = style ? sidesOf(style.order) : {};
  const { fade = usual.fade, toSkin = usual.toSkin, neckline = usual.neckline } = card;
  return dressed(restyled(cut, view, { fade, toSkin, neckline }), view, texture);
}

export function styleMarks(sitting: StyleSitting, own: OwnHair = {}): Mark[] {
  const { familyId, view, beardId } = sitting;
  const beard = beardId && view !== 'back' ? BEARD_DRAWINGS[beardId][view] : [];
  return portrait({
    head: HEADS[view],
    hair: hairOf(sitting, own),
    beard: groomed(beard, own.texture),
    warp: familyWarp(familyId, view),
  });
}

export function beardLinesMarks(view: FaceView, own: OwnHair = {}): Mark[] {
  const hair = dressed(plainCut(own), view, own.texture);
  return portrait({ head: HEADS[view], hair, beard: BEARD_LINES[view] });
}

export function answerMarks<Topic extends DrawnTopic>(
  topic: Topic,
  value: Answer<Topic>,
  own: OwnHair = {},
): Mark[] {
  const { view, cut = plainCut(own), detail } = EXAMPLES[topic][value];
  const hair = dressed(restyled(cut, view, {}), view, own.texture);
  return portrait({ head: HEADS[view], hair, beard: detail });
}
