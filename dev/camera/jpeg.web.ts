import type * as phone from './jpeg';
import { patchColor, patchPath } from './portrait';

const SCALE = 2;

export const saveJpeg: typeof phone.saveJpeg = ({ patches, pixels }) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: pixels.width * SCALE,
    height: pixels.height * SCALE,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.scale(SCALE, SCALE);
  for (const patch of patches) {
    context.fillStyle = patchColor(patch);
    context.fill(new Path2D(patchPath(patch)));
  }
  return canvas.toDataURL('image/jpeg', 0.9);
};
