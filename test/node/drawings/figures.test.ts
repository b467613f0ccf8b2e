import fc from 'fast-check';

import { FACE_SHAPES } from '@/data/drawings/faceShapes';
import { flatten, heldAt, through, track } from '@/engine/drawing/curve';
import { familyWarp } from '@/engine/drawing/familyWarp';
import { readFigures } from '@/engine/drawing/figures';
import { scattered } from '@/engine/drawing/texture';
import { distance } from '@/engine/geometry';
import { FAMILY_IDS } from '@/types/family';

const CENTER = { x: 0, y: 50 };

const pointsOf = (figures: string, step = 1) =>
  readFigures(figures, true).flatMap((curve) => flatten(curve, step));

test('a curve passes through every point and stays finite, repeated points included', () => {
  const coordinate = fc.integer({ min: -5, max: 5 });
  fc.assert(
    fc.property(
      fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 2 }),
      (points) => {
        const curve = through(points);
        expect(curve.filter((_, index) => index % 3 === 0)).toEqual(points);
        expect([...curve, track(curve).at(0.5)].every(({ x, y }) => Number.isFinite(x + y))).toBe(
          true,
        );
      },
    ),
    { seed: 1 },
  );
});

test('a half figure on the center line joins its reflection, and any other is drawn twice', () => {
  const circle = '= 0,0 50,50 0,100';
  expect(readFigures(circle, true)).toHaveLength(1);
  for (const point of pointsOf(circle)) expect(distance(point, CENTER)).toBeCloseTo(50, 1);
  expect(readFigures('= 10,0 20,5', false).map((curve) => curve[0])).toEqual([
    { x: 10, y: 0 },
    { x: -10, y: 0 },
  ]);
});

test.each(['= 0,0 curls 50,50 0,100', '= 0,100 curls 50,50 0,0'])(
  'curls stand outward on %s',
  (figure) => {
    const radii = pointsOf(figure).map((point) => distance(point, CENTER));
    expect(Math.min(...radii)).toBeGreaterThan(49.5);
    expect(Math.max(...radii)).toBeGreaterThan(52);
  },
);

test('a slip in a figure is named', () => {
  expect(() => readFigures('0,0 curles 5,5', false)).toThrow('"curles"');
});

test('stubble fills an area and leaves its hole bare', () => {
  const ring = readFigures('= 0,0 50,50 0,100; = 0,30 20,50 0,70', true);
  const radii = scattered(ring, 'dot', 3).map((dot) => distance(heldAt(dot, 0), CENTER));
  expect(radii.length).toBeGreaterThan(700);
  expect(Math.min(...radii)).toBeGreaterThan(18);
  expect(Math.max(...radii)).toBeLessThan(52);
});

test.each(FAMILY_IDS)('the oval head bends onto the %s outline', (familyId) => {
  const wanted = pointsOf(FACE_SHAPES[familyId].outline, 0.5);
  for (const point of pointsOf(FACE_SHAPES.oval.outline, 6).map(familyWarp(familyId, 'front'))) {
    expect(Math.min(...wanted.map((other) => distance(point, other)))).toBeLessThan(0.5);
  }
});
