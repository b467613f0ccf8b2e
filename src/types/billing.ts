export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export interface BillingSettings {
  entitlement: 'none' | 'pro';
  entitlementSource: ProductId | null;
}

export const defaultBillingSettings: BillingSettings = {
  entitlement: 'none',
  entitlementSource: null,
};
