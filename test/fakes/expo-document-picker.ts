import { onUninstall } from '../support/device';
import { Directory, File, Paths } from './expo-file-system';

/** The bytes of the file that he will pick. With null, he cancels. */
export const picker = { file: null };

onUninstall(() => (picker.file = null));

export async function getDocumentAsync() {
  if (!picker.file) return { canceled: true, assets: null };
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  folder.create({ idempotent: true });
  const copy = new File(folder, `${folder.list().length}.zip`);
  copy.write(picker.file);
  return { canceled: false, assets: [{ uri: copy.uri, name: 'chairnote.zip', size: copy.size }] };
}
