import { millisecondsInDay as DAY } from 'date-fns/constants';
import fc from 'fast-check';

import { allows } from '@/engine/access/access';
import { awaitedProduct, knownEnd, nextCheckDelay, withoutAnswer } from '@/engine/access/deadlines';
import {
  unlocksAtOnce,
  withAnswer,
  withPendingPurchase,
  withPurchase,
} from '@/engine/access/entitlement';
import { newsAfter } from '@/engine/access/news';
import { inDisplayOrder, yearlySaving } from '@/engine/access/offers';
import { defaultBillingSettings } from '@/types/billing';

const START = Date.UTC(2027, 0, 7);
const day = (count) => START + count * DAY;

function answer(source, { endsOn = null, ...plan } = {}) {
  const endsAt = endsOn === null ? null : new Date(day(endsOn)).toISOString();
  const usual = { state: 'active', renews: source !== 'lifetime', queued: null };
  return { entitlement: 'pro', source, plan: { ...usual, endsAt, ...plan }, pending: null };
}
const confirmed = (...plan) => withAnswer(defaultBillingSettings, answer(...plan), START);
const isProOffline = (record, time) => withoutAnswer(record, time).entitlement === 'pro';

test.each([
  ['free', false, ['scan']],
  ['free', true, []],
  ['lapsed', false, ['scan', 'readHistory', 'readNotebook', 'readRoutine', 'readCoach']],
  ['lapsed', true, ['readHistory', 'readNotebook', 'readRoutine', 'readCoach']],
])('a %s user, free scan used: %s, may %j', (tier, freeScanUsed, allowed) => {
  const features =
    'scan guidance readHistory readNotebook editNotebook readRoutine editRoutine readCoach askCoach reminders widget'.split(
      ' ',
    );
  expect(features.filter((feature) => allows({ tier, freeScanUsed }, feature))).toEqual(allowed);
  expect(features.every((feature) => allows({ tier: 'pro', freeScanUsed }, feature))).toBe(true);
});

describe('when the store cannot be asked', () => {
  test.each([
    ['a renewing plan', 'monthly', { endsOn: 20 }, 23],
    ['a canceled plan', 'yearly', { endsOn: 200, renews: false }, 200],
    ['an undated Monthly', 'monthly', {}, 31],
    ['an undated Yearly', 'yearly', {}, 366],
    ['a plan confirmed with the clock years behind', 'monthly', { endsOn: 2000 }, 34],
  ])('%s lasts to its limit and no longer', (_, source, plan, days) => {
    expect(isProOffline(confirmed(source, plan), day(days) - 1)).toBe(true);
    expect(isProOffline(confirmed(source, plan), day(days))).toBe(false);
  });

  test('Lifetime stays', () => {
    expect(isProOffline(confirmed('lifetime'), day(36_500))).toBe(true);
  });

  test('however the clock is turned back between checks, only real days count', () => {
    const turnBack = fc.integer({ min: -500, max: -1 });
    const realDays = fc.integer({ min: 1, max: 12 });
    fc.assert(
      fc.property(fc.array(fc.oneof(turnBack, realDays), { minLength: 8 }), (moves) => {
        let record = confirmed('monthly', { endsOn: 20 });
        let [shown, passed] = [0, 0];
        for (const move of moves) {
          shown += move;
          passed += Math.max(move, 0);
          record = withoutAnswer(record, day(shown));
          expect(record.entitlement).toBe(passed < 23 ? 'pro' : 'none');
        }
      }),
      { seed: 1 },
    );
  });

  test('a clock that was wrongly ahead costs nothing once the store has answered', () => {
    const locked = withoutAnswer(confirmed('monthly', { endsOn: 20 }), day(400));
    expect(isProOffline(locked, day(1))).toBe(false);
    const mended = withAnswer(locked, answer('monthly', { endsOn: 20 }), day(1));
    expect(isProOffline(mended, day(22))).toBe(true);
    expect(isProOffline(mended, day(23))).toBe(false);
  });
});

test.each([
  ['active', 'pro'],
  ['grace', 'pro'],
  ['onHold', 'none'],
  ['paused', 'none'],
  ['expired', 'none'],
  ['refunded', 'none'],
])('"pro" with a plan that is %s gives %s', (state, entitlement) => {
  expect(confirmed('monthly', { state }).entitlement).toBe(entitlement);
});

test('a purchase result that is past its end, or below Lifetime, waits for a check', () => {
  const free = defaultBillingSettings;
  expect(unlocksAtOnce(free, answer('monthly', { endsOn: 30 }), START)).toBe(true);
  expect(unlocksAtOnce(free, answer('monthly', { endsOn: -1 }), START)).toBe(false);
  expect(unlocksAtOnce(confirmed('lifetime'), answer('monthly'), START)).toBe(false);
});

