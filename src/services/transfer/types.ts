import type { DocumentPickerAsset } from 'expo-document-picker';

import type { Job } from '@/engine/transfer/job';

export interface ArchiveContents {
  fileName: string;
  json: string;
  photoPaths: readonly string[];
}

export interface OpenedArchive {
  json: string;
  hasPhoto(path: string): boolean;
  /** Unpacks these photos into the photo folder. */
  keepPhotos(paths: readonly string[], job: Job): Promise<void>;
}

export interface Archive {
  /** Builds the ZIP and hands it to the user. */
  share(contents: ArchiveContents, job: Job): Promise<void>;
  /** Refuses, with the cause, a file that holds no export. */
  open(picked: DocumentPickerAsset): Promise<OpenedArchive>;
}
