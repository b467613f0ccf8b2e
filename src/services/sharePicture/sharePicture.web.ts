import type { SharePicture } from './types';

const WIDTH = 1080;

/** An Image is a CSS background, which html2canvas draws at screen size. Its hidden img is sharp. */
function sharpenPhotos(_page: Document, copy: HTMLElement): void {
  for (const { style, naturalWidth, naturalHeight, width, height } of copy.querySelectorAll(
    'img',
  )) {
    const scale = Math.max(width / naturalWidth, height / naturalHeight);
    Object.assign(style, {
      opacity: 1,
      zIndex: 0,
      width: `${naturalWidth * scale}px`,
      height: `${naturalHeight * scale}px`,
      left: `${(width - naturalWidth * scale) / 2}px`,
      top: `${(height - naturalHeight * scale) / 2}px`,
    });
  }
}

// view-shot's own call to html2canvas sets no scale, which on a laptop gives 350 blurry pixels.
export const sharePicture: SharePicture = async (view, fileName) => {
  if (!(view instanceof HTMLElement)) throw new Error('The card is not on the page.');
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view, {
    scale: WIDTH / view.offsetWidth,
    logging: false,
    onclone: sharpenPhotos,
  });
  Object.assign(document.createElement('a'), {
    href: canvas.toDataURL(),
    download: fileName,
  }).click();
  return 'downloaded';
};
