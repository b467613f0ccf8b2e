import { poseOf } from '@/engine/face/mesh';
import type { FaceMesh, Observation, RgbaImage } from '@/types/observation';

import { observeFrame } from './observe';

/** Observes a picture that the landmark model has looked at. */
export function observePicture(
  { width, height, data }: RgbaImage,
  mesh: FaceMesh | null,
  { fieldOfView, faceCount }: Pick<Observation, 'fieldOfView' | 'faceCount'>,
): Observation {
  const face = mesh && { landmarks: mesh, pose: poseOf(mesh) };
  return observeFrame({ width, height, fieldOfView, faceCount, face }, (x, y) => {
    const at = (y * width + x) * 4;
    return 0.299 * (data[at] ?? 0) + 0.587 * (data[at + 1] ?? 0) + 0.114 * (data[at + 2] ?? 0);
  });
}
