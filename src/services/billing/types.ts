import type { Entitlement, FailureReason, Product, ProductId } from '@/types/billing';

export type Answered = { status: 'answered' } & Entitlement;
export type Failed = { status: 'failed'; reason: FailureReason };
type Cancelled = { status: 'cancelled' };

export type ProductsResult = { status: 'answered'; products: Product[] } | Failed;
export type PurchaseResult = Answered | { status: 'pending' } | Cancelled | Failed;
export type RestoreResult = Answered | Cancelled | Failed;
export type CurrentResult = Answered | { status: 'couldNotAsk' };

/** An app store. docs/purchases.md maps each result to StoreKit 2 and Play Billing. */
export interface Billing {
  /** Those of the three products that the store sells to this user. */
  getProducts(): Promise<ProductsResult>;
  /** Charges nothing for what he already owns, and never leaves him with two subscriptions. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May ask for a password, so the app calls it only on a tap. */
  restore(): Promise<RestoreResult>;
  /** Never prompts. When the store cannot be asked it says so, and never answers "none". */
  current(): Promise<CurrentResult>;
}
