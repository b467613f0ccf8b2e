import { PRODUCT_IDS, type BillingSettings, type Product, type ProductId } from '@/types/billing';

import { awaitedProduct } from './deadlines';
import { holds } from './entitlement';

/** A held or paused plan starts charging again by itself, so a new one would be paid twice. */
export const isSuspended = ({ plan }: BillingSettings): boolean =>
  (plan?.state === 'onHold' || plan?.state === 'paused') && plan.renews;

export const mayBuy = (record: BillingSettings, productId: ProductId): boolean =>
  !awaitedProduct(record) && !isSuspended(record) && !holds(record, productId);

/** Stores list products in any order. */
export const inDisplayOrder = (products: readonly Product[]): Product[] =>
  PRODUCT_IDS.flatMap((id) => products.find((product) => product.id === id) ?? []);

/** His own choice if he may buy it, or else the first that he may, starting with Yearly. */
export function selectedProduct(
  record: BillingSettings,
  products: readonly Product[],
  choice: ProductId | null,
): Product | undefined {
  const open = products.filter(({ id }) => mayBuy(record, id));
  return open.find(({ id }) => id === (choice ?? 'yearly')) ?? open[0];
}

/** What Yearly saves on twelve months of Monthly, in percent, rounded down. Null if nothing. */
export function yearlySaving(products: readonly Product[]): number | null {
  const monthly = products.find(({ id }) => id === 'monthly');
  const yearly = products.find(({ id }) => id === 'yearly');
  if (!monthly || !yearly || monthly.currency !== yearly.currency) return null;
  const twelveMonths = 12 * monthly.priceMicros;
  const percent = Math.floor((100 * (twelveMonths - yearly.priceMicros)) / twelveMonths);
  return percent > 0 ? percent : null;
}
