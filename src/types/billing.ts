import type { storedBilling } from './stored/billing';
import type { SettingsOf } from './stored/declare';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];
export type SubscriptionId = Exclude<ProductId, 'lifetime'>;

export interface Product {
  id: ProductId;
  /** Null for a single payment. */
  period: 'month' | 'year' | null;
  /** The amount billed, as the store words it. The app never formats a price itself. */
  priceText: string;
  priceMicros: number;
  currency: string;
}

/** The store's last word, kept so that launch never waits for it. */
export type BillingSettings = SettingsOf<typeof storedBilling>;
export type Plan = NonNullable<BillingSettings['plan']>;
export type PlanState = Plan['state'];
export type PendingPurchase = NonNullable<BillingSettings['pendingPurchase']>;
export type SteadyClock = BillingSettings['billingClock'];

export type BillingNews = BillingSettings['billingNews'][number];
export type PlanOutcome = Extract<BillingNews, { about: 'plan' }>['outcome'];
export type PurchaseOutcome = Extract<BillingNews, { about: 'purchase' }>['outcome'];
export type RestoreOutcome = Extract<BillingNews, { about: 'restore' }>['outcome'];

/** What the store says that he holds. Lifetime wins over a subscription. */
export interface Entitlement {
  entitlement: 'none' | 'pro';
  /** The plan that gives Pro, or that last gave it. Null, with `plan`, when none is known. */
  source: ProductId | null;
  plan: Plan | null;
  /** A purchase that awaits approval or cash. StoreKit cannot tell, and says "unknown". */
  pending: ProductId | 'unknown' | null;
}

export const FAILURE_REASONS = [
  'offline',
  'storeUnavailable',
  'notAllowed',
  'productUnavailable',
  'declined',
  'unverified',
  'unknown',
] as const;

export type FailureReason = (typeof FAILURE_REASONS)[number];

export const defaultBillingSettings: BillingSettings = {
  entitlement: 'none',
  entitlementSource: null,
  plan: null,
  planConfirmedAt: 0,
  planBoughtAt: null,
  planCanceledAt: null,
  pendingPurchase: null,
  billingClock: { seenAt: 0, setBackBy: 0 },
  lapseNoticeDismissed: false,
  billingNews: [],
};
