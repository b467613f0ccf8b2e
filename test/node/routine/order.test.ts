import fc from 'fast-check';

import { dropPosition, limitDrag, stepAside } from '@/engine/routine/drag';
import { progressOf } from '@/engine/routine/progress';
import { planRun, runProgress } from '@/engine/routine/run';
import { reorder } from '@/engine/routine/steps';

const anySteps = fc
  .array(
    fc.record({ timeOfDay: fc.constantFrom('morning', 'evening', 'any'), active: fc.boolean() }),
    { minLength: 1, maxLength: 12 },
  )
  .map((steps) => steps.map((step, order) => ({ ...step, id: `step ${order}`, order })));

const check = (property) => fc.assert(property, { seed: 5, numRuns: 200 });
const idsOf = (steps) => steps.map(({ id }) => id);

test('a move puts the step where asked, and keeps the others in their order', () => {
  check(
    fc.property(anySteps, fc.nat(), fc.nat(12), (steps, pick, position) => {
      const moved = steps[pick % steps.length];
      const card = reorder(steps, moved, position).sort((a, b) => a.order - b.order);
      const before = steps.filter(({ id }) => idsOf(card).includes(id));
      const others = (list) => idsOf(list).filter((id) => id !== moved.id);
      expect(idsOf(card).indexOf(moved.id)).toBe(Math.min(position, card.length - 1));
      expect(others(card)).toEqual(others(before));
      expect(card.map(({ order }) => order)).toEqual(before.map(({ order }) => order));
    }),
  );
});

test('at any hour, a run starts on the step that is shown as next', () => {
  check(
    fc.property(anySteps, fc.nat(12), fc.nat(23), (steps, done, hour) => {
      const doneIds = idsOf(steps.slice(0, done));
      const run = planRun(steps, doneIds, new Date(2027, 0, 7, hour));
      expect(runProgress(steps, run).next).toBe(progressOf(steps, doneIds).next);
    }),
  );
});

test('a dragged row passes a neighbor at its middle, whatever its height', () => {
  const heights = [60, 60, 120, 60];
  const distances = [-500, -31, -29, 0, 59, 61, 151, 500];
  expect(distances.map((distance) => dropPosition(heights, 1, distance))).toEqual([
    0, 0, 1, 1, 1, 2, 3, 3,
  ]);
  expect([-500, 10, 500].map((distance) => limitDrag(heights, 1, distance))).toEqual([
    -60, 10, 180,
  ]);
  expect([0, 1, 2, 3].map((position) => stepAside(position, 0, 2))).toEqual([0, -1, -1, 0]);
  expect([0, 1, 2, 3].map((position) => stepAside(position, 3, 1))).toEqual([0, 1, 1, 0]);
});
