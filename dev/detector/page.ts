import { createFrame, loadFaceDetector } from '@/services/camera/browser/faceDetector';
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
  const [detector] = await Promise.all([loading, picture.decode()]);
  const frame = createFrame(picture.width, picture.height);
  frame.drawImage(picture, 0, 0);
  const observation = await detector.observe(frame, fieldOfView);
  await detector.forget();
  return observation;
};
