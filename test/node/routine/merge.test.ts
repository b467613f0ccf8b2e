import { shiftDate } from '@/engine/routine/calendar';
import { matchSteps, mergeDays } from '@/engine/routine/merge';

import { every, marked, openedOn, step, TODAY } from '../../support/routines';

const day = (count) => shiftDate(TODAY, count);
const streaksOf = (days) => days.map(({ streak }) => streak).join('');
const NEW_PHONE = { steps: [], days: [], marks: {} };

/** "x" is a day on which he ticked, "o" one on which he unticked, and a space has no record yet. */
function phoneOf(history, schedule = { kind: 'daily' }) {
  return [...history].reduce(
    (routine, sign, count) =>
      sign === ' '
        ? routine
        : marked(openedOn(routine, day(count)), 'Wash', sign === 'x' ? 'done' : null),
    { ...NEW_PHONE, steps: [step('Wash', { schedule })] },
  );
}

const merge = (own, other) =>
  mergeDays(own, other, { Wash: { ...other.marks.Wash, ...own.marks.Wash } });

test.each([
  ['the streak runs on from the old phone', '   xx', 'xxx', '12345'],
  ['and from this phone to a newer one', 'xx', '  xxx', '12345'],
  ['a day finished on either stays finished', '  x x', 'xx x', '12345'],
  ['a day missed on both ends the streak', '   xx', 'xx', '12012'],
  ['a tick that he took back here stays taken back', 'xxo', 'xxx', '120'],
])('%s, and a second import changes nothing', (_, here, there, streaks) => {
  const [own, other] = [phoneOf(here), phoneOf(there)];
  const days = merge(own, other);
  expect(streaksOf(days)).toBe(streaks);
  expect(merge({ ...own, days }, other)).toEqual(days);
});

test('days off between two phones end no streak', () => {
  expect(streaksOf(merge(phoneOf('      x', every(3)), phoneOf('x  x', every(3))))).toBe('1112223');
});

test('format 1 days come in with their streaks as they were', () => {
  const days = [
    { date: day(-9), done: 1, total: 1, streak: 40 },
    { date: day(-8), done: 0, total: 0, streak: 0 },
    { date: day(-1), done: 1, total: 1, streak: 1 },
  ].map((row) => ({ ...row, dueIds: null, excuse: null, utcOffset: null }));
  expect(merge(NEW_PHONE, { ...NEW_PHONE, days })).toEqual(days);
  expect(merge(phoneOf('x'), { ...NEW_PHONE, days })).toMatchObject([...days, { streak: 2 }]);
});

test('a step written again on this phone is the same step, once', () => {
  const own = [step('wash FACE'), step('Oil', { id: 'own oil' }), step('Comb')];
  const imported = [
    step('Wash face'),
    step('Wash face', { id: 'again' }),
    step('Oil', { timeOfDay: 'evening' }),
    step('Comb', { id: 'second comb' }),
    step('Comb'),
  ];
  expect([...matchSteps(own, imported)]).toEqual([['Wash face', own[0].id]]);
});
