import { FACE_SHAPES } from '@/data/drawings/faceShapes';
import type { Figures, HeadView } from '@/data/drawings/types';
import type { FamilyId } from '@/types/family';

import {
  between,
  distance,
  eased,
  flatten,
  heading,
  placeIn,
  plus,
  pointAlong,
  type Point,
} from './curve';
import { readFigures } from './figures';
import type { Warp } from './marks';

const CENTER: Point = [0, 96];
const SELF_SUPPORTING_LENGTH = 16;
const BROW_LEVEL = 82;
const NOSE_LEVEL = 122;
const SIDE_JAW: Point = [6, 140];
const SIDE_CHIN: Point = [44, 156];

/** 0 at the crown and π at the chin, on either side of the face. */
const bearing = (point: Point): number => Math.atan2(Math.abs(point[0]), CENTER[1] - point[1]);

/** How far the outline lies from the center of the face at each bearing. */
function reachOf(outline: Figures): (angle: number) => number {
  const rightHalf = readFigures(outline, true)
    .flatMap((curve) => flatten(curve, 3).slice(0, -1))
    .filter((point) => point[0] >= 0);
  const bearings = rightHalf.map(bearing);
  return (angle) => distance(CENTER, pointAlong(rightHalf, placeIn(bearings, angle)));
}

// The oval's outline lands on the family's. The pull dies away toward the nose, and also outside the
// head, where length gives hair a shape of its own: a square beard stays square on a narrow chin.
function frontWarp(familyId: FamilyId): Warp {
  const drawn = reachOf(FACE_SHAPES.oval.outline);
  const wanted = reachOf(FACE_SHAPES[familyId].outline);
  const growth = (angle: number): number => wanted(angle) / drawn(angle);
  const [up, wide, down] = [growth(0), growth(Math.PI / 2), growth(Math.PI)];

  return (point) => {
    const angle = bearing(point);
    const reach = drawn(angle);
    const far = distance(CENTER, point);
    const pull = Math.min(1, far / reach) ** 2.5;
    const bent = plus(point, heading(CENTER, point), (wanted(angle) - reach) * pull);
    if (far <= reach) return bent;
    const [x, y] = plus(point, CENTER, -1);
    const scaled = plus(CENTER, [x * wide, y * (y < 0 ? up : down)]);
    return between(bent, scaled, Math.min(1, (far - reach) / SELF_SUPPORTING_LENGTH));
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

// The skull is the front's, and below the ears the neck only widens.
function backWarp(familyId: FamilyId): Warp {
  const skull = frontWarp(familyId);
  const growth = (skull([33, 138])[0] / 33) ** 0.6;
  return (point) =>
    between(skull(point), [point[0] * growth, point[1]], eased((point[1] - 100) / 40));
}

const WARPS = { front: frontWarp, side: sideWarp, back: backWarp };

/** Everything is drawn once, on the oval head, and bent to the other families. */
export function familyWarp(familyId: FamilyId, view: HeadView): Warp {
  return WARPS[view](familyId);
}
