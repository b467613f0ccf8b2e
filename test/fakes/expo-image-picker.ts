import { onUninstall } from '../support/device';
import { Directory, File, files, Paths } from './expo-file-system';

const fresh = () => ({
  /** The bytes of each photo that he will pick. With none, he cancels. */
  photos: [],
  allowsCamera: true,
  /** Android ends the app behind the picker, which then answers the next launch. */
  outlastsApp: false,
  pending: null,
});

export const imagePicker = fresh();

onUninstall(() => Object.assign(imagePicker, fresh()));

async function launch() {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  folder.create({ idempotent: true });
  const assets = imagePicker.photos.map((bytes, index) => {
    const { uri } = new File(folder, `${index}.jpg`);
    files.set(uri, Buffer.from(bytes));
    return { uri };
  });
  const result = assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  if (!imagePicker.outlastsApp) return result;
  imagePicker.pending = result;
  return new Promise(() => {});
}

export const CameraType = { front: 'front', back: 'back' };
export const launchCameraAsync = launch;
export const launchImageLibraryAsync = launch;
export const requestCameraPermissionsAsync = async () => ({ granted: imagePicker.allowsCamera });

export async function getPendingResultAsync() {
  const { pending } = imagePicker;
  imagePicker.pending = null;
  return pending;
}
