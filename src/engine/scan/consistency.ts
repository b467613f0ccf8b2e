import { DETECTORS } from '@/data/scan/calibration';
import { between, centerOf, distance, pointAt } from '@/engine/geometry';
import type { FaceLandmarks } from '@/types/observation';
import type { Point, ViewName } from '@/types/scan';

import type { FaceFrame } from './conditions';
import { mean, median, ramp, removeTrends } from './statistics';

/** Where a pair of mirror points lies, and half the way between them. */
interface PairPlace extends Point {
  halfWidth: number;
}

type Layout = Record<keyof PairPlace, number[]>;

/** Both lips together, as a share of the face's length. */
const FULLEST_LIPS = 0.1;

const ovalLength = ({ oval }: FaceLandmarks): number =>
  distance(pointAt(oval, 0), pointAt(oval, oval.length / 2));

/**
 * The lips' outer edges, 9 points each. The detector thins full lips in a side view, which would
 * count against the men who have them, so fullness past a limit is taken off in every view.
 */
function findLipEdges(face: FaceLandmarks): { upper: Point[]; lower: Point[] } {
  const { upperLipBottom, lowerLipTop, lowerLipBottom } = face;
  const upperLipTop = face.upperLipTop.slice(1, -1);
  const fullness =
    distance(pointAt(upperLipTop, 4), pointAt(upperLipBottom, 4)) +
    distance(pointAt(lowerLipTop, 4), pointAt(lowerLipBottom, 4));
  const kept = Math.min(1, (FULLEST_LIPS * ovalLength(face)) / fullness);
  const limit = (inner: Point[], outer: Point[]): Point[] =>
    inner.map((point, index) => between(point, pointAt(outer, index), kept));
  return { upper: limit(upperLipBottom, upperLipTop), lower: limit(lowerLipTop, lowerLipBottom) };
}

/** The mouth's corners are left out, since a passing smile moves them most. */
function findMirrorPairs(face: FaceLandmarks): [Point, Point][] {
  const pairs = (left: Point[], right: Point[], indexes: number[]): [Point, Point][] =>
    indexes.map((index) => [pointAt(left, index), pointAt(right, index)]);
  const folded = (contour: Point[], indexes: number[]): [Point, Point][] =>
    pairs(contour, [...contour].reverse(), indexes);
  const mirroredEye = face.rightEye.map((_, index) => pointAt(face.rightEye, (24 - index) % 16));
  const lips = findLipEdges(face);
  return [
    ...pairs(face.leftBrow, face.rightBrow, [0, 2, 4]),
    ...pairs(face.leftEye, mirroredEye, [0, 4, 8, 12]),
    ...pairs(face.noseBridge, face.noseBridge, [0, 1]),
    ...folded(face.noseBottom, [0, 1]),
    ...folded(lips.upper, [2, 4]),
    ...folded(face.upperLipBottom, [4]),
    ...folded(face.lowerLipTop, [4]),
    ...folded(lips.lower, [3, 4]),
  ];
}

/** With the eyes level, in percent of the face's length. */
function placePairs(face: FaceLandmarks): PairPlace[] {
  const [leftEye, rightEye] = [centerOf(face.leftEye), centerOf(face.rightEye)];
  const roll = Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x);
  const scale = 100 / ovalLength(face);
  const level = ({ x, y }: Point): Point => ({
    x: scale * (x * Math.cos(roll) + y * Math.sin(roll)),
    y: scale * (y * Math.cos(roll) - x * Math.sin(roll)),
  });
  return findMirrorPairs(face).map(([left, right]) => ({
    ...level(centerOf([left, right])),
    halfWidth: (level(right).x - level(left).x) / 2,
  }));
}

/** The median over a view's held frames, so that a blink does not count. */
function layOut(frames: FaceFrame[]): Layout {
  const placed = frames.map(({ face }) => placePairs(face.landmarks));
  const column = (part: keyof PairPlace): number[] =>
    (placed[0] ?? []).map((_, index) => median(placed.map((pairs) => pointAt(pairs, index)[part])));
  return { x: column('x'), y: column('y'), halfWidth: column('halfWidth') };
}

/**
 * Two views of one rigid head have rank three: the side's heights are a mix of the front's heights
 * and each point's depth, which shows as its shift sideways, and all widths shrink alike. This is
 * what is left over. Taking mirror points together cancels a close camera's perspective.
 */
function findLeftover(front: Layout, side: Layout): number {
  const misfits = [
    ...removeTrends(side.y, [front.y.map(() => 1), front.y, side.x]),
    ...removeTrends(side.halfWidth, [front.halfWidth]),
  ];
  return Math.hypot(...misfits) / Math.sqrt(misfits.length);
}

/** 1 when the three views show one unchanged head, falling to 0 when they cannot. */
export function scoreConsistency(frames: Record<ViewName, FaceFrame[]>): number {
  const front = layOut(frames.front);
  const leftover = mean(
    [frames.left, frames.right].map((side) => findLeftover(front, layOut(side))),
  );
  const [first] = frames.front;
  if (!first) return 0;
  const { oneHead, twoHeads } = DETECTORS[first.face.landmarks.detector].leftover;
  return ramp(leftover, twoHeads, oneHead);
}
