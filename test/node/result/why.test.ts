import fc from 'fast-check';

import { families } from '@/data/families';
import { FAMILY_CENTERS, POPULATIONS } from '@/data/scan/calibration';
import { describeComparison, readScales } from '@/engine/result/scales';
import { describeTypical, explainFamily } from '@/engine/result/why';
import { FAMILY_IDS } from '@/types/family';

function measure(standing, ruler = 2) {
  const figure = (name) =>
    POPULATIONS[ruler][name].mean + standing[name] * POPULATIONS[ruler][name].spread;
  return {
    ruler,
    lengthToWidth: figure('length'),
    jawToCheek: figure('jaw'),
    foreheadToJaw: figure('forehead'),
    chinAngle: figure('chin'),
  };
}

const SIDE_WORDS = [
  [-1, /\b(short|compact|narrow|slim|taper|point)/i],
  [0, /\b(mid-range|in step|average|even)\b/i],
  [1, /\b(long|wide|broad|strong|firm)/i],
];
const PARTS = {
  Length: /\b(face|length)\b/i,
  Jaw: /\bjaw/i,
  Forehead: /\bforehead/i,
  Chin: /\bchin/i,
};
const sideSaid = (words) => SIDE_WORDS.find(([, pattern]) => pattern.test(words))?.[0];

/** Reads prose as a user would, knowing nothing of how it was built. */
function readClaims(prose) {
  return prose
    .replace(/\(.*?\)/g, '')
    .split(/[,.]| and (?=a |you)| that | below /)
    .filter((clause) => sideSaid(clause) !== undefined)
    .flatMap((clause) =>
      Object.keys(PARTS)
        .filter((title) => PARTS[title].test(clause))
        .map((title) => [title, sideSaid(clause)]),
    );
}

const scalesShown = (measurement) =>
  readScales(measurement).map(({ title, verdict }) => [title, sideSaid(verdict)]);

const anyStanding = fc.integer({ min: -300, max: 300 }).map((hundredths) => hundredths / 100);
const anyMeasurement = fc
  .tuple(
    fc.record({ length: anyStanding, jaw: anyStanding, forehead: anyStanding, chin: anyStanding }),
    fc.constantFrom(1, 2),
  )
  .map(([standing, ruler]) => measure(standing, ruler));
const check = (...property) => fc.assert(fc.property(...property), { seed: 10, numRuns: 1000 });

test('the reader of claims finds them in free prose', () => {
  expect(readClaims('Widest at the cheekbones, narrowing to the forehead and the chin.')).toEqual([
    ['Forehead', -1],
    ['Chin', -1],
  ]);
  expect(readClaims('A strong jaw below a narrower forehead.')).toEqual([
    ['Jaw', 1],
    ['Forehead', -1],
  ]);
});

// Any family goes with any figures, since an earlier scan or an older ruler may have chosen it.
test('neither the why nor the description says what a scale does not', () => {
  check(fc.constantFrom(...FAMILY_IDS), anyMeasurement, (familyId, measurement) => {
    const why = readClaims(explainFamily(familyId, measurement));
    expect(why.length).toBeGreaterThan(0);
    expect(scalesShown(measurement)).toEqual(
      expect.arrayContaining([...why, ...readClaims(families[familyId].description)]),
    );
  });
});

test('a scale’s word agrees with its dot, and with its figure as printed beside the average', () => {
  check(anyMeasurement, (measurement) => {
    for (const { verdict, standing, figure, average } of readScales(measurement)) {
      const side = sideSaid(verdict);
      if (side === 0) expect(Math.abs(standing)).toBeLessThan(0.5);
      else
        expect([standing, parseFloat(figure) - parseFloat(average)].map(Math.sign)).toEqual([
          side,
          side,
        ]);
    }
  });
});

test('each family’s typical man gets a reason of his own', () => {
  const whys = FAMILY_IDS.map((id) => explainFamily(id, measure(FAMILY_CENTERS[id])));
  expect(whys.filter((why) => why.includes('all four'))).toEqual([]);
  expect(new Set(whys.map((why) => readClaims(why).sort().join())).size).toBe(FAMILY_IDS.length);
});

test.each(FAMILY_IDS)('what is called typical of %s is what its typical man’s scales say', (id) => {
  const claims = readClaims(describeTypical(id));
  expect(claims.length).toBeGreaterThan(0);
  expect(scalesShown(measure(FAMILY_CENTERS[id]))).toEqual(expect.arrayContaining(claims));
});

test('the why quotes his own figure', () => {
  const measurement = {
    ...measure({ length: 0, jaw: 0, forehead: 0, chin: 0 }),
    lengthToWidth: 1.2,
  };
  expect(explainFamily('round', measurement)).toBe(
    'Compared with other men, your face is shorter (1.20 times your cheek width).',
  );
});

test('only an older scan is said to keep its own scales', () => {
  expect(describeComparison({ ruler: 1 })).toContain('earlier version');
  expect(describeComparison({ ruler: 2 })).not.toContain('earlier version');
});
