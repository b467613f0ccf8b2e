import { FACE_SHAPES } from '@/data/drawings/faceShapes';
import type { Figures, HeadView } from '@/data/drawings/types';
import type { FamilyId } from '@/types/family';

import { distance, flatten, heading, plus, type Point } from './curve';
import { readFigures } from './figures';
import type { Warp } from './marks';

const CENTER: Point = [0, 96];
const BROW_LEVEL = 82;
const NOSE_LEVEL = 122;
const SIDE_JAW: Point = [6, 140];
const SIDE_CHIN: Point = [44, 156];

/** 0 at the crown and π at the chin, on either side of the face. */
const bearing = ([x, y]: Point): number => Math.atan2(Math.abs(x), CENTER[1] - y);

/** How far the outline lies from the center of the face at each bearing. */
function reachOf(outline: Figures): (angle: number) => number {
  const rim = readFigures(outline, true)
    .flatMap((curve) => flatten(curve, 3).slice(0, -1))
    .filter(([x]) => x >= 0)
    .map((point) => ({ angle: bearing(point), reach: distance(CENTER, point) }));
  return (angle) => {
    const index = Math.max(
      1,
      rim.findIndex((spoke) => spoke.angle >= angle),
    );
    const [before, after] = [rim[index - 1], rim[index]];
    if (!before || !after) throw new Error('An outline runs from the crown to the chin.');
    const share = (angle - before.angle) / (after.angle - before.angle);
    return before.reach + (after.reach - before.reach) * share;
  };
}

// The oval's outline lands on the family's. Whatever lies outside moves with it, so hair keeps its
// thickness, and the pull dies away toward the center, so he keeps his nose.
function frontWarp(familyId: FamilyId): Warp {
  const [drawn, wanted] = [
    reachOf(FACE_SHAPES.oval.outline),
    reachOf(FACE_SHAPES[familyId].outline),
  ];
  return (point) => {
    const angle = bearing(point);
    const reach = drawn(angle);
    const pull = Math.min(1, distance(CENTER, point) / reach) ** 2.5;
    return plus(point, heading(CENTER, point), (wanted(angle) - reach) * pull);
  };
}

function sideWarp(familyId: FamilyId): Warp {
  const { stretch, jaw, chin } = FACE_SHAPES[familyId].profile;
  return (point) => {
    const near = (spot: Point): number => Math.exp(-((distance(spot, point) / 20) ** 2));
    const [x, y] = plus(plus(point, jaw, near(SIDE_JAW)), chin, near(SIDE_CHIN));
    // Only the skull and the jaw stretch: from brow to nose he stays as drawn.
    const held = Math.max(BROW_LEVEL, Math.min(NOSE_LEVEL, y));
    return [x, held + (y - held) * stretch];
  };
}

/** Everything is drawn once, on the oval head, and bent to the other families. */
export function familyWarp(familyId: FamilyId, view: HeadView): Warp {
  return view === 'front' ? frontWarp(familyId) : sideWarp(familyId);
}
