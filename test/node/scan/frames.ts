import fc from 'fast-check';

import { mapViews } from '@/engine/scan/views';

import { AVERAGE_SHAPE, findLandmarks, FRAME } from '../../../dev/camera/head';

const YAWS = { front: 0, left: 30, right: -30 };

export const between = (min, max) => fc.nat(1000).map((step) => min + ((max - min) * step) / 1000);
export const check = (property, numRuns = 100) => fc.assert(property, { seed: 11, numRuns });

const step = between(-2, 2);
export const anyShape = fc.record({ length: step, jaw: step, forehead: step, chin: step });

function movePoints({ detector, ...contours }, move) {
  const moved = Object.entries(contours).map(([name, points]) => [
    name,
    points.map((point) => move(point, name)),
  ]);
  return { detector, ...Object.fromEntries(moved) };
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
    sharpness = 60,
    move = (point) => point,
    ...frame
  } = changes;
  const landmarks = movePoints(findLandmarks(shape, yaw), move);
  const face = { landmarks, pose: { yaw, pitch, roll }, highlights, backdrop, sharpness };
  return { ...FRAME, fieldOfView: null, brightness: 140, faceCount: 1, face, ...frame };
}

export const scanOf = (changes) => mapViews((view) => [frameOf(view, changes)]);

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
