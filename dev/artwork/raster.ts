import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp, { type Sharp } from 'sharp';

export const rasterize = (svg: ReactElement): Sharp =>
  sharp(Buffer.from(renderToStaticMarkup(svg)));

export async function savePng(image: Sharp, file: string): Promise<void> {
  const { size } = await image.png({ palette: true, dither: 0, effort: 10 }).toFile(file);
  console.log(`${file}  ${Math.ceil(size / 1024)} KB`);
}