test.each(['yearly', 'unknown'])('a purchase pending as "%s" blocks for 3 days', (pending) => {
  const waiting = withPendingPurchase(defaultBillingSettings, 'yearly', START);
  const nothing = { entitlement: 'none', source: null, plan: null, pending };
  expect(awaitedProduct(withAnswer(waiting, nothing, day(3) - 1))).toBe('yearly');
  const released = withAnswer(waiting, nothing, day(3));
  expect(awaitedProduct(released)).toBeNull();
  expect(awaitedProduct(withAnswer(released, nothing, day(4)))).toBeNull();
});

test('the next check falls on the end date, and never overflows a timer', () => {
  const record = confirmed('yearly', { endsOn: 365 });
  expect(nextCheckDelay(record, day(365) - 5000)).toBe(5000);
  expect(nextCheckDelay(record, START)).toBeLessThan(2 ** 31);
  expect(nextCheckDelay(record, day(366))).toBeGreaterThan(1000);
  expect(nextCheckDelay(confirmed('lifetime'), START)).toBeNull();
  expect(nextCheckDelay(defaultBillingSettings, START)).toBeNull();
});

test('only a plan that will not renew has a known end', () => {
  expect(knownEnd(confirmed('monthly', { endsOn: 1, renews: false }))).toEqual(new Date(day(1)));
  expect(knownEnd(confirmed('monthly', { endsOn: 1 }))).toBeNull();
  expect(knownEnd(confirmed('lifetime'))).toBeNull();
});

test.each([
  ['bought here, on its day of the month', withPurchase, '2027-03-07'],
  ['restored, one period after it was first seen canceled', withAnswer, '2027-03-19'],
])('an undated plan ends, if %s', (_, start, end) => {
  const canceled = answer('monthly', { renews: false });
  const record = [40, 50].reduce(
    (last, days) => withAnswer(last, canceled, day(days)),
    start(defaultBillingSettings, answer('monthly'), START),
  );
  expect(knownEnd(record).toISOString()).toContain(end);
});

test('what a free user has imported is his to read, and no more', () => {
  const standing = { tier: 'free', freeScanUsed: true, hasImported: true };
  const features = ['scan', 'guidance', 'readRoutine', 'editRoutine', 'readNotebook'];
  expect(features.filter((feature) => allows(standing, feature))).toEqual([
    'readRoutine',
    'readNotebook',
  ]);
});

describe('offers', () => {
  const priced = (id, price, currency = 'USD') => ({ id, priceMicros: price * 1e6, currency });

  test.each([
    [4.99, 19.99, 66],
    [700, 3000, 64],
    [5, 30, 50],
    [5, 60, null],
    [5, 70, null],
    [0, 0, null],
  ])('at %d a month and %d a year, the saving is %s', (monthly, yearly, saving) => {
    expect(yearlySaving([priced('monthly', monthly), priced('yearly', yearly)])).toBe(saving);
  });

  test('no saving is claimed without two prices in one currency', () => {
    expect(yearlySaving([priced('yearly', 20)])).toBeNull();
    expect(yearlySaving([priced('monthly', 700, 'JPY'), priced('yearly', 20)])).toBeNull();
  });

  test('products are shown once each, in order, and strangers are left out', () => {
    const listed = ['lifetime', 'weekly', 'monthly', 'monthly'].map((id) => priced(id, 1));
    expect(inDisplayOrder(listed).map(({ id }) => id)).toEqual(['monthly', 'lifetime']);
  });
});

describe('a pending purchase that the store stops listing', () => {
  const waiting = withPendingPurchase(defaultBillingSettings, 'monthly', START);
  const nothing = { entitlement: 'none', source: null, plan: null, pending: null };
  const ended = { ...answer('monthly', { state: 'refunded', renews: false }), entitlement: 'none' };

  test.each([
    ['was declined, when nothing else has changed', nothing, 1, 'notApproved'],
    [
      'was approved, even if he has canceled since',
      answer('monthly', { renews: false }),
      1,
      'unlocked',
    ],
    ['may have been charged, when a plan has come and gone', ended, 1, 'dropped'],
    ['may have been charged, when a whole period has passed', nothing, 40, 'dropped'],
  ])('%s', (_, word, days, outcome) => {
    expect(newsAfter(waiting, withAnswer(waiting, word, day(days)))).toMatchObject([{ outcome }]);
  });
});

test('a payment that he has not heard of is no news once the next one has failed', () => {
  const hear = (record, state, time) => {
    const after = withAnswer(record, answer('monthly', { state }), time);
    return { ...after, billingNews: newsAfter(record, after) };
  };
  const paid = hear(confirmed('monthly', { state: 'grace' }), 'active', day(1));
  expect(paid.billingNews).toEqual([{ about: 'plan', outcome: 'paid' }]);
  expect(hear(paid, 'grace', day(32)).billingNews).toEqual([]);
});
