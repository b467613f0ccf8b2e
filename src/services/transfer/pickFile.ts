import { randomUUID } from 'expo-crypto';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { folder } from '../photos/folders';
import { PICKER_FOLDER } from './leftovers';

/** Takes any type, since mail and chat apps often pass a ZIP on as an unknown one. */
export async function pickFile(): Promise<DocumentPickerAsset | undefined> {
  // iOS has already made a copy, where Delete all would not find it, so that one is moved.
  const isCopied = Platform.OS === 'ios';
  const picked = (await getDocumentAsync({ copyToCacheDirectory: !isCopied })).assets?.[0];
  if (!picked || !isCopied) return picked;
  const kept = new File(folder(Paths.cache, PICKER_FOLDER), `${randomUUID()}.zip`);
  await new File(picked.uri).move(kept);
  return { ...picked, uri: kept.uri };
}
