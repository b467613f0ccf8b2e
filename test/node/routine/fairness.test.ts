import fc from 'fast-check';

import { agendaOn } from '@/engine/routine/agenda';
import { daysBetween, shiftDate } from '@/engine/routine/calendar';
import { currentStreak, fillDays, isComplete } from '@/engine/routine/days';
import { instantOf, localTimeAt } from '@/engine/routine/localTime';
import { caughtUp, hasNews, withSteps } from '@/engine/routine/record';

import { every, marked, on, step, TODAY } from '../../support/routines';

const HOUR = 3_600_000;
const ZONES = ['America/Los_Angeles', 'Europe/London', 'Asia/Kolkata', 'Australia/Sydney'];
const check = (property) => fc.assert(property, { seed: 13, numRuns: 100 });

/** Stores what the app stores: every change, and a launch only when it finds a lapse or a flight. */
class Phone {
  stored = { steps: [], marks: {}, days: [] };
  zone = ZONES[0];
  at = instantOf(TODAY, '08:00', this.zone);
  lapse = null;
  added = 0;

  get today() {
    return localTimeAt(this.at, this.zone).date;
  }

  open() {
    const stored = { ...this.stored, today: this.today };
    const { utcOffset } = localTimeAt(this.at, this.zone);
    const routine = caughtUp(stored, { utcOffset, lapse: this.lapse });
    if (hasNews(stored, routine)) this.stored = routine;
    return routine;
  }

  change(change) {
    if (!this.lapse) this.stored = change(this.open());
  }

  edit({ kind, pick, schedule }) {
    const { steps } = this.stored;
    const target = steps[pick % steps.length];
    const changed = (changes) =>
      steps.map((one) => (one === target ? { ...one, ...changes } : one));
    const edits = {
      add: () => [...steps, step(`step ${this.added++}`, { schedule })],
      reschedule: () => changed({ schedule }),
      togglePause: () => changed({ active: !target?.active }),
      pauseAll: () => steps.map((one) => ({ ...one, active: false })),
      remove: () => steps.filter((one) => one !== target),
    };
    this.change((routine) => withSteps(routine, edits[kind]()));
  }

  finish(date = this.today) {
    for (const { id } of agendaOn(this.open(), date).left)
      this.change((routine) => marked(routine, id, 'done', date));
  }

  get streak() {
    return currentStreak(fillDays(this.open().days, shiftDate(this.today, -1), this.today));
  }

  get finishedDates() {
    return this.stored.days.filter(isComplete).map(({ date }) => date);
  }
}

const anySchedule = fc.oneof(
  fc.constant({ kind: 'daily' }),
  fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }).map((days) => on(...days)),
  fc.integer({ min: 2, max: 10 }).map(every),
);
const anyEdit = fc.record({
  kind: fc.constantFrom('add', 'add', 'reschedule', 'togglePause', 'pauseAll', 'remove'),
  pick: fc.nat(9),
  schedule: anySchedule,
});
const anySchedules = fc.array(anySchedule, { minLength: 1, maxLength: 4 });
const sometimes = (arbitrary) => fc.oneof({ weight: 5, arbitrary: fc.constant(null) }, arbitrary);

function phoneWith(schedules) {
  const phone = new Phone();
  schedules.forEach((schedule) => phone.edit({ kind: 'add', schedule }));
  return phone;
}

