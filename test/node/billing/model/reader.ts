import { markSeen } from '@/state/billing/news';
import { useSettings } from '@/state/settings';
import { FAILURE_REASONS } from '@/types/billing';

import { signedIn, useLedger } from '../../../../dev/store/ledger';

export const unseenNews = () => useSettings.getState().billingNews;

/** Reads what the app has to tell him, and holds it against what he did and what the store said. */
export class Reader {
  faults = [];
  /** The refusal that the store gave to his last purchase, until it is told. */
  refusal = null;
  /** The product that he was shown as waiting, until he is told what became of it. */
  waitingFor = null;
  isOwedRestoreOutcome = false;

  /** Gives a function that stops watching. */
  watch() {
    return useSettings.subscribe((after, before) => {
      const fresh = after.billingNews.filter((news) => !before.billingNews.includes(news));
      if (after.entitlement === 'pro' && before.entitlement === 'none') {
        this.#hold(
          fresh.some(({ about }) => about === 'plan'),
          'NOT TOLD that Pro is unlocked',
        );
      }
      fresh.forEach((news) => this.#judge(news, before));
      // When he already has the product, there is nothing left to tell.
      const kept = after.entitlement === 'pro' && (after.plan.queued ?? after.entitlementSource);
      const isKept = (productId) => kept === productId || kept === 'lifetime';
      if (isKept(this.refusal?.productId)) this.refusal = null;
      const hasVanished = this.waitingFor && !after.pendingPurchase && !isKept(this.waitingFor);
      this.#hold(!hasVanished, 'NOT TOLD what became of a pending purchase');
      this.waitingFor = after.pendingPurchase?.productId ?? null;
    });
  }

  readAll() {
    unseenNews().forEach(markSeen);
  }

  #hold(isTrue, fault) {
    if (!isTrue) this.faults.push(fault);
  }

  #judge({ about, outcome, productId }, before) {
    const ledger = useLedger.getState();
    if (about === 'restore' || ['restored', 'stillHeld', 'unanswered'].includes(outcome)) {
      this.isOwedRestoreOutcome = false;
    }
    if (outcome === 'unlocked') this.#hold(before.entitlement === 'none', 'TOLD TWICE of Pro');
    const runs = ({ entitlement, entitlementSource }) =>
      entitlement === 'pro' && entitlementSource === this.waitingFor;
    if (about === 'plan' && runs(useSettings.getState()) && !runs(before)) this.waitingFor = null;
    // A success that cannot be checked is also called unverified.
    if (about === 'purchase' && FAILURE_REASONS.includes(outcome)) {
      const isItsAnswer = this.refusal?.reason === outcome && this.refusal.productId === productId;
      this.#hold(isItsAnswer || outcome === 'unverified', `TOLD TWICE or FALSELY: ${outcome}`);
      this.refusal = null;
    }
    if (outcome === 'notApproved' || outcome === 'dropped') {
      this.#hold(this.waitingFor === productId, `TOLD TWICE: ${outcome}`);
      this.waitingFor = null;
    }
    if (outcome === 'notApproved' || outcome === 'stillHeld') {
      this.#hold(
        ledger.conditions.reportsPending,
        `TOLD FALSELY: this store cannot say ${outcome}`,
      );
    }
    if (outcome === 'notApproved') {
      const { lifetime } = signedIn(ledger);
      this.#hold(productId !== 'lifetime' || lifetime !== 'active', 'TOLD FALSELY: he was charged');
    }
  }
}
