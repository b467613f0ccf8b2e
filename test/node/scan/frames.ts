import fc from 'fast-check';

import { judgeView } from '@/engine/scan/judgeView';
import { mapViews } from '@/engine/scan/views';

import { AVERAGE_SHAPE, findLandmarks, FRAME } from '../../../dev/camera/head';
import { exposeFrame } from '../../../dev/camera/sensor';

const YAWS = { front: 0, left: 30, right: -30 };

export const between = (min, max) => fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
export const check = (property, numRuns = 100) => fc.assert(property, { seed: 11, numRuns });

const step = between(-2, 2);
export const anyShape = fc.record({ length: step, jaw: step, forehead: step, chin: step });

export function movePoints(contours, move) {
  const moved = Object.entries(contours).map(([name, points]) => [
    name,
    points.map((point) => ({ ...point, ...move(point, name) })),
  ]);
  return Object.fromEntries(moved);
}

/** A frame of the practice head that passes every gate, but for the changes asked for. */
export function frameOf(view, changes = {}) {
  const {
    shape = AVERAGE_SHAPE,
    yaw = YAWS[view],
    pitch = 0,
    roll = 0,
    highlights = 180,
    backdrop = 160,
    sharpness = 40,
    evenness = 1,
    move = (point) => point,
    ...frame
  } = changes;
  const landmarks = movePoints(findLandmarks(shape, yaw), move);
  const face = { landmarks, pose: { yaw, pitch, roll }, highlights, backdrop, sharpness, evenness };
  return { ...FRAME, fieldOfView: null, brightness: 140, faceCount: 1, face, ...frame };
}

/** The practice head's photo for a view, as the landmark model would trace it. */
export function stillOf(
  view,
  { shape = AVERAGE_SHAPE, yaw = YAWS[view], wears = null, light = 1 } = {},
) {
  const { pixels, mesh } = exposeFrame(shape, yaw, light, wears);
  return { pixels, traced: { mesh, presence: 28 } };
}

let usualStills;

/** Three judged views. `changes` may differ by view, and alter only the held frames. */
export function scanOf(changes = {}) {
  usualStills ??= mapViews((view) => stillOf(view));
  return mapViews((view) =>
    judgeView(view, { ...usualStills[view], frames: [frameOf(view, changes[view] ?? changes)] }),
  );
}

export const zoom =
  (factor) =>
  ({ x, y }) => ({
    x: FRAME.width / 2 + (x - FRAME.width / 2) * factor,
    y: FRAME.height / 2 + (y - FRAME.height / 2) * factor,
  });

/** Moves the contours whose names match down by some pixels. */
export const lower =
  (contours, pixels) =>
  ({ x, y }, name) => ({ x, y: contours.test(name) ? y + pixels : y });
