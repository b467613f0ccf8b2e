import type { Haircut } from '../types';
import { clipped, TAPER } from './clipped';

/** A plain short cut, for drawings that are about the face or the beard. */
export const NEUTRAL_CUT: Haircut = {
  front: {
    on: [
      clipped('front', TAPER),
      {
        shape: `-42,84! -45,66 -43,49 -36,39 -29,36! -20,28 -2,23.4 16,23.4 29,22.6! 26,26! 37,29! 34,31! 42,41 45.4,60 42,84!
        36,66 30,56! 16,58.6 -4,58 -24,54! -34,60`,
      },
      {
        comb: '-25,51 -22,37 -8,28.6 16,26; -8,55 -1,43 14,35 33,33; 14,56 22,48 32,45 41,50',
        count: 8,
      },
      { comb: '-29,52 -33,45 -37,43; -35,68 -39,63 -43,61', count: 3, width: 0.9 },
    ],
  },
  side: {
    on: [
      clipped('side', TAPER),
      {
        shape: `40,58! 46,49 47,38 43,29! 41,32! 33,25! 32,27.6! 14,25 -10,27 -34,35 -51,52 -57,76 -52,98! -30,70 20,54`,
      },
      {
        comb: '43,48 35,34 10,29.6 -22,34; 32,54 18,44 -10,42 -42,50; 20,70 2,63 -22,65 -50,80',
        count: 9,
        broken: 2,
      },
    ],
  },
};
