import { lab65 } from 'culori';
import fc from 'fast-check';

import { palettes } from '@/data/palettes';
import { evennessWords, shineWords } from '@/data/skinWords';
import { deriveGuidance, type GuidedScan } from '@/engine/guidance/derive';
import { toLab, toLinear } from '@/engine/guidance/photo/color';

import {
  CASTS,
  inRoom,
  PAINTS,
  underLight,
  withBlotches,
  withFringe,
  withShinyForehead,
  withStubble,
} from '../../../bench/guidance/retouch';
import { paintFace, SKINS } from './paintedFace';

const scanOf = (changes = {}, brightness = 130): GuidedScan => ({
  confidenceBand: 'high',
  familyId: 'oval',
  readings: { front: { brightness } },
  ...changes,
});
const guide = (photo, earlier = null) => deriveGuidance(scanOf(), photo, earlier);
const gates = (guidance) => Object.keys(guidance).filter((kind) => guidance[kind].gatePassed);
const face = paintFace(SKINS[0].color);

describe('gates', () => {
  test.each([
    ['high', 'oval', ['haircut', 'beard', 'skin', 'color']],
    ['medium', 'oval', ['haircut', 'beard']],
    ['low', null, []],
  ])('a %s scan', (confidenceBand, familyId, passed) => {
    expect(gates(deriveGuidance(scanOf({ confidenceBand, familyId }), face))).toEqual(passed);
  });

  test.each([
    [89.9, { gatePassed: false, gap: 'dim' }],
    [90, { gatePassed: true }],
    [180, { gatePassed: true }],
    [180.1, { gatePassed: false, gap: 'bright' }],
  ])('a front brightness of %d decides Skin alone', (brightness, skin) => {
    expect(deriveGuidance(scanOf({}, brightness), face)).toMatchObject({
      skin,
      color: { gatePassed: true },
    });
  });

  test.each([
    ['no face', { ...face, landmarks: null }],
    ['only black', underLight([0, 0, 0])(face)],
    ['burnt-out skin', underLight([2, 2, 2])(face)],
    ['no pixels', { ...face, pixels: { width: 0, height: 0, data: new Uint8Array() } }],
  ])('a photo with %s still gives styles', (_name, photo) => {
    expect(gates(guide(photo))).toEqual(['haircut', 'beard']);
  });

  test('a black-and-white photo has no undertone', () => {
    expect(guide(paintFace([150, 150, 150])).color.undertone).toBeNull();
  });
});

describe.each(SKINS)('$depth, $undertone skin', ({ color, undertone, depth }) => {
  const photo = paintFace(color);

  test('is read as it was painted', () => {
    expect(guide(photo)).toMatchObject({
      skin: { shine: 'matte', evenness: 'even' },
      color: { undertone, depth },
    });
  });

  test('keeps its undertone or is refused under any cast', () => {
    const gain = fc.double({ min: 0.8, max: 1.1, noNaN: true });
    fc.assert(
      fc.property(fc.tuple(gain, gain, gain), (gains) => {
        expect([undertone, null]).toContain(guide(underLight(gains)(photo)).color.undertone);
      }),
      { seed: 4, numRuns: 25 },
    );
  });

  test('is not misled by paint, and paint hides no cast', () => {
    for (const room of [
      inRoom(PAINTS.blue, PAINTS.white),
      inRoom(PAINTS.sage, PAINTS.navy),
      inRoom(PAINTS.pink, PAINTS.black),
    ]) {
      const painted = room(photo);
      expect(guide(painted).color.undertone).toBe(undertone);
      for (const cast of Object.values(CASTS))
        expect(guide(cast(0.1)(painted)).color).toMatchObject({ gap: 'tintedLight' });
    }
  });

  test('shows shine and blotches, but not stubble or a fringe', () => {
    expect(guide(withFringe(withStubble(photo)))).toEqual(guide(photo));
    expect(guide(withBlotches(photo)).skin).toMatchObject({
      shine: 'matte',
      evenness: expect.stringMatching(/mostlyEven|varied/),
    });
    expect(guide(withShinyForehead(photo)).skin).toMatchObject({
      shineZones: ['forehead'],
      evenness: 'even',
    });
  });
});

test('an earlier undertone holds near a boundary, and gives way far from it', () => {
  const barelyWarm = paintFace([205, 160, 136]);
  expect(guide(barelyWarm).color.undertone).toBe('warm');
  expect(guide(barelyWarm, 'neutral').color.undertone).toBe('neutral');
  expect(guide(barelyWarm, 'cool').color.undertone).toBe('warm');
});

test('CIELAB agrees with culori', () => {
  const level = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(level, level, level, (r, g, b) => {
      const ours = toLab({ r: toLinear(r), g: toLinear(g), b: toLinear(b) });
      const theirs = lab65({ mode: 'rgb', r: r / 255, g: g / 255, b: b / 255 });
      expect(Math.hypot(ours.l - theirs.l, ours.a - theirs.a, ours.b - theirs.b)).toBeLessThan(
        0.15,
      );
    }),
    { seed: 4 },
  );
});

test('nine different palettes each have twelve best and four other, careful colors', () => {
  const all = Object.values(palettes).flatMap((byDepth) => Object.values(byDepth));
  expect(new Set(all.map(({ best }) => best.map(({ hex }) => hex).join())).size).toBe(9);
  for (const { best, caution } of all) {
    expect([best.length, caution.length]).toEqual([12, 4]);
    expect(new Set([...best, ...caution].map(({ name }) => name)).size).toBe(16);
  }
});

test('skin words name no condition and give no score', () => {
  expect(JSON.stringify([shineWords, evennessWords])).not.toMatch(
    /acne|rosacea|eczema|pigmentation|treat|cure|healthy|flaw|score|%/i,
  );
});
