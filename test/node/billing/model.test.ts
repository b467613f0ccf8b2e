import './device';

import fc from 'fast-check';

import { checkAlways, checkRecovery } from './model/invariants';
import { anySequence, take } from './model/steps';
import { World } from './model/world';

const numRuns = Number(process.env.BILLING_SEQUENCES ?? 400);
const seed = Number(process.env.BILLING_SEED ?? 3);
const AN_HOUR = 3_600_000;

const kindOfStore = fc.record({
  givesDates: fc.boolean(),
  reportsPending: fc.boolean(),
  syncsByItself: fc.boolean(),
});

async function live(kind, steps) {
  const world = await World.create(kind);
  try {
    for (const step of steps) {
      await take(world, step);
      await checkAlways(world);
    }
    await checkRecovery(world);
    await checkAlways(world);
  } finally {
    world.close();
  }
}

test(
  `in ${numRuns} random sequences nobody is locked out, gets Pro unpaid, pays twice or loses data, and every outcome is told once, and truly`,
  () => fc.assert(fc.asyncProperty(kindOfStore, anySequence, live), { numRuns, seed }),
  AN_HOUR,
);
