import { observeFrame, type LumaSampler } from '@/engine/scan/observe';
import type { Observation, RgbaImage } from '@/types/observation';

import { readMesh, type MeshPoint } from './meshFace';

export interface FaceDetector {
  /** Reads one frame at a time, and tracks the face from the frame before. */
  observe(frame: CanvasRenderingContext2D, fieldOfView: number | null): Promise<Observation>;
  /** Shows the detector a blank frame, so that it looks at the next one afresh. */
  forget(): Promise<void>;
}

export function createFrame(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const frame = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!frame) throw new Error('This browser cannot draw camera frames.');
  return frame;
}

export function readPixels(frame: CanvasRenderingContext2D): RgbaImage {
  return frame.getImageData(0, 0, frame.canvas.width, frame.canvas.height);
}

function lumaOf({ data, width }: RgbaImage): LumaSampler {
  return (x, y) => {
    const at = (y * width + x) * 4;
    return 0.299 * (data[at] ?? 0) + 0.587 * (data[at + 1] ?? 0) + 0.114 * (data[at + 2] ?? 0);
  };
}

/** Loads the face mesh from the app's own origin and runs its slow first frame. */
export async function loadFaceDetector(): Promise<FaceDetector> {
  const { FaceMesh } = await import('@mediapipe/face_mesh');
  const faceMesh = new FaceMesh({ locateFile: (file) => `/face-mesh/${file}` });
  faceMesh.setOptions({ maxNumFaces: 2, refineLandmarks: true });
  let meshes: MeshPoint[][] = [];
  faceMesh.onResults((results) => {
    meshes = results.multiFaceLandmarks;
  });

  const blank = createFrame(48, 64).canvas;
  const forget = (): Promise<void> => faceMesh.send({ image: blank });
  await forget();

  return {
    forget,
    async observe(frame, fieldOfView) {
      const { width, height } = frame.canvas;
      await faceMesh.send({ image: frame.canvas });
      const face = meshes[0] ? readMesh(meshes[0], width, height) : null;
      return observeFrame(
        { width, height, fieldOfView, faceCount: meshes.length, face },
        lumaOf(readPixels(frame)),
      );
    },
  };
}
