import { clamp } from '@/engine/clamp';
import { boundsOf } from '@/engine/geometry';
import { observePicture } from '@/engine/scan/observePicture';
import type { FaceMesh, Observation, RgbaImage } from '@/types/observation';
import type { Point, ViewName } from '@/types/scan';

import { FRAME, type HeadShape } from './head';
import type { Worn } from './likeness';
import { traceSitter } from './mesh';
import { paintPortrait, type Patch } from './portrait';

export const VIEW_YAWS: Record<ViewName, number> = { front: 0, left: 30, right: -30 };

export interface PracticeFrame {
  patches: Patch[];
  pixels: RgbaImage;
  mesh: FaceMesh;
  observation: Observation;
}

function crossings(outline: Point[], y: number): number[] {
  const xs: number[] = [];
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length] ?? from;
    if (from.y <= y !== to.y <= y)
      xs.push(from.x + ((y - from.y) / (to.y - from.y)) * (to.x - from.x));
  });
  return xs.map((x) => Math.round(clamp(x, 0, FRAME.width))).sort((a, b) => a - b);
}

function rasterize(patches: Patch[]): RgbaImage {
  const words = new Uint32Array(FRAME.width * FRAME.height);
  for (const { color, outline } of patches) {
    const [word = 0] = new Uint32Array(new Uint8ClampedArray([...color, 255]).buffer);
    const { top, height } = boundsOf(outline);
    for (let y = Math.max(0, Math.floor(top)); y < top + height; y++) {
      const xs = crossings(outline, y + 0.5).map((x) => y * FRAME.width + x);
      for (let index = 0; index < xs.length; index += 2) words.fill(word, xs[index], xs[index + 1]);
    }
  }
  return { ...FRAME, data: new Uint8ClampedArray(words.buffer) };
}

/** Draws the head, and reads its light and sharpness from the pixels as a real camera's are. */
export function exposeFrame(
  shape: HeadShape,
  yaw: number,
  light: number,
  wears: Worn | null = null,
): PracticeFrame {
  const patches = paintPortrait(shape, yaw, light, wears);
  const pixels = rasterize(patches);
  const mesh = traceSitter(shape, yaw);
  const observation = observePicture(pixels, mesh, { fieldOfView: null, faceCount: 1 });
  return { patches, pixels, mesh, observation };
}
