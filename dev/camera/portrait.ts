import type { Point } from '@/types/scan';

import {
  ellipse,
  findLandmarks,
  FRAME,
  mirror,
  project,
  shapeOval,
  type HeadShape,
  type Vertex,
} from './head';

type Rgb = readonly [number, number, number];

export interface Patch {
  color: Rgb;
  outline: Point[];
}

const WALL: Rgb = [172, 171, 169];
const SHIRT: Rgb = [58, 62, 66];
const WHITE: Rgb = [226, 226, 225];
const SKIN: Rgb = [204, 160, 130];
const SHADE: Rgb = [180, 136, 108];
const LIP: Rgb = [170, 116, 98];
const HAIR: Rgb = [52, 42, 36];

/** Rounds a polygon by cutting its corners. */
function soften(outline: Point[], rounds = 2): Point[] {
  const cut = outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length] ?? from;
    return [0.25, 0.75].map((share) => ({
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    }));
  });
  return rounds > 1 ? soften(cut, rounds - 1) : cut;
}

const bothSides = (half: Vertex[]): Vertex[] => [...half, ...[...half].reverse().map(mirror)];

/** The practice head as flat patches, back to front. A `light` of 1 is a bright room. */
// prettier-ignore
export function paintPortrait(shape: HeadShape, yaw: number, light: number): Patch[] {
  const face = findLandmarks(shape, yaw);
  const oval = shapeOval(shape);
  const hairline = Math.min(...oval.map(([, y]) => y)) - 0.4;
  const temple = Math.max(...oval.filter(([, y]) => y < 0).map(([x]) => x));
  const turned = (vertices: Vertex[]): Point[] => soften(project(vertices, yaw));
  const still = (vertices: Vertex[]): Point[] => soften(project(vertices, 0));
  // The skull is round, so turning moves its outline without narrowing it.
  const skull = (half: Vertex[]): Point[] => still(bothSides(half).map(([x, y, z]) => [x - yaw / 260, y, z]));
  const ears = [-1, 1].filter((side) => side * yaw < 10).map((side) => still(ellipse([side * 1.15 - yaw / 900, 0.3, 0], 0.17, 0.36)));
  const brow = (top: Point[]): Point[] => soften([...top, ...top.map(({ x, y }, index) => ({ x, y: y + 2 + index * 1.5 })).reverse()]);

  const patches: [Rgb, Point[]][] = [
    [WALL, [{ x: 0, y: 0 }, { x: FRAME.width, y: 0 }, { x: FRAME.width, y: FRAME.height }, { x: 0, y: FRAME.height }]],
    [SHIRT, still(bothSides([[0.7, 2, 0], [1.2, 2.4, 0], [2.3, 2.7, 0], [2.9, 3.6, 0], [2.9, 5, 0]]))],
    [WHITE, still(ellipse([0, 2.3, 0], 0.98, 0.56))],
    [SHADE, still(bothSides([[0.8, 0.6, 0], [0.76, 1.7, 0], [0.88, 2.3, 0], [0.5, 2.72, 0]]))],
    [SHADE, skull([[1, -0.6, 0], [1.12, 0.2, 0], [0.95, 0.9, 0], [0.6, 1.5, 0]])],
    [HAIR, skull([[0.6, hairline - 0.55, 0], [temple + 0.12, hairline + 0.05, 0], [temple + 0.14, -0.3, 0], [1.12, 0.4, 0], [0.6, 0.5, 0]])],
    ...ears.map((ear): [Rgb, Point[]] => [SHADE, ear]),
    [SKIN, turned(bothSides([[0.4, hairline, 0], [temple - 0.22, hairline - 0.04, 0.35], [temple - 0.08, -0.6, 0.45], [temple, -0.1, 0.74], [0.8, 0.6, 0.6]]))],
    [SKIN, turned(bothSides([[0.6, hairline + 0.1, 0.1], [0.92, -0.4, 0.15], [0.94, 0.4, 0.15], [0.8, 1.1, 0.2], [0.4, 1.6, 0]]))],
    [SKIN, soften(face.oval)],
    [WHITE, face.leftEye],
    [WHITE, face.rightEye],
    [HAIR, turned(ellipse([-0.5, 0, 0], 0.085, 0.075))],
    [HAIR, turned(ellipse([0.5, 0, 0], 0.085, 0.075))],
    [HAIR, brow(face.leftBrow)],
    [HAIR, brow(face.rightBrow)],
    [SHADE, turned([[-0.08, -0.1, -0.25], [-0.06, 0.55, -0.62], [0.3, 0.58, -0.35], [0.2, 0.7, -0.3], [0, 0.74, -0.4], [-0.32, 0.68, -0.27], [-0.2, 0.35, -0.27]])],
    [LIP, soften([...face.upperLipTop, ...face.lowerLipBottom])],
  ];
  return patches.map(([[red, green, blue], outline]) => ({ color: [red * light, green * light, blue * light], outline }));
}

export const patchPath = ({ outline }: Patch): string =>
  `M${outline.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}z`;
export const patchColor = ({ color }: Patch): string => `rgb(${color.map(Math.round).join()})`;
