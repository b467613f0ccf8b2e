import AdmZip from 'adm-zip';
import { zipSync } from 'fflate';

import { File, files, Paths } from './expo-file-system';

export const BEST_SPEED = 1;

const listeners = new Set();

export function subscribe(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function finish(filePath, signal) {
  if (signal?.aborted) throw new Error('Operation cancelled');
  listeners.forEach((listener) => listener({ progress: 1, filePath }));
  return filePath;
}

export async function zip([source], target, { signal }) {
  const entries = [...files]
    .filter(([uri]) => uri.startsWith(`${source}/`))
    .map(([uri, bytes]) => [uri.slice(source.length + 1), new Uint8Array(bytes)]);
  const bytes = zipSync(Object.fromEntries(entries), { level: 0 });
  // As on iOS, which gives no cause.
  if (bytes.length > Paths.availableDiskSpace) throw new Error('unable to zip');
  new File(target).write(bytes);
  return finish(target, signal);
}

function entriesIn(source) {
  try {
    return new AdmZip(files.get(source)).getEntries();
  } catch {
    throw new Error('failed to open zip file');
  }
}

export const listContents = async (source) =>
  entriesIn(source).map(({ entryName, header }) => ({
    path: entryName,
    size: header.size,
    isEncrypted: header.encrypted,
  }));

/** As on iOS, a backslash stays in the name of the file. */
export async function unzip(source, target, { entries: [wanted], signal }) {
  for (const entry of entriesIn(source)) {
    if (!entry.isDirectory && entry.entryName.startsWith(wanted))
      new File(target, entry.entryName).write(entry.getData());
  }
  return finish(target, signal);
}
