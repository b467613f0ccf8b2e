import type { FamilyId } from '@/types/family';
import type { Point } from '@/types/scan';

import type { Figures } from './types';

interface FaceShape {
  /** The head from the front, crown to chin. */
  outline: Figures;
  /** The plain figure that the family is named for. */
  emblem: Figures;
  /** How the side view differs from the oval's. */
  profile: { stretch: number; jaw: Point; chin: Point };
}

export const FACE_SHAPES: Record<FamilyId, FaceShape> = {
  oval: {
    outline:
      '= 0,34 22,38.5 37,53 42,74 42,92 41,108 38.4,124 33.4,137.6 22.6,150 11.6,157.8 0,159.2',
    emblem: '= 0,10 38,24.6 63,62 68,96 63,130 38,167.4 0,182',
    profile: { stretch: 1, jaw: { x: 0, y: 0 }, chin: { x: 0, y: 0 } },
  },
  round: {
    outline:
      '= 0,36.6 23,40.6 38.6,54.6 44.4,75 45.8,92 45.6,108 42.8,123 36,137 25,148.2 13,154.4 0,156',
    emblem: '= 0,16 79,95 0,174',
    profile: { stretch: 0.94, jaw: { x: 3, y: 0 }, chin: { x: -1.5, y: 0 } },
  },
  square: {
    outline:
      '= 0,36 24,39.6 40,53 44.4,74 44.4,92 44,108 42.8,124 41,134.6 37.4,140.6 26,149.6 15,156.6 0,157.6',
    emblem: '= 0,32! 66,32! 66,164! 0,164!',
    profile: { stretch: 0.97, jaw: { x: -3, y: 5 }, chin: { x: 2, y: 0 } },
  },
  rectangle: {
    outline:
      '= 0,30 22,33.6 36.5,48 40.4,71 40.4,92 40,110 39,129 37.6,140.6 34.2,146.8 24.6,155.6 14,163.6 0,165',
    emblem: '= 0,20! 55,20! 55,168! 0,168!',
    profile: { stretch: 1.05, jaw: { x: -2, y: 4 }, chin: { x: 0, y: 3 } },
  },
  diamond: {
    outline:
      '= 0,33 19.6,37.6 33,52 39,73 43.4,92 44,106 39.2,123 31.4,138 19.6,152.6 9.4,160.4 0,161.6',
    emblem: '= 0,5! 84,101! 0,197!',
    profile: { stretch: 1.03, jaw: { x: 2, y: -3 }, chin: { x: 1, y: 2 } },
  },
  heart: {
    outline:
      '= 0,34 24,38.4 40.6,53 46,74 45.4,92 42.8,108 37.8,124 30,138.4 18.4,152.2 8.6,159.8 0,161',
    emblem: '= 0,22! 15,12 35,13 59,29 72,62 60,113 0,188!',
    profile: { stretch: 1.01, jaw: { x: 2, y: -4 }, chin: { x: 0, y: 2 } },
  },
  triangle: {
    outline:
      '= 0,34 19.6,38 33,52 37.8,73 39.6,92 41.4,108 42.6,124 42.2,134 38.6,140.6 27,150 15,157.8 0,159',
    emblem: '= 0,4! 82,150! 0,150!',
    profile: { stretch: 1, jaw: { x: -3, y: 6 }, chin: { x: 2, y: 1 } },
  },
};

/** Forehead, cheekbones, jaw and length on the oval head: the spans that a scan compares. */
export const MEASURED_SPANS = [
  [-33, 71, 33, 71],
  [-41.2, 106, 41.2, 106],
  [-33.6, 137, 33.6, 137],
  [0, 58.4, 0, 159.2],
] as const;
