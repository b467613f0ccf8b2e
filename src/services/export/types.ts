export const DATA_FILE = 'chairnote.json';
export const PHOTO_FOLDER = 'photos';

export interface ArchiveContents {
  fileName: string;
  json: string;
  photoPaths: readonly string[];
}

export interface Archive {
  /** Builds the ZIP and hands it to the user. Progress runs from 0 to 1. */
  share(contents: ArchiveContents, onProgress: (share: number) => void): Promise<void>;
  /** Deletes any file that an export left. */
  discard(): Promise<void>;
}
