import { POPULATIONS } from '@/data/scan/calibration';
import { RULER } from '@/data/scan/ruler';
import { listMirrorPairs } from '@/engine/face/shape';
import { compareViews } from '@/engine/scan/consistency';
import { measureFace, readHead, type Head } from '@/engine/scan/measure';
import { PROPORTION_FIGURES, type ProportionName } from '@/engine/scan/proportions';
import { dot } from '@/engine/scan/statistics';
import type { FaceMesh } from '@/types/observation';

import { apply, columnsOf, invert, type Matrix } from '../algebra';
import { findLandmarks, FRAME, turnMesh, type HeadShape } from './head';

const ROUNDS = 4;
const NAMES = Object.keys(PROPORTION_FIGURES) as ProportionName[];

const headOf = (mesh: FaceMesh): Head => readHead(mesh, { ...FRAME, fieldOfView: null });

/** Moves a forward-facing mesh's points as little as it can, until the readings have no error. */
function nudge(mesh: FaceMesh, weights: Matrix, errorsOf: (head: Head) => number[]): FaceMesh {
  const pairs = listMirrorPairs(mesh);
  const rows = weights.map((row) => row.slice(0, pairs.length * 3));
  const inverse = invert(rows.map((row) => apply(rows, row)));
  for (let round = 0; round < ROUNDS; round++) {
    const head = headOf(mesh);
    const moves = apply(columnsOf(rows), apply(inverse, errorsOf(head)));
    const [left, right] = pairs[8] ?? [];
    const pixels = ((right?.x ?? 0) - (left?.x ?? 0)) / 2 / (head.shape[8 * 3] ?? 1);
    pairs.forEach((pair, index) => {
      const [x = 0, y = 0, z = 0] = moves.slice(index * 3).map((move) => -move * pixels);
      for (const point of new Set(pair))
        Object.assign(point, {
          x: point.x + (point === pair[0] ? -x : x),
          y: point.y + y,
          z: point.z + z,
        });
    });
  }
  return mesh;
}

/**
 * What the landmark model would trace if the drawn man were real: a front that measures as the
 * panel says, and sides that differ from it as a real man's do.
 */
export function traceSitter(shape: HeadShape, yaw: number): FaceMesh {
  const mesh = nudge(
    findLandmarks(shape, 0),
    NAMES.map((name) => RULER.figures[PROPORTION_FIGURES[name]]),
    (head) =>
      NAMES.map((name) => {
        const { mean, spread } = POPULATIONS[2][name];
        return Math.log(
          measureFace(head)[PROPORTION_FIGURES[name]] / (mean + spread * shape[name]),
        );
      }),
  );
  if (yaw === 0) return mesh;

  const front = headOf(mesh);
  nudge(mesh, RULER.identityAxes, (side) => {
    const [left, right] = [
      { ...side, yaw: Math.abs(yaw) },
      { ...side, yaw: -Math.abs(yaw) },
    ];
    const { gap, causes } = compareViews({ front, left, right });
    return RULER.identityAxes.map((axis) => -dot(axis, [...gap, ...causes]));
  });
  return turnMesh(mesh, yaw);
}
