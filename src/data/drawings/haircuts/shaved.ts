import { stipple, strands } from '../textures';
import type { Haircut } from '../types';
import { buzzed, clipped } from './clipped';

const SHADOW = { hairline: 'receded', blend: [90, 140], cover: [0.3, 0.14] } as const;
const BUZZED = { blend: [36, 120], cover: [0.96, 0.72] } as const;
const BUZZED_TO_SKIN = { blend: [42, 94], cover: [0.97, 0.03] } as const;
const TIGHT = { blend: [48, 70], cover: [1, 0.04], slope: -0.06 } as const;

const HORSESHOE_BASE =
  '-70,138! -44,138! -26,134! -19,122 -15,108 -8,96! 3,96! 5,107! 12.6,107! 13,94';

export const SHAVED_CUTS = {
  'clean-shave': {
    front: { on: [{ strokes: '-34,66 -26,49 -8,40.6', ink: 'paper', width: 3.4 }] },
    side: {
      on: [
        {
          shape: '-36,40! -46,66 -45,92 -33,118 -29,154.4! -60,146! -70,40!',
          ink: 'shade',
          opacity: 0.55,
          within: 'head',
        },
        { strokes: '-12,40.6 10,41.6 30,53', ink: 'paper', width: 3.4 },
      ],
    },
  },
  'shadow-shave': {
    front: { on: buzzed('front', SHADOW) },
    side: { on: buzzed('side', SHADOW) },
  },
  'close-horseshoe': {
    front: {
      on: [
        {
          shape: '= 37,53! 35,62 35.4,76 37.6,92 38,106! 42,106! 44,88 43.6,72 40.6,59',
          fade: [
            [0, 50, 0.05],
            [0, 76, 0.94],
          ],
        },
      ],
    },
    side: {
      on: [
        {
          shape: `${HORSESHOE_BASE} 14,82 9,70 -10,64 -34,62 -60,58!`,
          fade: [
            [0, 65, 0],
            [-3.4, 86, 0.84],
          ],
          within: 'head',
        },
        stipple(`${HORSESHOE_BASE} 12,78! -60,68!`),
      ],
    },
  },
  'buzz-cut': {
    front: {
      on: [
        ...buzzed('front', BUZZED),
        { shape: '= 0,32.4 22.8,37 38.4,52 43.2,73 42,92! 41,74 36,53.6 21.6,39.6 0,35' },
      ],
    },
    side: {
      on: [
        ...buzzed('side', BUZZED),
        {
          shape:
            '40.4,56! 37,47.6 20.6,36 -6,32.4 -39,42 -54.4,65.4 -55,88 -47,109! -53.4,88 -52,66 -37.6,44.4 -6,35 20,38.4 35.4,49.6',
        },
      ],
    },
  },
  'buzz-fade': {
    front: {
      on: [
        ...buzzed('front', BUZZED_TO_SKIN),
        { shape: '= 0,31.6 22.6,36 36.6,49 40.4,62! 35.6,52 21.6,39.6 0,35' },
      ],
    },
    side: {
      on: [
        ...buzzed('side', BUZZED_TO_SKIN),
        {
          shape:
            '40.4,56! 37.6,47 21,35 -6,31.6 -38,41.6 -53,66! -37.6,44.4 -6,35 20,38.4 35.4,49.6',
        },
      ],
    },
  },
  'high-and-tight': {
    front: {
      on: [
        clipped('front', TIGHT),
        { shape: '= 0,29.4 bristles 18,30.4 31,36 smooth 37.4,54! 31,48 24,55! 13,56 0,57' },
        ...strands('-24,54 -28,46 -29,37; 0,56 0,43 0,30; 24,54 28,46 29,37', 14, 3),
      ],
    },
    side: {
      on: [
        clipped('side', TIGHT),
        {
          shape:
            '40,56.4! 41,47 38,36! bristles 16,30.4 -10,30.4 -31,36 smooth -46,52! -32,44 12,47 31,57.4!',
        },
        ...strands('33,56 37,47 36,37; 2,50 5,40 7,31; -37,50 -33,43 -27,36', 16, 2),
      ],
    },
  },
} satisfies Record<string, Haircut>;
