import { circle } from '../canvas';
import type { Beard, Figures, Layer } from '../types';
import { SHORT_BOXED } from './shortBoxed';

// Chalk under the dashes keeps them clear against both beard and skin.
const chalked = (line: Figures): Layer[] => [
  { line, ink: 'paper', width: 4.2 },
  { line, ink: 'guide', width: 2, dashed: true },
];

const adamsApple = (x: number, y: number): Layer => ({
  solid: circle(x, y, 2.2),
  ink: 'brass',
  outlined: true,
  width: 0.7,
});

/** A short beard with its cheek line and neckline marked, and the Adam's apple to measure up from. */
export const BEARD_LINES: Beard = {
  front: [
    ...SHORT_BOXED.front,
    ...chalked(
      '= 36,104 32.8,115 25.4,122.6 18,125.6; -29,153.6 -15,163.4 0,165.6 15,163.4 29,153.6',
    ),
    adamsApple(0, 176),
  ],
  side: [
    ...SHORT_BOXED.side,
    ...chalked('15.4,103 19.2,114 27.8,121.4 37.6,125; 0.6,123 1.6,143 11,156 23.6,165'),
    adamsApple(21.6, 174.6),
  ],
};
