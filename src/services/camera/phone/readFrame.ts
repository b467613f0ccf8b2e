import type { Frame } from 'react-native-vision-camera';

import { toDegrees } from '@/engine/geometry';
import { assumeFieldOfView, cropFieldOfView, findFrameWindow } from '@/engine/scan/framing';
import { observeFrame } from '@/engine/scan/observe';
import type { Observation } from '@/types/observation';

import { frameDetectors } from './detectors';
import { readLandmarks, readPose } from './mlKitFace';

function degreesAcross(width: number, frame: Frame, longSideDegrees: number | null): number {
  'worklet';
  // iOS sends the exact focal length, in pixels, with each frame.
  const focalLength = frame.cameraIntrinsicMatrix?.[0];
  if (focalLength) return 2 * toDegrees(Math.atan(width / 2 / focalLength));
  return longSideDegrees
    ? cropFieldOfView(longSideDegrees, width / Math.max(frame.width, frame.height))
    : assumeFieldOfView(frame.width, frame.height);
}

/** Observes the 3:4 middle of an upright, unmirrored frame, which is what the preview shows. */
export function readFrame(frame: Frame, longSideDegrees: number | null): Observation {
  'worklet';
  const { left, top, width, height } = findFrameWindow(frame.width, frame.height);

  const faces = frameDetectors.finder.detectFaces(frame);
  const onlyFace = faces.length === 1 ? faces[0] : undefined;
  const traced = onlyFace && frameDetectors.tracer.detectFaces(frame)[0];
  const landmarks = readLandmarks(traced, ({ x, y }) => ({ x: x - left, y: y - top }));

  const [plane] = frame.getPlanes();
  if (!plane) throw new Error('The camera frame has no luma plane.');
  const luma = new Uint8Array(plane.getPixelBuffer());
  const { bytesPerRow } = plane;

  return observeFrame(
    {
      width,
      height,
      fieldOfView: degreesAcross(width, frame, longSideDegrees),
      faceCount: faces.length,
      face: onlyFace && landmarks ? { landmarks, pose: readPose(onlyFace, landmarks) } : null,
    },
    (x, y) => luma[(top + y) * bytesPerRow + left + x] ?? 0,
  );
}
