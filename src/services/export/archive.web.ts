import type { Zippable } from 'fflate';

import { photos } from '../photos/photos';
import { DATA_FILE, PHOTO_FOLDER, type Archive } from './types';

export const archive: Archive = {
  async share({ fileName, json, photoPaths }, onProgress) {
    const { strToU8, zipSync } = await import('fflate');
    const entries: Zippable = { [DATA_FILE]: strToU8(json) };
    for (const [index, path] of photoPaths.entries()) {
      const dataUrl = await photos.locate(path);
      if (!dataUrl) throw new Error(`${path} was deleted during the export.`);
      const bytes = new Uint8Array(await (await fetch(dataUrl)).arrayBuffer());
      entries[`${PHOTO_FOLDER}/${path}`] = [bytes, { level: 0 }];
      onProgress(index / photoPaths.length);
    }

    const href = URL.createObjectURL(
      new Blob([new Uint8Array(zipSync(entries, { level: 1 }))], { type: 'application/zip' }),
    );
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },

  // A download is built in memory.
  discard: () => Promise.resolve(),
};
