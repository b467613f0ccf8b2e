import { observePicture } from '@/engine/scan/observePicture';
import type { Crop, FaceModels, Observation, RgbaImage } from '@/types/observation';

import { findFaces } from './finder';
import { cropOf, glimpseFace } from './trace';

/** A hold lasts many more frames than this, so a second face cannot slip through one. */
const FRAMES_PER_SEARCH = 3;

/** Observes a camera's frames one after another, each time looking where the face last was. */
export function followFace(
  models: FaceModels,
): (frame: RgbaImage, fieldOfView: number | null) => Promise<Observation> {
  let crop: Crop | undefined;
  let faceCount = 0;
  let frameCount = 0;
  return async (frame, fieldOfView) => {
    if (frameCount++ % FRAMES_PER_SEARCH === 0 || !crop) {
      const faces = await findFaces(models, frame);
      faceCount = faces.length;
      crop = faceCount === 1 ? (crop ?? faces[0]) : undefined;
    }
    const mesh = crop ? await glimpseFace(models.landmarks, frame, crop) : null;
    crop = mesh ? cropOf(mesh) : undefined;
    return observePicture(frame, mesh, { fieldOfView, faceCount });
  };
}
