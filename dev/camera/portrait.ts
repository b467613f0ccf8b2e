import { flatten, placeIn, pointAlong, through } from '@/engine/drawing/curve';
import { readFigures } from '@/engine/drawing/figures';
import type { Warp } from '@/engine/drawing/marks';
import { swell } from '@/engine/drawing/texture';
import { ramp } from '@/engine/scan/statistics';
import type { Point } from '@/types/scan';

import { AVERAGE_SHAPE, project, shapeOval, type HeadShape } from './head';
import {
  CHEEK_LINE,
  EAR,
  EYES,
  HAIRCUT,
  LIPS,
  NOSE,
  SHOULDERS,
  SKIN,
  STUBBLE,
  WALL,
  WORN,
  type Part,
  type Rgb,
  type Worn,
} from './likeness';

export interface Patch {
  color: Rgb;
  outline: Point[];
}

interface Piece {
  color: Rgb;
  spots: readonly Point[];
}

const STEP = 5;
const FULL_TURN = 30;

/** Where a full turn to the picture's right carries each distance from the center line. */
// prettier-ignore
const TURNED: readonly Point[] = [
  { x: -131, y: -136 }, { x: -112, y: -100 }, { x: -90, y: -56 }, { x: -50, y: -13 }, { x: 0, y: 36 }, { x: 50, y: 73 }, { x: 90, y: 99 }, { x: 112, y: 106 }, { x: 131, y: 116 },
];
const UNTURNED = TURNED.map(({ x }) => x);

function cut(parts: readonly Part[]): Piece[] {
  return parts.flatMap(([color, figures, width]) =>
    readFigures(figures, !width).map((curve) => ({
      color,
      spots: flatten(width ? swell(curve, width) : curve, STEP),
    })),
  );
}

const PIECES = {
  shoulders: cut(SHOULDERS),
  ear: cut(EAR),
  eyes: cut(EYES),
  nose: cut(NOSE),
  lips: cut(LIPS),
  hair: cut(HAIRCUT),
};
const CHEEKS = readFigures(CHEEK_LINE, false).flatMap((curve) => flatten(curve, STEP));

const moved = (pieces: readonly Piece[], warp: Warp): Piece[] =>
  pieces.map(({ color, spots }) => ({ color, spots: spots.map(warp) }));

function skullOf(shape: HeadShape): { jaw: Point[]; temple: number; ear: number; top: number } {
  const oval = shapeOval(shape).map(([x, y]): Point => ({ x: x * 100, y: y * 100 }));
  const widthAbove = (level: number): number =>
    Math.max(...oval.filter(({ y }) => y < level).map(({ x }) => x));
  return {
    jaw: flatten(through(oval.filter(({ y }) => y > -40)), STEP),
    temple: widthAbove(0),
    ear: widthAbove(50),
    top: Math.min(...oval.map(({ y }) => y)),
  };
}

const AVERAGE = skullOf(AVERAGE_SHAPE);

/** `turn` runs from -1 to 1. */
function drawHead(shape: HeadShape, turn: number, wears: Worn | null): Piece[] {
  const { jaw, temple, ear, top } = skullOf(shape);
  const toward = Math.sign(turn);
  const ears = [-1, 1]
    .filter((side) => side * turn < 0.6)
    .flatMap((side) => moved(PIECES.ear, ({ x, y }) => ({ x: side * (x + ear - AVERAGE.ear), y })));
  // The nose and lips stand out from the face, so they swing further than it does.
  const proud =
    (reach: number, halfWidth: number): Warp =>
    ({ x, y }) => ({ x: x + turn * reach * ramp(Math.abs(x), halfWidth, 0) * ramp(y, -30, 50), y });

  const facingFront = [
    ...ears,
    { color: SKIN, spots: [...jaw, { x: -95, y: -130 }, { x: 95, y: -130 }] satisfies Point[] },
    { color: STUBBLE, spots: [...jaw.filter(({ y }) => y > 20), ...CHEEKS] },
    ...PIECES.eyes,
    ...moved(PIECES.lips, proud(12, 60)),
    ...moved(PIECES.nose, proud(22, 44)),
    ...moved(wears ? cut(WORN[wears]) : [], ({ x, y }) => ({ x, y: (y * top) / AVERAGE.top })),
    ...moved(PIECES.hair, ({ x, y }) => ({
      x: (x * temple) / AVERAGE.temple,
      y: y + top - AVERAGE.top,
    })),
  ];
  return moved(facingFront, ({ x, y }) => {
    const { y: turned } = pointAlong(TURNED, placeIn(UNTURNED, x * toward));
    // The corners of the jaw and the crown lie deeper, near the axis of the turn.
    const lag = (ramp(y, 50, 140) * Math.abs(x)) / 8 + ramp(y, -120, -200) * 14;
    return { x: x + turn * (turned - lag - x * toward), y };
  });
}

const BACKDROP: Piece = {
  color: WALL,
  spots: [
    { x: -400, y: -400 },
    { x: 400, y: -400 },
    { x: 400, y: 400 },
    { x: -400, y: 400 },
  ],
};

/** The practice head as flat patches, back to front. A `light` of 1 is a bright room. */
export function paintPortrait(
  shape: HeadShape,
  yaw: number,
  light: number,
  wears: Worn | null = null,
): Patch[] {
  const pieces = [BACKDROP, ...PIECES.shoulders, ...drawHead(shape, yaw / FULL_TURN, wears)];
  return pieces.map(({ color: [red, green, blue], spots }) => ({
    color: [red * light, green * light, blue * light],
    outline: project(spots.map(({ x, y }) => [x / 100, y / 100, 0])),
  }));
}

export const patchPath = ({ outline }: Patch): string =>
  `M${outline.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}z`;
export const patchColor = ({ color }: Patch): string => `rgb(${color.map(Math.round).join()})`;
