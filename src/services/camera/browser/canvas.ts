import { findFrameWindow, FRAME_ASPECT } from '@/engine/scan/framing';

export function createCanvas(): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw camera frames.');
  return context;
}

/** Copies the unmirrored 3:4 middle of the picture, which changes size when a device is rotated. */
export function copyFrame(
  video: HTMLVideoElement,
  context: CanvasRenderingContext2D,
  largestWidth: number,
): ImageData {
  const { left, top, width, height } = findFrameWindow(video.videoWidth, video.videoHeight);
  const { canvas } = context;
  canvas.width = Math.min(width, largestWidth);
  canvas.height = Math.round(canvas.width / FRAME_ASPECT);
  context.drawImage(video, left, top, width, height, 0, 0, canvas.width, canvas.height);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}
