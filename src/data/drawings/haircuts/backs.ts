import { strands } from '../textures';
import type { Layer } from '../types';

// These hide the skull's outline under hair that stands out from it: on top, or down to the ears.
export const CROWN: Layer = { shape: '= 0,32 23,36.6 38.4,52 41.6,66! 30,58 0,54', ink: 'hair' };
export const FULL_CROWN: Layer = {
  shape: '= 0,32 23,36.6 38.4,52 43,74 42.4,89! 36,64 0,54',
  ink: 'hair',
};

const crownTo = (hem: number): Layer => (hem > 90 ? FULL_CROWN : CROWN);

/** Short hair that turns out from the crown, from `top` down to about `hem`. */
export const whorl = (top: number, hem: number): Layer[] => [
  crownTo(hem),
  ...strands(
    `1,47 -18,44 -37,55; 3,44 -8,${top + 8} -26,${top + 9}; 7,43 5,${top + 6} -5,${top + 1}; 10,46 19,${top + 12} 19,${top + 4}; 10,49 27,50 35,${top + 18}`,
    11,
  ),
  ...strands(
    `0,49 -25,54 -40,${hem - 12}; 2,51 -16,${hem / 2 + 25} -20,${hem}; 6,52 4,${hem / 2 + 27} 12,${hem}; 9,51 22,${hem / 2 + 24} 33,${hem - 7}; 12,51 28,55 41,${hem / 2 + 22}`,
    14,
    hem > 84 ? 2 : 1,
  ),
];

/** Hair combed from the forehead over the crown. */
export const sweptBack = (top: number, hem: number): Layer[] => [
  crownTo(hem),
  ...strands(
    `-27,${top + 13} -40,56 -32,${hem - 8}; -9,${top + 3} -19,52 -8,${hem}; 9,${top + 3} 19,52 8,${hem}; 27,${top + 13} 40,56 32,${hem - 8}`,
    13,
  ),
];

/** Hair that falls away from a part on his right. */
export const parted = (top: number, hem: number): Layer[] => [
  crownTo(hem),
  ...strands(
    `24,38 4,${top + 2} -26,${top + 9}; 20,46 -14,44 -41,62; 17,52 -16,64 -32,${hem - 6}; 17,55 4,76 0,${hem}`,
    12,
  ),
  ...strands(`20,56 16,78 10,${hem}; 23,51 33,70 31,${hem - 6}; 29,41 40,54 42,74`, 7),
];
