import type { Beard } from '../types';
import { SHORT_BOXED } from './shortBoxed';

const GUIDE = { ink: 'guide', width: 2.1, dashed: true } as const;

/** A short beard with its cheek line and neckline marked on the skin beside them. */
export const BEARD_LINES: Beard = {
  front: [
    ...SHORT_BOXED.front,
    { line: '= 34.6,104 31.4,114.4 24.4,121.6 16,123.6; = 2,167.4 15,165.2 28,156.6', ...GUIDE },
  ],
  side: [
    ...SHORT_BOXED.side,
    { line: '17,103 20.4,113 28.4,120 39,122.6; -1,123 0.4,143.6 10,157.4 22,166.4', ...GUIDE },
  ],
};
