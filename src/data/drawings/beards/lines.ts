import type { Beard } from '../types';
import { stubble } from './stubble';

const GUIDE = { ink: 'guide', width: 2.4, dashed: true } as const;

/** The cheek line and neckline, on a beard kept pale so that the lines are what he sees first. */
export const BEARD_LINES: Beard = {
  front: [
    {
      shape: '= 0,168 16,164.6 29,154! 29,143! 21.6,151 11.6,157.8 0,159.2',
      ink: 'stubble',
      opacity: 0.3,
    },
    ...stubble('front', 0.27, 2.6),
    { line: '= 37,104 33.6,115.6 25.6,123.6 15,126.6; = 2.6,168 16,164.6 30,153', ...GUIDE },
  ],
  side: [
    ...stubble('side', 0.27, 2.6),
    { line: '14.4,103 18.4,114.6 27,122 40,126.4; 0.6,124 1.6,143 11,157.4 24,166.4', ...GUIDE },
  ],
};
