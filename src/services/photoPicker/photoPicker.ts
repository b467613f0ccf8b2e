import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { Refusal } from '@/engine/failure';
import type { PhotoSource } from '@/types/notebook';

/**
 * Android 8 and 9 would want access to all storage for the camera. A phone's browser offers the
 * camera in its own file picker.
 */
export const CAN_TAKE_PHOTOS =
  Platform.OS === 'ios' || (Platform.OS === 'android' && Platform.Version >= 29);

const urisIn = ({ assets }: ImagePickerResult): string[] => assets?.map(({ uri }) => uri) ?? [];

/** Empty if he cancels. The system's own picker needs no access to the library. */
export async function pickPhotos(source: PhotoSource, limit: number): Promise<string[]> {
  if (source === 'library') {
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return urisIn(await launchImageLibraryAsync(options));
  }
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Refusal('Allow the camera in your phone’s settings, or choose a photo instead.');
  return urisIn(await launchCameraAsync({ cameraType: CameraType.front }));
}

/** What he picked while Android had ended the app. */
export async function recoverPickedPhotos(): Promise<string[]> {
  const pending = await getPendingResultAsync();
  return pending && 'assets' in pending ? urisIn(pending) : [];
}
