import { AndroidImportance } from 'expo-notifications';

import { OPEN_THE_APP } from '@/engine/routine/reminderPlan';
import { currentTier } from '@/state/access';
import { launch, stopBackgroundWork } from '@/state/launch';
import { toggleStep } from '@/state/routine/marks';
import { useRoutine } from '@/state/routine/routine';
import { saveSettings } from '@/state/settings';

import { deliverReminders, notifications } from '../../fakes/expo-notifications';
import { given, killApp, setAppState, wait } from '../../support/app';
import { every, on } from '../../support/routines';
import { setTimeZone } from '../../support/timeZone';

// The app runs here without its screens. Day 0 is Monday, February 1, and clocks change on day 41.

const STEPS = [
  { title: 'Wash', reminderTime: '07:30' },
  { title: 'Shave', reminderTime: '07:45', schedule: every(3) },
  { title: 'Trim', reminderTime: '18:00', timeOfDay: 'any', schedule: on(0, 3) },
  { title: 'Oil', reminderTime: '00:30', timeOfDay: 'evening' },
];
const TITLES = STEPS.map(({ title }) => title);
const DAYS = Array.from({ length: 60 }, (_, day) => day);
const DAILY = '08:00 Today’s routine';

const isTrimDay = (day) => [2, 6].includes(day % 7);
const reach = (day, hour) => jest.setSystemTime(new Date(2027, 1, 1 + day, hour));
const lineOf = ({ at, content }) => `${new Date(at).toTimeString().slice(0, 5)} ${content.title}`;

async function reopen() {
  await close();
  await launch();
  await wait();
}

async function close() {
  stopBackgroundWork();
  await killApp();
}

async function begin(plan, givesDates = true) {
  setTimeZone('America/New_York');
  reach(0, 7);
  await reopen();
  await given('givenStore', { givesDates });
  await given('givenPro', plan);
  await given('givenRoutine', { steps: STEPS });
  await given('givenReminders');
}

async function mark(titles, as = 'done') {
  for (const { id, title } of useRoutine.getState().agenda.left)
    if (titles.includes(title)) await toggleStep(id, as);
  await wait();
}

/** What comes on each routine day if he never opens the app again. */
async function leaveClosed() {
  await close();
  return DAYS.map((day) => {
    reach(day + 1, 3);
    return deliverReminders();
  });
}

afterEach(stopBackgroundWork);

test('a man who grooms by the schedule is reminded only of what is due and not done', async () => {
  await begin('lifetime');
  for (const day of DAYS) {
    const [isEarly, skipsOil] = [day % 2 === 1, day % 5 === 0];
    reach(day, 7);
    await (day % 10 === 9 ? reopen() : setAppState('active'));
    if (isEarly) await mark(['Wash', 'Shave']);
    if (skipsOil) await mark(['Oil'], 'skipped');

    reach(day + 1, 1);
    const expected = [
      !isEarly && '07:30 Wash',
      !isEarly && day % 3 === 0 && '07:45 Shave',
      DAILY,
      isTrimDay(day) && '18:00 Trim',
      !skipsOil && '00:30 Oil',
    ];
    expect([day, ...deliverReminders().map(lineOf)]).toEqual([day, ...expected.filter(Boolean)]);
    await setAppState('active');
    await mark(TITLES);
  }
  expect(useRoutine.getState().streak).toEqual({ current: 60, best: 60 });
  expect(Object.values(notifications.channels)).toMatchObject([
    { importance: AndroidImportance.HIGH },
  ]);
});

test('with no end known and the app closed, the daily ones never stop', async () => {
  await begin('yearly');
  for (const delivered of await leaveClosed())
    expect(delivered.map(lineOf)).toEqual(
      expect.arrayContaining(['07:30 Wash', DAILY, '00:30 Oil']),
    );
});

test('a canceled Yearly reminds every day until the last asks him to open the app', async () => {
  await begin('yearly');
  await given('givenStoreEvent', 'cancel');
  const days = await leaveClosed();
  const firstSilent = days.findIndex(({ length }) => length === 0);
  expect(days.slice(0, 7).map(({ length }) => length)).toEqual([4, 4, 5, 4, 4, 4, 5]);
  expect([firstSilent, days.slice(firstSilent).flat()]).toEqual([37, []]);
  expect(days.flat().at(-1).content.body).toContain(OPEN_THE_APP);

  await reopen();
  reach(60, 9);
  expect(deliverReminders().map(lineOf)).toEqual(['07:30 Wash', '07:45 Shave', DAILY]);
});

test.each([
  ['dated', true],
  ['undated', false],
])(
  'a canceled, %s Monthly reminds every day to its end, and never after',
  async (_, givesDates) => {
    await begin('monthly', givesDates);
    // What a purchase on the paywall records.
    await saveSettings({ planBoughtAt: Date.now() });
    await given('givenStoreEvent', 'cancel');
    const remindedDays = (await leaveClosed()).flatMap(({ length }, day) =>
      length > 0 ? day : [],
    );
    expect(remindedDays).toEqual(DAYS.slice(0, 28));
  },
);

test.each(['lifetime', 'yearly'])('opening a %s app loses no overdue reminder', async (plan) => {
  await begin(plan);
  if (plan === 'yearly') await given('givenStoreEvent', 'cancel');
  reach(0, 9);
  await reopen();
  await mark(['Wash']);
  expect(deliverReminders().map(lineOf)).toEqual(['07:45 Shave', DAILY]);
});

test.each([true, false])(
  'a lapse ends no streak (the store gives dates: %s)',
  async (givesDates) => {
    await begin('monthly', givesDates);
    await given('givenStoreEvent', 'cancel');
    reach(27, 7);
    await reopen();
    await mark(TITLES);
    for (const day of [45, 59]) {
      reach(day, 7);
      await reopen();
      await wait(5000);
      expect(currentTier()).toBe('lapsed');
    }
    await given('givenPro');
    await mark(TITLES);
    expect(useRoutine.getState().streak.current).toBe(2);
  },
);
