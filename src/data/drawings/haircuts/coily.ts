import { coils } from '../textures';
import type { Figures, Haircut, Layer } from '../types';
import { CROWN, FULL_CROWN } from './backs';

const ropes = (lines: Figures): Layer[] => [
  { twists: lines, ink: 'hair', width: 5 },
  { twists: lines, ink: 'gloss', width: 2.4 },
  { twists: lines, ink: 'sheen', width: 0.5 },
];

const spongeCoils = (area: Figures): Layer[] => [
  { scatter: area, motif: 'dot', gap: 6.4, ink: 'gloss', width: 4 },
  { scatter: area, motif: 'coil', gap: 6.4, width: 1.1 },
];

const ripples = (lines: Figures): Layer[] => [
  { strokes: lines, ink: 'gloss', width: 3.4, within: 'head' },
  { strokes: lines, width: 1.1, within: 'head' },
];

const nap = (area: Figures): Layer => ({
  scatter: area,
  motif: 'dot',
  gap: 3.6,
  ink: 'gloss',
  width: 1.4,
});

export const COILY_CAESAR: Haircut = {
  clipping: { hairline: 'edged', fade: 'taper' },
  front: {
    on: [
      { shape: '= 0,31.6 23,36 38.6,52 43.2,72 42,88! 36,60 0,50' },
      nap('= 0,34 22,38 37,54 39,76! 34,56! 0,56'),
    ],
  },
  side: {
    on: [
      {
        shape: '41.6,58.2! 38,48 21,35.4 -6,31.8 -39,41.6 -54.6,65 -55.4,88 -47,109! -30,60 20,52',
      },
      nap('38,56! 20,38 -6,35 -38,45 -52,68 -49,98! -18,90 -4,82 24,76! 24,57!'),
    ],
  },
  back: { on: [FULL_CROWN, nap('= 0,34 22,38 37,54 39,88 0,108')] },
};

