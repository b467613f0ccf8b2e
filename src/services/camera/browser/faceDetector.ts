import type * as MediaPipe from '@mediapipe/face_mesh';

import { observeFrame, type LumaSampler } from '@/engine/scan/observe';
import type { Observation, RgbaImage } from '@/types/observation';

import { createCanvas } from './canvas';
import { readMesh, type MeshPoint } from './meshFace';

export interface SeenFrame {
  observation: Observation;
  pixels: ImageData;
}

export type FaceDetector = (
  frame: CanvasRenderingContext2D,
  fieldOfView: number | null,
) => Promise<SeenFrame>;

// The library is a classic script that declares this global, and no bundler's module.
declare const FaceMesh: typeof MediaPipe.FaceMesh;

const locateFile = (file: string): string => `/face-mesh/${file}`;

function runScript(src: string): Promise<unknown> {
  return new Promise((onload, onerror) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror })),
  );
}

function lumaOf({ data, width }: RgbaImage): LumaSampler {
  return (x, y) => {
    const at = (y * width + x) * 4;
    return 0.299 * (data[at] ?? 0) + 0.587 * (data[at + 1] ?? 0) + 0.114 * (data[at + 2] ?? 0);
  };
}

/** Loads the face mesh from the app's own origin and runs its slow first frame. */
export async function loadFaceDetector(): Promise<FaceDetector> {
  await runScript(locateFile('face_mesh.js'));
  const faceMesh = new FaceMesh({ locateFile });
  faceMesh.setOptions({ maxNumFaces: 2, refineLandmarks: true });
  let meshes: MeshPoint[][] = [];
  faceMesh.onResults((results) => {
    meshes = results.multiFaceLandmarks;
  });

  // Left to track a face, the mesh drifts by a third of the spread between men. A blank frame makes
  // it look at each picture afresh, as it looked at the photographs that calibrate the rules.
  const blank = { image: createCanvas(48, 64).canvas };
  await faceMesh.send(blank);

  const detect: FaceDetector = async (frame, fieldOfView) => {
    const { width, height } = frame.canvas;
    const pixels = frame.getImageData(0, 0, width, height);
    await faceMesh.send({ image: frame.canvas });
    const face = meshes[0] ? readMesh(meshes[0], width, height) : null;
    const detection = { width, height, fieldOfView, faceCount: meshes.length, face };
    await faceMesh.send(blank);
    return { pixels, observation: observeFrame(detection, lumaOf(pixels)) };
  };

  // A retake can open a preview while the last one's frame is still in the mesh.
  let previous: Promise<unknown> = Promise.resolve();
  return (frame, fieldOfView) => {
    const seen = Promise.allSettled([previous]).then(() => detect(frame, fieldOfView));
    previous = seen;
    return seen;
  };
}
