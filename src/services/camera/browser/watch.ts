import {
  assumeFieldOfView,
  findFrameWindow,
  FRAME_ASPECT,
  LARGEST_FRAME_WIDTH,
} from '@/engine/scan/framing';
import type { CameraFault } from '@/types/camera';

import { createCanvas } from './canvas';
import { loadFaceDetector, type FaceDetector, type SeenFrame } from './faceDetector';
import { closeWebcam, openWebcam, toCameraFault, tryWebcam } from './webcam';

interface Watcher {
  signal: AbortSignal;
  onFrame: (frame: SeenFrame) => void;
  onFault: (fault: CameraFault) => void;
}

/** The detector holds the page's only thread, so it leaves the screen a turn between frames. */
const REST_MS = 40;
/** The library waits forever for a model file whose download broke. */
const LONGEST_LOAD_MS = 120_000;

let loading: Promise<FaceDetector> | null = null;

/** Loads the detector once. A load that failed is tried again by the next caller. */
export function warmDetector(): Promise<FaceDetector> {
  if (!loading) {
    loading = new Promise((resolve, reject) => {
      loadFaceDetector().then(resolve, reject);
      setTimeout(reject, LONGEST_LOAD_MS);
    });
    loading.catch(() => (loading = null));
  }
  return loading;
}

function nextPicture(video: HTMLVideoElement): Promise<unknown> {
  return new Promise((resolve) =>
    setTimeout(() => video.requestVideoFrameCallback(resolve), REST_MS),
  );
}

/** Copies the unmirrored 3:4 middle of the picture, which changes size when a device is rotated. */
function copyFrame(video: HTMLVideoElement, frame: CanvasRenderingContext2D): void {
  const { left, top, width, height } = findFrameWindow(video.videoWidth, video.videoHeight);
  const { canvas } = frame;
  canvas.width = Math.min(width, LARGEST_FRAME_WIDTH);
  canvas.height = Math.round(canvas.width / FRAME_ASPECT);
  frame.drawImage(video, left, top, width, height, 0, 0, canvas.width, canvas.height);
}

async function detectFrames(video: HTMLVideoElement, { signal, onFrame }: Watcher): Promise<void> {
  const frame = createCanvas(0, 0);
  const [detect] = await Promise.all([warmDetector(), nextPicture(video)]);
  while (!signal.aborted) {
    copyFrame(video, frame);
    const seen = await detect(frame, assumeFieldOfView(video.videoWidth, video.videoHeight));
    if (signal.aborted) return;
    onFrame(seen);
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
