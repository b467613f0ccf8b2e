import { File } from 'expo-file-system';

import { captureFolder, photoFolder } from './folders';
import type { Photos } from './types';

export const photos: Photos = {
  keep: (stillUri, path) => new File(stillUri).copy(new File(photoFolder(), path)),

  async locate(path) {
    const file = new File(photoFolder(), path);
    return file.exists ? file.uri : null;
  },

  async keepOnly(paths) {
    const kept = new Set(paths);
    for (const file of photoFolder().list()) if (!kept.has(file.name)) file.delete();
  },

  async discardCaptures() {
    captureFolder().delete();
  },
};
