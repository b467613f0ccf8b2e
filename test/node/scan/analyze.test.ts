import fc from 'fast-check';

import { FAMILY_CENTERS } from '@/data/scan/calibration';
import { RULER } from '@/data/scan/ruler';
import { analyzeScan } from '@/engine/scan/analyze';
import { bandOf, findLightHint } from '@/engine/scan/confidence';
import { GATES } from '@/engine/scan/gates';
import { judgeView } from '@/engine/scan/judgeView';
import { mapViews } from '@/engine/scan/views';
import { FAMILY_IDS } from '@/types/family';

import { anyShape, between, check, frameOf, lower, movePoints, scanOf, stillOf } from './frames';

const viewOf = (view, still) => judgeView(view, { ...still, frames: [frameOf(view)] });

test('any head in good light is High, wherever in the range he turns', () => {
  check(
    fc.property(anyShape, between(20, 40), between(-40, -20), (shape, left, right) => {
      const yaws = { front: 0, left, right };
      const scan = analyzeScan(
        mapViews((view) => viewOf(view, stillOf(view, { shape, yaw: yaws[view] }))),
        null,
      );
      expect(scan).toMatchObject({
        status: 'complete',
        confidence: 1,
        weakness: null,
        familyId: expect.any(String),
      });
    }),
    12,
  );
});

test('a brightness of 60 to 75 is captured and then abstains, even on a rescan', () => {
  check(
    fc.property(between(60, 75), (brightness) => {
      expect(analyzeScan(scanOf({ brightness }), { familyId: 'oval' })).toMatchObject({
        status: 'abstained',
        confidenceBand: 'low',
        weakness: 'dim',
        familyId: null,
        nearFamilyId: null,
      });
    }),
    30,
  );
});

test.each([
  [0.54, 'low'],
  [0.55, 'medium'],
  [0.74, 'medium'],
  [0.75, 'high'],
])('a confidence of %d is %s', (confidence, band) => {
  expect(bandOf(confidence)).toBe(band);
});

test('confidence is rounded before it is banded', () => {
  // This brightness scores 0.746.
  expect(analyzeScan(scanOf({ brightness: 87.3 }), null)).toMatchObject({
    confidence: 0.75,
    confidenceBand: 'high',
  });
});

test.each([
  ['dim', { brightness: 82 }],
  ['glare', { brightness: 199 }],
  ['blur', { sharpness: (RULER.sharpness.gate + RULER.sharpness.good) / 2 }],
])('a Medium scan names %s as its weakness', (weakness, changes) => {
  expect(analyzeScan(scanOf(changes), null)).toMatchObject({
    status: 'complete',
    confidenceBand: 'medium',
    weakness,
  });
});

test('of two small costs, the larger is named', () => {
  const leaning = scanOf(mapViews((view) => ({ pitch: GATES.maxLean[view], brightness: 95 })));
  expect(analyzeScan(leaning, null)).toMatchObject({ confidenceBand: 'medium', weakness: 'pose' });
});

test('a front whose features sit elsewhere than in the sides abstains', () => {
  const { pixels, traced } = stillOf('front');
  const front = viewOf('front', {
    pixels,
    traced: { ...traced, mesh: movePoints(traced.mesh, lower(/Lip|Brow/, 6)) },
  });
  expect(analyzeScan({ ...scanOf(), front }, { familyId: 'oval' })).toMatchObject({
    status: 'abstained',
    weakness: 'mismatch',
  });
});

test('a Front in poor light is never High however good the sides, and the light is named', () => {
  const poorLight = fc.oneof(
    between(60, 87).map((brightness) => ['dim', { brightness }]),
    between(0.1, RULER.evenness.gate).map((evenness) => ['sideLight', { evenness }]),
  );
  check(
    fc.property(poorLight, ([weakness, front]) => {
      const views = scanOf({ front });
      const scan = analyzeScan(views, null);
      expect(scan.confidenceBand ?? scan.fault).toMatch(/medium|weakFront/);
      const hint = findLightHint(frameOf('front', front), 'front');
      expect([scan.weakness, views.front.weakness, hint]).toEqual([weakness, weakness, weakness]);
    }),
    30,
  );
});

test('poor light is named before a chin that it may have misplaced', () => {
  const { front } = scanOf({ front: { evenness: 0.5, pitch: -11 } });
  expect(front).toMatchObject({ fault: 'weakFront', weakness: 'sideLight' });
});

test('a Front that would abstain alone is retaken, and one dim side is only marked', () => {
  expect(analyzeScan(scanOf({ front: { brightness: 70 } }), null)).toEqual({
    status: 'failed',
    view: 'front',
    fault: 'weakFront',
    weakness: 'dim',
  });
  const views = scanOf({ left: { brightness: 70 } });
  expect([views.left.weakness, analyzeScan(views, null).confidence]).toEqual(['dim', 0.8]);
});

test.each(FAMILY_IDS)(
  'only with a full beard is a %s face told that it was measured with one',
  (id) => {
    const isTold = (wears) => {
      const front = viewOf('front', stillOf('front', { shape: FAMILY_CENTERS[id], wears }));
      return analyzeScan({ ...scanOf(), front }, null).hasFullBeard;
    };
    expect([isTold('fullBeard'), isTold(null)]).toEqual([true, false]);
  },
);

test('readings are the median of the frames that passed the gates', () => {
  const frames = [22, 5, 39, 25].map((yaw) => frameOf('left', { yaw }));
  const left = judgeView('left', { ...stillOf('left'), frames });
  expect(analyzeScan({ ...scanOf(), left }, null).readings.left.yaw).toBe(25);
});

test.each([
  [
    'a view with no frames',
    { right: judgeView('right', { ...stillOf('right'), frames: [] }) },
    'right',
    'noFace',
  ],
  [
    'a photo with no face',
    { right: viewOf('right', { ...stillOf('right'), traced: null }) },
    'right',
    'noFace',
  ],
  [
    'a turn between the hold and the photo',
    { front: viewOf('front', stillOf('front', { yaw: 15 })) },
    'front',
    'turnRight',
  ],
  ['an unturned head', scanOf({ yaw: 0 }), 'left', 'turnLeft'],
  ['a second face', scanOf({ faceCount: 2 }), 'front', 'manyFaces'],
])('%s fails the scan', (_name, views, view, fault) => {
  expect(analyzeScan({ ...scanOf(), ...views }, { familyId: 'oval' })).toEqual({
    status: 'failed',
    view,
    fault,
  });
});
