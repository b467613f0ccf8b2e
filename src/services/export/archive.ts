import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { BEST_SPEED, subscribe, zip } from 'react-native-zip-archive';

import { folder, photoFolder } from '../photos/folders';
import { DATA_FILE, PHOTO_FOLDER, type Archive, type ArchiveContents } from './types';

const EXPORT_FOLDER = 'export';

// The library takes paths, and does not decode a URI's escapes.
const pathOf = ({ uri }: { uri: string }): string => decodeURIComponent(uri).replace(/\/$/, '');

async function build(
  { fileName, json, photoPaths }: ArchiveContents,
  onProgress: (share: number) => void,
): Promise<File> {
  const workspace = folder(Paths.cache, EXPORT_FOLDER);
  const contents = folder(workspace, 'contents');
  new File(contents, DATA_FILE).write(json);
  for (const [index, path] of photoPaths.entries()) {
    await new File(photoFolder(), path).copy(new File(folder(contents, PHOTO_FOLDER), path));
    onProgress(index / photoPaths.length / 2);
  }

  // On iOS the library says only "unable to zip", whatever the cause.
  if (Paths.availableDiskSpace < (contents.size ?? 0)) throw new Error('Not enough space to zip.');
  const file = new File(workspace, fileName);
  const subscription = subscribe(({ progress }) => onProgress((1 + progress) / 2));
  await zip(pathOf(contents), pathOf(file), BEST_SPEED).finally(() => subscription.remove());
  contents.delete();
  return file;
}

export const archive: Archive = {
  async share(contents, onProgress) {
    await archive.discard();
    try {
      const { uri } = await build(contents, onProgress);
      // On Android the receiving app may read after the sheet closes, so the ZIP stays until launch.
      await shareAsync(uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' });
    } catch (error) {
      await archive.discard();
      throw error;
    }
  },

  discard: async () => folder(Paths.cache, EXPORT_FOLDER).delete(),
};
