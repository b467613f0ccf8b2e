import { isOngoing, isPastEnd, renewsAs } from '@/engine/access/entitlement';
import { formatDate } from '@/engine/dates';
import type { BillingSettings, Product } from '@/types/billing';

import { PLAN_NAMES } from '../planWords';

interface OfferWords {
  action: string;
  /** What he will be charged, when, and how to stop it. */
  terms: string;
}

/** After a reinstall, a store may show nothing of a running plan until he restores. */
const RESTORE_FIRST = 'Already subscribed? Restore first';

function lifetimeTerms(record: BillingSettings): string {
  const subscription = renewsAs(record);
  if (subscription) {
    return `${PLAN_NAMES[subscription]} keeps renewing until you cancel it in your store account.`;
  }
  return record.plan
    ? 'It never renews, so there is nothing to cancel.'
    : `${RESTORE_FIRST}: that plan would keep renewing until you cancel it.`;
}

function changeStart(record: BillingSettings): string {
  // In grace the end date is a deadline for paying, and the new plan starts with that payment.
  if (record.plan?.state === 'grace' || isPastEnd(record))
    return 'your next payment, which is due now';
  return record.plan?.endsAt ? formatDate(record.plan.endsAt) : 'the end of this period';
}

export function offerWords(
  { id, period, priceText }: Product,
  record: BillingSettings,
): OfferWords {
  const name = PLAN_NAMES[id];
  const action = `Buy ${name} for ${priceText}`;
  if (!period) return { action, terms: `One payment of ${priceText}. ${lifetimeTerms(record)}` };

  const renewal = `at ${priceText} a ${period} until you cancel in your store account.`;
  if (record.entitlement === 'pro') {
    return {
      action: id === record.entitlementSource ? `Resume ${name}` : `Switch to ${name}`,
      terms: `From ${changeStart(record)}, renews ${renewal}`,
    };
  }
  const mayHaveOne = !record.plan || isOngoing(record.plan);
  const warning = mayHaveOne ? ` ${RESTORE_FIRST}: this may change your plan.` : '';
  return { action, terms: `Auto-renews ${renewal}${warning}` };
}
