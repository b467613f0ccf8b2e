import fc from 'fast-check';
import sharp from 'sharp';

import { findGateFault } from '@/engine/scan/gates';
import { observeFrame } from '@/engine/scan/observe';

import { seededRandom } from '../../../bench/faces/random';
import { AVERAGE_SHAPE, FRAME } from '../../../dev/camera/head';
import { paintPortrait, patchColor, patchPath } from '../../../dev/camera/portrait';
import { between, check, frameOf, zoom } from './frames';

const SMEAR = [1, 2, 4, 6, 8, 10, 11, 10, 8, 6, 4, 2, 1];
const SIDEWAYS_SMEAR = {
  width: SMEAR.length,
  height: 3,
  kernel: [0, 1, 0].flatMap((row) => SMEAR.map((weight) => row * weight)),
};

/** Photographs the practice head, lit by `light`, before a gray wall of the given level. */
async function observe({ light = 1, wall = 170, grain = 0, shade = 1, lens = (image) => image }) {
  const [, ...sitter] = paintPortrait(AVERAGE_SHAPE, 0, light);
  const paths = sitter.map(
    (patch) => `<path d="${patchPath(patch)}" fill="${patchColor(patch)}"/>`,
  );
  const svg = `<svg width="${FRAME.width}" height="${FRAME.height}">${paths.join('')}</svg>`;
  const image = sharp(Buffer.from(svg)).flatten({ background: { r: wall, g: wall, b: wall } });
  const luma = await lens(image).grayscale().raw().toBuffer();
  const random = seededRandom();
  const observation = observeFrame(
    frameOf('front'),
    (x, y) =>
      luma[y * FRAME.width + x] * (x < FRAME.width / 2 ? shade : 1) + grain * (random() - 0.5),
  );
  return { ...observation, fault: findGateFault(observation, 'front') };
}

test.each([
  ['a plain room', {}, null],
  ['a white wall behind light skin', { wall: 250 }, null],
  ['a white wall behind dark skin', { wall: 225, light: 0.6 }, null],
  ['a dark room', { wall: 50, light: 0.3 }, 'tooDark'],
  ['a washed-out face', { wall: 255, light: 1.7 }, 'tooBright'],
  ['a window behind him', { wall: 250, light: 0.35 }, 'backlit'],
  ['a lens out of focus', { lens: (image) => image.blur(3) }, 'blurry'],
  ['grain on a sharp picture', { grain: 20 }, null],
  ['grain on a blurred picture', { grain: 35, lens: (image) => image.blur(3) }, 'blurry'],
  ['a head that is still turning', { lens: (image) => image.convolve(SIDEWAYS_SMEAR) }, 'blurry'],
])('%s', async (_name, scene, fault) => {
  expect((await observe(scene)).fault).toBe(fault);
});

test('a white wall does not push brightness out of the range that skin guidance needs', async () => {
  expect((await observe({ wall: 255 })).brightness).toBeLessThan(180);
});

test.each([1, 0.45])(
  'evenness is the shaded cheek’s share of the light, on skin lit %d',
  async (light) => {
    expect((await observe({ light, shade: 0.5 })).face.evenness).toBeCloseTo(0.5, 1);
  },
);

test('sharpness is the same on dark and light skin', async () => {
  const [dark, light] = await Promise.all([observe({ light: 0.45 }), observe({ light: 1.1 })]);
  expect(Math.abs(dark.face.sharpness - light.face.sharpness)).toBeLessThan(1);
});

test('it reads a limited number of whole pixels inside the frame, wherever the face is', () => {
  check(
    fc.property(between(0, 4), between(-600, 600), between(-600, 600), (scale, right, down) => {
      const move = ({ x, y }) => zoom(scale)({ x: x + right, y: y + down });
      const isPixel = (value, size) => value % 1 === 0 && value >= 0 && value < size;
      const reads = [];
      const { brightness, face } = observeFrame(frameOf('front', { move }), (x, y) => {
        reads.push(isPixel(x, FRAME.width) && isPixel(y, FRAME.height));
        return 128;
      });
      expect(reads).not.toContain(false);
      expect(reads.length).toBeLessThan(18_000);
      expect([brightness, face.highlights, face.sharpness]).toEqual([128, 128, 0]);
    }),
    30,
  );
});
