import { centerOf, rotate } from '@/engine/geometry';
import { mean } from '@/engine/scan/statistics';
import type {
  Crop,
  FaceLandmarks,
  FaceMesh,
  RgbaImage,
  RunModel,
  TracedFace,
} from '@/types/observation';
import type { Point } from '@/types/scan';

import { cropAround, cutTile, mirrorTile, warp, type Tile } from './crop';
import { averageMeshes, MESH_POINTS, mirrorMesh, toContours, type Mesh } from './mesh';

const SIDE = 192;
const UNSHIFTED = { x: 0, y: 0 };
/** After this many crops, each taken from the last one's mesh, the starting box no longer matters. */
const SETTLING_ROUNDS = 3;
/** One pass wobbles with the last pixel of its crop, so these are averaged. Shifts come in mirror pairs. */
// prettier-ignore
const AVERAGED_CROPS = [
  { scale: 0.97, shifts: [{ x: 3, y: 1 }, { x: -3, y: 1 }] },
  { scale: 1.03, shifts: [{ x: 1, y: -1 }, { x: -1, y: -1 }] },
];

interface Sighting {
  mesh: Mesh;
  /** The model's log odds that it is looking at a face. */
  presence: number;
}

export const cropOf = ({ oval, leftEye, rightEye }: FaceLandmarks): Crop =>
  cropAround(oval, centerOf(leftEye), centerOf(rightEye));

/** One pass of the model. The mesh is in the tile's pixels, from its middle, moved by `shift`. */
async function look(model: RunModel, tile: Tile, shift: Point): Promise<Sighting> {
  const [points, presence] = await model(cutTile(tile, SIDE, shift).values);
  if (points?.length !== MESH_POINTS * 3) throw new Error('The face model gave no mesh.');
  const mesh = Array.from({ length: MESH_POINTS }, (_, index) => ({
    x: (points[index * 3] ?? 0) - SIDE / 2 + shift.x,
    y: (points[index * 3 + 1] ?? 0) - SIDE / 2 + shift.y,
    z: points[index * 3 + 2] ?? 0,
  }));
  return { mesh, presence: presence?.[0] ?? 0 };
}

function placeInPicture(mesh: Mesh, crop: Crop): Mesh {
  const scale = crop.size / SIDE;
  const step = rotate({ x: scale, y: 0 }, crop.angle);
  return mesh.map(({ x, y, z }) => ({
    x: crop.x + x * step.x - y * step.y,
    y: crop.y + x * step.y + y * step.x,
    z: z * scale,
  }));
}

const average = (sightings: Sighting[]): Sighting => ({
  mesh: averageMeshes(sightings.map(({ mesh }) => mesh)),
  presence: mean(sightings.map(({ presence }) => presence)),
});

/** Every cut is also seen mirrored, so a mirrored photo gives exactly the mirrored mesh. */
async function lookBothWays(
  model: RunModel,
  image: RgbaImage,
  crop: Crop,
  shifts: Point[],
): Promise<Sighting> {
  const side = SIDE + 2 * Math.max(...shifts.flatMap(({ x, y }) => [x, y].map(Math.abs)));
  const tile = warp(image, { ...crop, size: (crop.size * side) / SIDE }, side);
  const mirrored = mirrorTile(tile);
  const sightings: Sighting[] = [];
  for (const { x, y } of shifts) {
    sightings.push(await look(model, tile, { x, y }));
    const { mesh, presence } = await look(model, mirrored, { x: -x, y });
    sightings.push({ mesh: mirrorMesh(mesh), presence });
  }
  const { mesh, presence } = average(sightings);
  return { mesh: placeInPicture(mesh, crop), presence };
}

/** One pass: good enough to guide him, but not to measure. Null when the crop holds no face. */
export async function glimpseFace(
  model: RunModel,
  image: RgbaImage,
  crop: Crop,
): Promise<FaceMesh | null> {
  const { mesh, presence } = await look(model, warp(image, crop, SIDE), UNSHIFTED);
  return presence > 0 ? toContours(placeInPicture(mesh, crop)) : null;
}

/** The mesh that is measured: settled, then averaged. Null when there is no face near `start`. */
export async function traceFace(
  model: RunModel,
  image: RgbaImage,
  start: Crop,
): Promise<TracedFace | null> {
  let crop = start;
  for (let round = 0; round < SETTLING_ROUNDS; round++)
    crop = cropOf(toContours((await lookBothWays(model, image, crop, [UNSHIFTED])).mesh));

  const sightings: Sighting[] = [];
  for (const { scale, shifts } of AVERAGED_CROPS)
    sightings.push(await lookBothWays(model, image, { ...crop, size: crop.size * scale }, shifts));
  const { mesh, presence } = average(sightings);
  return presence > 0 ? { mesh: toContours(mesh), presence } : null;
}
