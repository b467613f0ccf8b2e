import type { CameraFault } from '@/types/camera';

export function openWebcam(): Promise<MediaStream> {
  // Naming a height too would let the browser crop the picture, and so change its field of view.
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'user', width: { ideal: 1280 } },
  });
}

export function closeWebcam(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function toCameraFault(error: unknown): CameraFault {
  switch (error instanceof DOMException && error.name) {
    case 'NotAllowedError':
    case 'SecurityError':
      return 'denied';
    case 'NotReadableError':
    case 'AbortError':
      return 'busy';
    default:
      return 'missing';
  }
}

/** Opens the webcam for a moment, which makes the browser ask if it has not yet. */
export async function tryWebcam(): Promise<CameraFault | null> {
  try {
    closeWebcam(await openWebcam());
    return null;
  } catch (error) {
    return toCameraFault(error);
  }
}

export async function isWebcamAllowed(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'granted';
}
