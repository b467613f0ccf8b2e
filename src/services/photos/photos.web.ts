import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { Photos } from './types';

const store = createStore('chairnote-photos', 'photos');

// A browser still is a data URL, so it is stored as it is and leaves no file behind.
export const photos: Photos = {
  keep: (stillUri, path) => set(path, stillUri, store),

  locate: async (path) => (await get<string>(path, store)) ?? null,

  list: () => keys<string>(store),

  remove: (paths) => delMany(paths, store),

  discardCaptures: () => Promise.resolve(),
};