test('no edit, pause, lapse, flight or clock change takes back a finished day', () => {
  const anyEvent = fc.oneof(
    fc.nat(6).map((ago) => ['finish', ago > 2 ? 0 : ago]),
    fc.nat(40).map((hours) => ['wait', hours]),
    fc.integer({ min: -200, max: 200 }).map((hours) => ['wait', hours]),
    anyEdit.map((edit) => ['edit', edit]),
    fc.constantFrom(...ZONES).map((zone) => ['fly', zone]),
    fc.constantFrom(null, null, { since: null }, { since: TODAY }).map((lapse) => ['plan', lapse]),
  );
  const holds = (schedules, events) => {
    const phone = phoneWith(schedules);
    const happen = {
      finish: (ago) => phone.finish(shiftDate(phone.today, -ago)),
      wait: (hours) => (phone.at += hours * HOUR),
      edit: (edit) => phone.edit(edit),
      fly: (zone) => (phone.zone = zone),
      plan: (lapse) => (phone.lapse = lapse),
    };
    const bestOf = ({ days }) => Math.max(...days.map(({ streak }) => streak));
    for (const [kind, detail] of events) {
      const [finished, best] = [phone.finishedDates, bestOf(phone.stored)];
      happen[kind](detail);
      const shown = phone.open();
      const stillFinished = shown.days.filter(isComplete).map(({ date }) => date);
      expect(finished.filter((date) => !stillFinished.includes(date))).toEqual([]);
      expect(bestOf(shown)).toBeGreaterThanOrEqual(best);
    }
  };
  check(fc.property(anySchedules, fc.array(anyEvent, { maxLength: 50, size: 'max' }), holds));
});

test('on any schedule, the streak counts the days he groomed since he last missed one', () => {
  const holds = (schedules, missedDay) => {
    const phone = phoneWith(schedules);
    const lastDone = schedules.map(() => -Infinity);
    let expected = 0;
    for (let day = 0; day < 40; day++) {
      // He goes by his own calendar, and opens the app only to tick, at times past midnight.
      const due = schedules.flatMap(({ weekdays, days = 1 }, place) =>
        (weekdays?.includes((day + 4) % 7) ?? day - lastDone[place] >= days) ? place : [],
      );
      phone.at = instantOf(shiftDate(TODAY, day), day % 3 ? '21:00' : '00:30', phone.zone);
      if (due.length > 0) expected = day === missedDay ? 0 : expected + 1;
      for (const place of day === missedDay ? [] : due) {
        phone.change((routine) => marked(routine, `step ${place}`));
        lastDone[place] = day;
      }
    }
    expect(phone.streak).toBe(expected);
  };
  check(fc.property(anySchedules, fc.option(fc.nat(38), { freq: 2 }), holds));
});

test('a faithful man keeps his streak through edits, lapses, flights and a wrong clock', () => {
  const anyDay = fc.record({
    morningEdit: sometimes(anyEdit),
    nightEdit: sometimes(anyEdit),
    wrongDays: sometimes(fc.integer({ min: -9, max: 9 })),
    flightTo: sometimes(fc.constantFrom(...ZONES)),
    lapsedDays: sometimes(fc.nat(12)),
  });
  const holds = (schedules, days) => {
    const phone = phoneWith(schedules);
    const groomed = new Set();
    for (const { morningEdit, nightEdit, wrongDays, flightTo, lapsedDays } of days) {
      if (morningEdit) phone.edit(morningEdit);
      if (agendaOn(phone.open(), phone.today).total > 0) groomed.add(phone.today);
      phone.finish();
      if (nightEdit) phone.edit(nightEdit);
      if (wrongDays) {
        phone.at += wrongDays * 24 * HOUR;
        phone.finish();
        phone.at -= wrongDays * 24 * HOUR;
      }
      const left = phone.today;
      if (flightTo) {
        [phone.at, phone.zone] = [instantOf(left, '22:00', phone.zone) + 15 * HOUR, flightTo];
      } else {
        phone.at = instantOf(shiftDate(left, 1 + lapsedDays), '08:00', phone.zone);
        phone.lapse = lapsedDays ? { since: shiftDate(left, 1) } : null;
        phone.open();
        phone.lapse = null;
      }
      const soFar = [...groomed].filter((date) => daysBetween(date, phone.today) >= 0);
      expect(phone.streak).toBeGreaterThanOrEqual(soFar.length);
    }
  };
  check(fc.property(anySchedules, fc.array(anyDay, { maxLength: 25, size: 'max' }), holds));
});
