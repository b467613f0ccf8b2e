import { pointAt } from '@/engine/geometry';
import { mean } from '@/engine/scan/statistics';
import type { FaceMesh, MeshPoint } from '@/types/observation';

import { reach } from './mesh';

type Pair = [left: MeshPoint, right: MeshPoint];

/** The points that describe a head. The oval's come first, from the forehead down to the chin. */
export function listMirrorPairs(mesh: FaceMesh): Pair[] {
  const pair = (left: MeshPoint[], right: MeshPoint[], indexes: number[]): Pair[] =>
    indexes.map((index) => [pointAt(left, index), pointAt(right, index)]);
  const fold = (contour: MeshPoint[], indexes: number[]): Pair[] =>
    pair(contour, [...contour].reverse(), indexes);
  const oval = [...mesh.oval, pointAt(mesh.oval, 0)].reverse();
  return [
    ...fold(oval, [...Array(19).keys()]),
    ...pair(mesh.leftEye, mesh.rightEye.slice(0, 9).reverse(), [0, 8]),
    ...pair(mesh.leftBrow, mesh.rightBrow, [0, 2, 4]),
    ...pair(mesh.noseBridge, mesh.noseBridge, [0, 1]),
    ...fold(mesh.noseBottom, [0, 1]),
    ...fold(mesh.upperLipTop, [0, 5]),
    ...[mesh.upperLipBottom, mesh.lowerLipTop, mesh.lowerLipBottom].flatMap((lip) =>
      fold(lip, [4]),
    ),
  ];
}

const along = (a: MeshPoint, b: MeshPoint): number => a.x * b.x + a.y * b.y + a.z * b.z;
const times = ({ x, y, z }: MeshPoint, factor: number): MeshPoint => ({
  x: x * factor,
  y: y * factor,
  z: z * factor,
});
const unit = (way: MeshPoint): MeshPoint => times(way, 1 / Math.sqrt(along(way, way)));
const squareTo = (a: MeshPoint, b: MeshPoint): MeshPoint =>
  unit({ x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x });

function middleOf(points: MeshPoint[]): MeshPoint {
  const part = (axis: keyof MeshPoint): number => mean(points.map((point) => point[axis]));
  return { x: part('x'), y: part('y'), z: part('z') };
}

/**
 * A head without its pose, place, size or lopsidedness: for each mirror pair its half width, height
 * and depth. A mirrored mesh has the very same shape.
 */
export function readShape(mesh: FaceMesh): number[] {
  const pairs = listMirrorPairs(mesh);
  const across = unit(middleOf(pairs.map((pair) => reach(...pair))));
  const away = squareTo(across, reach(pointAt(mesh.oval, 0), pointAt(mesh.oval, 18)));
  const down = squareTo(away, across);
  const center = middleOf(pairs.flat());
  const shape = pairs.flatMap((pair) => {
    const place = reach(center, middleOf(pair));
    return [along(reach(...pair), across) / 2, along(place, down), along(place, away)];
  });
  const size = Math.hypot(...shape) / Math.sqrt(pairs.length);
  return shape.map((value) => value / size);
}
