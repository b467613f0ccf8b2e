import { refreshOffers } from '@/state/billing/products';
import { buy } from '@/state/billing/transactions';
import { isFreeToBuy, type BillingState } from '@/state/billing/useBilling';
import type {
  BillingNews,
  BillingSettings,
  PurchaseOutcome,
  RestoreOutcome,
} from '@/types/billing';

import { openPaywall } from './paywallLink';
import { remedyFor, type PlanAction } from './planActions';
import { RESTORE } from './useRestore';

const WORTH_RESTORING_AGAIN: readonly RestoreOutcome[] = ['cancelled', 'offline', 'failed'];
const WORTH_BUYING_AGAIN: readonly PurchaseOutcome[] = [
  'offline',
  'storeUnavailable',
  'declined',
  'notDelivered',
  'unknown',
];

export function nextStepAfter(
  news: BillingNews,
  record: BillingSettings,
  billing: BillingState,
): PlanAction | undefined {
  const { isPaywallOpen } = billing;
  const seePlans = {
    label: 'See plans',
    onPress: isPaywallOpen ? refreshOffers : () => openPaywall('plan'),
  };
  switch (news.about) {
    case 'plan':
      return remedyFor(record);
    case 'restore':
      if (news.outcome === 'lapsed') return remedyFor(record) ?? seePlans;
      return WORTH_RESTORING_AGAIN.includes(news.outcome)
        ? { ...RESTORE, label: 'Try again' }
        : undefined;
    case 'purchase':
      if (news.outcome === 'unverified') return RESTORE;
      if (news.outcome === 'productUnavailable') return seePlans;
      if (!WORTH_BUYING_AGAIN.includes(news.outcome)) return undefined;
      // He buys only with the price and its terms in view.
      return isPaywallOpen && isFreeToBuy(billing)
        ? { label: 'Try again', onPress: () => void buy(news.productId) }
        : seePlans;
  }
}
