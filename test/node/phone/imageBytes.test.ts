import sharp from 'sharp';

import { toRgba, withoutExif } from '@/services/camera/phone/imageBytes';

test('a real JPEG loses its EXIF, and keeps its picture and color profile', async () => {
  const jpeg = await sharp({
    create: { width: 24, height: 32, channels: 3, background: '#B79B6E' },
  })
    .withExif({ IFD0: { Model: 'A phone' }, IFD3: { GPSLatitudeRef: 'N' } })
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  const stripped = Buffer.from(withoutExif(Uint8Array.from(jpeg).buffer));

  const [before, after] = await Promise.all(
    [jpeg, stripped].map((bytes) => sharp(bytes).metadata()),
  );
  expect(before.exif).toBeDefined();
  expect(after.exif).toBeUndefined();
  expect(after.icc).toEqual(before.icc);
  expect(await sharp(stripped).raw().toBuffer()).toEqual(await sharp(jpeg).raw().toBuffer());
});

test('a JPEG that is cut short is refused', () => {
  expect(() => withoutExif(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16).buffer)).toThrow();
});

test('RGB pixels that are padded to four bytes become RGBA', () => {
  const { buffer } = Uint8Array.of(1, 2, 3, 0, 4, 5, 6, 0);
  const { data } = toRgba({ buffer, width: 2, height: 1, pixelFormat: 'RGB' });
  expect([...data]).toEqual([1, 2, 3, 255, 4, 5, 6, 255]);
});

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR', 'RGBX', 'BGRX', 'XRGB', 'XBGR', 'RGB', 'BGR'])(
  '%s pixels become RGBA',
  (pixelFormat) => {
    const pixels = [
      { R: 1, G: 2, B: 3, A: 255, X: 0 },
      { R: 4, G: 5, B: 6, A: 255, X: 0 },
    ];
    const bytes = pixels.flatMap((pixel) => [...pixelFormat].map((channel) => pixel[channel]));
    const { data } = toRgba({
      buffer: Uint8Array.from(bytes).buffer,
      width: 2,
      height: 1,
      pixelFormat,
    });
    expect([...data]).toEqual([1, 2, 3, 255, 4, 5, 6, 255]);
  },
);
