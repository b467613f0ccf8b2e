import { millisecondsInDay as DAY } from 'date-fns/constants';
import fc from 'fast-check';

import { query } from '@/services/database/connection';
import { SILENT_LIMIT } from '@/state/billing/check';
import { enterPaywall } from '@/state/billing/products';
import { buy, restore } from '@/state/billing/transactions';
import { saveSettings } from '@/state/settings';
import { PRODUCT_IDS } from '@/types/billing';

import { resumeApp, skipTime, turnDeviceClock } from '../../../../dev/clock';
import { choices, NO_FAULTS } from '../../../../dev/store/conditions';
import { useCounter } from '../../../../dev/store/counter';
import { storeEvents } from '../../../../dev/store/events';
import { happen, readLedger, setConditions, signedIn } from '../../../../dev/store/ledger';
import { wait } from './world';

const answerSheet = (isConfirmed) => useCounter.getState().request?.answer(isConfirmed);

const actions = {
  async buy(_, productId) {
    void buy(productId);
    await wait();
    answerSheet(true);
  },
  tapBuy: (_, productId) => void buy(productId),
  answerSheet: (_, isConfirmed) => answerSheet(isConfirmed),
  tapRestore: () => void restore(),
  visitPaywall: () => enterPaywall()(),
  readNews: ({ witness }) => witness.reader.readAll(),
  foreground: resumeApp,
  async saveData({ saved }) {
    saved.days += 1;
    saved.cloudConsentAt = new Date(saved.days).toISOString();
    await query((db) =>
      db.runAsync('INSERT INTO routineDays (date, done, total, streak) VALUES (?, 1, 1, 1)', [
        saved.days,
      ]),
    );
    await saveSettings({ cloudConsentAt: saved.cloudConsentAt });
  },

  async storeEvent({ witness }, pick) {
    const account = signedIn(await readLedger());
    const possible = Object.keys(storeEvents).filter((name) =>
      storeEvents[name].canHappen(account),
    );
    await happen(possible[pick % possible.length]);
    witness.forget();
  },
  async switchAccount({ witness }, account) {
    await setConditions({ account });
    witness.forget();
  },
  fault: (_, conditions) => setConditions(conditions),
  clearFaults: () => setConditions(NO_FAULTS),
  // Two wrong answers in a row are beyond what the app promises to survive.
  async wrongEmptyAnswer({ witness }) {
    if (witness.isMisled) return;
    witness.noteLie();
    await setConditions({ nextCheck: 'empty' });
    resumeApp();
  },
  async slowAnswer() {
    await setConditions({ nextCheck: 'slow' });
    resumeApp();
  },
  deliverOne(_, pick) {
    const { held } = useCounter.getState();
    const deliver = held[pick % held.length];
    useCounter.setState({ held: held.filter((other) => other !== deliver) });
    deliver?.();
  },

  waitSeconds: (_, seconds) => wait(seconds * 1000),
  async passDays({ witness }, days) {
    witness.forget();
    skipTime(days * DAY);
    await wait(SILENT_LIMIT);
  },
  async turnClock({ witness }, days) {
    witness.forget();
    witness.wasClockTurned = true;
    turnDeviceClock(days * DAY);
    await wait(SILENT_LIMIT);
  },
  kill: (world) => world.relaunch(),
  reinstall: (world) => world.reinstall(),
};

export async function take(world, [action, argument]) {
  await actions[action](world, argument);
  await wait();
}

const weighted = (weight, action, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(action), argument),
});
const oneOf = (name) => fc.record({ [name]: fc.constantFrom(...Object.keys(choices[name])) });
const product = fc.constantFrom(...PRODUCT_IDS);
const hardPurchase = fc.constantFrom('pending', 'hangs', 'chargesButCancels', 'killsApp');

const anyStep = fc.oneof(
  weighted(8, 'buy', product),
  weighted(2, 'tapBuy', product),
  weighted(3, 'answerSheet', fc.boolean()),
  weighted(3, 'tapRestore'),
  weighted(1, 'visitPaywall'),
  weighted(3, 'readNews'),
  weighted(3, 'foreground'),
  weighted(2, 'saveData'),
  weighted(6, 'storeEvent', fc.nat(59)),
  weighted(1, 'switchAccount', fc.constantFrom('first', 'second')),
  weighted(3, 'fault', oneOf('connection')),
  weighted(3, 'fault', fc.record({ purchase: hardPurchase })),
  weighted(2, 'fault', fc.oneof(oneOf('purchase'), oneOf('restore'), oneOf('catalog'))),
  weighted(1, 'fault', fc.constant({ nextCheck: 'throws' })),
  weighted(3, 'clearFaults'),
  weighted(2, 'wrongEmptyAnswer'),
  weighted(2, 'slowAnswer'),
  weighted(5, 'deliverOne', fc.nat(11)),
  weighted(3, 'waitSeconds', fc.constantFrom(1, 3, 20, 125)),
  weighted(4, 'passDays', fc.constantFrom(1, 4, 20, 33, 45, 400)),
  weighted(2, 'turnClock', fc.constantFrom(-400, -40, -2, 2, 40, 400)),
  weighted(3, 'kill'),
  weighted(1, 'reinstall'),
);

const inOrder = (...steps) =>
  fc.tuple(...steps.map(([action, argument]) => weighted(1, action, argument).arbitrary));
const offline = fc.constant({ connection: 'offline' });

// Runs of steps that chance alone would seldom put together.
const anyEpisode = fc.oneof(
  inOrder(['fault', oneOf('purchase')], ['buy', product], ['clearFaults']),
  inOrder(['fault', fc.constant({ purchase: 'replaysExpired' })], ['buy', product]),
  inOrder(
    ['fault', fc.constant({ purchase: 'pending' })],
    ['buy', product],
    ['storeEvent', fc.nat(59)],
    ['foreground'],
  ),
  inOrder(['slowAnswer'], ['storeEvent', fc.nat(59)], ['foreground'], ['deliverOne', fc.nat(11)]),
  inOrder(['fault', offline], ['turnClock', fc.constant(-400)], ['passDays', fc.constant(400)]),
);

export const anySequence = fc
  .array(fc.oneof({ weight: 12, arbitrary: fc.tuple(anyStep) }, anyEpisode), {
    maxLength: 70,
    size: 'max',
  })
  .map((runs) => runs.flat());
