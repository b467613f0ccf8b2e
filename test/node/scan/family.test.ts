import fc from 'fast-check';

import { FAMILY_CENTERS, POPULATIONS } from '@/data/scan/calibration';
import { bandOf } from '@/engine/scan/confidence';
import { chooseFamily } from '@/engine/scan/family';
import { PROPORTION_FIGURES } from '@/engine/scan/proportions';
import { FAMILY_IDS } from '@/types/family';

import { anyShape, between, check } from './frames';

const anyEarlier = fc.constantFrom(null, ...FAMILY_IDS.map((familyId) => ({ familyId })));

function scanAt(standing, { confidence = 0.9, ruler = 2, ...figures } = {}) {
  const placed = Object.entries(PROPORTION_FIGURES).map(([name, figure]) => {
    const { mean, spread } = POPULATIONS[ruler][name];
    return [figure, mean + spread * (standing[name] ?? 0)];
  });
  const measurement = { ...Object.fromEntries(placed), ...figures, ruler };
  return { measurement, confidence, confidenceBand: bandOf(confidence) };
}

/** The oval's typical man is the average one, so the border lies half way. */
const towardHeart = (share, changes) =>
  scanAt(
    Object.fromEntries(
      Object.entries(FAMILY_CENTERS.heart).map(([name, at]) => [name, at * share]),
    ),
    changes,
  );

test.each([
  ['oval', {}],
  ['round', { length: -2 }],
  ['square', { length: -1.5, jaw: 1.5, chin: 2 }],
  ['rectangle', { length: 2, jaw: 1 }],
  ['diamond', { length: 1, jaw: -2 }],
  ['heart', { forehead: 2, chin: -1 }],
  ['triangle', { jaw: 1, forehead: -2 }],
])('%s is the family of a man who differs from the average by %j', (familyId, standing) => {
  expect(chooseFamily(scanAt(standing), null)).toMatchObject({ familyId, nearFamilyId: null });
});

test.each([
  ['rectangle', { lengthToWidth: between(1.5, 1.7), jawToCheek: between(0.9, 1) }],
  ['round', { lengthToWidth: between(1.1, 1.249), chinAngle: between(120, 150) }],
])('the rule for a marked %s face always holds', (familyId, marked) => {
  check(
    fc.property(anyShape, fc.record(marked), anyEarlier, (shape, figures, earlier) => {
      expect(chooseFamily(scanAt(shape, figures), earlier).familyId).toBe(familyId);
    }),
  );
});

test('a man near a border is told of the family across it', () => {
  expect(chooseFamily(towardHeart(0.45), null)).toEqual({
    familyId: 'oval',
    nearFamilyId: 'heart',
    keptEarlierFamily: false,
  });
});

test.each([
  ['an equally good scan', towardHeart(0.4, { confidence: 0.87 })],
  ['a better scan', towardHeart(0.4, { confidence: 1 })],
  ['a family alone', {}],
])('just over the border, %s keeps his family and says so', (_name, earlier) => {
  expect(chooseFamily(towardHeart(0.6), { ...earlier, familyId: 'oval' })).toEqual({
    familyId: 'oval',
    nearFamilyId: 'heart',
    keptEarlierFamily: true,
  });
});

test.each([
  [
    'a Medium scan over a High one',
    towardHeart(0.4, { confidence: 0.74 }),
    towardHeart(0.6, { confidence: 0.75 }),
  ],
  ['a clearly worse High scan', towardHeart(0.4, { confidence: 0.8 }), towardHeart(0.6)],
  ['a scan by another ruler', towardHeart(0.4, { ruler: 1 }), towardHeart(0.6)],
  ['a scan whose figures were far from today’s', towardHeart(-0.4), towardHeart(0.6)],
  ['a scan whose family is now out of reach', towardHeart(0.45), towardHeart(0.85)],
])('%s has no say', (_name, earlier, now) => {
  expect(chooseFamily(now, { ...earlier, familyId: 'oval' })).toEqual(chooseFamily(now, null));
});

test('an earlier scan changes nothing silently, and leaves a choice of at most two families', () => {
  check(
    fc.property(anyShape, (shape) => {
      const alone = chooseFamily(scanAt(shape), null);
      const choices = FAMILY_IDS.map((familyId) => chooseFamily(scanAt(shape), { familyId }));
      const swayed = choices.filter(({ keptEarlierFamily }) => keptEarlierFamily);
      expect(swayed.length).toBeLessThan(2);
      for (const choice of choices)
        expect(choice).toMatchObject(
          swayed.includes(choice) ? { nearFamilyId: alone.familyId } : alone,
        );
    }),
  );
});
