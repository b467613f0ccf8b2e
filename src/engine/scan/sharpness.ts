import type { Box } from '@/engine/geometry';
import type { LumaSampler } from '@/types/observation';

const LINES = 24;
const STEPS = 80;
/** Coarser detail is read over this many steps. */
const SPAN = 3;
/** Pure grain's mean square is 2.2 times its median square. A tenth more allows for chance. */
const GRAIN_POWER = 2.4;
/** Sharp skin has a texture of its own, up to this share of the face's coarser detail. */
const SKIN_TEXTURE = 0.02;

/** Even steps along a band two pixels thick. */
function readBand(box: Box, y: number, luma: LumaSampler): number[] {
  'worklet';
  const [upper, lower] = [Math.floor(y - box.height / 160), Math.floor(y + box.height / 160)];
  const levels: number[] = [];
  for (let step = 0; step <= STEPS; step++) {
    const x = box.left + (box.width * step) / STEPS;
    const pixel = Math.floor(x);
    const before = luma(pixel, upper) + luma(pixel, lower);
    levels.push(before + (luma(pixel + 1, upper) + luma(pixel + 1, lower) - before) * (x - pixel));
  }
  return levels;
}

/**
 * Along rows of the box, fine detail as a percentage of coarser detail. Blur takes fine detail
 * first, while skin tone and exposure scale both alike and cancel out. Grain adds the same to both,
 * and is taken off: most of a face is smooth, so its typical fine detail is the grain.
 */
function rowSharpness(box: Box, luma: LumaSampler): number {
  'worklet';
  const fines = new Float32Array(LINES * (STEPS + 1 - 2 * SPAN));
  let fine = 0;
  let coarse = 0;
  for (let line = 0, count = 0; line < LINES; line++) {
    const levels = readBand(box, box.top + (box.height * (line + 0.5)) / LINES, luma);
    for (let at = SPAN; at <= STEPS - SPAN; at++) {
      const middle = 2 * (levels[at] ?? 0);
      const bend = ((levels[at - 1] ?? 0) - middle + (levels[at + 1] ?? 0)) ** 2;
      fines[count++] = bend;
      fine += bend;
      coarse += ((levels[at - SPAN] ?? 0) - middle + (levels[at + SPAN] ?? 0)) ** 2;
    }
  }
  const speckle = (fines.sort()[fines.length / 2] ?? 0) * GRAIN_POWER * fines.length;
  const grain = Math.max(0, speckle - SKIN_TEXTURE * (coarse - speckle));
  return fine > grain && coarse > fine ? 100 * Math.sqrt((fine - grain) / (coarse - grain)) : 0;
}

/** The worse of the two directions, because a moving head blurs in only one. */
export function measureSharpness(box: Box, luma: LumaSampler): number {
  'worklet';
  const transposed = { left: box.top, top: box.left, width: box.height, height: box.width };
  return Math.min(
    rowSharpness(box, luma),
    rowSharpness(transposed, (y, x) => luma(x, y)),
  );
}
