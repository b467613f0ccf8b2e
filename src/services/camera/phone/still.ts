import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import type { CameraPhotoOutput } from 'react-native-vision-camera';

import { traceFace } from '@/engine/face/trace';
import { findFrameWindow, FRAME_ASPECT, MEASURED_WIDTH } from '@/engine/scan/framing';
import { loadPhoneModel } from '@/services/faceModel/phoneModel';
import { captureFolder } from '@/services/photos/folders';
import type { Still } from '@/types/observation';

import { toRgba, withoutExif } from './imageBytes';

const PHOTO_WIDTH = 960;
const JPEG_QUALITY = 88;

interface NativePicture {
  dispose(): void;
}

export async function takeStill(output: CameraPhotoOutput): Promise<Still> {
  // Freed together at the end: on Android a step that changes nothing shares its input's bitmap.
  const pictures: NativePicture[] = [];
  const hold = <Picture extends NativePicture>(picture: Picture): Picture => {
    pictures.push(picture);
    return picture;
  };

  try {
    const shot = hold(
      await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {}),
    );
    const full = hold(await shot.toImageAsync());
    // On iOS the pixels lie sideways until a resize draws them, so the crop must come second.
    const scale = PHOTO_WIDTH / findFrameWindow(full.width, full.height).width;
    const upright = hold(
      await full.resizeAsync(Math.round(full.width * scale), Math.round(full.height * scale)),
    );
    const { left, top, width, height } = findFrameWindow(upright.width, upright.height);
    const photo = hold(await upright.cropAsync(left, top, left + width, top + height));
    const small = hold(await photo.resizeAsync(MEASURED_WIDTH, MEASURED_WIDTH / FRAME_ASPECT));
    const pixels = toRgba(await small.toRawPixelDataAsync());
    const jpeg = await photo.toEncodedImageDataAsync('jpg', JPEG_QUALITY);

    const file = new File(captureFolder(), `${randomUUID()}.jpg`);
    file.write(withoutExif(jpeg.buffer));
    return {
      uri: file.uri,
      pixels,
      trace: async (start) => traceFace(await loadPhoneModel(), pixels, start),
    };
  } finally {
    pictures.forEach((picture) => picture.dispose());
  }
}
