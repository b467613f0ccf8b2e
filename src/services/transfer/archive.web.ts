import type { Archive } from './types';

// fflate is fetched when it is first needed.
const browserZip = (): Promise<Omit<Archive, 'discard'>> => import('./browser/zip');

export const archive: Archive = {
  share: async (contents, job) => (await browserZip()).share(contents, job),

  open: async (picked) => (await browserZip()).open(picked),

  // The browser holds a download, and reads a chosen file where it lies.
  discard: () => Promise.resolve(),
};
