import { requireOptionalNativeModule } from 'expo';
import { Paths } from 'expo-file-system';

// iOS only: Android's backups are switched off in its manifest.
const backups = requireOptionalNativeModule<{ exclude(folderUri: string): Promise<void> }>(
  'ChairnoteBackups',
);

/** Keeps the documents folder, which holds the database and the photos, out of backups. */
export async function keepOnDevice(): Promise<void> {
  await backups?.exclude(Paths.document.uri);
}
