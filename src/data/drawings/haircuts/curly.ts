import { curls } from '../textures';
import type { Haircut } from '../types';
import { clipped, SCISSORED, SKIN_FADE, TAPER } from './clipped';

export const CURLY_CUTS = {
  'curly-top-fade': {
    front: {
      on: [
        clipped('front', SKIN_FADE),
        { shape: '= 0,18 curls 22,21 37,34 40,58! 28,55 14,57 0,57' },
        ...curls('= 0,20 21,23 34,35 35,52 0,54'),
      ],
    },
    side: {
      on: [
        clipped('side', SKIN_FADE),
        { shape: '-51,61! curls -44,40 -22,25 8,19 34,23 47,39 42,57 24,57 -10,56' },
        ...curls('-45,54 -38,39 -20,28 8,22 32,26 43,40 37,53 -8,52'),
      ],
    },
  },
  'curly-fringe': {
    front: {
      on: [clipped('front', TAPER)],
      over: [
        { shape: '= 0,23 curls 24,27 41,42 46,62 42,80! 32,71 16,73 0,72' },
        {
          strokes:
            '-22,70 -27,77 -23,82 -19,78; -6,70 -10,78 -5,83 -1,79; 9,70 13,76 10,81 6,79; 24,69 29,75 26,81 21,79',
          ink: 'hair',
          width: 3,
        },
        ...curls('= 0,26 23,30 38,44 41,64 24,69 0,70'),
      ],
    },
    side: {
      on: [
        clipped('side', TAPER),
        {
          shape:
            '-54,86! curls -56,60 -40,36 -10,25 22,27 44,41 53,60 49,73 34,73 18,76 smooth -14,74',
        },
        {
          strokes: '49,68 55,75 53,82 48,80; 38,70 42,77 38,82 34,79; 26,72 29,79 25,84 21,81',
          ink: 'hair',
          width: 3,
        },
        ...curls('-50,72 -50,56 -37,39 -10,28 21,30 41,43 49,62 40,70 -10,70'),
      ],
    },
  },
  'curly-layers': {
    front: {
      behind: [
        { shape: '= 0,60 54,66! curls 61,92 59,118 48,136 28,138! smooth 0,138' },
        ...curls('= 44,96 58,94 55,118 46,132 36,132'),
      ],
      on: [clipped('front', SCISSORED)],
      over: [
        {
          shape:
            '0,20 curls 28,25 48,44 57,72 55,98 43,104 38,84 29,66 12,60 -6,56 -24,63 -37,82 -43,104 -55,98 -57,72 -48,44 -28,25',
        },
        ...curls('= 0,23 26,28 45,46 54,74 50,100 42,82 32,61 0,52'),
      ],
    },
    side: {
      on: [clipped('side', SCISSORED)],
      over: [
        {
          shape:
            '44,64 curls 48,46 34,28 4,20 -30,25 -56,46 -67,78 -65,110 -54,134 -34,141 -18,128 -8,108 8,100 18,84 28,68',
        },
        ...curls(
          '42,58 43,45 31,31 4,24 -28,29 -53,48 -63,78 -61,109 -51,131 -35,136 -22,124 -12,103 6,94 24,66',
        ),
      ],
    },
  },
} satisfies Record<string, Haircut>;
