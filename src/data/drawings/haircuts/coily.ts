import { coils } from '../textures';
import type { Figures, Haircut, HeadView, Layer } from '../types';
import { clipped, MID_FADE, SCISSORED, SKIN_FADE, TAPER } from './clipped';

const edged = (view: HeadView, sides = TAPER): Layer =>
  clipped(view, { ...sides, hairline: 'edged' });

const ropes = (lines: Figures): Layer[] => [
  { twists: lines, ink: 'hair', width: 4.4 },
  { twists: lines, width: 1 },
];

const spongeCoils = (area: Figures): Layer[] => [
  { scatter: area, motif: 'dot', gap: 6.4, ink: 'gloss', width: 4 },
  { scatter: area, motif: 'curl', gap: 6.4, width: 0.85 },
];

const ripples = (lines: Figures): Layer[] => [
  { strokes: lines, ink: 'gloss', width: 3.4, within: 'head' },
  { strokes: lines, width: 1.1, within: 'head' },
];

export const COILY_CUTS = {
  waves: {
    front: {
      on: [
        edged('front'),
        { shape: '= 0,31.6 23,36 38.6,52 42.4,76! 34,56 0,50' },
        ...ripples(
          '-38,62 coils -24,54.6 0,53.6 24,54.6 38,62; -35,54 coils -20,48.4 0,47.4 20,48.4 35,54; -29,46 coils -16,42.4 0,41.4 16,42.4 29,46; -19,38.6 coils 0,36 19,38.6',
        ),
      ],
    },
    side: {
      on: [
        edged('side'),
        { shape: '41,58! 37.6,48 21,35.4 -6,31.8 -39,41.6 -54.6,65 -54,88! -30,60 20,52' },
        ...ripples(`-32,41 coils -30,51 -43,54; -22,37 coils -22,55 -34,63 -50,63; -12,35 coils -13,58 -30,71 -53,72; -2,35 coils -4,61 -25,79 -53,81;
          8,36 coils 5,63 -8,79; 17,38 coils 16,58 5,80; 25,41 coils 24,58 17,77; 32,46 coils 33,51 33,57; -22,87 coils -36,90 -52,90`),
      ],
    },
  },
  'line-up': {
    front: {
      on: [
        edged('front', { blend: [74, 100], cover: [1, 0.04] }),
        { shape: '= 0,28.6 coils 23,32 39,46 43.6,62 smooth 42,78! 35,58 0,50' },
        ...coils('= 0,31 22,35 37,50 30,55 0,55'),
      ],
    },
    side: {
      on: [
        edged('side', { blend: [76, 106], cover: [1, 0.04] }),
        { shape: '41,58.2! 42,50 coils 24,33 -6,28.6 -40,39 -56,64 smooth -54,88! -30,60 20,52' },
        ...coils('38,53 22,36 -6,32 -38,42 -51,66 -20,70 18,62'),
      ],
    },
  },
  'flat-top': {
    front: {
      on: [
        edged('front', SKIN_FADE),
        { shape: '= 0,15 40,15! 41.4,44 41.8,70! 35,58 0,50' },
        ...coils('= 0,19 37,19! 37,54! 0,54'),
      ],
    },
    side: {
      on: [
        edged('side', SKIN_FADE),
        { shape: '41,58.2! 43,17! -47,19! -52,48 -54.4,76! -30,58 20,52' },
        ...coils('38,54! 39,21! -44,23! -49,58!'),
      ],
    },
  },
  'tapered-afro': {
    front: {
      on: [
        edged('front', { blend: [76, 110], cover: [1, 0.1] }),
        { shape: '= 0,12 coils 26,15.6 45,30 51,52 47,74 smooth 42,88! 36,60 0,50' },
        ...coils('= 0,16 25,19 42,32 47,52 42,70 34,55 0,54'),
      ],
    },
    side: {
      on: [
        edged('side'),
        {
          shape:
            '41,58.2! coils 50,44 43,24 18,13 -14,13 -44,26 -61,52 -60,80 smooth -50,102! -30,70 20,52',
        },
        ...coils('40,53 45,42 39,26 17,17 -14,17 -42,30 -57,53 -54,80 -20,74 16,62'),
      ],
    },
  },
  'rounded-afro': {
    front: {
      behind: [{ shape: '= 0,7 coils 44,22 66,66 58,102 40,116! smooth 0,110' }],
      on: [
        edged('front', SCISSORED),
        { shape: '= 0,28 28,34 45,56 45,88! 36,58 0,50' },
        ...coils('= 0,11 42,25 62,66 55,98 50,84 41,76 35,55 0,54'),
      ],
    },
    side: {
      on: [
        edged('side', SCISSORED),
        {
          shape:
            '41,58.2! coils 52,50 42,24 -10,7 -58,26 -77,72 -66,112 -37,132! smooth -20,106 -10,70 20,54',
        },
        ...coils('44,51 38,26 -10,11 -55,29 -73,72 -63,109 -38,125 -22,100 -14,82 12,78 22,57'),
      ],
    },
  },
  'sponge-coils': {
    front: {
      on: [
        edged('front', MID_FADE),
        { shape: '= 0,21 knots 22,24 38,37 42,62! smooth 34,56 0,50' },
        ...spongeCoils('= 0,21 22,24 37,38 38,55 0,55'),
      ],
    },
    side: {
      on: [
        edged('side', MID_FADE),
        { shape: '41,58.2! knots 42,38 22,24 -8,22 -36,31 -52,50 -54,70! smooth -30,60 20,52' },
        ...spongeCoils('39,54 40,38 22,25 -8,23 -35,32 -51,54 -44,64 -6,60'),
      ],
    },
  },
  'two-strand-twists': {
    front: {
      on: [edged('front'), { shape: '= 0,26 24,30 40,46 43,72! 34,58 0,54' }],
      over: ropes(`= 4,29 16,21 31,22; = 14,31 33,29 47,39; = 22,37 42,43 53,59; = 28,45 44,58 50,79; = 24,47 35,62 39,84;
        14,38 24,55 26,76; 6,36 13,54 13,73; -1,34 0,54 -2,77; -8,37 -13,54 -15,72; -15,39 -24,55 -27,78; 0,32 -1,24 -5,17`),
    },
    side: {
      on: [
        edged('side'),
        { shape: '41,58! 38,42 18,29 -10,27 -40,38 -55,62 -54,88! -30,60 20,52' },
      ],
      over: ropes(`0,29 16,21 33,24; 8,33 32,32 49,45; 14,39 39,48 52,70; 12,44 32,56 39,78; 4,42 19,59 23,81; -4,40 6,60 8,82; -11,40 -8,60 -7,81;
        -18,40 -21,63 -21,88; -24,42 -34,66 -35,94; -29,42 -46,66 -49,97; -32,40 -54,58 -62,86; -26,35 -47,38 -62,55; -16,31 -30,25 -45,28; -8,33 -9,24 -16,17`),
    },
  },
} satisfies Record<string, Haircut>;
