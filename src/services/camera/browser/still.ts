import { traceFace } from '@/engine/face/trace';
import { MEASURED_WIDTH } from '@/engine/scan/framing';
import { loadBrowserModels } from '@/services/faceModel/browserModels';
import type { RunModel, Still } from '@/types/observation';

import { copyFrame, createCanvas } from './canvas';

const PHOTO_WIDTH = 720;
const JPEG_QUALITY = 0.85;

/** The model holds the page's only thread, so the screen gets a turn before each pass. */
const runBetweenFrames: RunModel = async (input) => {
  await new Promise((resolve) => setTimeout(resolve));
  return (await loadBrowserModels()).landmarks(input);
};

export function takeStill(video: HTMLVideoElement): Still {
  const context = createCanvas();
  const pixels = copyFrame(video, context, MEASURED_WIDTH);
  copyFrame(video, context, PHOTO_WIDTH);
  return {
    uri: context.canvas.toDataURL('image/jpeg', JPEG_QUALITY),
    pixels,
    trace: (start) => traceFace(runBetweenFrames, pixels, start),
  };
}
