import { saveSettings } from '@/state/settings';
import type { ProductId } from '@/types/billing';

export const givenPro = (plan: ProductId = 'yearly'): Promise<void> =>
  saveSettings({ entitlement: 'pro', entitlementSource: plan });

export const givenLapsed = (): Promise<void> =>
  saveSettings({ entitlement: 'none', entitlementSource: 'yearly' });
