import { Directory, Paths } from 'expo-file-system';

export const EXPORT_FOLDER = 'export';
export const IMPORT_FOLDER = 'import';
// Where expo-document-picker puts its copy of the chosen file.
export const PICKER_FOLDER = 'DocumentPicker';

/** Deletes any file that an export or import left. */
export async function discardLeftovers(): Promise<void> {
  for (const name of [EXPORT_FOLDER, IMPORT_FOLDER, PICKER_FOLDER]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
