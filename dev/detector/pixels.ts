import sharp, { type Sharp } from 'sharp';

import type { RgbaImage } from '@/types/observation';

export async function decode(image: Sharp): Promise<RgbaImage> {
  const { data, info } = await image
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

export function toSharp({ width, height, data }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}
