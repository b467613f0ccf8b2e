import fc from 'fast-check';

import { mirrorMesh, toContours } from '@/engine/face/mesh';
import { readShape } from '@/engine/face/shape';
import { distance, rotate } from '@/engine/geometry';
import { estimateDistanceCm } from '@/engine/scan/conditions';
import { assumeFieldOfView, findFrameWindow } from '@/engine/scan/framing';
import { measureFace, readHead } from '@/engine/scan/measure';
import { traceOverlay } from '@/engine/scan/overlay';
import { placeProportions } from '@/engine/scan/proportions';

import { seededRandom } from '../../../bench/faces/random';
import { AVERAGE_SHAPE, findLandmarks, FRAME } from '../../../dev/camera/head';
import { anyShape, between, check, movePoints } from './frames';

const average = findLandmarks(AVERAGE_SHAPE, 0);
const measure = (mesh, fieldOfView = null) =>
  measureFace(readHead(mesh, { ...FRAME, fieldOfView }));

test('the ratios are the quotients of the lengths', () => {
  const his = measure(average, 55);
  expect(his.lengthToWidth).toBeCloseTo(his.faceLength / his.cheekWidth, 9);
  expect(his.jawToCheek).toBeCloseTo(his.jawWidth / his.cheekWidth, 9);
  expect(his.foreheadToJaw).toBeCloseTo(his.foreheadWidth / his.jawWidth, 9);
});

test('moving, scaling, rolling or turning the mesh changes nothing', () => {
  check(
    fc.property(
      anyShape,
      between(0.5, 4),
      between(-0.2, 0.2),
      between(-8, 8),
      (shape, scale, angle, yaw) => {
        const move = ({ x, y, z }) => ({
          ...rotate({ x: x * scale + 40, y: y * scale }, angle),
          z: z * scale,
        });
        const moved = measure(movePoints(findLandmarks(shape, yaw), move));
        for (const [name, figure] of Object.entries(measure(findLandmarks(shape, 0))))
          expect(moved[name]).toBeCloseTo(figure, 6);
      },
    ),
    40,
  );
});

test('a mirrored mesh has the same shape, however lopsided it is', () => {
  const random = seededRandom();
  const mesh = Array.from({ length: 468 }, () => ({ x: random(), y: random(), z: random() }));
  expect(readShape(toContours(mirrorMesh(mesh)))).toEqual(
    readShape(toContours(mesh)).map((value) => expect.closeTo(value, 9)),
  );
});

test.each([
  ['length', { length: 1 }],
  ['jaw', { jaw: 1, forehead: -1 }],
  ['forehead', { forehead: 1 }],
  ['chin', { chin: 1, forehead: -0.5 }],
])('a head drawn with more %s stands higher on that scale', (name, more) => {
  const place = (step) => {
    const shape = Object.keys(AVERAGE_SHAPE).map((part) => [part, step * (more[part] ?? 0)]);
    return placeProportions(measure(findLandmarks(Object.fromEntries(shape), 0)))[name];
  };
  expect(place(-2)).toBeLessThan(place(0) - 1);
  expect(Math.abs(place(0))).toBeLessThan(0.5);
  expect(place(2)).toBeGreaterThan(place(0) + 1);
});

test('a scan by the first ruler keeps the scales that it was shown on', () => {
  const figures = {
    lengthToWidth: 1.401,
    jawToCheek: 0.8942,
    foreheadToJaw: 0.9521,
    chinAngle: 126.78,
  };
  expect(Object.values(placeProportions({ ...figures, ruler: 1 }))).toEqual(
    [1, 0, 0, -1].map((standing) => expect.closeTo(standing)),
  );
});

test('distance follows from the eyes and the field of view', () => {
  // 76 px between the eyes is 63 mm, and 90° across 360 px is a focal length of 180 px.
  expect(estimateDistanceCm(average, { ...FRAME, fieldOfView: 90 })).toBeCloseTo((6.3 * 180) / 76);
  expect(measure(average, 2)).toEqual(measure(average));
});

test('an outline seen close up belongs to a shorter face', () => {
  const { lengthToWidth } = measure(average);
  expect(measure(average, 55).lengthToWidth).toBeLessThan(lengthToWidth * 0.92);
});

test('the overlay draws the lines that the figures stand for', () => {
  const overlay = traceOverlay(average, FRAME);
  const span = (line) => distance(...line.map(({ x, y }) => ({ x: x * overlay.aspectRatio, y })));
  expect(span(overlay.length) / span(overlay.cheek)).toBeCloseTo(measure(average).lengthToWidth, 1);
  expect(span(overlay.forehead) / span(overlay.jaw)).toBeCloseTo(measure(average).foreheadToJaw, 1);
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
