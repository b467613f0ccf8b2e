import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp, { type Sharp } from 'sharp';

export const rasterize = (svg: ReactElement): Sharp =>
  sharp(Buffer.from(renderToStaticMarkup(svg)));

/** A lower `quality` spends fewer colors. */
export async function savePng(image: Sharp, file: string, quality = 100): Promise<void> {
  const { size } = await image.png({ palette: true, dither: 0, effort: 10, quality }).toFile(file);
  console.log(`${file}  ${Math.ceil(size / 1024)} KB`);
}
