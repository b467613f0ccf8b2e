import fc from 'fast-check';

import { analyzeScan } from '@/engine/scan/analyze';
import { bandOf } from '@/engine/scan/confidence';
import { GATES } from '@/engine/scan/gates';
import { mapViews } from '@/engine/scan/views';

import { anyShape, between, check, frameOf, lower, scanOf } from './frames';

test('any head in good light is High, wherever in the range he turns', () => {
  check(
    fc.property(anyShape, between(20, 40), between(-40, -20), (shape, left, right) => {
      const scan = analyzeScan(
        {
          front: [frameOf('front', { shape })],
          left: [frameOf('left', { shape, yaw: left })],
          right: [frameOf('right', { shape, yaw: right })],
        },
        null,
      );
      expect(scan).toMatchObject({
        status: 'complete',
        confidence: 1,
        weakness: null,
        familyId: expect.any(String),
      });
    }),
    30,
  );
});

test('a brightness of 60 to 75 is captured and then abstains, even on a rescan', () => {
  check(
    fc.property(between(60, 75), (brightness) => {
      expect(analyzeScan(scanOf({ brightness }), 'oval')).toMatchObject({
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
  ['blur', { sharpness: 44 }],
])('a Medium scan names %s as its weakness', (weakness, changes) => {
  expect(analyzeScan(scanOf(changes), null)).toMatchObject({
    status: 'complete',
    confidenceBand: 'medium',
    weakness,
  });
});

test('of two small costs, the larger is named', () => {
  const leaning = mapViews((view) => [
    frameOf(view, { pitch: GATES.maxLean[view], brightness: 95 }),
  ]);
  expect(analyzeScan(leaning, null)).toMatchObject({ confidenceBand: 'medium', weakness: 'pose' });
});

test('a front whose features sit elsewhere than in the sides abstains', () => {
  const front = [frameOf('front', { move: lower(/Lip|Brow/, 8) })];
  expect(analyzeScan({ ...scanOf(), front }, 'oval')).toMatchObject({
    status: 'abstained',
    weakness: 'mismatch',
  });
});

test('full lips that the detector thins in the side views cost nothing', () => {
  const fuller = (pixels) => ({
    move: (point, name) =>
      lower(/lowerLipBottom/, pixels)(lower(/upperLipTop/, -pixels)(point, name), name),
  });
  const front = [frameOf('front', fuller(6))];
  expect(analyzeScan({ ...scanOf(fuller(2)), front }, null).confidence).toBe(1);
});

test('brows raised for one frame of a hold cost nothing', () => {
  const left = [frameOf('left'), frameOf('left', { move: lower(/Brow/, -12) }), frameOf('left')];
  expect(analyzeScan({ ...scanOf(), left }, null).confidence).toBe(1);
});

test('readings are the median of the frames that passed the gates', () => {
  const left = [22, 5, 39, 25].map((yaw) => frameOf('left', { yaw }));
  expect(analyzeScan({ ...scanOf(), left }, null).readings.left.yaw).toBe(25);
});

test.each([
  ['a view with no frames', { right: [] }, 'right', 'noFace'],
  ['an unturned head', { left: [frameOf('front')] }, 'left', 'turnLeft'],
  ['swapped sides', { left: [frameOf('right')], right: [frameOf('left')] }, 'left', 'turnLeft'],
  ['a second face', { front: [frameOf('front', { faceCount: 2 })] }, 'front', 'manyFaces'],
])('%s fails the scan', (_name, views, view, fault) => {
  expect(analyzeScan({ ...scanOf(), ...views }, 'oval')).toEqual({ status: 'failed', view, fault });
});
