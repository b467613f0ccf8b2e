import { findCover, hasFullBeard } from '@/engine/face/covers';
import { followFace } from '@/engine/face/follow';
import { measureFace, readHead } from '@/engine/scan/measure';
import { placeProportions } from '@/engine/scan/proportions';

import { paint } from '../../../bench/faces/paint';
import { loadNodeModels } from '../../../dev/detector/nodeModels';
import { inspectPhoto } from '../../../dev/detector/photoDetector';
import { decode, toSharp } from '../../../dev/detector/pixels';
import { stillOf } from './frames';

// The real model, on the drawn man.
let models;
beforeAll(async () => void (models = await loadNodeModels()));

function portrait(changes) {
  const { pixels, traced } = stillOf('front', changes);
  return { pixels: { ...pixels, data: Buffer.from(pixels.data) }, mesh: traced.mesh };
}
const inspect = async (picture) => inspectPhoto(models, await picture.png().toBuffer());

test('a mirrored photo measures the same', async () => {
  const place = async (isMirrored) => {
    const { traced, frames } = await inspect(toSharp(portrait().pixels).flop(isMirrored));
    return Object.values(placeProportions(measureFace(readHead(traced.mesh, frames[0]))));
  };
  const [plain, mirrored] = [await place(false), await place(true)];
  for (const [index, standing] of plain.entries())
    expect(Math.abs(mirrored[index] - standing)).toBeLessThan(0.1);
});

describe.each([
  ['light', 1],
  ['dark', 0.5],
])('on %s skin', (_tone, light) => {
  test.each([
    ['a blue mask', 'mouthCovered', 'mask', 0],
    ['a mask the color of his skin', 'mouthCovered', 'mask', 10],
    ['a red scarf', 'mouthCovered', 'scarf', 0],
    ['black sunglasses', 'sunglasses', 'sunglasses', 0],
    ['a hand', 'handOnFace', 'hand', 1],
    ['clear glasses', null, 'glasses', 2],
    ['a beard', null, 'beard', 1],
  ])('%s is found to be %s', async (_name, cover, painting, variant) => {
    const bare = portrait({ light });
    const { pixels, traced } = await inspect(paint(painting, bare.pixels, bare.mesh, variant));
    expect(findCover(pixels, traced)).toBe(cover);
    expect(hasFullBeard({ pixels, landmarks: traced.mesh })).toBe(painting === 'beard');
  });
});

test('a live camera notices when he leaves, and a second face within three frames', async () => {
  const { pixels } = portrait();
  const beside = { right: pixels.width - 100, background: 'gray' };
  const input = await toSharp(pixels)
    .extract({ left: 50, top: 0, width: beside.right, height: pixels.height })
    .png()
    .toBuffer();
  const alone = await decode(toSharp(pixels).extend(beside));
  const joined = await decode(toSharp(alone).composite([{ input, gravity: 'east' }]));
  const empty = { ...alone, data: new Uint8Array(alone.data.length).fill(128) };

  const observe = followFace(models);
  const seen = [];
  for (const frame of [alone, empty, alone, joined]) {
    const { face, faceCount } = await observe(frame, null);
    seen.push(faceCount > 1 ? 'two' : Boolean(face));
  }
  expect(seen).toEqual([true, false, true, 'two']);
});
