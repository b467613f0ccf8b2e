import fc from 'fast-check';

import { FAMILY_CENTERS, POPULATION } from '@/data/scan/calibration';
import { chooseFamily } from '@/engine/scan/family';
import { PROPORTION_FIGURES } from '@/engine/scan/proportions';
import { FAMILY_IDS } from '@/types/family';

import { anyShape, between, check } from './frames';

const anyEarlier = fc.constantFrom(null, ...FAMILY_IDS);

const measurementAt = (standing) =>
  Object.fromEntries(
    Object.entries(POPULATION).map(([name, { mean, spread }]) => [
      PROPORTION_FIGURES[name],
      mean + spread * standing(name),
    ]),
  );
const anyMan = anyShape.map((shape) => measurementAt((name) => shape[name]));
const onTheWay = (from, to, share) =>
  measurementAt(
    (name) => FAMILY_CENTERS[from][name] * (1 - share) + FAMILY_CENTERS[to][name] * share,
  );

test.each([
  ['oval', {}],
  ['round', { length: -2 }],
  ['square', { jaw: 1, chin: 2 }],
  ['rectangle', { length: 2, jaw: 1 }],
  ['diamond', { jaw: -2 }],
  ['heart', { forehead: 2, chin: -1 }],
  ['triangle', { jaw: 1, forehead: -2 }],
])('%s is the family of a man who differs from the average by %j', (familyId, standing) => {
  expect(
    chooseFamily(
      measurementAt((name) => standing[name] ?? 0),
      null,
    ),
  ).toEqual({ familyId, nearFamilyId: null });
});

test('a length of 1.5 with a jaw of 0.9 is always a rectangle', () => {
  check(
    fc.property(
      anyMan,
      between(1.5, 1.7),
      between(0.9, 1),
      anyEarlier,
      (man, lengthToWidth, jawToCheek, earlier) => {
        expect(chooseFamily({ ...man, lengthToWidth, jawToCheek }, earlier).familyId).toBe(
          'rectangle',
        );
      },
    ),
  );
});

test('a length under 1.25 with a rounded chin is always round', () => {
  check(
    fc.property(
      anyMan,
      between(1.1, 1.249),
      between(120, 150),
      anyEarlier,
      (man, lengthToWidth, chinAngle, earlier) => {
        expect(chooseFamily({ ...man, lengthToWidth, chinAngle }, earlier).familyId).toBe('round');
      },
    ),
  );
});

test('a man near a border is told of the family across it', () => {
  expect(chooseFamily(onTheWay('oval', 'square', 0.45), null)).toEqual({
    familyId: 'oval',
    nearFamilyId: 'square',
  });
});

test('a rescan just over the border keeps his family and names the other', () => {
  const measurement = onTheWay('oval', 'square', 0.65);
  expect(chooseFamily(measurement, null).familyId).toBe('square');
  expect(chooseFamily(measurement, 'oval')).toEqual({ familyId: 'oval', nearFamilyId: 'square' });
});

test.each(FAMILY_IDS)('a typical %s face wins over any earlier family', (familyId) => {
  for (const earlier of FAMILY_IDS)
    expect(chooseFamily(onTheWay(earlier, familyId, 1), earlier).familyId).toBe(familyId);
});

test('the same measurement gives the same answer on a rescan', () => {
  check(
    fc.property(anyMan, anyEarlier, (man, earlier) => {
      const choice = chooseFamily(man, earlier);
      expect(chooseFamily(man, choice.familyId)).toEqual(choice);
      expect(choice.nearFamilyId).not.toBe(choice.familyId);
    }),
  );
});
