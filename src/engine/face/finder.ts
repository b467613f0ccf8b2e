import { distance } from '@/engine/geometry';
import type { Crop, FaceModels, RgbaImage, RunModel } from '@/types/observation';
import type { Point } from '@/types/scan';

import { cropAround, warp } from './crop';
import { glimpseFace } from './trace';

const SIDE = 128;
/** A box and six points, for each anchor. */
const VALUES_PER_ANCHOR = 16;

function listAnchors(cells: number, perCell: number): Point[] {
  return Array.from({ length: cells * cells * perCell }, (_, index) => {
    const cell = Math.floor(index / perCell);
    const place = (at: number): number => ((at + 0.5) / cells - 0.5) * SIDE;
    return { x: place(cell % cells), y: place(Math.floor(cell / cells)) };
  });
}

/** The places that the finder's answers are measured from, in its pixels from its middle. */
const ANCHORS = [...listAnchors(16, 2), ...listAnchors(8, 6)];

async function findCandidates(finder: RunModel, image: RgbaImage): Promise<Crop[]> {
  const { width, height } = image;
  const whole = { x: width / 2, y: height / 2, size: Math.max(width, height), angle: 0 };
  const [boxes = [], logOdds = []] = await finder(
    warp(image, whole, SIDE).values.map((value) => value * 2 - 1),
  );

  const scale = whole.size / SIDE;
  const candidates = ANCHORS.flatMap((anchor, index) => {
    const score = logOdds[index] ?? 0;
    if (score <= 0) return [];
    const value = (at: number): number => boxes[index * VALUES_PER_ANCHOR + at] ?? 0;
    const place = (x: number, y: number): Point => ({
      x: whole.x + (anchor.x + x) * scale,
      y: whole.y + (anchor.y + y) * scale,
    });
    const corners = [-0.5, 0.5].map((way) =>
      place(value(0) + way * value(2), value(1) + way * value(3)),
    );
    return {
      score,
      crop: cropAround(corners, place(value(4), value(5)), place(value(6), value(7))),
    };
  });

  // Several anchors answer for each face.
  const faces: Crop[] = [];
  for (const { crop } of candidates.sort((a, b) => b.score - a.score))
    if (faces.every((face) => distance(face, crop) > face.size / 3)) faces.push(crop);
  return faces;
}

/** A crop for each face in a picture, the surest first. A second face must convince both models. */
export async function findFaces(models: FaceModels, image: RgbaImage): Promise<Crop[]> {
  const faces: Crop[] = [];
  for (const crop of await findCandidates(models.finder, image))
    if (faces.length === 0 || (await glimpseFace(models.landmarks, image, crop))) faces.push(crop);
  return faces;
}
