import fc from 'fast-check';

import { findGateFault } from '@/engine/scan/gates';
import { VIEW_NAMES } from '@/types/scan';

import { anyShape, check, frameOf, lower, zoom } from './frames';

test('a good frame of any head passes in each view', () => {
  check(
    fc.property(anyShape, fc.constantFrom(...VIEW_NAMES), (shape, view) => {
      expect(findGateFault(frameOf(view, { shape }), view)).toBeNull();
    }),
  );
});

test.each([
  ['noFace', { face: null, faceCount: 0 }],
  ['manyFaces', { faceCount: 2 }],
  ['tooDark', { brightness: 59.9 }],
  [null, { brightness: 60 }],
  [null, { brightness: 200 }],
  ['tooBright', { brightness: 200.1 }],
  ['backlit', { highlights: 80, backdrop: 245 }],
  ['tooFar', { move: zoom(0.72) }],
  [null, { move: zoom(0.75) }],
  ['tooClose', { move: zoom(1.8) }],
  ['tooClose', { move: zoom(1.5), fieldOfView: 60 }],
  ['cutOff', { move: lower(/./, 140) }],
  ['chinTooHigh', { pitch: 10.5 }],
  ['chinTooLow', { pitch: -10.5 }],
  ['tilted', { roll: -10.5 }],
  ['mouthOpen', { move: lower(/lowerLip/, 30) }],
  ['blurry', { sharpness: 18 }],
])('the front view gives %s for %j', (fault, changes) => {
  expect(findGateFault(frameOf('front', changes), 'front')).toBe(fault);
});

test.each([
  ['front', -8, 8],
  ['left', 20, 40],
  ['right', -40, -20],
])('the %s view takes a yaw from %d to %d, and says which way to turn', (view, min, max) => {
  const faults = [min - 0.1, min, max, max + 0.1].map((yaw) =>
    findGateFault(frameOf(view, { yaw }), view),
  );
  expect(faults).toEqual(['turnLeft', null, null, 'turnRight']);
});

test('in the dark it asks for light before it asks for a face', () => {
  const frame = frameOf('front', { brightness: 12, face: null, faceCount: 0 });
  expect(findGateFault(frame, 'front')).toBe('tooDark');
});

test.each([1, 0.6])(
  'dark skin before a white wall is not backlit at %d times the light',
  (light) => {
    const frame = frameOf('front', { highlights: 102 * light, backdrop: 225 * light });
    expect(findGateFault(frame, 'front')).toBeNull();
  },
);

test.each(['brightness', 'yaw', 'pitch', 'roll', 'highlights', 'sharpness', 'fieldOfView'])(
  'a %s that is not a number is never captured',
  (reading) => {
    expect(findGateFault(frameOf('front', { [reading]: NaN }), 'front')).not.toBeNull();
  },
);
