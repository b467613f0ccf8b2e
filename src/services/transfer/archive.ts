import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { isStorageFull } from '@/engine/failure';
import { inBatches, partOf, type Job } from '@/engine/transfer/job';
import {
  DATA_FILE,
  entriesOf,
  findExport,
  partsOf,
  PHOTO_FOLDER,
  type ZipEntry,
} from '@/engine/transfer/layout';
import { refusal, unreadableZip } from '@/engine/transfer/refusals';

import { folder, photoFolder } from '../photos/folders';
import { discardLeftovers, EXPORT_FOLDER, IMPORT_FOLDER } from './leftovers';
import type { Archive, ArchiveContents } from './types';

// The library takes paths, and does not decode a URI's escapes.
const pathOf = ({ uri }: { uri: string }): string => decodeURIComponent(uri).replace(/\/$/, '');
const nameIn = (path: string): string | undefined => partsOf(path).at(-1);

// On iOS the library gives no cause when it fails.
function requireRoom(bytes: number): void {
  if (Paths.availableDiskSpace < bytes) throw new Error('Not enough space.');
}

function withProgress(job: Job, work: Promise<unknown>): Promise<unknown> {
  const subscription = subscribe(({ progress }) => job.onProgress(progress));
  return work.finally(() => subscription.remove());
}

async function build({ fileName, json, photoPaths }: ArchiveContents, job: Job): Promise<File> {
  const workspace = folder(Paths.cache, EXPORT_FOLDER);
  const contents = folder(workspace, 'contents');
  new File(contents, DATA_FILE).write(json);
  await inBatches(photoPaths, partOf(job, 0, 0.5), async (paths) => {
    const [source, target] = [photoFolder(), folder(contents, PHOTO_FOLDER)];
    for (const path of paths) await new File(source, path).copy(new File(target, path));
  });

  requireRoom(contents.size ?? 0);
  const file = new File(workspace, fileName);
  const options = { compressionLevel: BEST_SPEED, signal: job.signal };
  // Given a list, iOS too stops when cancelled.
  await withProgress(partOf(job, 0.5, 1), zip([pathOf(contents)], pathOf(file), options));
  contents.delete();
  return file;
}

async function listEntries(file: File): Promise<ZipEntry[]> {
  try {
    return await listContents(pathOf(file));
  } catch {
    const handle = file.open();
    const start = handle.readBytes(Math.min(2, file.size));
    handle.close();
    throw unreadableZip(start);
  }
}

const filesUnder = (directory: Directory): File[] =>
  directory.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry));

/** Unpacks an entry, or a folder of them. Gives the way to find each one's file. */
async function unpack(
  file: File,
  path: string,
  signal?: AbortSignal,
): Promise<(entry: ZipEntry) => File> {
  folder(Paths.cache, IMPORT_FOLDER).delete();
  const target = folder(Paths.cache, IMPORT_FOLDER);
  await unzip(pathOf(file), pathOf(target), { entries: [path], signal }).catch((error: unknown) => {
    if (isStorageFull(error)) throw error;
    throw refusal(/compression method/i.test(String(error)) ? 'compression' : 'cutOff');
  });
  // By name alone, since a backslash makes a folder on Android and is part of the name on iOS.
  const files = new Map(filesUnder(target).map((found) => [nameIn(pathOf(found)), found]));
  return (entry) => {
    const found = files.get(nameIn(entry.path));
    if (found?.size !== entry.size) throw refusal('cutOff');
    return found;
  };
}

async function keepPhotos(file: File, wanted: [string, ZipEntry][], job: Job): Promise<void> {
  const [first] = wanted;
  if (!first) return;
  requireRoom(wanted.reduce((sum, [, { size }]) => sum + size, 0));
  // The library compares each entry with each path that it is given, so it gets only their folder.
  const unpacking = unpack(file, first[1].path.slice(0, -first[0].length), job.signal);
  await withProgress(partOf(job, 0, 0.8), unpacking);
  const [fileOf, target] = [await unpacking, photoFolder()];
  await inBatches(wanted, partOf(job, 0.8, 1), async (batch) => {
    for (const [path, entry] of batch) await fileOf(entry).move(new File(target, path));
  });
}

export const archive: Archive = {
  async share(contents, job) {
    await discardLeftovers();
    try {
      const { uri } = await build(contents, job);
      // On Android the receiving app may read after the sheet closes, so the ZIP stays until launch.
      await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    } catch (error) {
      await discardLeftovers();
      throw error;
    }
  },

  async open({ uri }) {
    const file = new File(uri);
    const { data, photos } = findExport(await listEntries(file));
    requireRoom(data.size);
    const fileOf = await unpack(file, data.path);
    return {
      json: await fileOf(data).text(),
      hasPhoto: (path) => photos.has(path),
      keepPhotos: (paths, job) => keepPhotos(file, entriesOf(photos, paths), job),
    };
  },
};
