import { boundsOf, type Box } from '@/engine/geometry';
import type { Detection, FaceLandmarks, LumaSampler, Observation } from '@/types/observation';

import { measureSharpness } from './sharpness';

// Everything here runs in the phone's frame worklet, with no JIT, on about 17,000 pixels a frame.

const GRID_SIZE = 20;
/** A wall brighter than this says that it is white, not that there is too much light. */
const BRIGHTEST_WALL = 180;

/** An even grid of samples, from the darkest to the brightest. */
function sampleLevels(box: Box, luma: LumaSampler): Uint8ClampedArray {
  'worklet';
  const levels = new Uint8ClampedArray(GRID_SIZE * GRID_SIZE);
  for (let row = 0; row < GRID_SIZE; row++) {
    const y = Math.floor(box.top + (box.height * (row + 0.5)) / GRID_SIZE);
    for (let column = 0; column < GRID_SIZE; column++) {
      const x = Math.floor(box.left + (box.width * (column + 0.5)) / GRID_SIZE);
      levels[row * GRID_SIZE + column] = luma(x, y);
    }
  }
  return levels.sort();
}

function percentile(levels: Uint8ClampedArray, rank: number): number {
  'worklet';
  return levels[Math.floor((levels.length * rank) / 100)] ?? 0;
}

function cappedMean(levels: Uint8ClampedArray, cap: number): number {
  'worklet';
  return levels.reduce((sum, level) => sum + Math.min(level, cap), 0) / levels.length;
}

/** From the brows to the lower lip, so that hair and the wall stay out, and cut to the frame. */
function findFeatures(landmarks: FaceLandmarks, width: number, height: number): Box {
  'worklet';
  return boundsOf(
    landmarks.leftBrow.concat(landmarks.rightBrow, landmarks.lowerLipBottom).map(({ x, y }) => ({
      x: Math.min(width - 2, Math.max(0, x)),
      y: Math.min(height - 2, Math.max(0, y)),
    })),
  );
}

/** Compares the cheeks, between the eyes and the mouth, where neither hair nor a beard is thick. */
function measureEvenness(features: Box, luma: LumaSampler): number {
  'worklet';
  const { left, top, width, height } = features;
  const [first = 0, second = 0] = [0.04, 0.68].map((start) => {
    const cheek = {
      left: left + width * start,
      top: top + height * 0.38,
      width: width * 0.28,
      height: height * 0.3,
    };
    return percentile(sampleLevels(cheek, luma), 50);
  });
  return (Math.min(first, second) + 1) / (Math.max(first, second) + 1);
}

/** Adds light and sharpness to what the detector found. */
export function observeFrame(detection: Detection, luma: LumaSampler): Observation {
  'worklet';
  const { width, height, face } = detection;
  const frame = sampleLevels({ left: 0, top: 0, width, height }, luma);
  if (!face) return { ...detection, face: null, brightness: cappedMean(frame, BRIGHTEST_WALL) };

  const features = findFeatures(face.landmarks, width, height);
  const skin = sampleLevels(features, luma);
  return {
    ...detection,
    brightness: cappedMean(frame, Math.max(BRIGHTEST_WALL, percentile(skin, 80))),
    face: {
      ...face,
      highlights: percentile(skin, 98),
      backdrop: percentile(frame, 85),
      evenness: measureEvenness(features, luma),
      sharpness: measureSharpness(features, luma),
    },
  };
}
