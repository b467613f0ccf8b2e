import { LIMITS, refusal } from './refusals';

export const DATA_FILE = 'chairnote.json';
export const PHOTO_FOLDER = 'photos';

export interface ZipEntry {
  path: string;
  /** In bytes, unpacked. */
  size: number;
  isEncrypted: boolean;
}

export interface ExportLayout<Entry> {
  data: Entry;
  /** By name within the photo folder. */
  photos: Map<string, Entry>;
}

// Some Windows tools write backslashes.
export const partsOf = (path: string): string[] =>
  path.split(/[\\/]/).filter((part) => part !== '.');

// Dropbox lists the root itself, as "/".
export const escapes = (path: string): boolean =>
  /^([\\/].|[a-z]:)/i.test(path) || partsOf(path).includes('..');

const plainPath = ({ path }: ZipEntry): string => `/${partsOf(path).join('/')}`;

/** Finds the export in a ZIP, in whatever folder zipping it again has put it. Nothing is unpacked. */
export function findExport<Entry extends ZipEntry>(entries: readonly Entry[]): ExportLayout<Entry> {
  if (entries.some(({ path }) => escapes(path))) throw refusal('escapes');
  const [data, second] = entries.filter((entry) =>
    plainPath(entry).toLowerCase().endsWith(`/${DATA_FILE}`),
  );
  if (!data) throw refusal(entries.some(({ path }) => /\.zip$/i.test(path)) ? 'nested' : 'foreign');
  if (second) throw refusal('several');
  if (entries.some(({ isEncrypted }) => isEncrypted)) throw refusal('locked');
  if (entries.length > LIMITS.files) throw refusal('tooMany');
  if (data.size > LIMITS.data) throw refusal('dataTooLarge');
  if (entries.reduce((sum, { size }) => sum + size, 0) > LIMITS.whole) throw refusal('tooLarge');

  const folder = `${plainPath(data).slice(0, -DATA_FILE.length)}${PHOTO_FOLDER}/`;
  const photos = entries.filter((entry) => plainPath(entry).startsWith(folder));
  if (photos.some(({ size }) => size > LIMITS.photo)) throw refusal('photoTooLarge');
  return {
    data,
    photos: new Map(photos.map((entry) => [plainPath(entry).slice(folder.length), entry])),
  };
}

/** The named photos with their entries, in the order in which they lie in the ZIP. */
export function entriesOf<Entry>(
  photos: Map<string, Entry>,
  paths: readonly string[],
): [path: string, entry: Entry][] {
  const wanted = new Set(paths);
  return [...photos].filter(([path]) => wanted.has(path));
}
