import { zipSync } from 'fflate';

import { Directory, File, files, Paths } from './expo-file-system';

export const BEST_SPEED = 1;

const listeners = new Set();

export function subscribe(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export async function zip(source, target) {
  const entries = new Directory(source)
    .list()
    .map(({ uri }) => [uri.slice(source.length + 1), new Uint8Array(files.get(uri))]);
  const bytes = zipSync(Object.fromEntries(entries));
  // As on iOS, which gives no cause.
  if (bytes.length > Paths.availableDiskSpace) throw new Error('unable to zip');
  new File(target).write(bytes);
  listeners.forEach((listener) => listener({ progress: 1, filePath: target }));
  return target;
}
