import { strands } from '../textures';
import type { Haircut } from '../types';
import { BARE_HEAD } from './neutral';

export const SHAVED_CUTS = {
  'clean-shave': BARE_HEAD,
  'shadow-shave': {
    clipping: { hairline: 'receded', cover: [0.3, 0.3], fixed: true },
    front: {},
    side: {},
    back: {},
  },
  'close-horseshoe': {
    clipping: { hairline: 'horseshoe', cover: [0, 0.86], fixed: true },
    front: {},
    side: {},
    back: {},
  },
  'buzz-cut': {
    clipping: { cover: [0.92, 0.76] },
    front: {
      on: [{ shape: '= 0,32.4 22.8,37 38.4,52 43.2,73 42,92! 41,74 36,53.6 21.6,39.6 0,35' }],
    },
    side: {
      on: [
        {
          shape:
            '40.4,56! 37,47.6 20.6,36 -6,32.4 -39,42 -54.4,65.4 -55,88 -47,109! -53.4,88 -52,66 -37.6,44.4 -6,35 20,38.4 35.4,49.6',
        },
      ],
    },
    back: {},
  },
  'buzz-fade': {
    clipping: { fade: 'high', cover: [0.96, 0.88] },
    front: {
      on: [{ shape: '= 0,31.6 22.6,36 36.6,49 40.4,62! 35.6,52 21.6,39.6 0,35' }],
    },
    side: {
      on: [
        {
          shape:
            '40.4,56! 37.6,47 21,35 -6,31.6 -38,41.6 -53,66! -37.6,44.4 -6,35 20,38.4 35.4,49.6',
        },
      ],
    },
    back: {},
  },
  'high-and-tight': {
    drawnAs: { curly: 'coily' },
    clipping: { fade: 'high' },
    front: {
      on: [
        { shape: '= 0,29.4 bristles 18,30.4 31,36 smooth 37.4,54! 31,48 24,55! 13,56 0,57' },
        ...strands('-24,54 -28,46 -29,37; 0,56 0,43 0,30; 24,54 28,46 29,37', 14, 3),
      ],
    },
    side: {
      on: [
        {
          shape:
            '40,56.4! 41,47 38,36! bristles 16,30.4 -10,30.4 -31,36 smooth -46,52! -32,44 12,47 31,57.4!',
        },
        ...strands('33,56 37,47 36,37; 2,50 5,40 7,31; -37,50 -33,43 -27,36', 16, 2),
      ],
    },
    back: {
      on: [
        { shape: '= 0,31 20,33 31,39 36,52! 0,48' },
        ...strands('-30,54 -30,46 -28,37; 0,56 0,43 0,30; 30,54 30,46 28,37', 14, 3),
      ],
    },
  },
} satisfies Record<string, Haircut>;
