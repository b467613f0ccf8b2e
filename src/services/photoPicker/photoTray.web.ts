import { JPEG_QUALITY, keptSize } from './size';
import type { PhotoTray } from './types';

// A picked photo waits in memory, and a page outlives its picker.
export const photoTray: PhotoTray = {
  // expo-image-manipulator would resample in JavaScript, on a canvas larger than Safari allows.
  async shrink(pickedUri) {
    const image = new Image();
    await new Promise((onload, onerror) =>
      Object.assign(image, { onload, onerror, src: pickedUri }),
    ).finally(() => URL.revokeObjectURL(pickedUri));
    const { width, height } = keptSize(image);
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('This browser cannot draw pictures.');
    // A JPEG has no transparency.
    Object.assign(context, { fillStyle: 'white', imageSmoothingQuality: 'high' });
    context.fillRect(0, 0, width, height);
    context.drawImage(image, 0, 0, width, height);
    return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
  },
  park: () => Promise.resolve(),
  readParked: () => Promise.resolve(null),
  discard: () => Promise.resolve(),
};
