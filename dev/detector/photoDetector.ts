import sharp from 'sharp';

import { findFaces } from '@/engine/face/finder';
import { traceFace } from '@/engine/face/trace';
import {
  cropFieldOfView,
  findFrameWindow,
  FRAME_ASPECT,
  MEASURED_WIDTH,
} from '@/engine/scan/framing';
import type { TracedView } from '@/engine/scan/judgeView';
import { observePicture } from '@/engine/scan/observePicture';
import type { FaceModels, Observation } from '@/types/observation';

import { decode, toSharp } from './pixels';

/** A photo stands for a hold of one frame. */
export interface InspectedPhoto extends TracedView {
  frames: [Observation];
}

const FRAME = { width: MEASURED_WIDTH, height: MEASURED_WIDTH / FRAME_ASPECT };

/**
 * Looks at a photo as the app looks at a still. `fieldOfView` is in degrees across the upright
 * photo's width; without it the camera is taken to be far away.
 */
export async function inspectPhoto(
  models: FaceModels,
  photo: string | Buffer,
  fieldOfView: number | null = null,
): Promise<InspectedPhoto> {
  const whole = await decode(
    sharp(photo, { autoOrient: true, failOn: 'truncated' }).resize({
      ...FRAME,
      fit: 'outside',
      withoutEnlargement: true,
      fastShrinkOnLoad: false,
    }),
  );
  const faces = await findFaces(models, whole);
  const [face, faceCount] = [faces[0], faces.length];
  if (!face || faceCount > 1)
    return {
      pixels: whole,
      traced: null,
      frames: [observePicture(whole, null, { fieldOfView, faceCount })],
    };

  // The gates judge a 3:4 frame, so a photo of another shape is cut down to one around his face.
  const frame = findFrameWindow(whole.width, whole.height, face);
  const pixels = await decode(toSharp(whole).extract(frame));
  const traced = await traceFace(models.landmarks, pixels, {
    ...face,
    x: face.x - frame.left,
    y: face.y - frame.top,
  });
  const lens = fieldOfView && cropFieldOfView(fieldOfView, frame.width / whole.width);
  return {
    pixels,
    traced,
    frames: [observePicture(pixels, traced?.mesh ?? null, { fieldOfView: lens, faceCount })],
  };
}
