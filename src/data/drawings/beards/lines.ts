import type { Beard } from '../types';
import { SHORT_BOXED } from './shortBoxed';

const GUIDE = { ink: 'guide', width: 1.8, dashed: true } as const;

/** A short beard with its cheek line and neckline marked. */
export const BEARD_LINES: Beard = {
  front: [
    ...SHORT_BOXED.front,
    { line: '= 35,101 32.6,112 25,120 15,123; -38,146 -24,161 0,168 24,161 38,146', ...GUIDE },
  ],
  side: [
    ...SHORT_BOXED.side,
    { line: '16.6,99 19,110.6 28,119 41,122; -2,122 -1,144 10,158 26,167.6', ...GUIDE },
  ],
};
