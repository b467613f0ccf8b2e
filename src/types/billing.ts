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

export type PlanState = 'active' | 'grace' | 'onHold' | 'paused' | 'expired' | 'refunded';

export interface Plan {
  state: PlanState;
  renews: boolean;
  /** When access ends or ended, grace included, in ISO 8601. Play gives none on the device. */
  endsAt: string | null;
  /** The subscription that takes over at the next renewal. */
  queued: SubscriptionId | null;
  /** A subscription that keeps charging although he owns Lifetime. */
  stillRenewing: SubscriptionId | null;
  /** The store's page for his subscription. */
  manageUrl: string | null;
}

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

export type PlanOutcome = 'unlocked' | 'restored' | 'updated' | 'started' | 'paid' | 'canceled';

export type PurchaseOutcome =
  | FailureReason
  /** A reported success that carried no such plan in force. */
  | 'notDelivered'
  | 'notApproved'
  /** No longer pending, and the store's word does not show how that came about. */
  | 'dropped'
  | 'stillHeld'
  /** Neither delivered nor listed as pending, by a store that cannot tell or cannot be asked. */
  | 'unanswered';

/** Those that do not give Pro. "lapsed" found a plan that is not in force. */
export type RestoreOutcome = 'lapsed' | 'nothing' | 'cancelled' | 'offline' | 'failed' | 'noStore';

export type BillingNews =
  | { about: 'plan'; outcome: PlanOutcome }
  | { about: 'purchase'; outcome: PurchaseOutcome; productId: ProductId }
  | { about: 'restore'; outcome: RestoreOutcome };

export interface PendingPurchase {
  productId: ProductId;
  since: number;
  /** The store named it as pending when it was last asked. */
  isListed?: boolean;
}

/** The device's last seen time, and how far it has been turned back in all, in milliseconds. */
export interface SteadyClock {
  seenAt: number;
  setBackBy: number;
}

/** The store's last word, kept so that launch never waits for it. Numbers are steady times. */
export interface BillingSettings {
  entitlement: 'none' | 'pro';
  /** Outlives the entitlement, which is how a lapsed user differs from a free one. */
  entitlementSource: ProductId | null;
  plan: Plan | null;
  planConfirmedAt: number;
  pendingPurchase: PendingPurchase | null;
  billingClock: SteadyClock;
  lapseNoticeDismissed: boolean;
  /** What he has yet to see, oldest first. */
  billingNews: BillingNews[];
}

export const defaultBillingSettings: BillingSettings = {
  entitlement: 'none',
  entitlementSource: null,
  plan: null,
  planConfirmedAt: 0,
  pendingPurchase: null,
  billingClock: { seenAt: 0, setBackBy: 0 },
  lapseNoticeDismissed: false,
  billingNews: [],
};
