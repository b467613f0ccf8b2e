import { rotate, toRadians } from '@/engine/geometry';
import { ramp } from '@/engine/scan/statistics';
import type { FaceMesh, MeshPoint } from '@/types/observation';
import type { Proportions } from '@/types/scan';

export type HeadShape = Proportions;

/** In eye distances from between the eyes: to the picture's right, down, and away. */
export type Vertex = readonly [x: number, y: number, z: number];

export const AVERAGE_SHAPE: HeadShape = { length: 0, jaw: 0, forehead: 0, chin: 0 };
export const FRAME = { width: 360, height: 480 };
const EYE_DISTANCE = 76;
const EYE_LEVEL = 216;
const NECK_DEPTH = 0.6;

// prettier-ignore
const OVAL_HALF: Vertex[] = [
  [0, -0.83, -0.13], [0.3, -0.82, -0.11], [0.55, -0.77, 0], [0.79, -0.67, 0.16], [0.95, -0.51, 0.36],
  [1.05, -0.32, 0.55], [1.1, -0.12, 0.74], [1.12, 0.14, 0.89], [1.11, 0.37, 0.95], [1.1, 0.61, 0.93],
  [1.06, 0.86, 0.87], [0.99, 1.12, 0.75], [0.89, 1.32, 0.57], [0.78, 1.46, 0.38], [0.64, 1.59, 0.23],
  [0.51, 1.68, 0.11], [0.37, 1.75, -0.02], [0.21, 1.8, -0.1], [0, 1.81, -0.13],
];
// prettier-ignore
const BROW: Vertex[] = [
  [0.91, -0.21, 0.11], [0.81, -0.3, -0.02], [0.65, -0.36, -0.12], [0.45, -0.36, -0.22], [0.23, -0.33, -0.27],
];

const mirror = ([x, y, z]: Vertex): Vertex => [-x, y, z];

/** Clockwise from its left end. */
function ellipse([x, y, z]: Vertex, radiusX: number, radiusY: number, count = 32): Vertex[] {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * index) / count;
    return [x - radiusX * Math.cos(angle), y - radiusY * Math.sin(angle), z];
  });
}

function lip(count: number, halfWidth: number, middleY: number): Vertex[] {
  return Array.from({ length: count }, (_, index) => {
    const x = halfWidth * ((2 * index) / (count - 1) - 1);
    const towardCorner = (x / 0.4) ** 2;
    return [x, middleY + (1.08 - middleY) * towardCorner, -0.36 + 0.25 * towardCorner];
  });
}

export function shapeOval({ length, jaw, forehead, chin }: HeadShape): Vertex[] {
  const half = OVAL_HALF.map(([x, y, z]): Vertex => {
    const widening =
      0.035 * forehead * ramp(y, 0.37, -0.5) +
      0.018 * jaw * (ramp(y, 0.37, 1.1) + ramp(y, 0.37, -0.5));
    const squaring = 0.1 * chin * (1.81 - y) * ramp(y, 0.6, 1.46);
    return [x * (1 + widening), (y + squaring) * (1 + 0.035 * length), z];
  });
  return [...half, ...half.slice(1, -1).reverse().map(mirror)];
}

/** Where a distant camera sees the head's points while he faces it. */
export const project = (vertices: readonly Vertex[]): MeshPoint[] =>
  vertices.map(([x, y, z]) => ({
    x: FRAME.width / 2 + EYE_DISTANCE * x,
    y: EYE_LEVEL + EYE_DISTANCE * y,
    z: EYE_DISTANCE * (z - NECK_DEPTH),
  }));

/** Turns the head about its neck. */
export function turnMesh(mesh: FaceMesh, yaw: number): FaceMesh {
  const turn = ({ x, y, z }: MeshPoint): MeshPoint => {
    const fromAbove = rotate({ x: x - FRAME.width / 2, y: z }, toRadians(yaw));
    return { x: FRAME.width / 2 + fromAbove.x, y, z: fromAbove.y };
  };
  const contours = Object.entries(mesh).map(([name, points]) => [name, points.map(turn)]);
  return Object.fromEntries(contours);
}

export function findLandmarks(shape: HeadShape, yaw: number): FaceMesh {
  const seen = (...vertices: Vertex[]): MeshPoint[] => project(vertices);
  const facingFront = {
    oval: seen(...shapeOval(shape)),
    leftEye: seen(...ellipse([-0.5, 0, 0], 0.21, 0.07, 16)),
    rightEye: seen(...ellipse([0.5, 0, 0], 0.21, 0.07, 16)),
    leftBrow: seen(...BROW.map(mirror)),
    rightBrow: seen(...BROW),
    noseBridge: seen([0, -0.08, -0.27], [0, 0.49, -0.67]),
    noseBottom: seen([-0.28, 0.68, -0.27], [0, 0.71, -0.4], [0.28, 0.68, -0.27]),
    upperLipTop: seen(...lip(11, 0.4, 0.96)),
    upperLipBottom: seen(...lip(9, 0.31, 1.06)),
    lowerLipTop: seen(...lip(9, -0.31, 1.07)),
    lowerLipBottom: seen(...lip(9, -0.36, 1.21)),
  };
  return turnMesh(facingFront, yaw);
}
