import { FACE_SHAPES } from '@/data/drawings/faceShapes';
import type { Figures, HeadView } from '@/data/drawings/types';
import { between, distance } from '@/engine/geometry';
import type { FamilyId } from '@/types/family';
import type { Point } from '@/types/scan';

import { clamp } from '../clamp';
import { eased, flatten, heading, placeIn, plus, pointAlong } from './curve';
import { readFigures } from './figures';
import type { Warp } from './marks';

const CENTER: Point = { x: 0, y: 96 };
const SELF_SUPPORTING_LENGTH = 16;
const BROW_LEVEL = 82;
const NOSE_LEVEL = 122;
const JAW_CORNER: Point = { x: 33, y: 138 };
const SIDE_JAW: Point = { x: 6, y: 140 };
const SIDE_CHIN: Point = { x: 44, y: 156 };

/** 0 at the crown and π at the chin, on either side of the face. */
const bearing = (point: Point): number => Math.atan2(Math.abs(point.x), CENTER.y - point.y);

/** How far the outline lies from the center of the face at each bearing. */
function reachOf(outline: Figures): (angle: number) => number {
  const rightHalf = readFigures(outline, true)
    .flatMap((curve) => flatten(curve, 3).slice(0, -1))
    .filter((point) => point.x >= 0);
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
    const { x, y } = plus(point, CENTER, -1);
    const scaled = plus(CENTER, { x: x * wide, y: y * (y < 0 ? up : down) });
    return between(bent, scaled, Math.min(1, (far - reach) / SELF_SUPPORTING_LENGTH));
  };
}

function sideWarp(familyId: FamilyId): Warp {
  const { stretch, jaw, chin } = FACE_SHAPES[familyId].profile;
  return (point) => {
    const near = (spot: Point): number => Math.exp(-((distance(spot, point) / 20) ** 2));
    const { x, y } = plus(plus(point, jaw, near(SIDE_JAW)), chin, near(SIDE_CHIN));
    // Only the skull and the jaw stretch: from brow to nose he stays as drawn.
    const held = clamp(y, BROW_LEVEL, NOSE_LEVEL);
    return { x, y: held + (y - held) * stretch };
  };
}

/** Widens without bending, by a little less than `warp` widens the face at `like`. */
export function widening(warp: Warp, like: Point = JAW_CORNER): Warp {
  const growth = (warp(like).x / like.x) ** 0.6;
  return ({ x, y }) => ({ x: x * growth, y });
}

// The skull is the front's, and below the ears the neck only widens.
function backWarp(familyId: FamilyId): Warp {
  const skull = frontWarp(familyId);
  const neck = widening(skull);
  return (point) => between(skull(point), neck(point), eased((point.y - 100) / 40));
}

const WARPS = { front: frontWarp, side: sideWarp, back: backWarp };
const made: Partial<Record<`${FamilyId} ${HeadView}`, Warp>> = {};

/** Everything is drawn once, on the oval head, and bent to the other families. */
export function familyWarp(familyId: FamilyId, view: HeadView): Warp {
  return (made[`${familyId} ${view}`] ??= WARPS[view](familyId));
}
