import { strands } from '../textures';
import type { Beard } from '../types';
import { CHEEK_LINE, FRONT_LIPS, SIDE_LIPS } from './parts';

export const BOXED_SHAPE = {
  front: `= 0,164 13,162.6 26,154 36,140.6 40.4,124 42,100! ${CHEEK_LINE.front}; ${FRONT_LIPS}`,
  side: `${CHEEK_LINE.side} ${SIDE_LIPS} 51,147 51,156 46,162.6 35,164 24,163! 12,155 3,143 1.4,130 3.6,116`,
};

export const SHORT_BOXED: Beard = {
  front: [
    { shape: BOXED_SHAPE.front },
    ...strands(
      '-37,120 -35,130 -31,142; -20,132 -20,145 -16,158; 0,143 0,152 0,162; 20,132 20,145 16,158; 37,120 35,130 31,142',
      13,
      2,
    ),
  ],
  side: [
    { shape: BOXED_SHAPE.side },
    ...strands('8,112 6,128 9,146; 24,125 25,143 30,161; 44,142 47,150 45,161', 8, 2),
  ],
};
