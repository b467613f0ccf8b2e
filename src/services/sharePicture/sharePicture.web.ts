import type { SharePicture } from './types';

const WIDTH = 1080;

// view-shot's own call to html2canvas sets no scale, which on a laptop gives 350 blurry pixels.
export const sharePicture: SharePicture = async (view, fileName) => {
  if (!(view instanceof HTMLElement)) throw new Error('The card is not on the page.');
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view, { scale: WIDTH / view.offsetWidth, logging: false });
  Object.assign(document.createElement('a'), {
    href: canvas.toDataURL(),
    download: fileName,
  }).click();
  return 'downloaded';
};
