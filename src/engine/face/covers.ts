import { RULER, type Finding } from '@/data/scan/ruler';
import type { FacePhoto } from '@/engine/guidance/photo/sample';
import type { RgbaImage, TracedFace } from '@/types/observation';
import type { CoverFault } from '@/types/scan';

import { readBeardSigns, readEyeSigns, readHandSigns, readMouthSigns } from './signs';

const COVERS: CoverFault[] = ['mouthCovered', 'sunglasses', 'handOnFace'];

export const SIGN_READERS = {
  mouthCovered: (photo, presence) => [...readMouthSigns(photo), presence],
  sunglasses: (photo, presence) => [...readEyeSigns(photo), presence],
  handOnFace: readHandSigns,
  fullBeard: readBeardSigns,
} satisfies Record<Finding, (photo: FacePhoto, presence: number) => number[]>;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
const least = (values: number[]): number => Math.min(...values);

/** How much evidence each finding takes. Glare and deep sockets look a little like sunglasses. */
const EVIDENCE: Record<Finding, { combine: typeof sum; needed: number }> = {
  mouthCovered: { combine: sum, needed: 1.5 },
  sunglasses: { combine: sum, needed: 3 },
  // A collar or a door can be like a hand in one way, so every sign must stand out.
  handOnFace: { combine: least, needed: 0.5 },
  fullBeard: { combine: least, needed: 0.5 },
};

/**
 * 1 or more when the finding is shown. A sign is one unit of evidence when it is as far past the
 * edge of uncovered faces as that edge is from a typical one.
 */
function weighSigns(finding: Finding, signs: number[]): number {
  const { combine, needed } = EVIDENCE[finding];
  const excesses = RULER.signs[finding].map(({ typical, edge }, index) =>
    Math.max(0, (edge - (signs[index] ?? edge)) / (typical - edge)),
  );
  return combine(excesses) / needed;
}

/** What hides the face in a front view. */
export function findCover(pixels: RgbaImage, { mesh, presence }: TracedFace): CoverFault | null {
  const weighed = COVERS.map((cover) => ({
    cover,
    weight: weighSigns(cover, SIGN_READERS[cover]({ pixels, landmarks: mesh }, presence)),
  }));
  return (
    weighed.filter(({ weight }) => weight >= 1).sort((a, b) => b.weight - a.weight)[0]?.cover ??
    null
  );
}

export const hasFullBeard = (photo: FacePhoto): boolean =>
  weighSigns('fullBeard', readBeardSigns(photo)) >= 1;
