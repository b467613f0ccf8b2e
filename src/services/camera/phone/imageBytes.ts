import type { RawPixelData } from 'react-native-nitro-image';

import type { RgbaImage } from '@/types/observation';

const EXIF_MARKER = 0xffe1;
const PICTURE_MARKER = 0xffda;

/** iOS writes a small EXIF segment even into a picture that it has just drawn. */
export function withoutExif(jpeg: ArrayBuffer): Uint8Array {
  const view = new DataView(jpeg);
  const kept = new Uint8Array(jpeg.byteLength);
  let length = 0;
  const keep = (start: number, size: number): void => {
    kept.set(new Uint8Array(jpeg, start, size), length);
    length += size;
  };

  let at = 2;
  keep(0, at);
  while (view.getUint16(at) !== PICTURE_MARKER) {
    const size = 2 + view.getUint16(at + 2);
    if (view.getUint16(at) !== EXIF_MARKER) keep(at, size);
    at += size;
  }
  keep(at, jpeg.byteLength - at);
  return kept.slice(0, length);
}

/** A pixel format is named for the order of its bytes, which on iOS is usually BGRA. */
export function toRgba({ buffer, width, height, pixelFormat }: RawPixelData): RgbaImage {
  const source = new Uint8Array(buffer);
  if (pixelFormat === 'RGBA') return { width, height, data: source };
  if (pixelFormat === 'unknown') throw new Error('The photo has an unknown pixel format.');
  const red = pixelFormat.indexOf('R');
  const green = pixelFormat.indexOf('G');
  const blue = pixelFormat.indexOf('B');
  // iOS pads even RGB and BGR to four bytes.
  const pixelSize = source.length / (width * height);
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let from = 0, to = 0; to < data.length; from += pixelSize, to += 4) {
    data[to] = source[from + red] ?? 0;
    data[to + 1] = source[from + green] ?? 0;
    data[to + 2] = source[from + blue] ?? 0;
  }
  return { width, height, data };
}
