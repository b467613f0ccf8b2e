import fc from 'fast-check';

import { agendaOn, nextStep } from '@/engine/routine/agenda';
import { isEveningAt, localTimeAt } from '@/engine/routine/localTime';
import { planRun, runProgress } from '@/engine/routine/run';
import { reorder } from '@/engine/routine/steps';

import { routineOf, step } from '../../support/routines';

const anySteps = fc
  .array(
    fc.record({ timeOfDay: fc.constantFrom('morning', 'evening', 'any'), active: fc.boolean() }),
    { minLength: 1, maxLength: 12 },
  )
  .map((steps) => steps.map((details, order) => step(`step ${order}`, { ...details, order })));

const check = (property) => fc.assert(property, { seed: 5, numRuns: 200 });
const idsOf = (steps) => steps.map(({ id }) => id);

test('a move puts the step where asked, and keeps the others in their order', () => {
  check(
    fc.property(anySteps, fc.nat(), fc.nat(12), (steps, pick, position) => {
      const moved = steps[pick % steps.length];
      const card = reorder(steps, moved.id, position).sort((a, b) => a.order - b.order);
      const before = steps.filter(({ id }) => idsOf(card).includes(id));
      const others = (list) => idsOf(list).filter((id) => id !== moved.id);
      expect(idsOf(card).indexOf(moved.id)).toBe(Math.min(position, card.length - 1));
      expect(others(card)).toEqual(others(before));
      expect(card.map(({ order }) => order)).toEqual(before.map(({ order }) => order));
    }),
  );
});

test('at any hour, a run starts on the step shown as next, and keeps to its half of the day', () => {
  check(
    fc.property(anySteps, fc.nat(12), fc.nat(23), (steps, done, hour) => {
      const routine = routineOf(steps, idsOf(steps.slice(0, done)));
      const now = localTimeAt(Date.UTC(2027, 0, 7, 4 + hour), 'UTC');
      const agenda = agendaOn(routine, routine.today);
      const { ahead } = runProgress(routine, planRun(routine, now));
      const [wanted, unwanted] = hour >= 13 ? ['evening', 'morning'] : ['morning', 'evening'];
      const has = (list, part) => list.some(({ timeOfDay }) => timeOfDay === part);
      expect(ahead[0] ?? null).toBe(nextStep(agenda, isEveningAt(now.time)));
      if (has(agenda.left, wanted))
        expect([ahead[0].timeOfDay, has(ahead, unwanted)]).toEqual([wanted, false]);
    }),
  );
});
