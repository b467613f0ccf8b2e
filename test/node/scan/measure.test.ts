import fc from 'fast-check';

import { distance } from '@/engine/geometry';
import { estimateDistanceCm } from '@/engine/scan/conditions';
import { assumeFieldOfView, findFrameWindow } from '@/engine/scan/framing';
import { measureFace } from '@/engine/scan/measure';
import { traceOverlay } from '@/engine/scan/overlay';
import { placeProportions } from '@/engine/scan/proportions';

import { AVERAGE_SHAPE } from '../../../dev/camera/head';
import { anyShape, between, check, frameOf, lower } from './frames';

const measure = (changes) => measureFace([frameOf('front', changes)]);

test('the ratios are the quotients of the lengths', () => {
  check(
    fc.property(
      fc.array(anyShape, { minLength: 1, maxLength: 4 }),
      between(-10, 10),
      (shapes, pitch) => {
        const his = measureFace(
          shapes.map((shape) => frameOf('front', { shape, pitch, fieldOfView: 55 })),
        );
        expect(his.lengthToWidth).toBe(his.faceLength / his.cheekWidth);
        expect(his.jawToCheek).toBe(his.jawWidth / his.cheekWidth);
        expect(his.foreheadToJaw).toBe(his.foreheadWidth / his.jawWidth);
      },
    ),
    40,
  );
});

test('moving, scaling or rolling the picture changes nothing', () => {
  check(
    fc.property(
      anyShape,
      between(0.5, 4),
      between(-0.2, 0.2),
      between(-90, 90),
      (shape, scale, angle, shift) => {
        const move = ({ x, y }) => ({
          x: shift + scale * (x * Math.cos(angle) - y * Math.sin(angle)),
          y: shift + scale * (x * Math.sin(angle) + y * Math.cos(angle)),
        });
        const moved = measure({ shape, move });
        for (const [name, figure] of Object.entries(measure({ shape })))
          expect(moved[name]).toBeCloseTo(figure, 6);
      },
    ),
    40,
  );
});

test('one stray frame in a hold changes nothing', () => {
  const steady = frameOf('front');
  const stray = frameOf('front', { shape: { length: 3, jaw: -3, forehead: 3, chin: -3 } });
  expect(measureFace([steady, stray, steady])).toEqual(measureFace([steady]));
});

test.each(['length', 'jaw', 'forehead', 'chin'])(
  'more %s places him higher on that scale',
  (name) => {
    const place = (step) =>
      placeProportions(measure({ shape: { ...AVERAGE_SHAPE, [name]: step } }))[name];
    expect(place(-2)).toBeLessThan(-1);
    expect(Math.abs(place(0))).toBeLessThan(0.5);
    expect(place(2)).toBeGreaterThan(1);
  },
);

test('distance follows from the eyes and the field of view', () => {
  // 76 px between the eyes is 63 mm, and 90° across 360 px is a focal length of 180 px.
  expect(estimateDistanceCm(frameOf('front', { fieldOfView: 90 }))).toBeCloseTo((6.3 * 180) / 76);
  expect(measure({ fieldOfView: 2 })).toEqual(measure({ fieldOfView: null }));
});

test('an outline seen close up, or with parted lips, belongs to a shorter face', () => {
  const { lengthToWidth } = measure();
  expect(measure({ fieldOfView: 55 }).lengthToWidth).toBeLessThan(lengthToWidth * 0.92);
  expect(measure({ move: lower(/lowerLip/, 15) }).lengthToWidth).toBeLessThan(lengthToWidth * 0.99);
});

test('the overlay draws the lines that were measured', () => {
  const { face, width, height } = frameOf('front');
  const overlay = traceOverlay(face.landmarks, width, height);
  const span = (line) => distance(...line.map(({ x, y }) => ({ x: x * overlay.aspectRatio, y })));
  expect(span(overlay.length) / span(overlay.cheek)).toBeCloseTo(measure().lengthToWidth);
  expect(span(overlay.forehead) / span(overlay.jaw)).toBeCloseTo(measure().foreheadToJaw);
});

test.each([
  [1280, 720, { left: 370, top: 0, width: 540, height: 720 }, 32.9],
  [480, 640, { left: 0, top: 0, width: 480, height: 640 }, 55.4],
  [720, 1280, { left: 0, top: 160, width: 720, height: 960 }, 43],
])(
  'a %d by %d picture has 70° along its long side, before the crop',
  (width, height, window, degrees) => {
    expect(findFrameWindow(width, height)).toEqual(window);
    expect(assumeFieldOfView(width, height)).toBeCloseTo(degrees, 1);
  },
);
