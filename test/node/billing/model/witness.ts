import { millisecondsInDay as DAY } from 'date-fns/constants';

import { practiceClock, storeTime } from '../../../../dev/clock';
import { practiceBilling } from '../../../../dev/store/practiceBilling';
import { Reader } from './reader';

const PERIOD = { monthly: 31 * DAY, yearly: 366 * DAY, lifetime: Infinity };

const grants = (answer) =>
  answer.entitlement === 'pro' && ['active', 'grace'].includes(answer.plan.state);

/** With his clock past the plan's end, Pro is promised only while checks are answered. */
const looksEnded = ({ plan }) => plan.endsAt && new Date(plan.endsAt) <= practiceClock.now();

/**
 * Stands between one install and the store, and notes what the store has told it. It shares no
 * code with the app's rules, so that it can judge them.
 */
export class Witness {
  /** The store's time up to which an answer justifies Pro. Null until one has granted it. */
  justifiedUntil = null;
  /** He has been told of a plan that he still has, too recently for it to have run out. */
  isOwedPro = false;
  /** A purchase is known to await approval. */
  isAwaiting = false;
  /** A wrong empty answer is on its way, or no true answer has followed it yet. */
  isMisled = false;
  /** Pro was on, if only for an instant, before any answer had granted it. */
  sawUngrantedPro = false;
  wasClockTurned = false;
  openPurchases = 0;
  doublePurchases = [];
  reader = new Reader();

  #era = 0;
  #launch = 0;
  #lies = 0;

  /** What was said or asked before this may have stopped being true. */
  forget() {
    this.#era += 1;
    this.isOwedPro = false;
    this.isAwaiting = false;
  }

  noteLaunch() {
    this.#launch += 1;
    this.openPurchases = 0;
    this.reader.isOwedRestoreOutcome = false;
  }

  noteTier(tier) {
    this.sawUngrantedPro ||= tier === 'pro' && this.justifiedUntil === null;
  }

  noteLie() {
    this.#lies += 1;
    this.isMisled = true;
  }

  billing = {
    getProducts: practiceBilling.getProducts,
    current: () => this.#overhear(practiceBilling.current(), true),
    restore: () => {
      this.reader.isOwedRestoreOutcome = true;
      return this.#overhear(practiceBilling.restore());
    },
    purchase: async (productId) => {
      if (this.openPurchases > 0) this.doublePurchases.push('while another was running');
      if (this.isAwaiting) this.doublePurchases.push('while another was pending');
      const launch = this.#launch;
      const noteRefusal = (reason) => {
        if (launch === this.#launch) this.reader.refusal = { productId, reason };
      };
      this.openPurchases += 1;
      try {
        const result = await this.#overhear(practiceBilling.purchase(productId));
        if (result.status === 'failed') noteRefusal(result.reason);
        return result;
      } catch (error) {
        noteRefusal('unknown');
        throw error;
      } finally {
        if (launch === this.#launch) this.openPurchases -= 1;
      }
    },
  };

  async #overhear(call, isCheck = false) {
    const [era, launch, lies] = [this.#era, this.#launch, this.#lies];
    const answer = await call;
    if (launch !== this.#launch) return answer;
    if (answer.status === 'pending' && era === this.#era) this.isAwaiting = true;
    if (isCheck && answer.plan && lies === this.#lies) this.isMisled = false;
    if (grants(answer)) {
      this.isAwaiting = false;
      this.isOwedPro ||= era === this.#era && lies === this.#lies && !looksEnded(answer);
      this.justifiedUntil = Math.max(this.justifiedUntil ?? 0, this.#lastMoment(answer));
    }
    return answer;
  }

  /** With a wrong clock an end date means little, so the plan counts as undated. */
  #lastMoment({ source, plan }) {
    const isDated = plan.endsAt && !this.wasClockTurned;
    const end = isDated
      ? Math.max(Date.parse(plan.endsAt), storeTime())
      : storeTime() + PERIOD[source];
    return plan.endsAt && plan.renews ? end + 3 * DAY : end;
  }
}
