import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay as DAY } from 'date-fns/constants';

import type { BillingSettings, ProductId, SubscriptionId } from '@/types/billing';

import { clamp } from '../clamp';
import { isOngoing, planInForce } from './entitlement';
import { noteTime, steadyTime } from './steadyClock';

const LONGEST_PERIOD: Record<SubscriptionId, number> = { monthly: 31 * DAY, yearly: 366 * DAY };
const MONTHS: Record<SubscriptionId, number> = { monthly: 1, yearly: 12 };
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
  const end = clamp(Date.parse(plan.endsAt), planConfirmedAt, onePeriodOn);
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

function renewalAfter(time: number, boughtAt: number, source: SubscriptionId): number {
  let months = MONTHS[source];
  while (addMonths(boughtAt, months).getTime() <= time) months += MONTHS[source];
  return addMonths(boughtAt, months).getTime();
}

/** The latest that a canceled plan can end, from what the app saw of it. */
function undatedEnd(record: BillingSettings, source: SubscriptionId): number {
  const { planBoughtAt, planConfirmedAt } = record;
  const canceledAt = record.planCanceledAt ?? planConfirmedAt;
  const bounds = [
    planBoughtAt === null ? Infinity : renewalAfter(canceledAt, planBoughtAt, source),
    canceledAt + LONGEST_PERIOD[source],
    planConfirmedAt + LONGEST_PERIOD[source],
  ];
  // A bound that the plan has outlasted was wrong.
  return Math.min(...bounds.filter((bound) => bound > planConfirmedAt));
}

/** When a plan that will not renew stops giving Pro. */
export function knownEnd(record: BillingSettings): Date | null {
  const source = planInForce(record);
  const { plan, billingClock } = record;
  if (!plan || plan.renews || source === null || source === 'lifetime') return null;
  return new Date(plan.endsAt ?? undatedEnd(record, source) - billingClock.setBackBy);
}
