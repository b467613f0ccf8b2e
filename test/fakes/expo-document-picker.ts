import { onUninstall } from '../support/device';
import { Directory, File, Paths } from './expo-file-system';

/** The bytes of the file that he will pick. With null, he cancels. */
export const picker = { file: null };

onUninstall(() => (picker.file = null));

/** As on iOS, where the system's own copy stays whether or not the library makes another. */
export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  if (!picker.file) return { canceled: true, assets: null };
  let copy = new File('file:///sandbox/tmp/app.chairnote-Inbox/chairnote.zip');
  copy.write(picker.file);
  if (copyToCacheDirectory) {
    const folder = new Directory(Paths.cache, 'DocumentPicker');
    folder.create({ idempotent: true });
    copy = new File(folder, `${folder.list().length}.zip`);
    copy.write(picker.file);
  }
  return { canceled: false, assets: [{ uri: copy.uri, name: 'chairnote.zip', size: copy.size }] };
}
