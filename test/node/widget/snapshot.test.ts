import fc from 'fast-check';

import { BLANK_CARD, EMPTY_CARD, LAPSED_CARD, routineCard } from '@/engine/widget/cards';
import { runActivity } from '@/engine/widget/runActivity';
import { cardAt, nextChangeAfter, routineSnapshot } from '@/engine/widget/snapshot';

import { routineOf, runOver, step } from './routines';

const MIDNIGHT = new Date(2027, 0, 8).getTime();
const quickly = { seed: 5, numRuns: 200 };

test('the card names the next step, with its time as the phone writes times', () => {
  const routine = routineOf([step('Wash'), step('Shave', { reminderTime: '19:30' })], ['Wash']);
  expect(routineCard(routine)).toMatchObject({
    done: 1,
    total: 2,
    title: 'Shave',
    detail: 'Next, 7:30 PM',
  });
  expect(routineCard({ ...routine, uses24Hours: true }).detail).toBe('Next, 19:30');
});

test('a finished day shows the streak once there is one', () => {
  const routine = routineOf([step('Wash')], ['Wash']);
  expect(routineCard(routine)).toMatchObject({ title: 'All done', detail: 'Back tomorrow' });
  expect(routineCard({ ...routine, streak: { current: 6 } }).detail).toBe('6 days in a row');
});

test('paused steps do not count', () => {
  expect(routineCard(routineOf([step('Wash', { active: false })], ['Wash']))).toEqual(EMPTY_CARD);
});

test('a wide widget lists four steps at most, and the next one is always among them', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 100 }), (ticks) => {
      const steps = ticks.map((_, order) => step(`Step ${order}`, { order }));
      const doneIds = steps.filter(({ order }) => ticks[order]).map(({ id }) => id);
      const card = routineCard(routineOf(steps, doneIds));
      expect(card.steps).toHaveLength(Math.min(4, ticks.length));
      expect(card.steps.find(({ isDone }) => !isDone)?.title ?? 'All done').toBe(card.title);
    }),
    quickly,
  );
});

test('at any moment it shows today, a fresh day or the lapse, and knows its next change', () => {
  const nearMidnight = fc
    .integer({ min: -12, max: 72 })
    .map((hours) => MIDNIGHT + hours * 3_600_000);
  fc.assert(
    fc.property(nearMidnight, fc.option(nearMidnight), (now, planEnd) => {
      const routine = routineOf([step('Wash')], ['Wash']);
      const snapshot = routineSnapshot(routine, planEnd && new Date(planEnd).toISOString());
      const end = planEnd ?? Infinity;
      expect(cardAt(snapshot, new Date(now))).toMatchObject(
        now >= end ? LAPSED_CARD : { total: 1, done: now < MIDNIGHT ? 1 : 0 },
      );
      const changes = [Math.min(MIDNIGHT, end), planEnd];
      expect(nextChangeAfter(snapshot, new Date(now))).toBe(changes.find((at) => at > now) ?? null);
    }),
    quickly,
  );
});

test('with no snapshot the card is blank', () => {
  expect(cardAt(null, new Date())).toEqual(BLANK_CARD);
});

test('the live activity passes over a skipped step, and has nothing to show after the last', () => {
  const steps = ['Wash', 'Shave', 'Comb'].map((title, order) => step(title, { order }));
  const run = { ...runOver(steps), skippedIds: ['Wash'] };
  expect(runActivity(steps, run)).toMatchObject({
    done: 0,
    total: 3,
    title: 'Shave',
    detail: 'Then: Comb',
  });
  expect(runActivity(steps, { ...run, doneIds: ['Shave', 'Comb'] })).toBeNull();
});
