import { strands } from '../textures';
import type { Haircut } from '../types';
import { clipped, TAPER } from './clipped';

/** A plain short cut, for drawings that are about the face or the beard. */
export const NEUTRAL_CUT: Haircut = {
  front: {
    on: [
      clipped('front', TAPER),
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
      clipped('side', TAPER),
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
};
