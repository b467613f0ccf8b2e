import { RULER, type FigureName } from '@/data/scan/ruler';
import { poseOf } from '@/engine/face/mesh';
import { readShape } from '@/engine/face/shape';
import type { FaceMesh } from '@/types/observation';
import type { Measurement } from '@/types/scan';

import { estimateDistanceCm, REFERENCE_CM, type Lens } from './conditions';
import { dot } from './statistics';

/** All that the ruler reads of one view. */
export interface Head {
  shape: number[];
  yaw: number;
  /** 0 from a studio's distance, and about 1.4 at a forearm's length. */
  nearness: number;
}

export function readHead(mesh: FaceMesh, lens: Lens): Head {
  return {
    shape: readShape(mesh),
    yaw: poseOf(mesh).yaw,
    // Close up, the model follows perspective less than geometry would. A square root fits that.
    nearness: Math.sqrt(REFERENCE_CM / estimateDistanceCm(mesh, lens)) - 1,
  };
}

/** Each figure is read from the whole head, which is steadier than from the points at its ends. */
export function measureFace({ shape, nearness }: Head, weights = RULER.figures): Measurement {
  const read = (name: FigureName): number => Math.exp(dot(weights[name], [...shape, nearness, 1]));
  const cheekWidth = read('cheekWidth');
  const lengthToWidth = read('lengthToWidth');
  const jawToCheek = read('jawToCheek');
  const foreheadToJaw = read('foreheadToJaw');
  return {
    faceLength: cheekWidth * lengthToWidth,
    cheekWidth,
    jawWidth: cheekWidth * jawToCheek,
    foreheadWidth: cheekWidth * jawToCheek * foreheadToJaw,
    chinAngle: read('chinAngle'),
    lengthToWidth,
    jawToCheek,
    foreheadToJaw,
    ruler: 2,
  };
}
