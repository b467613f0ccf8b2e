import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { withoutExif } from '../camera/phone/imageBytes';
import { folder } from '../photos/folders';
import { JPEG_QUALITY, keptSize } from './size';
import type { PhotoTray } from './types';

const TRAY_FOLDER = 'picked';
// The two libraries write here. The picker's copy still says where the photo was taken.
const LIBRARY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

const parkedFile = (tray = new Directory(Paths.cache, TRAY_FOLDER)): File =>
  new File(tray, 'draft.json');

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function saveSmaller(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  // A 48 MP photo takes 200 MB, which cannot wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    const small = await context.resize(keptSize(upright)).renderAsync();
    held.push(small);
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(saved.uri);
  } finally {
    held.forEach((image) => image.release());
  }
}

export const photoTray: PhotoTray = {
  async shrink(pickedUri) {
    const saved = await saveSmaller(pickedUri).finally(() => remove(new File(pickedUri)));
    const kept = new File(folder(Paths.cache, TRAY_FOLDER), saved.name);
    kept.write(withoutExif(new Uint8Array(await saved.bytes()).buffer));
    saved.delete();
    return kept.uri;
  },

  async park(text) {
    if (text === null) remove(parkedFile());
    else parkedFile(folder(Paths.cache, TRAY_FOLDER)).write(text);
  },

  readParked: async () => (parkedFile().exists ? parkedFile().text() : null),

  async discard() {
    for (const name of [TRAY_FOLDER, ...LIBRARY_FOLDERS]) remove(new Directory(Paths.cache, name));
  },
};
