import { BLENDS } from '@/data/drawings/haircuts/clipped';
import type { FadeHeight, Haircut, HeadView, Layer, Sides } from '@/data/drawings/types';
import { between } from '@/engine/geometry';
import { isShorter } from '@/engine/guidance/lengths';
import type { HairOrder } from '@/types/barberCard';

import { clamp } from '../clamp';
import { SKULL_DEPTH } from './clipping';
import { eased, flipped } from './curve';
import { bent, isMass } from './hair';
import type { Warp } from './marks';

/** How an order's fade and neckline are drawn. */
export function sidesOf({ fade, neckline }: Partial<HairOrder>): Sides {
  if (!fade) return { fade: 'none', toSkin: false, neckline };
  const { kind, height, shortest } = fade;
  const toSkin = isShorter(shortest, { guard: 1 });
  if (kind === 'fade') return { fade: height, toSkin, neckline };
  return { fade: kind === 'temple' ? 'taper' : kind, toSkin, neckline };
}

/** The height over which longer hair is graded into a fade. */
const GRADING = 22;

/** Lifts the longer hair clear of a fade and lays its ends on the skull. A fringe is left alone. */
function clearOf(fade: FadeHeight, view: HeadView): Warp {
  const { from, slope } = BLENDS[fade];
  const [middle, radius] = view === 'side' ? [-6, 48] : [0, 42];
  return ({ x, y }) => {
    const depth = { front: 0, side: -x, back: SKULL_DEPTH }[view];
    const start = from + slope * depth + 12 - GRADING;
    if (y <= start) return { x, y };
    const level = start + GRADING * Math.tanh((y - start) / GRADING);
    const skull = radius * Math.sqrt(1 - clamp((78 - level) / 52, 0, 1) ** 2);
    const laid = clamp(x, middle - skull, middle + skull);
    const ends = x + (laid - x) * eased((y - start) / GRADING);
    const behindFace = { front: (Math.abs(x) - 30) / 7, side: (28 - x) / 14, back: 1 }[view];
    // A burst fade leaves the back of the head as it is.
    const nearEar = { front: 1, side: (x + 44) / 20, back: (Math.abs(x) - 10) / 20 }[view];
    const reach = eased(behindFace) * (fade === 'burst' ? eased(nearEar) : 1);
    return between({ x, y }, { x: ends, y: level }, reach);
  };
}

/** The cut, ready to be seen from `view`, with a card's own fade and neckline. */
export function restyled(cut: Haircut, view: HeadView, sides: Sides): Haircut {
  const own = cut.clipping;
  const drawn = own?.fade ?? 'none';
  const fade = own?.fixed ? drawn : (sides.fade ?? drawn);
  const raised = BLENDS[fade].from < BLENDS[drawn].from || (drawn === 'burst' && fade !== drawn);
  const trimmed = (layers: readonly Layer[] = [], seen = view): readonly Layer[] =>
    raised ? layers.map((layer) => bent(layer, clearOf(fade, seen))) : layers;

  const { behind = [], on = [], over = [] } = cut.front;
  const outline = [...behind, ...trimmed([...on, ...over], 'front')].filter(isMass);
  return {
    ...cut,
    clipping: own && { ...own, ...sides, fade },
    [view]: {
      behind: view === 'back' ? outline.map((mass) => bent(mass, flipped)) : cut[view].behind,
      on: trimmed(cut[view].on),
      over: trimmed(cut[view].over),
    },
  };
}
