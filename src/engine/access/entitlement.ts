import type {
  BillingSettings,
  Entitlement,
  PendingPurchase,
  Plan,
  ProductId,
  SteadyClock,
} from '@/types/billing';

import { noteTime, steadyTime } from './steadyClock';

const isInForce = (plan: Plan | null): boolean =>
  plan?.state === 'active' || plan?.state === 'grace';

/** In force, or able to come back by itself. */
export const isOngoing = (plan: Plan | null): boolean =>
  plan !== null && plan.state !== 'expired' && plan.state !== 'refunded';

const hasEndedBy = (plan: Plan | null, time: number): boolean =>
  !!plan?.endsAt && Date.parse(plan.endsAt) <= time;

/** As of the last check. Offline, a plan that renews outlasts its end date by some days. */
export const isPastEnd = ({ plan, billingClock }: BillingSettings): boolean =>
  hasEndedBy(plan, billingClock.seenAt);

const grantsPro = ({ entitlement, source, plan }: Entitlement): boolean =>
  entitlement === 'pro' && source !== null && isInForce(plan);

/**
 * Whether the result of a purchase or restore unlocks by itself. A store can replay an old
 * transaction as a success, so one that is past its end, or below Lifetime, waits for a check.
 */
export function unlocksAtOnce(record: BillingSettings, result: Entitlement, now: number): boolean {
  const isOutranked = ownsLifetime(record) && result.source !== 'lifetime';
  return grantsPro(result) && !hasEndedBy(result.plan, now) && !isOutranked;
}

export const ownsLifetime = ({ entitlement, entitlementSource }: BillingSettings): boolean =>
  entitlement === 'pro' && entitlementSource === 'lifetime';

/** Stores sometimes answer with nothing by mistake, so one such answer takes nothing away. */
export function needsSecondAsk(record: BillingSettings, answer: Entitlement): boolean {
  const dropsPending = record.pendingPurchase !== null && answer.pending === null;
  return answer.plan === null && (isOngoing(record.plan) || dropsPending);
}

export const planInForce = (record: BillingSettings): ProductId | null =>
  record.entitlement === 'pro' ? record.entitlementSource : null;

/** What the store will charge him for next. */
export const renewsAs = ({ plan, entitlementSource }: BillingSettings): ProductId | null =>
  plan?.renews ? (plan.queued ?? entitlementSource) : null;

/** Whether he has this product and will keep it, so that buying it would change nothing. */
export const holds = (record: BillingSettings, productId: ProductId): boolean =>
  ownsLifetime(record) || (record.entitlement === 'pro' && renewsAs(record) === productId);

/** Whether a purchase has arrived, even if he has canceled its renewal since. */
export const isDelivered = (
  before: BillingSettings,
  after: BillingSettings,
  productId: ProductId,
): boolean =>
  holds(after, productId) ||
  (planInForce(after) === productId && planInForce(before) !== productId);

/** A plan that is in force past its end shows that the clock was wrongly ahead, then put right. */
function clockAfter(clock: SteadyClock, answer: Entitlement, now: number): SteadyClock {
  const wasAhead = grantsPro(answer) && hasEndedBy(answer.plan, steadyTime(clock, now));
  return wasAhead ? { seenAt: now, setBackBy: 0 } : noteTime(clock, now);
}

/** The last known plan, once the store has stopped listing it. */
function asEnded(plan: Plan, now: number): Plan {
  return {
    ...plan,
    state: plan.state === 'refunded' ? 'refunded' : 'expired',
    renews: false,
    endsAt: !plan.renews && hasEndedBy(plan, now) ? plan.endsAt : null,
    queued: null,
    stillRenewing: null,
  };
}

function pendingAfter(
  before: BillingSettings,
  after: BillingSettings,
  { pending }: Entitlement,
): PendingPurchase | null {
  const known = before.pendingPurchase;
  const isListed = pending !== 'unknown';
  const productId = isListed ? pending : known?.productId;
  if (!productId) return null;
  if (isListed ? holds(after, productId) : isDelivered(before, after, productId)) return null;
  const firstSeen = known?.productId === productId ? known.since : Infinity;
  return { productId, since: Math.min(firstSeen, after.planConfirmedAt), isListed };
}

/** The record once the store has answered. Its word wins over the device's clock. */
export function withAnswer(
  record: BillingSettings,
  answer: Entitlement,
  now: number,
): BillingSettings {
  const billingClock = clockAfter(record.billingClock, answer, now);
  const planConfirmedAt = steadyTime(billingClock, now);
  const goesOn = answer.source === record.entitlementSource && answer.plan?.state === 'active';
  const isCanceled = grantsPro(answer) && !answer.plan?.renews && answer.source !== 'lifetime';
  const confirmed: BillingSettings = {
    ...record,
    entitlement: grantsPro(answer) ? 'pro' : 'none',
    entitlementSource: answer.source ?? record.entitlementSource,
    plan: answer.plan ?? (record.plan && asEnded(record.plan, now)),
    planConfirmedAt,
    planBoughtAt: goesOn ? record.planBoughtAt : null,
    planCanceledAt: isCanceled ? (goesOn && record.planCanceledAt) || planConfirmedAt : null,
    billingClock,
    lapseNoticeDismissed: record.lapseNoticeDismissed && !grantsPro(answer),
  };
  return { ...confirmed, pendingPurchase: pendingAfter(record, confirmed, answer) };
}

/** A plan that starts with his own purchase ends on that day of a month or year, dated or not. */
export function withPurchase(
  record: BillingSettings,
  result: Entitlement,
  now: number,
): BillingSettings {
  const bought = withAnswer(record, result, now);
  return isInForce(record.plan) ? bought : { ...bought, planBoughtAt: bought.planConfirmedAt };
}

export function withPendingPurchase(
  record: BillingSettings,
  productId: ProductId,
  now: number,
): BillingSettings {
  return {
    ...record,
    pendingPurchase: { productId, since: steadyTime(record.billingClock, now), isListed: false },
    billingClock: noteTime(record.billingClock, now),
  };
}
