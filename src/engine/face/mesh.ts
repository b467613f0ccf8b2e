import { pointAt, toDegrees } from '@/engine/geometry';
import type { FaceMesh, HeadPose, MeshPoint } from '@/types/observation';

/** All that the landmark model gives. */
export type Mesh = MeshPoint[];

export const MESH_POINTS = 468;

// prettier-ignore
const MESH_CONTOURS = {
  oval: [
    10, 338, 297, 332, 284, 251, 389, 356, 454, 323, 361, 288, 397, 365, 379, 378, 400, 377,
    152, 148, 176, 149, 150, 136, 172, 58, 132, 93, 234, 127, 162, 21, 54, 103, 67, 109,
  ],
  leftEye: [33, 246, 161, 160, 159, 158, 157, 173, 133, 155, 154, 153, 145, 144, 163, 7],
  rightEye: [362, 398, 384, 385, 386, 387, 388, 466, 263, 249, 390, 373, 374, 380, 381, 382],
  leftBrow: [70, 63, 105, 66, 107],
  rightBrow: [300, 293, 334, 296, 336],
  noseBridge: [168, 4],
  noseBottom: [98, 2, 327],
  upperLipTop: [61, 185, 40, 39, 37, 0, 267, 269, 270, 409, 291],
  upperLipBottom: [191, 80, 81, 82, 13, 312, 311, 310, 415],
  lowerLipTop: [324, 318, 402, 317, 14, 87, 178, 88, 95],
  lowerLipBottom: [375, 321, 405, 314, 17, 84, 181, 91, 146],
};

const MIDLINE = [
  0, 1, 2, 4, 5, 6, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 94, 151, 152, 164, 168, 175, 195,
  197, 199, 200,
];

/** The midline and the picture's left are numbered first, and the right follows in the same order. */
const HALF_MESH_POINTS = (MESH_POINTS + MIDLINE.length) / 2;

function listMirrorPoints(): number[] {
  const half = Array.from({ length: HALF_MESH_POINTS }, (_, index) => index);
  const left = half.filter((index) => !MIDLINE.includes(index));
  let next = HALF_MESH_POINTS;
  return [...half.map((index) => (MIDLINE.includes(index) ? index : next++)), ...left];
}

const MIRROR_POINTS = listMirrorPoints();

/** The mesh of the same face in a picture that is flipped about x = 0. */
export function mirrorMesh(mesh: Mesh): Mesh {
  return MIRROR_POINTS.map((index) => {
    const point = pointAt(mesh, index);
    return { x: -point.x, y: point.y, z: point.z };
  });
}

export function averageMeshes(meshes: Mesh[]): Mesh {
  return Array.from({ length: MESH_POINTS }, (_, index) => {
    const sum = { x: 0, y: 0, z: 0 };
    for (const mesh of meshes) {
      const point = pointAt(mesh, index);
      sum.x += point.x / meshes.length;
      sum.y += point.y / meshes.length;
      sum.z += point.z / meshes.length;
    }
    return sum;
  });
}

export function toContours(mesh: Mesh): FaceMesh {
  const contours = Object.entries(MESH_CONTOURS).map(([name, indexes]) => [
    name,
    indexes.map((index) => pointAt(mesh, index)),
  ]);
  return Object.fromEntries(contours);
}

export const reach = (from: MeshPoint, to: MeshPoint): MeshPoint => ({
  x: to.x - from.x,
  y: to.y - from.y,
  z: to.z - from.z,
});

export function poseOf({ oval }: FaceMesh): HeadPose {
  const cheekToCheek = reach(pointAt(oval, 28), pointAt(oval, 8));
  const chinToForehead = reach(pointAt(oval, 18), pointAt(oval, 0));
  const lean = ({ x, y, z }: MeshPoint): number => toDegrees(Math.atan2(z, Math.hypot(x, y)));
  return {
    yaw: lean(cheekToCheek),
    pitch: lean(chinToForehead),
    roll: toDegrees(Math.atan2(-cheekToCheek.y, cheekToCheek.x)),
  };
}
