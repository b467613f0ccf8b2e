import { coils, strands } from '../textures';
import type { Haircut } from '../types';
import { FULL_CROWN, parted } from './backs';

/** A plain short cut that draws no attention. */
export const NEUTRAL_CUT: Haircut = {
  clipping: { fade: 'taper' },
  front: {
    on: [
      {
        shape: `-42,88! -44.6,68 -43,51 -37,41 -29,37.6! -20,29 -4,24.6 12,24.6 25,23.6! 22.6,26.6! 30,28.6 37,29! 34,32.4! 42,43 44.8,62 42,88!
        37,66 30,55.6! 16,57.6 -4,58 -24,54.4! -35,60`,
      },
      ...strands(
        '-25,53 -23,38 -8,28.6 18,26; -10,56 -3,43 13,35 35,34; 12,56 21,49 32,46 42,52',
        9,
      ),
      ...strands('-30,41 -38,47 -42,62; -29,52 -36,58 -40,74', 3),
    ],
  },
  side: {
    on: [
      {
        shape:
          '40,57! 45.6,49 47.6,40 46,32! 43.6,35! 39,29 32,25.4! 32.6,28! 14,25.6 -10,27.6 -34,36 -50,52 -56.4,76 -51,100! -44,78 20,54',
      },
      ...strands(
        '41,53 40,36 16,29 -20,33; 31,55 22,44 -8,41 -44,52; 21,70 4,63 -22,64 -52,80',
        11,
      ),
    ],
  },
  back: { on: parted(26, 102) },
};

export const NEUTRAL_COILS: Haircut = {
  clipping: { hairline: 'edged', fade: 'taper' },
  front: {
    on: [
      { shape: '= 0,27 coils 23,30.6 39,45 44,64 smooth 42,86! 35,58 0,50' },
      ...coils('= 0,30 22,34 37,50 30,55 0,55'),
    ],
  },
  side: {
    on: [
      { shape: '41,58.2! 41.6,49 coils 24,31.6 -6,27 -40,38 -56.6,64 smooth -53,96! -30,60 20,52' },
      ...coils('38,53 22,35 -6,31 -38,42 -51,66 -20,70 18,62'),
    ],
  },
  back: { on: [FULL_CROWN, ...coils('= 0,30 22,34 37,50 38,80 0,96')] },
};

export const BARE_HEAD: Haircut = {
  front: { on: [{ strokes: '-34,66 -26,49 -8,40.6', ink: 'paper', width: 3.4, opacity: 0.5 }] },
  side: {
    on: [
      {
        shape: '-36,40! -46,66 -45,92 -33,118 -29,154.4! -60,146! -70,40!',
        ink: 'shade',
        opacity: 0.55,
        within: 'head',
      },
      { strokes: '-12,40.6 10,41.6 30,53', ink: 'paper', width: 3.4, opacity: 0.5 },
    ],
  },
  back: {
    on: [
      { strokes: '-34,66 -26,49 -8,40.6', ink: 'paper', width: 3.4, opacity: 0.5 },
      { strokes: '-17,116 0,120 17,116', ink: 'shade', width: 2 },
    ],
  },
};
