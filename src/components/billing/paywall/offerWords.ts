import { formatDate } from '@/engine/dates';
import type { BillingSettings, Product } from '@/types/billing';

import { PLAN_NAMES } from '../planWords';

interface OfferWords {
  action: string;
  /** What he will be charged, when, and how to stop it. */
  terms: string;
}

export function offerWords(
  { id, period, priceText }: Product,
  { entitlement, entitlementSource, plan }: BillingSettings,
): OfferWords {
  const name = PLAN_NAMES[id];
  const action = `Buy ${name} for ${priceText}`;
  if (!period) {
    const terms =
      plan?.renews && entitlementSource
        ? `One payment of ${priceText}. ${PLAN_NAMES[entitlementSource]} keeps renewing until you cancel it in your store account.`
        : `One payment of ${priceText}. It never renews, so there is nothing to cancel.`;
    return { action, terms };
  }

  const renewal = `at ${priceText} a ${period} until you cancel in your store account.`;
  if (entitlement === 'none') return { action, terms: `Renews automatically ${renewal}` };
  const start = plan?.endsAt ? formatDate(plan.endsAt) : 'the end of this period';
  return {
    action: id === entitlementSource ? `Resume ${name}` : `Switch to ${name}`,
    terms: `From ${start}, renews ${renewal}`,
  };
}
