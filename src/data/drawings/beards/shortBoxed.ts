import type { Beard } from '../types';
import { CHEEK_LINE, FRONT_LIPS, INTO_SIDEBURN, SIDE_LIPS, whiskers } from './parts';

export const SHORT_BOXED: Beard = {
  front: [
    {
      shape: `= 0,164 13,162.6 26,154 36,141 40.4,124 41.8,108 ${CHEEK_LINE.front}; ${FRONT_LIPS}`,
      fade: INTO_SIDEBURN,
    },
    ...whiskers(
      '-38,116 -36,130 -30,145; -20,130 -21,145 -15,160; 0,141 0.6,152 0,163; 20,130 21,145 15,160; 38,116 36,130 30,145',
      15,
    ),
  ],
  side: [
    {
      shape: `${CHEEK_LINE.side} ${SIDE_LIPS} 49.4,143 51,152 48.6,161 37,164 24,163.6! 12,155 3.4,143 1.6,130 3.8,114`,
      fade: INTO_SIDEBURN,
    },
    ...whiskers(
      '8,110 6,130 13,152; 23,123 22,142 31,162; 36,130 36,147 41,162; 46,140 48,151 46,161',
      10,
    ),
  ],
};
