import { RULER, type Finding } from '@/data/scan/ruler';
import type { FacePhoto } from '@/engine/guidance/photo/sample';
import type { RgbaImage, TracedFace } from '@/types/observation';
import type { CoverFault } from '@/types/scan';

import { readBeardSigns, readEyeSigns, readHandSigns, readMouthSigns } from './signs';

const COVERS: CoverFault[] = ['mouthCovered', 'sunglasses', 'handOnFace'];

export const SIGN_READERS = {
  mouthCovered: (photo, presence) => [...readMouthSigns(photo), presence],
  sunglasses: readEyeSigns,
  handOnFace: readHandSigns,
  fullBeard: readBeardSigns,
} satisfies Record<Finding, (photo: FacePhoto, presence: number) => number[]>;

/** Any one sign can be the man himself or his light, so it takes two where there are two. */
function isShown(finding: Finding, signs: number[]): boolean {
  const shown = signs.filter((sign, index) => sign < (RULER.signs[finding][index] ?? -Infinity));
  return shown.length >= Math.min(2, signs.length);
}

/** What hides the face in a front view. */
export function findCover(pixels: RgbaImage, { mesh, presence }: TracedFace): CoverFault | null {
  const photo = { pixels, landmarks: mesh };
  return COVERS.find((cover) => isShown(cover, SIGN_READERS[cover](photo, presence))) ?? null;
}

export const hasFullBeard = (photo: FacePhoto): boolean =>
  isShown('fullBeard', readBeardSigns(photo));
