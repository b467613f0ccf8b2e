import { createCanvas } from '@/services/camera/browser/canvas';
import { loadFaceDetector } from '@/services/camera/browser/faceDetector';
import type { Observation } from '@/types/observation';

export interface PictureRequest {
  dataUrl: string;
  fieldOfView: number | null;
}

declare global {
  interface Window {
    observePicture(request: PictureRequest): Promise<Observation>;
  }
}

const loading = loadFaceDetector();

window.observePicture = async ({ dataUrl, fieldOfView }) => {
  const picture = Object.assign(new Image(), { src: dataUrl });
  const [detect] = await Promise.all([loading, picture.decode()]);
  const frame = createCanvas(picture.width, picture.height);
  frame.drawImage(picture, 0, 0);
  return (await detect(frame, fieldOfView)).observation;
};
