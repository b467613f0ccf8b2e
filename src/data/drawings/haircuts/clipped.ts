import { stipple } from '../textures';
import type { Fade, Figures, HeadView, Layer } from '../types';

const FRONT_CROWN = '45,106! 45,50! 26,31! 0,31';
const SIDE_CROWN =
  '5,107! 3,96! -8,96! -15,108 -19,122 -26,134! -44,138! -58,100! -58,54! -32,31! 26,31!';

/** The scalp that grows hair. Each runs past the skull, and is trimmed to the head's outline. */
const HAIRLINES = {
  natural: {
    front: `= 0,57 14,56 26,55.4 31,59 32.6,69 36.6,80 38,92 38,106! ${FRONT_CROWN}`,
    side: `44,56! 33,57 26,60 26,68 26.6,74 19,84 14,94 13,107! ${SIDE_CROWN}`,
  },
  edged: {
    front: `= 0,58 16,58.2 32,59! 33,75! 37,84 38.4,96 38.6,106! ${FRONT_CROWN}`,
    side: `44,58! 27,59.6! 28,76! 18,83 13.4,94 12,107! ${SIDE_CROWN}`,
  },
  receded: {
    front: `= 0,54 9,52 18,46.6 27,48 31.6,58 33.6,70 37,81 38,92 38,106! ${FRONT_CROWN}`,
    side: `42,53! 28,49 15,50 12,58 19,68 21,76 16,86 13,96 12.6,107! ${SIDE_CROWN}`,
  },
} satisfies Record<string, Record<HeadView, Figures>>;

interface Clipping {
  hairline?: keyof typeof HAIRLINES;
  /** The heights between which the hair thins out. */
  blend: readonly [top: number, bottom: number];
  /** How much of the scalp the hair hides above and below the blend. */
  cover: readonly [top: number, bottom: number];
  /** How steeply the blend falls toward the back of the head. */
  slope?: number;
}

export const SKIN_FADE: Clipping = { blend: [58, 94], cover: [1, 0.05] };
export const MID_FADE: Clipping = { blend: [66, 112], cover: [1, 0.14] };
export const TAPER: Clipping = { blend: [82, 138], cover: [1, 0.2] };
export const SCISSORED: Clipping = { blend: [104, 140], cover: [1, 0.5] };

/** The hair that lies close to the skull, under whatever is left longer. */
export function clipped(
  view: HeadView,
  { hairline = 'natural', blend, cover, slope = 0.2 }: Clipping,
): Layer & { shape: Figures } {
  const drop = view === 'side' ? (blend[1] - blend[0]) * slope : 0;
  const fade: Fade = [
    [0, blend[0], cover[0]],
    [drop, blend[1], cover[1]],
  ];
  return { shape: HAIRLINES[hairline][view], fade, within: 'head' };
}

/** Clipped so short that the cut ends show. */
export function buzzed(view: HeadView, clipping: Clipping): Layer[] {
  const close = clipped(view, clipping);
  return [close, { ...stipple(close.shape, 2.9, 1), fade: close.fade }];
}
