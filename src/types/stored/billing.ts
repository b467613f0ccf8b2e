import { PRODUCT_IDS } from '../billing';
import { figure, type StoredFeature } from './declare';
import * as v from './valibot';

const productId = v.picklist(PRODUCT_IDS);
const subscriptionId = v.picklist(['monthly', 'yearly']);

const plan = v.object({
  state: v.picklist(['active', 'grace', 'onHold', 'paused', 'expired', 'refunded']),
  renews: v.boolean(),
  endsAt: v.nullable(v.string()),
  queued: v.nullable(subscriptionId),
  stillRenewing: v.nullable(subscriptionId),
  manageUrl: v.nullable(v.string()),
});

export const storedBilling = {
  deviceSettings: {
    entitlement: v.picklist(['none', 'pro']),
    entitlementSource: v.nullable(productId),
    plan: v.nullable(plan),
    planConfirmedAt: figure,
    pendingPurchase: v.nullable(v.object({ productId, since: figure })),
    billingClock: v.object({ seenAt: figure, setBackBy: figure }),
    lapseNoticeDismissed: v.boolean(),
  },
} satisfies StoredFeature;
