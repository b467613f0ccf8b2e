import { zipSync } from 'fflate';

import { Directory, File, files } from './expo-file-system';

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
  new File(target).write(zipSync(Object.fromEntries(entries)));
  listeners.forEach((listener) => listener({ progress: 1, filePath: target }));
  return target;
}
