import { boundsOf, type Box } from '@/engine/geometry';
import type { Detection, FaceLandmarks, Observation } from '@/types/observation';

// Everything here runs in the phone's frame worklet, with no JIT, on about 3,000 pixels a frame.

/** The luma, 0 to 255, of an upright frame. It is only asked for whole pixels inside the frame. */
export type LumaSampler = (x: number, y: number) => number;

const GRID_SIZE = 20;
const EDGE_LINES = 12;
const STEPS_DOWN = 48;
const MOST_STEPS_ACROSS = 72;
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

/**
 * Along rows of the box, the second difference over one step as a percentage of that over two. Blur
 * takes fine detail first, while skin tone and exposure scale both alike and cancel out.
 */
function rowSharpness(box: Box, step: number, luma: LumaSampler): number {
  'worklet';
  let fine = 0;
  let coarse = 0;
  for (let line = 0; line < EDGE_LINES; line++) {
    const y = Math.floor(box.top + (box.height * (line + 0.5)) / EDGE_LINES);
    let [first, second, middle, fourth] = [0, 0, 0, 0];
    for (let index = 0; index * step <= box.width; index++) {
      const x = box.left + index * step;
      const pixel = Math.floor(x);
      const before = luma(pixel, y);
      const last = before + (luma(pixel + 1, y) - before) * (x - pixel);
      if (index >= 4) {
        fine += (second - 2 * middle + fourth) ** 2;
        coarse += (first - 2 * middle + last) ** 2;
      }
      first = second;
      second = middle;
      middle = fourth;
      fourth = last;
    }
  }
  return coarse > 0 ? 100 * Math.sqrt(fine / coarse) : 0;
}

/** The worse of the two directions, because a moving head blurs in only one. */
function measureSharpness(box: Box, luma: LumaSampler): number {
  'worklet';
  const step = Math.max(1, box.height / STEPS_DOWN, box.width / MOST_STEPS_ACROSS);
  const transposed = { left: box.top, top: box.left, width: box.height, height: box.width };
  return Math.min(
    rowSharpness(box, step, luma),
    rowSharpness(transposed, step, (y, x) => luma(x, y)),
  );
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
      sharpness: measureSharpness(features, luma),
    },
  };
}
