import type { BillingSettings, PlanState } from '@/types/billing';

import type { Tier } from './access';

export type PlanStatus =
  | Exclude<PlanState, 'active'>
  | 'free'
  | 'lifetime'
  | 'renewing'
  | 'ending'
  /** In force at the store's last word, which is now too old to rely on. */
  | 'unconfirmed';

export function tierOf({ entitlement, entitlementSource }: BillingSettings): Tier {
  if (entitlement === 'pro') return 'pro';
  return entitlementSource ? 'lapsed' : 'free';
}

export function planStatus({ entitlement, entitlementSource, plan }: BillingSettings): PlanStatus {
  if (!plan) return 'free';
  if (plan.state !== 'active' && plan.state !== 'grace') return plan.state;
  if (entitlement === 'none') return 'unconfirmed';
  if (entitlementSource === 'lifetime') return 'lifetime';
  if (!plan.renews) return 'ending';
  return plan.state === 'grace' ? 'grace' : 'renewing';
}
