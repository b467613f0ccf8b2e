import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import type { PlanState, ProductId, SubscriptionId } from '@/types/billing';

export interface Subscription {
  productId: SubscriptionId;
  state: PlanState;
  renews: boolean;
  endsAt: number;
  queued: SubscriptionId | null;
}

interface Charge {
  productId: ProductId;
  at: number;
  /** The end of what it paid for. Null for Lifetime, unless that was refunded. */
  until: number | null;
}

/** One store account. Every function here is pure, and takes the store's time. */
export interface Account {
  lifetime: 'active' | 'refunded' | null;
  subscription: Subscription | null;
  pending: ProductId | null;
  charges: Charge[];
}

export type AccountChange = (account: Account, now: number) => Account;

export const NEW_ACCOUNT: Account = {
  lifetime: null,
  subscription: null,
  pending: null,
  charges: [],
};

const MONTHS: Record<SubscriptionId, number> = { monthly: 1, yearly: 12 };
const DAYS_ON_HOLD = 60;

export const isRunning = ({ subscription }: Account): boolean =>
  subscription?.state === 'active' || subscription?.state === 'grace';

export const isSubscribed = ({ subscription }: Account): boolean =>
  subscription !== null && subscription.state !== 'expired' && subscription.state !== 'refunded';

export function amend(account: Account, changes: Partial<Subscription>): Account {
  const { subscription } = account;
  return { ...account, subscription: subscription && { ...subscription, ...changes } };
}

export function startPeriod(account: Account, productId: SubscriptionId, at: number): Account {
  const endsAt = addMonths(at, MONTHS[productId]).getTime();
  return {
    ...account,
    subscription: { productId, state: 'active', renews: true, endsAt, queued: null },
    charges: [...account.charges, { productId, at, until: endsAt }],
  };
}

/** Does what the store would have done by now: renewals, expiry, and the end of grace or hold. */
export function catchUp(account: Account, now: number): Account {
  const { subscription } = account;
  if (!subscription || !isSubscribed(account) || now < subscription.endsAt) return account;
  const { state, renews, endsAt, queued, productId } = subscription;
  const isGivenUp = state === 'onHold' && now >= addDays(endsAt, DAYS_ON_HOLD).getTime();
  if (!renews || isGivenUp) {
    return amend(account, { state: 'expired', renews: false, queued: null });
  }
  if (state === 'active') return catchUp(startPeriod(account, queued ?? productId, endsAt), now);
  return state === 'grace' ? catchUp(amend(account, { state: 'onHold' }), now) : account;
}

/** A change of subscription waits for the next renewal. Any sale withdraws a pending request. */
export function sell(before: Account, productId: ProductId, now: number): Account {
  const account = { ...before, pending: null };
  if (account.lifetime === 'active') return account;
  if (productId === 'lifetime') {
    const charges = [...account.charges, { productId, at: now, until: null }];
    return { ...account, lifetime: 'active', charges };
  }
  if (!isRunning(account)) return startPeriod(account, productId, now);
  const queued = account.subscription?.productId === productId ? null : productId;
  return amend(account, { renews: true, queued });
}
