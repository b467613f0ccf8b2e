import type { Neckline } from '@/types/barberCard';

import type { Clipping, FaceView, FadeHeight, Figures } from '../types';

const FRONT_CROWN = '45,106! 45,50! 26,31! 0,31';

/** The scalp that grows hair. Each runs past the skull, and is trimmed to the head's outline. */
export const HAIRLINES: Record<NonNullable<Clipping['hairline']>, Record<FaceView, Figures>> = {
  natural: {
    front: `= 0,57 14,56 26,55.4 31,59 32.6,69 36.6,80 38,92 38,106! ${FRONT_CROWN}`,
    side: '44,56! 33,57 26,60 26,68 26.6,74 19,84 14,94 13,107!',
  },
  edged: {
    front: `= 0,58 16,58.2 32,59! 33,75! 37,84 38.4,96 38.6,106! ${FRONT_CROWN}`,
    side: '44,58! 27,59.6! 28,76! 18,83 13.4,94 12,107!',
  },
  receded: {
    front: `= 0,54 9,52 18,46.6 27,48 31.6,58 33.6,70 37,81 38,92 38,106! ${FRONT_CROWN}`,
    side: '42,53! 28,49 15,50 12,58 19,68 21,76 16,86 13,96 12.6,107!',
  },
  horseshoe: {
    front: '= 36,50! 34,62 35,76 37.6,92 38,106! 45,106! 45,50!',
    side: '-20,40! 2,62 13,78 13.6,94 12.6,107!',
  },
};

/** From behind the ear to the middle of the nape. */
export const NAPES: Record<Neckline, Record<'side' | 'back', Figures>> = {
  tapered: { side: '-19,122 -25,138! -44,143!', back: '34,114 29,128 26,143! 0,144' },
  blocked: { side: '-19,122 -22,135! -44,139!', back: '33.6,112 28.6,125 27,138! 0,138.4' },
  rounded: { side: '-19,120 -28,133 -44,139!', back: '34.6,112 28,127 16,136.4 0,139' },
  natural: {
    side: '-19,122 -25,133! bristles -44,136! smooth',
    back: '34,113 28.6,126 25,136! bristles 12,134.6 0,136.6',
  },
};

interface Blend {
  /** The heights, just in front of the ear, between which the hair thins out. */
  from: number;
  to: number;
  /** How steeply they fall toward the back of the head. */
  slope: number;
}

/** The ear's top is at 89, the temple at 76 and the crown's corner at 56. */
export const BLENDS: Record<FadeHeight, Blend> = {
  none: { from: 108, to: 138, slope: 0.2 },
  taper: { from: 89, to: 122, slope: 0.56 },
  low: { from: 74, to: 110, slope: 0.34 },
  burst: { from: 62, to: 98, slope: 0 },
  drop: { from: 62, to: 98, slope: 0.56 },
  mid: { from: 62, to: 98, slope: 0.2 },
  high: { from: 48, to: 82, slope: 0.14 },
};
