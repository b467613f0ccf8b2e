import { chooseFamily } from '@/engine/scan/family';
import { measureFace } from '@/engine/scan/measure';
import { createStore } from '@/state/createStore';
import type { FamilyId } from '@/types/family';

import { AVERAGE_SHAPE, findLandmarks, FRAME, type HeadShape } from './head';

export const LIGHT_PRESETS = { good: 1, medium: 0.57, dim: 0.47 };
export type LightPreset = keyof typeof LIGHT_PRESETS;

interface Sitter {
  shape: HeadShape;
  light: number;
  /** Something to go wrong, so that its screen can be tried. */
  trouble: 'denied' | 'busy' | 'staysFacingFront' | 'leavesThePhoto' | null;
}

export const useSitter = createStore<Sitter>({
  shape: AVERAGE_SHAPE,
  light: LIGHT_PRESETS.good,
  trouble: null,
});

const STEPS = [0, -1, 1, -2, 2];
const size = (shape: HeadShape): number => Math.hypot(...Object.values(shape));

/** The plainest head that the real rules place clearly in a family. */
export function findShape(familyId: FamilyId): HeadShape {
  const found = STEPS.flatMap((length) =>
    STEPS.flatMap((jaw) =>
      STEPS.flatMap((forehead) => STEPS.map((chin) => ({ length, jaw, forehead, chin }))),
    ),
  )
    .sort((a, b) => size(a) - size(b))
    .find((shape) => {
      const face = { landmarks: findLandmarks(shape, 0), pose: { yaw: 0, pitch: 0, roll: 0 } };
      const choice = chooseFamily(measureFace([{ ...FRAME, fieldOfView: null, face }]), null);
      return choice.familyId === familyId && !choice.nearFamilyId;
    });
  if (!found) throw new Error(`No practice head measures as ${familyId}.`);
  return found;
}
