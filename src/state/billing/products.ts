import { isConfirmation } from '@/engine/access/news';
import { inDisplayOrder } from '@/engine/access/offers';

import { checkEntitlement, SILENT_LIMIT } from './check';
import { markSeen } from './news';
import { billingRecord } from './record';
import type { StoreLine } from './storeLine';
import { useBilling } from './useBilling';

async function askProducts(line: StoreLine): Promise<void> {
  const result = await line.ask((billing) => billing.getProducts(), null);
  if (result?.status === 'answered') {
    useBilling.setState({ products: inDisplayOrder(result.products) });
  }
}

/** Prices are asked for afresh each time, since his storefront may have changed. */
async function loadProducts(): Promise<void> {
  const { line } = useBilling.getState();
  if (!line) return;
  useBilling.setState({ products: null });
  await line.within(SILENT_LIMIT, askProducts(line));
  useBilling.setState(({ products }) => ({ products: products ?? [] }));
}

export function refreshOffers(): void {
  void checkEntitlement();
  void loadProducts();
}

/** Gives the function to call when the paywall closes. */
export function enterPaywall(): () => void {
  useBilling.setState({ isPaywallOpen: true });
  refreshOffers();
  return () => {
    billingRecord().billingNews.filter(isConfirmation).forEach(markSeen);
    useBilling.setState({ isPaywallOpen: false, products: null });
  };
}
