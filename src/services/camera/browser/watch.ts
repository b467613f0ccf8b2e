import { followFace } from '@/engine/face/follow';
import { assumeFieldOfView, MEASURED_WIDTH } from '@/engine/scan/framing';
import { loadBrowserModels } from '@/services/faceModel/browserModels';
import type { CameraFault } from '@/types/camera';

import type { CameraPreviewProps } from '../types';
import { copyFrame, createCanvas } from './canvas';
import { closeWebcam, openWebcam, toCameraFault, tryWebcam } from './webcam';

interface Watcher extends Omit<CameraPreviewProps, 'ref'> {
  signal: AbortSignal;
}

/** The models hold the page's only thread, so they leave the screen a turn between frames. */
const REST_MS = 40;

function nextPicture(video: HTMLVideoElement): Promise<unknown> {
  return new Promise((resolve) =>
    setTimeout(() => video.requestVideoFrameCallback(resolve), REST_MS),
  );
}

async function detectFrames(
  video: HTMLVideoElement,
  { signal, onObservation }: Watcher,
): Promise<void> {
  const context = createCanvas();
  const [models] = await Promise.all([loadBrowserModels(), nextPicture(video)]);
  const observe = followFace(models);
  while (!signal.aborted) {
    const observation = await observe(
      copyFrame(video, context, MEASURED_WIDTH),
      assumeFieldOfView(video.videoWidth, video.videoHeight),
    );
    if (signal.aborted) return;
    onObservation(observation);
    await nextPicture(video);
  }
}

/** Plays the webcam in `video` and looks at its frames, until the signal turns it off. */
export async function watchWebcam(video: HTMLVideoElement, watcher: Watcher): Promise<void> {
  const { signal, onFault } = watcher;
  const report = (fault: CameraFault): void => {
    if (!signal.aborted) onFault(fault);
  };
  try {
    const stream = await openWebcam();
    if (signal.aborted) return closeWebcam(stream);
    signal.addEventListener('abort', () => closeWebcam(stream));
    for (const track of stream.getTracks()) {
      // A track does not say why it ended. Opening the webcam again does.
      track.addEventListener('ended', async () => report((await tryWebcam()) ?? 'busy'));
    }
    video.srcObject = stream;
  } catch (error) {
    return report(toCameraFault(error));
  }
  await detectFrames(video, watcher).catch(() => report('detectorFailed'));
}
