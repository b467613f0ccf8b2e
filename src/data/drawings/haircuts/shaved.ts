import { stipple, strands } from '../textures';
import type { Haircut } from '../types';
import { buzzed, clipped } from './clipped';

const SHADOW = { hairline: 'receded', blend: [90, 140], cover: [0.3, 0.14] } as const;
const BUZZED = { blend: [36, 120], cover: [0.9, 0.66] } as const;
const BUZZED_TO_SKIN = { blend: [42, 94], cover: [0.94, 0.03] } as const;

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
        clipped('front', { blend: [44, 70], cover: [1, 0.04] }),
        {
          shape:
            '= 0,29.6 bristles 17,30.6 30,36.6 smooth 35.6,50.6! 29,49 23,55.6! 13,56.2 0,57.2',
        },
        ...strands('-22,54 -26,46 -28,37; 0,56 0,43 0,30; 22,54 26,46 28,37', 13, 2),
      ],
    },
    side: {
      on: [
        clipped('side', { blend: [42, 70], cover: [1, 0.04] }),
        {
          shape:
            '40,56.4! 41,47 38,36! bristles 16,30.4 -10,30.4 -30,36 smooth -42,47! -4,43 18,48 29,57.6!',
        },
        ...strands('33,56 37,47 36,37; 2,48 5,40 7,31; -34,47 -31,42 -26,36', 14),
      ],
    },
  },
} satisfies Record<string, Haircut>;
