import type { FamilyId } from '@/types/family';

import type { Figures } from './types';

type Shift = readonly [x: number, y: number];

interface FaceShape {
  /** The head from the front, crown to chin. */
  outline: Figures;
  /** The plain figure that the family is named for. */
  emblem: Figures;
  /** How the side view differs from the oval's. */
  profile: { stretch: number; jaw: Shift; chin: Shift };
}

export const FACE_SHAPES: Record<FamilyId, FaceShape> = {
  oval: {
    outline: '= 0,34 22,38.5 37,53 42,74 42,92 41,108 38.4,124 33,138 22,150.6 11,157.8 0,159.2',
    emblem: '= 0,59 25,72 35,104 25,138 0,153',
    profile: { stretch: 1, jaw: [0, 0], chin: [0, 0] },
  },
  round: {
    outline: '= 0,37 23,41 39,55 46,75 48,92 48,108 45,123 38,137 26,148 13,153.5 0,155',
    emblem: '= 0,65 42,107 0,149',
    profile: { stretch: 0.96, jaw: [3, 0], chin: [-1.5, 0] },
  },
  square: {
    outline:
      '= 0,36 25,39.5 41,53 45,74 45,92 45,108 44.4,124 43,134 38.6,141 27,149 15,155.6 0,156.6',
    emblem: '= 0,68! 35,68! 35,138! 0,138!',
    profile: { stretch: 0.98, jaw: [-4, 6], chin: [2, 0] },
  },
  rectangle: {
    outline:
      '= 0,28 22,31.5 36.5,46 40,70 40,92 40,110 39.6,130 38.4,141 34.6,148.4 25,156.6 14,163.8 0,165',
    emblem: '= 0,58! 29,58! 29,149! 0,149!',
    profile: { stretch: 1.07, jaw: [-3, 4], chin: [1, 1] },
  },
  diamond: {
    outline: '= 0,32 19,37 32,52 39,73 44,92 45,106 39.4,123 30.6,139 19,153 9,160.6 0,162',
    emblem: '= 0,58! 40,105! 0,156!',
    profile: { stretch: 1.03, jaw: [3, -4], chin: [1, 2] },
  },
  heart: {
    outline: '= 0,34 25,37.5 42,52 47,73 46,92 43,108 37.6,124 29,139 17,152.6 8,159.6 0,161',
    emblem: '= 0,73! 9,64 23,62 36,72 38,92 27,123 0,155!',
    profile: { stretch: 1.01, jaw: [4, -5], chin: [0, 2] },
  },
  triangle: {
    outline:
      '= 0,33 19,37 32,51 37,73 39.6,92 42,108 44,124 44.6,134 41,141 28,150 15,157.4 0,158.4',
    emblem: '= 0,60! 10,60! 39,137! 0,137!',
    profile: { stretch: 1, jaw: [-5, 8], chin: [2, 1] },
  },
};

/** Forehead, cheekbones, jaw and length on the oval head: the spans that a scan compares. */
export const MEASURED_SPANS = [
  [-33, 71, 33, 71],
  [-41.2, 106, 41.2, 106],
  [-33.6, 137, 33.6, 137],
  [0, 58.4, 0, 159.2],
] as const;
