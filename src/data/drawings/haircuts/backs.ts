import { strands } from '../textures';
import type { Layer } from '../types';

/** Hides the skull's outline under hair that stands above it. */
export const CROWN: Layer = { shape: '= 0,32 23,36.6 38.4,52 41.6,66! 30,58 0,54' };

/** Short hair that turns out from the crown, down to about `hem`. */
export const whorl = (top: number, hem: number): Layer[] => [
  CROWN,
  ...strands(
    `-2,49 -20,47 -37,56; 0,46 -12,38 -24,${top + 8}; 4,45 4,37 0,${top}; 7,47 18,41 25,${top + 8}; 8,51 25,51 38,58`,
    12,
  ),
  ...strands(
    `-4,52 -26,57 -39,${hem - 10}; 0,54 -12,${(hem + 54) / 2} -16,${hem}; 4,55 12,${(hem + 54) / 2} 14,${hem}; 9,54 29,59 39,${hem - 10}`,
    11,
    hem > 84 ? 2 : 1,
  ),
];

/** Hair combed from the forehead, over the crown and down to about `hem`. */
export const sweptBack = (top: number, hem: number): Layer[] => [
  CROWN,
  ...strands(
    `-28,${top + 12} -39,56 -33,${hem - 8}; -11,${top + 2} -18,52 -11,${hem}; 11,${top + 2} 18,52 11,${hem}; 28,${top + 12} 39,56 33,${hem - 8}`,
    13,
  ),
];

/** Hair that falls away from a part on his right, down to about `hem`. */
export const parted = (top: number, hem: number): Layer[] => [
  CROWN,
  ...strands(
    `24,38 4,${top + 2} -26,${top + 9}; 20,46 -14,44 -41,62; 17,52 -16,64 -32,${hem - 6}; 17,55 4,76 0,${hem}`,
    12,
  ),
  ...strands(`20,56 16,78 10,${hem}; 23,51 33,70 31,${hem - 6}; 29,41 40,54 42,74`, 7),
];
