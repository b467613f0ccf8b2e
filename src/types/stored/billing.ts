import { FAILURE_REASONS, PRODUCT_IDS } from '../billing';
import { figure, type StoredFeature } from './declare';
import * as v from './valibot';

const productId = v.picklist(PRODUCT_IDS);
const subscriptionId = v.picklist(['monthly', 'yearly']);

const plan = v.object({
  state: v.picklist(['active', 'grace', 'onHold', 'paused', 'expired', 'refunded']),
  renews: v.boolean(),
  /** When access ends or ended, grace included, in ISO 8601. Play gives none on the device. */
  endsAt: v.nullable(v.string()),
  /** The subscription that takes over at the next renewal. */
  queued: v.nullable(subscriptionId),
  /** A subscription that keeps charging although he owns Lifetime. */
  stillRenewing: v.nullable(subscriptionId),
  /** The store's page for his subscription. */
  manageUrl: v.nullable(v.string()),
});

const news = v.variant('about', [
  v.object({
    about: v.literal('plan'),
    outcome: v.picklist(['unlocked', 'restored', 'updated', 'started', 'paid', 'canceled']),
  }),
  v.object({
    about: v.literal('purchase'),
    outcome: v.picklist([
      ...FAILURE_REASONS,
      // A reported success that carried no such plan in force.
      'notDelivered',
      'notApproved',
      // No longer pending, and the store's word does not show why.
      'dropped',
      'stillHeld',
      // The store cannot tell, or cannot be asked, whether it is still pending.
      'unanswered',
    ]),
    productId,
  }),
  v.object({
    about: v.literal('restore'),
    outcome: v.picklist(['lapsed', 'nothing', 'cancelled', 'offline', 'failed', 'noStore']),
  }),
]);

/** Times are milliseconds on the steady clock. */
export const storedBilling = {
  deviceSettings: {
    entitlement: v.picklist(['none', 'pro']),
    /** Outlives the entitlement, which is how a lapsed user differs from a free one. */
    entitlementSource: v.nullable(productId),
    plan: v.nullable(plan),
    planConfirmedAt: figure,
    /** When he bought it on this device, if it has run unbroken since. */
    planBoughtAt: v.nullable(figure),
    /** When the store first said that it will not renew. */
    planCanceledAt: v.nullable(figure),
    pendingPurchase: v.nullable(
      v.object({
        productId,
        since: figure,
        /** The store named it as pending when it was last asked. */
        isListed: v.optional(v.boolean(), false),
      }),
    ),
    /** The device's last seen time, and how far it has been turned back in all. */
    billingClock: v.object({ seenAt: figure, setBackBy: figure }),
    lapseNoticeDismissed: v.boolean(),
    /** What he has yet to see, oldest first. */
    billingNews: v.array(news),
  },
} satisfies StoredFeature;
