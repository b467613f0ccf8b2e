import { File } from 'expo-file-system';

import { captureFolder, photoFolder } from './folders';
import type { Photos } from './types';

export const photos: Photos = {
  keep: (stillUri, path) => new File(stillUri).copy(new File(photoFolder(), path)),

  async locate(path) {
    const file = new File(photoFolder(), path);
    return file.exists ? file.uri : null;
  },

  list: async () =>
    photoFolder()
      .list()
      .map(({ name }) => name),

  async remove(paths) {
    const parent = photoFolder();
    for (const file of paths.map((path) => new File(parent, path))) if (file.exists) file.delete();
  },

  removeAll: async () => photoFolder().delete(),

  async discardCaptures() {
    captureFolder().delete();
  },
};
