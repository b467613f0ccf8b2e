import { services } from '@/services/chosen';
import { query } from '@/services/database/connection';
import { currentTier } from '@/state/access';
import { startBilling } from '@/state/billing/start';
import { resetStores } from '@/state/createStore';
import { loadSettings } from '@/state/settings';

import { practiceClock, resetClock, useClockOffsets } from '../../../../dev/clock';
import { useCounter } from '../../../../dev/store/counter';
import { resetLedger, setConditions } from '../../../../dev/store/ledger';
import { onTierChange } from '../../../support/tier';
import { Witness } from './witness';

export const wait = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** One man's phone: the real billing state, real SQLite and the practice store. */
export class World {
  witness;
  /** What he has saved since the install. */
  saved;
  #stops = [];

  static async create(kindOfStore) {
    jest.useFakeTimers({ now: Date.UTC(2027, 0, 7) });
    resetStores();
    resetClock();
    await resetLedger();
    await setConditions(kindOfStore);
    const world = new World();
    await world.reinstall();
    return world;
  }

  /** As after Delete all, the process lives on, so a hanging call can still answer. */
  async reinstall() {
    const { held } = useCounter.getState();
    this.close();
    await query((db) => db.execAsync('DELETE FROM settings; DELETE FROM routineDays'));
    this.witness = new Witness();
    this.witness.wasClockTurned = useClockOffsets.getState().deviceError !== 0;
    this.saved = { days: 0, cloudConsentAt: null };
    await this.relaunch();
    useCounter.setState((counter) => ({ held: [...held, ...counter.held] }));
  }

  async relaunch() {
    this.close();
    resetStores();
    Object.assign(services, { clock: practiceClock, billing: this.witness.billing });
    this.witness.noteLaunch();
    const stopWatching = onTierChange(() => this.witness.noteTier(currentTier()));
    await loadSettings();
    this.#stops = [stopWatching, this.witness.reader.watch(), startBilling()];
  }

  close() {
    this.#stops.forEach((stop) => stop());
  }
}
