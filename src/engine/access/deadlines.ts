import { millisecondsInDay as DAY } from 'date-fns/constants';

import type { BillingSettings, ProductId, SubscriptionId } from '@/types/billing';

import { isOngoing } from './entitlement';
import { noteTime, steadyTime } from './steadyClock';

const LONGEST_PERIOD: Record<SubscriptionId, number> = { monthly: 31 * DAY, yearly: 366 * DAY };
const RENEWAL_LEEWAY = 3 * DAY;
const PENDING_LIMIT = 3 * DAY;
const RECHECK_INTERVAL = 30_000;

/** The steady time until which Pro lasts with no further word from the store. */
function trustedUntil({ entitlementSource, plan, planConfirmedAt }: BillingSettings): number {
  if (entitlementSource === 'lifetime') return Infinity;
  if (entitlementSource === null) return planConfirmedAt;
  const onePeriodOn = planConfirmedAt + LONGEST_PERIOD[entitlementSource];
  if (!plan?.endsAt) return onePeriodOn;
  // The plan was in force when confirmed, which bounds its end however wrong the clock was.
  const end = Math.min(Math.max(Date.parse(plan.endsAt), planConfirmedAt), onePeriodOn);
  return plan.renews ? end + RENEWAL_LEEWAY : end;
}

/** The record when the store could not be asked. Only an answer brings back what this takes. */
export function withoutAnswer(record: BillingSettings, now: number): BillingSettings {
  const isTrusted = steadyTime(record.billingClock, now) < trustedUntil(record);
  return {
    ...record,
    entitlement: isTrusted ? record.entitlement : 'none',
    pendingPurchase: record.pendingPurchase && { ...record.pendingPurchase, isListed: false },
    billingClock: noteTime(record.billingClock, now),
  };
}

/** The pending purchase that blocks the offers, as of the last check. */
export function awaitedProduct({
  pendingPurchase,
  billingClock,
}: BillingSettings): ProductId | null {
  if (!pendingPurchase) return null;
  const waited = steadyTime(billingClock, billingClock.seenAt) - pendingPurchase.since;
  return waited < PENDING_LIMIT ? pendingPurchase.productId : null;
}

/** How long an open app waits before it asks the store again. Null when nothing is due. */
export function nextCheckDelay(record: BillingSettings, now: number): number | null {
  const { entitlement, entitlementSource, plan } = record;
  if (awaitedProduct(record)) return RECHECK_INTERVAL;
  if (!plan || entitlementSource === 'lifetime') return null;
  if (entitlement === 'none') return isOngoing(plan) ? RECHECK_INTERVAL : null;
  const due = Math.min(plan.endsAt ? Date.parse(plan.endsAt) : Infinity, trustedUntil(record));
  const left = due - steadyTime(record.billingClock, now);
  // A timer set for more than 24 days overflows and fires at once.
  return left > 0 ? Math.min(left, DAY) : RECHECK_INTERVAL;
}

/** When Pro is known to stop: the end of a dated plan that will not renew. */
export function knownEnd({ entitlement, plan }: BillingSettings): string | null {
  return entitlement === 'pro' && plan && !plan.renews ? plan.endsAt : null;
}
