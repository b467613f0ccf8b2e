import { pointAt, toDegrees } from '@/engine/geometry';
import type { DetectedFace, HeadPose } from '@/types/observation';
import type { Point } from '@/types/scan';

/** Depth grows away from the camera, on the same scale as x. */
export interface MeshPoint extends Point {
  z: number;
}

const OVAL = [
  10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377, 152, 148,
  176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
];
const LEFT_EYE = [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7];
const RIGHT_EYE = [362, 398, 384, 385, 386, 387, 388, 466, 263, 249, 390, 373, 374, 380, 381, 382];

function estimatePose(mesh: MeshPoint[]): HeadPose {
  const axis = (from: number, to: number): MeshPoint => {
    const [start, end] = [pointAt(mesh, from), pointAt(mesh, to)];
    return { x: end.x - start.x, y: end.y - start.y, z: end.z - start.z };
  };
  const lean = ({ x, y, z }: MeshPoint): number => toDegrees(Math.atan2(z, Math.hypot(x, y)));
  const cheekToCheek = axis(234, 454);
  const chinToForehead = axis(152, 10);
  return {
    yaw: lean(cheekToCheek),
    pitch: lean(chinToForehead),
    roll: toDegrees(Math.atan2(-cheekToCheek.y, cheekToCheek.x)),
  };
}

/** Reduces a face mesh, given in shares of the picture, to what the phone's detector also gives. */
export function readMesh(shares: MeshPoint[], width: number, height: number): DetectedFace {
  const mesh = shares.map(({ x, y, z }) => ({ x: x * width, y: y * height, z: z * width }));
  const contour = (indexes: number[]): Point[] =>
    indexes.map((index) => pointAt(mesh, index)).map(({ x, y }) => ({ x, y }));
  return {
    pose: estimatePose(mesh),
    landmarks: {
      detector: 'faceMesh',
      oval: contour(OVAL),
      leftEye: contour(LEFT_EYE),
      rightEye: contour(RIGHT_EYE),
      leftBrow: contour([70, 63, 105, 66, 107]),
      rightBrow: contour([300, 293, 334, 296, 336]),
      noseBridge: contour([168, 4]),
      noseBottom: contour([98, 2, 327]),
      upperLipTop: contour([61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291]),
      upperLipBottom: contour([191, 80, 81, 82, 13, 312, 311, 310, 415]),
      lowerLipTop: contour([324, 318, 402, 317, 14, 87, 178, 88, 95]),
      lowerLipBottom: contour([375, 321, 405, 314, 17, 84, 181, 91, 146]),
    },
  };
}
