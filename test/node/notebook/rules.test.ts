import fc from 'fast-check';

import { makeCard } from '@/engine/guidance/card/make';
import { nameCard, sayCard } from '@/engine/guidance/card/sentence';
import { settleCard } from '@/engine/guidance/card/settle';
import { listFields } from '@/engine/notebook/cardFields';
import { growthToward } from '@/engine/notebook/growingOut';
import { describeDue, planNextCut, remindOfCut, usualInterval } from '@/engine/notebook/nextCut';
import { cardAgain } from '@/engine/notebook/ownCard';
import { findVisitFaults, newDraft, visitOfDraft } from '@/engine/notebook/typing';
import { daysBetween, shiftDate } from '@/engine/routine/calendar';
import { barberCardSchema } from '@/types/barberCard';
import * as v from '@/types/stored/valibot';
import { BEARD_IDS, HAIRCUT_IDS } from '@/types/styleIds';

import { anyFamily, anyProfile, hair } from '../guidance/arbitraries';

const TODAY = '2027-01-07';
const choicesOf = (field) => field.groups.flatMap(({ choices }) => choices);

test('every choice in the editor holds, and leaves a card that can be cut and stored', () => {
  const wearers = fc.record({
    profile: anyProfile,
    familyId: anyFamily,
    units: fc.constantFrom('metric', 'us', 'uk'),
  });
  const styles = fc.tuple(fc.constantFrom(...HAIRCUT_IDS), fc.constantFrom(...BEARD_IDS));
  const taps = fc.array(fc.tuple(fc.nat(999), fc.nat(999)), { minLength: 12, maxLength: 12 });
  const property = fc.property(wearers, styles, taps, (wearer, styleIds, picks) => {
    let card = makeCard(styleIds, wearer.profile, wearer.familyId);
    let fields = listFields(card, wearer).flat();
    for (const [row, option] of picks) {
      const field = fields[row % fields.length];
      expect(choicesOf(field).filter(({ isChosen }) => isChosen)).toHaveLength(1);
      const choice = choicesOf(field)[option % choicesOf(field).length];
      card = choice.apply();
      fields = listFields(card, wearer).flat();
      expect(fields.find(({ place }) => place === field.place).value).toBe(choice.label);
      expect(settleCard(v.parse(barberCardSchema, card))).toEqual(card);
    }
  });
  fc.assert(property, { seed: 15, numRuns: 150 });
});

test('the sentence follows a change, and drops what the change rules out', () => {
  const wearer = { profile: hair(), familyId: null, units: 'us' };
  const choose = (card, [place, label]) =>
    choicesOf(
      listFields(card, wearer)
        .flat()
        .find((field) => field.place === place),
    )
      .find((choice) => choice.label === label)
      .apply();
  const blocked = [
    ['Haircut', 'My own'],
    ['Sides', 'Guard 2'],
    ['Neckline', 'Blocked'],
  ].reduce(choose, makeCard([], hair(), null));
  expect(sayCard(blocked, 'us')).toMatch(/a number 2\. Block the neckline/);
  const faded = [
    ['Fade', 'Classic fade'],
    ['Fade height', 'High'],
    ['Down to', 'Skin'],
  ].reduce(choose, blocked);
  expect(sayCard(faded, 'us')).toMatch(/a number 2 with a high skin fade\.$/);
});

test.each([
  ['one cut', [], 28, 'style'],
  ['two cuts', [35], 28, 'style'],
  ['three cuts', [35, 35], 35, 'rhythm'],
  ['a cut that he forgot to log', [21, 42], 21, 'rhythm'],
  ['a return to have it fixed', [2, 30, 1, 32], 30, 'rhythm'],
  ['a year away', [400, 20], 28, 'style'],
])('the interval after %s', (_, gaps, days, basis) => {
  const dates = gaps.reduce((later, gap) => [...later, shiftDate(later.at(-1), -gap)], [TODAY]);
  expect(usualInterval(dates, 28)).toEqual({ days, basis });
});

test('the reminder comes after the last cut, and at most three days before the next', () => {
  for (let days = 1; days <= 182; days++) {
    const nextCut = planNextCut(TODAY, { days: 28, basis: 'style' }, days);
    const { date } = remindOfCut(nextCut);
    expect(daysBetween(TODAY, nextCut.dueOn)).toBe(days);
    expect(daysBetween(TODAY, date)).toBeGreaterThan(0);
    expect([0, 1, 2, 3]).toContain(daysBetween(date, nextCut.dueOn));
  }
  expect([-15, -1, 0, 1, 13].map(describeDue)).toEqual(
    ['was due 2 weeks ago', 'was due yesterday', 'due today', 'due tomorrow', 'in 13 days'].map(
      (words) => `Next cut ${words}`,
    ),
  );
});

test('growing out moves with the calendar, and a newer answer about his length outranks it', () => {
  const cut = { ...makeCard(['curtains'], hair(), null).haircut, top: { mm: 150 } };
  const after = (days, length) =>
    growthToward(cut, { date: TODAY, length: 'short' }, hair({ length }), shiftDate(TODAY, days));
  expect(after(0, 'short')).toEqual({ share: 0, monthsLeft: 8 });
  expect(after(60, 'short')).toEqual({ share: 0.25, monthsLeft: 6 });
  expect(after(60, 'medium')).toEqual({ share: 0.5, monthsLeft: 4 });
  expect(after(180, 'medium')).toEqual({ share: 0.75, monthsLeft: 2 });
  expect(after(180, 'shaved')).toEqual({ share: 0, monthsLeft: 12 });
  expect(after(250, 'short')).toEqual({ share: 1, monthsLeft: 0 });
  for (const over of [after(270, 'short'), after(0, 'long'), after(0, null)])
    expect(over).toBeNull();
});

test('an old visit brings back only the part that was cut', () => {
  const [then, now] = [
    ['caesar', 'goatee'],
    ['quiff', 'balbo'],
  ].map((ids) => ({ order: makeCard(ids, hair(), null), ownLine: '' }));
  expect(
    ['haircut', 'beard', 'both'].map((kind) => nameCard(cardAgain(then, kind, now).order)),
  ).toEqual(['Caesar + Balbo', 'Quiff + Goatee', 'Caesar + Goatee']);
});

test('a visit refuses an impossible date or overlong text by name, and tidies the rest', () => {
  const draft = newDraft({ id: 'a', date: TODAY, createdAt: '', card: null });
  const faultsOf = (changes) =>
    Object.values(findVisitFaults({ ...draft, ...changes }, TODAY)).join('');
  expect(faultsOf({ barber: '💈'.repeat(60), nextTime: ` ${'a'.repeat(500)}\n` })).toBe('');
  expect(faultsOf({ barber: '💈'.repeat(61) })).toMatch('61 characters');
  expect(faultsOf({ date: '2027-01-08' })).toMatch('in the future');
  expect(faultsOf({ date: '0026-01-08' })).toMatch('Check the year');
  for (const date of ['', '2026-02-30', '12026-01-01'])
    expect(faultsOf({ date })).toMatch('the day');
  expect(
    visitOfDraft({ ...draft, nextTime: ' Less\0  on top \r\n\r\nMore behind ' }).nextTime,
  ).toBe('Less on top\nMore behind');
});
