import { stipple } from '../textures';
import type { Haircut, HairLayers, HeadView } from '../types';
import { clipped, HAIRLINES } from './clipped';

const HORSESHOE = {
  front: '= 40,58! 36.4,66 36,78 37.6,92 38,106! 60,106! 60,58!',
  side: '12.6,107! 13,94 14,82 8,73 -10,69 -34,65 -60,58! -70,138! -44,138! -26,134! -19,122 -15,108 -8,96! 3,96! 5,107!',
};

const BUZZED_TOP = {
  front: '= 0,31.4 bristles 23,35.6 39,51 smooth 43.4,72 42,90! 38,62 22,46 0,42',
  side: '40,56! 38,48 bristles 21,35 -6,31.4 -39,41 -55,65 smooth -55.4,88 -47,109! -46,70 -10,44 22,46',
};

const bothViews = (draw: (view: HeadView) => HairLayers['on']): Haircut => ({
  front: { on: draw('front') },
  side: { on: draw('side') },
});

export const SHAVED_CUTS = {
  'clean-shave': {
    front: {
      on: [{ strokes: '-32,62 -25,48 -11,41; -6,40.4 -2,40 2,40.2', ink: 'paper', width: 3.4 }],
    },
    side: {
      on: [{ strokes: '-8,40.6 12,42 29,52; -22,43 -17,41.6 -12,41', ink: 'paper', width: 3.4 }],
    },
  },
  'shadow-shave': bothViews((view) => [
    clipped(view, { hairline: 'receded', blend: [90, 140], cover: [0.27, 0.12] }),
    stipple(HAIRLINES.receded[view], 'stubble'),
  ]),
  'close-horseshoe': bothViews((view) => [
    {
      shape: HORSESHOE[view],
      fade:
        view === 'front'
          ? [
              [0, 56, 0.3],
              [0, 72, 0.9],
            ]
          : [
              [0, 68, 0.05],
              [-3, 86, 0.88],
            ],
      within: 'head',
    },
    {
      shape:
        view === 'front'
          ? '= 39.6,60! 44,70 44.8,82 43,93! 40,80'
          : '-53,66! -56.4,78 -55.4,92 -48.6,110 -38,128! -52,90',
    },
    stipple(HORSESHOE[view], 'sheen', 3.6),
  ]),
  'buzz-cut': bothViews((view) => [
    clipped(view, { blend: [40, 120], cover: [1, 0.8] }),
    { shape: BUZZED_TOP[view] },
    stipple(HAIRLINES.natural[view], 'sheen', 3.4),
  ]),
  'buzz-fade': {
    front: {
      on: [
        clipped('front', { blend: [44, 88], cover: [1, 0.03] }),
        { shape: '= 0,31.6 bristles 22,35.4 36,47 smooth 39.6,59! 24,43 0,40' },
        stipple('= 0,34 22,39 34,54! 0,55', 'sheen'),
      ],
    },
    side: {
      on: [
        clipped('side', { blend: [44, 92], cover: [1, 0.03] }),
        { shape: '40,56! 38,48 bristles 21,35 -6,31.6 -36,39.6 smooth -51,61! -30,46 -6,41 22,45' },
        stipple('38,54! 20,38 -6,35 -36,44 -48,62! -10,60', 'sheen'),
      ],
    },
  },
  'high-and-tight': {
    front: {
      on: [
        clipped('front', { blend: [40, 62], cover: [0.7, 0.07] }),
        { shape: '= 0,26.6 bristles 16,27.4 27,31! smooth 30,44! 26,50 23,56! 12,56.6 0,57.4' },
        {
          comb: '-20,55 -23,42 -23,31; 0,56 0,42 0,28; 20,55 23,42 23,31',
          count: 11,
          broken: 3,
          width: 0.8,
        },
      ],
    },
    side: {
      on: [
        clipped('side', { blend: [42, 64], cover: [1, 0.07] }),
        {
          shape:
            '40,56.4! 41,46 38,34! bristles 16,29 -10,29.6 -30,35 smooth -40,45.4! -4,44 20,50 29,57.6!',
        },
        {
          comb: '35,54 37,45 36,35; 4,47 5,39 7,30; -32,44 -29,40 -25,35',
          count: 13,
          broken: 2,
          width: 0.8,
        },
      ],
    },
  },
} satisfies Record<string, Haircut>;
