import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { Photos } from './types';

const store = createStore('chairnote-photos', 'photos');

// A browser still is a data URL, so it is stored as it is and leaves no file behind.
export const photos: Photos = {
  keep: (stillUri, path) => set(path, stillUri, store),

  locate: async (path) => (await get<string>(path, store)) ?? null,

  async keepOnly(paths) {
    const kept = new Set(paths);
    const stored = await keys<string>(store);
    await delMany(
      stored.filter((path) => !kept.has(path)),
      store,
    );
  },

  discardCaptures: () => Promise.resolve(),
};
