import fc from 'fast-check';

import { withSteps } from '@/engine/routine/record';
import { BLANK_CARD, INVITATION_CARD, LAPSED_CARD, PAUSED_CARD } from '@/engine/widget/cards';
import { runActivity } from '@/engine/widget/runActivity';
import { cardAt, nextChangeAfter, routineSnapshot } from '@/engine/widget/snapshot';

import { every, marked, openedOn, routineOf, runOver, step } from '../../support/routines';

const HOUR = 3_600_000;
const TURN = Date.parse('2027-01-08T04:00Z');
const quickly = { seed: 5, numRuns: 60 };

const cardOf = (routine, moment = '2027-01-07T07:00Z') =>
  cardAt(routineSnapshot(routine, null), new Date(moment));

test('the card names the next step, with its time as the phone writes times', () => {
  const routine = routineOf([step('Wash'), step('Shave', { reminderTime: '19:30' })], ['Wash']);
  expect(cardOf(routine)).toMatchObject({
    done: 1,
    total: 2,
    title: 'Shave',
    detail: 'Next, 7:30 PM',
  });
  expect(cardOf({ ...routine, uses24Hours: true }).detail).toBe('Next, 19:30');
});

test('from the evening on, the next step is an evening one', () => {
  const routine = routineOf([step('Wash'), step('Oil', { timeOfDay: 'evening' })]);
  const moments = ['2027-01-07T16:59Z', '2027-01-07T17:00Z', '2027-01-08T03:59Z', TURN];
  expect(moments.map((at) => cardOf(routine, at).title)).toEqual(['Wash', 'Oil', 'Oil', 'Wash']);
});

test('a finished day leaves out what he skipped, and shows the streak', () => {
  const first = routineOf([step('Wash'), step('Oil')], ['Wash', 'Oil']);
  const second = marked(marked(openedOn(first, '2027-01-08'), 'Wash'), 'Oil', 'skipped');
  expect(cardOf(second)).toMatchObject({
    total: 1,
    title: 'All done',
    detail: '2 days in a row',
    steps: [{ title: 'Wash', isDone: true }],
  });
});

test('a day off names what comes next', () => {
  const routine = routineOf([step('Shave', { schedule: every(3) })], ['Shave']);
  expect([0, 24, 48].map((hours) => cardOf(routine, TURN + hours * HOUR).summary)).toEqual([
    'Nothing due. Due Sunday: Shave',
    'Nothing due. Due tomorrow: Shave',
    'Routine, 0 of 1 done. Shave. Up next.',
  ]);
});

test('with every step paused it says so for good, and a finished day keeps its count', () => {
  const routine = withSteps(routineOf([step('Wash')], ['Wash']), [step('Wash', { active: false })]);
  expect(cardOf(routine)).toMatchObject({ done: 1, total: 1, title: 'Paused' });
  expect([TURN, '2030-01-01'].map((at) => cardOf(routine, at))).toEqual([PAUSED_CARD, PAUSED_CARD]);
});

test('a wide widget lists four steps at most, and the next one is always among them', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 100 }), (ticks) => {
      const steps = ticks.map((_, order) => step(`Step ${order}`, { order }));
      const doneIds = steps.filter(({ order }) => ticks[order]).map(({ id }) => id);
      const card = cardOf(routineOf(steps, doneIds));
      expect(card.steps).toHaveLength(Math.min(4, ticks.length));
      expect(card.steps.find(({ isDone }) => !isDone)?.title ?? 'All done').toBe(card.title);
    }),
    quickly,
  );
});

test('it shows today, a week of fresh days, the invitation or the lapse, and knows what is next', () => {
  const nearby = fc.integer({ min: -12, max: 240 }).map((hours) => TURN + hours * HOUR);
  const weekOver = TURN + 7 * 24 * HOUR;
  fc.assert(
    fc.property(nearby, fc.option(nearby), (now, planEnd) => {
      const routine = routineOf([step('Wash')], ['Wash']);
      const snapshot = routineSnapshot(routine, planEnd && new Date(planEnd));
      const end = planEnd ?? Infinity;
      const whilePro = now >= weekOver ? INVITATION_CARD : { total: 1, done: now < TURN ? 1 : 0 };
      expect(cardAt(snapshot, new Date(now))).toMatchObject(now >= end ? LAPSED_CARD : whilePro);
      const changes = [Math.min(TURN, end), Math.min(weekOver, end), planEnd];
      expect(nextChangeAfter(snapshot, new Date(now))).toBe(changes.find((at) => at > now) ?? null);
    }),
    quickly,
  );
});

test('with no snapshot the card is blank', () => {
  expect(cardAt(null, new Date())).toEqual(BLANK_CARD);
});

test('the live activity passes over a step left for later, and shows nothing after the last', () => {
  const steps = ['Wash', 'Shave', 'Comb'].map((title, order) => step(title, { order }));
  const run = { ...runOver(steps), passedIds: ['Wash'] };
  expect(runActivity(routineOf(steps), run)).toMatchObject({
    done: 0,
    total: 3,
    title: 'Shave',
    detail: 'Then: Comb',
  });
  expect(runActivity(routineOf(steps, ['Shave', 'Comb']), run)).toBeNull();
});
