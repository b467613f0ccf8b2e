import { Directory, Paths } from 'expo-file-system';

export function folder(parent: Directory, name: string): Directory {
  const directory = new Directory(parent, name);
  directory.create({ idempotent: true });
  return directory;
}

export const photoFolder = (): Directory => folder(Paths.document, 'photos');

/** Where the camera leaves its stills until a scan is saved or dropped. */
export const captureFolder = (): Directory => folder(Paths.cache, 'captures');
