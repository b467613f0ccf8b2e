import { millisecondsInDay as DAY } from 'date-fns/constants';

import type { BillingNews, BillingSettings, PendingPurchase, PlanOutcome } from '@/types/billing';

import { awaitedProduct } from './deadlines';
import { isDelivered, renewsAs } from './entitlement';

const SHORTEST_PERIOD = 28 * DAY;

/** A lapse is not among these: it lasts, so it stands as a notice on Home and on what it locks. */
function planOutcome(before: BillingSettings, after: BillingSettings): PlanOutcome | null {
  if (after.entitlement === 'none') return null;
  if (before.entitlement === 'none') return 'unlocked';
  if (after.entitlementSource !== before.entitlementSource) {
    return after.entitlementSource === renewsAs(before) ? 'started' : 'updated';
  }
  if (renewsAs(after) !== renewsAs(before)) return renewsAs(after) ? 'updated' : 'canceled';
  return before.plan?.state === 'grace' && after.plan?.state === 'active' ? 'paid' : null;
}

/** Whether a purchase could have been approved, and then ended, between two of the store's words. */
function mayHaveComeAndGone(before: BillingSettings, after: BillingSettings): boolean {
  const isAskedAgain = before.entitlementSource === before.pendingPurchase?.productId;
  return (
    after.planConfirmedAt - Math.max(before.planConfirmedAt, before.pendingPurchase?.since ?? 0) >=
      SHORTEST_PERIOD ||
    after.entitlementSource !== before.entitlementSource ||
    after.plan?.state !== before.plan?.state ||
    renewsAs(after) !== renewsAs(before) ||
    (isAskedAgain && after.plan?.endsAt !== before.plan?.endsAt)
  );
}

export const newsOfWaiting = ({ productId, isListed }: PendingPurchase): BillingNews => ({
  about: 'purchase',
  outcome: isListed ? 'stillHeld' : 'unanswered',
  productId,
});

function pendingNews(before: BillingSettings, after: BillingSettings): BillingNews | null {
  const productId = before.pendingPurchase?.productId;
  if (!productId) return null;
  if (after.pendingPurchase?.productId === productId) {
    const hasWaitRunOut = awaitedProduct(before) && !awaitedProduct(after);
    return hasWaitRunOut ? newsOfWaiting(after.pendingPurchase) : null;
  }
  // When he asks for another plan instead, the store has said nothing of this one.
  if (after.pendingPurchase || isDelivered(before, after, productId)) return null;
  const outcome = mayHaveComeAndGone(before, after) ? 'dropped' : 'notApproved';
  return { about: 'purchase', outcome, productId };
}

function isStillTrue(news: BillingNews, before: BillingSettings, after: BillingSettings): boolean {
  switch (news.about) {
    case 'plan':
      if (news.outcome === 'paid' && after.plan?.state !== 'active') return false;
      return after.entitlement === 'pro';
    case 'purchase':
      return !isDelivered(before, after, news.productId);
    case 'restore':
      return planOutcome(before, after) === null;
  }
}

/** News of what he came to the paywall for, which the paywall then shows itself. */
export const isConfirmation = ({ outcome }: BillingNews): boolean =>
  outcome === 'unlocked' || outcome === 'restored' || outcome === 'updated';

const subjectOf = (news: BillingNews): string =>
  news.about === 'purchase' ? news.productId : news.about;

/** Newer word on a subject takes the place of what he has not yet seen. */
export const withLatest = (unseen: BillingNews[], news: BillingNews): BillingNews[] => [
  ...unseen.filter((earlier) => subjectOf(earlier) !== subjectOf(news)),
  news,
];

/** The one rule for what he must be told, from the store's last word and its new one. */
export function newsAfter(before: BillingSettings, after: BillingSettings): BillingNews[] {
  const outcome = planOutcome(before, after);
  const planNews: BillingNews | null = outcome && { about: 'plan', outcome };
  const unseen = before.billingNews.filter((news) => isStillTrue(news, before, after));
  return [planNews, pendingNews(before, after)]
    .filter((news) => news !== null)
    .reduce(withLatest, unseen);
}
