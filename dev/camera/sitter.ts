import { analyzeScan } from '@/engine/scan/analyze';
import { createStore } from '@/state/createStore';
import type { FamilyId } from '@/types/family';
import type { Observation } from '@/types/observation';
import type { ViewName } from '@/types/scan';

import { AVERAGE_SHAPE, findLandmarks, type HeadShape } from './head';
import { exposeFrame, VIEW_YAWS } from './sensor';

export const LIGHT_PRESETS = { good: 1, medium: 0.6, dim: 0.49 };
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
  const { observation } = exposeFrame(AVERAGE_SHAPE, 0, LIGHT_PRESETS.good);
  const frames = (shape: HeadShape, view: ViewName): Observation[] => {
    const yaw = VIEW_YAWS[view];
    const face = observation.face && {
      ...observation.face,
      landmarks: findLandmarks(shape, yaw),
      pose: { yaw, pitch: 0, roll: 0 },
    };
    return [{ ...observation, face }];
  };
  const found = STEPS.flatMap((length) =>
    STEPS.flatMap((jaw) =>
      STEPS.flatMap((forehead) => STEPS.map((chin) => ({ length, jaw, forehead, chin }))),
    ),
  )
    .sort((a, b) => size(a) - size(b))
    .find((shape) => {
      const scan = analyzeScan(
        {
          front: frames(shape, 'front'),
          left: frames(shape, 'left'),
          right: frames(shape, 'right'),
        },
        null,
      );
      return scan.status === 'complete' && scan.familyId === familyId && !scan.nearFamilyId;
    });
  if (!found) throw new Error(`No practice head measures as ${familyId}.`);
  return found;
}
