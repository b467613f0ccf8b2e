import fc from 'fast-check';

import {
  advanceHold,
  findStubbornFault,
  HINT_LINGER_MS,
  HOLD_MS,
  isHeld,
} from '@/engine/scan/capture';

import { AVERAGE_SHAPE } from '../../../dev/camera/head';
import { exposeFrame } from '../../../dev/camera/sensor';

jest.mock('../../../dev/camera/jpeg', () => ({}));

const good = exposeFrame(AVERAGE_SHAPE, 0, 1).observation;
const frames = {
  good,
  dark: exposeFrame(AVERAGE_SHAPE, 0, 0.2).observation,
  turned: exposeFrame(AVERAGE_SHAPE, 15, 1).observation,
  crowded: { ...good, faceCount: 2 },
};

function play(steps) {
  let hold = null;
  let now = 0;
  return steps.map(([name, gap]) => {
    now += gap;
    hold = advanceHold(hold, frames[name], 'front', now);
    return { name, now, hold };
  });
}

const repeat = (name, count, gap = 100) => Array.from({ length: count }, () => [name, gap]);
const anyFrame = fc.oneof(
  { arbitrary: fc.constant('good'), weight: 3 },
  fc.constantFrom('dark', 'turned', 'crowded'),
);
const anyRun = fc.array(fc.tuple(anyFrame, fc.integer({ min: 16, max: 700 })), {
  minLength: 20,
  maxLength: 60,
});
const check = (holds) => fc.assert(fc.property(anyRun, holds), { seed: 7, numRuns: 200 });

test('a view is held after one second of passing frames, and not before', () => {
  expect(play(repeat('good', 12)).findIndex(({ hold }) => isHeld(hold))).toBe(10);
});

test('a stalled camera is not a hold', () => {
  expect(isHeld(play(repeat('good', 2, 5000)).at(-1).hold)).toBe(false);
});

test('no failing frame lies within the second before a capture, or among its frames', () => {
  check((steps) => {
    const states = play(steps);
    for (const { now, hold } of states.filter((state) => isHeld(state.hold))) {
      const lastSecond = states.filter((state) => state.now <= now && state.now >= now - HOLD_MS);
      expect(lastSecond.every(({ name }) => name === 'good')).toBe(true);
      expect(hold.frames.every((frame) => frame === good)).toBe(true);
    }
  });
});

test('a hint is never replaced by another correction before it can be read', () => {
  check((steps) => {
    const changes = play(steps).filter(
      (state, index, all) => state.hold.hint !== all[index - 1]?.hold.hint,
    );
    changes.slice(1).forEach(({ now, hold }, index) => {
      if (hold.hint) expect(now - changes[index].now).toBeGreaterThanOrEqual(HINT_LINGER_MS);
    });
  });
});

test('after 15 s of blocks, the gate that blocked most is named', () => {
  const states = play([...repeat('dark', 100), ...repeat('good', 5), ...repeat('turned', 51)]);
  expect(findStubbornFault(states.at(-2).hold)).toBeNull();
  expect(findStubbornFault(states.at(-1).hold)).toBe('tooDark');
});
