import { planStatus } from '@/engine/access/planStatus';
import type {
  BillingNews,
  BillingSettings,
  PlanOutcome,
  ProductId,
  PurchaseOutcome,
  RestoreOutcome,
} from '@/types/billing';

import { describePlan, PLAN_NAMES, STATUS_WORDS } from './planWords';

export interface Words {
  title: string;
  message: string;
}

export const NO_STORE_WORDS: Words = {
  title: 'Purchases are not available',
  message:
    'Pro cannot be bought or restored in this version of Chairnote. Your free scan and its result work as usual.',
};

export const pendingWords = (productId: ProductId): Words => ({
  title: 'Waiting for approval',
  message: `The store is holding your ${PLAN_NAMES[productId]} purchase until it is approved or paid. It then unlocks by itself, so there is no need to buy again.`,
});

const OFFLINE_WORDS: Words = {
  title: 'You are offline',
  message: 'The store could not be reached. Check your connection, then try again.',
};

// Only a refusal that comes before any payment says that he was not charged.
const purchaseWords = (plan: string): Record<PurchaseOutcome, Words> => ({
  offline: OFFLINE_WORDS,
  storeUnavailable: {
    title: 'The store is not responding',
    message: 'The trouble is on the store’s side. Try again in a few minutes.',
  },
  notAllowed: {
    title: 'Purchases are turned off',
    message:
      'This device or store account does not allow purchases, so you were not charged. Check Screen Time or parental controls, or ask whoever manages the device.',
  },
  productUnavailable: {
    title: 'That plan is not on sale',
    message:
      'Your store is not selling it right now, so you were not charged. Choose another plan.',
  },
  declined: {
    title: 'Your payment was declined',
    message:
      'You were not charged. Check the payment method in your store account, then try again.',
  },
  unverified: {
    title: 'The purchase could not be verified',
    message:
      'The store’s receipt did not pass its check. Make sure this device’s date and time are right, then restore the purchase instead of buying again.',
  },
  notDelivered: {
    title: 'No new plan was started',
    message: 'The store sent back an old plan that has already ended. Try once more.',
  },
  unknown: {
    title: 'The purchase did not finish',
    message:
      'The store gave no reason. If it sent you a receipt, restore the purchase. Otherwise, try again.',
  },
  notApproved: {
    title: 'Your purchase was not approved',
    message: `You were not charged for ${plan}. You can ask again, or choose another plan.`,
  },
  dropped: {
    title: 'Your purchase is no longer waiting',
    message: `The store has stopped holding your ${plan} purchase. The purchase history in your store account shows whether it went through.`,
  },
  stillHeld: {
    title: 'The store still holds your purchase',
    message: `${plan} has not been approved or paid yet. If it is, it unlocks by itself. Withdraw it in the store before you buy another plan.`,
  },
  unanswered: {
    title: 'No word on your purchase yet',
    message: `The store has not said whether ${plan} was approved. If it is, it unlocks by itself. Check your store account before you buy again.`,
  },
});

const RESTORE_WORDS: Record<Exclude<RestoreOutcome, 'lapsed'>, Words> = {
  nothing: {
    title: 'Nothing to restore',
    message:
      'This store account has no Chairnote plan. If you bought Pro with another account, sign in to the store with that one and restore again.',
  },
  // StoreKit also reports a restore without a connection as cancelled.
  cancelled: {
    title: 'Restore was not finished',
    message: 'Nothing has changed. To restore, stay online and sign in when the store asks.',
  },
  offline: OFFLINE_WORDS,
  failed: {
    title: 'The store did not answer',
    message:
      'Your purchases could not be checked. Nothing has changed. Try again in a few minutes.',
  },
  noStore: NO_STORE_WORDS,
};

const PLAN_TITLES: Record<PlanOutcome, string> = {
  unlocked: 'Pro is unlocked',
  restored: 'Pro is restored',
  updated: 'Your plan is updated',
  started: 'Your new plan has started',
  paid: 'Your payment went through',
  canceled: 'Your plan will not renew',
};

export function newsWords(news: BillingNews, record: BillingSettings): Words {
  if (news.about === 'purchase') return purchaseWords(PLAN_NAMES[news.productId])[news.outcome];
  const message = describePlan(record);
  if (news.about === 'plan') return { title: PLAN_TITLES[news.outcome], message };
  if (news.outcome === 'lapsed') return { title: STATUS_WORDS[planStatus(record)].title, message };
  return RESTORE_WORDS[news.outcome];
}
