import { clear, delMany, keys } from 'idb-keyval';

import { photoAt, photoDatabase, readPhotos, writePhotos } from './indexedDb';
import type { Photos } from './types';

// An address keeps its photo's bytes alive, so each photo gets one, which ends when it is deleted.
const addresses = new Map<string, string>();

function forgetAddress(path: string): void {
  URL.revokeObjectURL(addresses.get(path) ?? '');
  addresses.delete(path);
}

export const photos: Photos = {
  keep: async (stillUri, path) => writePhotos([[path, await photoAt(stillUri)]]),

  async locate(path) {
    const [photo] = addresses.has(path) ? [] : await readPhotos([path]);
    if (photo && !addresses.has(path)) addresses.set(path, URL.createObjectURL(photo));
    return addresses.get(path) ?? null;
  },

  list: () => keys<string>(photoDatabase),

  async remove(paths) {
    await delMany(paths, photoDatabase);
    paths.forEach(forgetAddress);
  },

  async removeAll() {
    await clear(photoDatabase);
    [...addresses.keys()].forEach(forgetAddress);
  },

  // A browser's still is an address in memory, and leaves no file behind.
  discardCaptures: () => Promise.resolve(),
};
