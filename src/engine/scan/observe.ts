import type { Detection, Observation } from '@/types/observation';

import { boundsOf, type Box } from './geometry';
import { mean } from './statistics';

/** The luma, 0 to 255, of an upright frame. It is only asked for whole pixels inside the frame. */
export type LumaSampler = (x: number, y: number) => number;

function sampleGrid(box: Box, size: number, read: LumaSampler): number[] {
  'worklet';
  const samples: number[] = [];
  for (let row = 0.5; row < size; row++) {
    const y = Math.floor(box.top + (box.height * row) / size);
    for (let column = 0.5; column < size; column++) {
      samples.push(read(Math.floor(box.left + (box.width * column) / size), y));
    }
  }
  return samples;
}

/** Adds light and sharpness to what the detector found. Runs in the phone's frame worklet. */
export function observeFrame(detection: Detection, luma: LumaSampler): Observation {
  'worklet';
  const { width, height, face } = detection;
  const frame = sampleGrid({ left: 0, top: 0, width, height }, 20, luma);
  if (!face) return { ...detection, face: null, brightness: mean(frame) };

  const read: LumaSampler = (x, y) =>
    luma(Math.min(width - 1, Math.max(0, x)), Math.min(height - 1, Math.max(0, y)));
  const box = boundsOf(face.landmarks.oval);
  const inner = {
    left: box.left + box.width * 0.2,
    top: box.top + box.height * 0.1,
    width: box.width * 0.6,
    height: box.height * 0.7,
  };
  const skin = sampleGrid(inner, 20, read).sort((a, b) => a - b);
  const step = Math.max(1, Math.round(box.width / 128));
  const edges = sampleGrid(inner, 20, (x, y) => {
    const around = read(x - step, y) + read(x + step, y) + read(x, y - step) + read(x, y + step);
    return (around - 4 * read(x, y)) ** 2;
  });
  const ceiling = Math.max(180, mean(skin));
  return {
    ...detection,
    brightness: mean(frame.map((value) => Math.min(value, ceiling))),
    face: {
      ...face,
      highlights: mean(skin.slice(-16)),
      backdrop: mean(frame.sort((a, b) => a - b).slice(-100)),
      sharpness: mean(edges),
    },
  };
}