export const COILY_CUTS = {
  waves: {
    clipping: { hairline: 'edged', fade: 'taper' },
    front: {
      on: [
        { shape: '= 0,31.6 23,36 38.6,52 42.4,76! 34,56 0,50' },
        ...ripples(
          '-38,62 ripples -24,54.6 0,53.6 24,54.6 38,62; -35,54 ripples -20,48.4 0,47.4 20,48.4 35,54; -29,46 ripples -16,42.4 0,41.4 16,42.4 29,46; -19,38.6 ripples 0,36 19,38.6',
        ),
      ],
    },
    side: {
      on: [
        { shape: '41,58! 37.6,48 21,35.4 -6,31.8 -39,41.6 -54.6,65 -54,88! -30,60 20,52' },
        ...ripples(`-32,41 ripples -30,51 -43,54; -22,37 ripples -22,55 -34,63 -50,63; -12,35 ripples -13,58 -30,71 -53,72; -2,35 ripples -4,61 -25,79 -53,81;
          8,36 ripples 5,63 -8,79; 17,38 ripples 16,58 5,80; 25,41 ripples 24,58 17,77; 32,46 ripples 33,51 33,57; -22,87 ripples -36,90 -52,90`),
      ],
    },
    back: {
      on: [
        CROWN,
        ...ripples(`-4,53 0,49 4,53 0,57 -3,55; = 0,42.6 11,53 0,64; = 8,37.6 ripples 20,53 0,72; = 21,40 ripples 28,58 0,80; = 33,51 ripples 31,72 0,88;
 = 40,70 ripples 26,88 0,96; = 39,86 ripples 22,99 0,104; = 33,102 ripples 18,109 0,112`),
      ],
    },
  },
  'line-up': {
    clipping: { hairline: 'edged', fade: 'low' },
    front: {
      on: [
        { shape: '= 0,30.6 coils 23,34.4 38,48 42.6,63 smooth 42,78! 35,58 0,50' },
        ...coils('= 0,33 22,37 36,51 30,55 0,55'),
      ],
    },
    side: {
      on: [
        { shape: '41,58.2! 40,51 coils 22,35 -6,30.6 -39,41 -54.6,65 smooth -54,88! -30,60 20,52' },
        ...coils('36,53 21,38 -6,34 -37,44 -51,66 -20,70 18,62'),
      ],
    },
    back: { on: [CROWN, ...coils('= 0,32 22,36 37,51 38,74 0,84')] },
  },
  'flat-top': {
    clipping: { hairline: 'edged', fade: 'high' },
    front: {
      on: [
        { shape: '= 0,21 20,21 36,21.2! 38.4,22.2 39.4,24.6! 41,48 42,72! 40.4,58! 0,50' },
        ...coils('= 0,25 36,25! 37,54! 0,54'),
      ],
    },
    side: {
      on: [
        {
          shape:
            '41,58.2! 43,25! 42,22.6 39.6,21.6! -43,22.6! -45.6,23.6 -47,26! -52,50 -54.4,76! -50,62! 20,52',
        },
        ...coils('38,54! 39,26! -43,27! -49,58!'),
      ],
    },
    back: { on: [CROWN, ...coils('= 0,25 36,25! 37,54! 0,58')] },
  },
  'tapered-afro': {
    clipping: { hairline: 'edged', fade: 'taper' },
    front: {
      on: [
        { shape: '= 0,17.6 coils 21,21 37.6,33 45,52 45,71 smooth 42,90! 36,60 0,50' },
        ...coils('= 0,21 20,24.6 35,36 41.6,52 41,66 34,55 0,54'),
      ],
    },
    side: {
      on: [
        {
          shape:
            '41,58.2! coils 40.6,43 31,27.6 10,18.6 -14,18.6 -39,29.6 -54.6,51 -57.6,78 smooth -53.6,96 -46,111! -40,78 20,52',
        },
        ...coils('37,54 37,43 28,30 9,22 -14,22 -37,33 -52,52 -53,82 -20,74 16,62'),
      ],
    },
    back: { on: [FULL_CROWN, ...coils('= 0,21 20,24 35,35 41.6,54 38,84 0,102')] },
  },
  'rounded-afro': {
    clipping: { fixed: true },
    front: {
      behind: [{ shape: '= 0,11 coils 43,25 64,67 57,101 40,116! smooth 0,110' }],
      on: [
        { shape: '= 0,28 28,34 45,56 45,88! 36,58 0,50' },
        ...coils('= 0,15 41,28 60,67 55,94 50,84 41,76 35,55 0,54'),
      ],
    },
    side: {
      on: [
        {
          shape:
            '40,56.4! coils 47,46 33,23 -11,11 -55,29 -73,72 -63,111 -38,134 -26,133! smooth -19,121 -14,104 -10,70 20,54',
        },
        ...coils('42,51 30,26 -11,15 -52,32 -70,72 -61,108 -38,125 -22,100 -14,82 12,78 22,57'),
      ],
    },
    back: {
      over: [
        { shape: '= 0,11 coils 43,25 64,67 57,101 34,121 0,129' },
        ...coils('= 0,15 41,28 60,67 54,99 32,117 0,125'),
      ],
    },
  },
  'sponge-coils': {
    clipping: { hairline: 'edged', fade: 'drop' },
    front: {
      on: [
        { shape: '= 0,22 knots 21,25 36,37 42,56! smooth 42,72! 34,56 0,50' },
        ...spongeCoils('= 0,22 21,25 35,37 38,53! 0,53'),
      ],
    },
    side: {
      on: [
        { shape: '41,58.2! knots 42,38 22,24 -8,22 -36,31 -52,50 -54,70! smooth -30,60 20,52' },
        ...spongeCoils('39,53! 39,39 22,26 -8,24 -34,33 -49,53 -46,63! -6,58'),
      ],
    },
    back: {
      on: [
        CROWN,
        { shape: '= 0,40 36,44! 41,58! knots 26,73 0,79' },
        ...spongeCoils('= 0,22 21,25 35,37 38,57 24,71 0,77'),
      ],
    },
  },
  'two-strand-twists': {
    clipping: { hairline: 'edged', fade: 'taper', fixed: true },
    front: {
      on: [{ shape: '= 0,24 24,28 41,45 44,72! 34,58 0,54' }],
      over: [
        ...ropes(
          '= 3,27 17,22.6 33,27; = 12,31 32,31 46,44; = 22,37 42,46 51,65; = 28,45 43,61 48,84',
        ),
        ...ropes(
          '= 19,39 32,57 37,81; 12,35 22,53 25,75; 5,32 11,52 12,78; -1,28 -1,52 -2,74; -7,33 -12,53 -14,78; -13,36 -22,54 -26,74',
        ),
      ],
    },
    side: {
      on: [{ shape: '41,58! 39,41 18,27 -10,25 -40,36 -56,62 -54,88! -44,70 20,52' }],
      over: [
        ...ropes(
          '-6,26 14,22.6 33,28; 4,32 30,33 47,47; -28,38 -52,55 -60,82; -20,31 -42,35 -57,52; -8,26 -24,24 -39,29',
        ),
        ...ropes(`10,37 37,48 50,72; 8,42 30,55 38,77; 2,40 18,58 23,80; -4,36 6,58 9,82; -10,34 -7,58 -6,79;
        -16,36 -20,62 -20,87; -22,39 -33,65 -34,92; -28,42 -45,66 -48,95`),
      ],
    },
    back: {
      on: [CROWN],
      over: [
        ...ropes(
          '= 3,27 17,22.6 33,27; = 12,31 32,31 46,44; = 22,37 42,46 51,65; = 28,48 43,63 48,84; = 22,58 33,76 35,98; = 12,64 19,84 20,104; = 4,66 6,86 6,107',
        ),
        ...ropes('= 8,36 26,48 36,68; = 5,40 15,56 19,78; 0,34 1,58 0,82'),
      ],
    },
  },
} satisfies Record<string, Haircut>;
