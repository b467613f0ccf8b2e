import { useShallow } from 'zustand/react/shallow';

import { writeSettings } from '@/services/database/settings';
import type { BillingSettings } from '@/types/billing';

import { useSettings } from '../settings';
import { reportFailure, showToast } from '../toast';
import { useBilling } from './useBilling';

const billingPart = (settings: BillingSettings): BillingSettings => ({
  entitlement: settings.entitlement,
  entitlementSource: settings.entitlementSource,
  plan: settings.plan,
  planConfirmedAt: settings.planConfirmedAt,
  pendingPurchase: settings.pendingPurchase,
  billingClock: settings.billingClock,
  lapseNoticeDismissed: settings.lapseNoticeDismissed,
});

export const useBillingRecord = (): BillingSettings => useSettings(useShallow(billingPart));
export const billingRecord = (): BillingSettings => billingPart(useSettings.getState());

const isBlank = ({ entitlement, entitlementSource, pendingPurchase }: BillingSettings): boolean =>
  entitlement === 'none' && !entitlementSource && !pendingPurchase;

function announceLateUnlock(before: BillingSettings): void {
  const { purchase, isPaywallOpen } = useBilling.getState();
  const wasAwaited = purchase !== 'idle' || before.pendingPurchase !== null;
  if (wasAwaited && !isPaywallOpen) showToast('Your purchase went through. Pro is unlocked.');
}

/** Unlike other settings this is not taken back when the write fails: he has still paid. */
export function keepRecord(record: BillingSettings): void {
  const before = billingRecord();
  if (isBlank(before) && isBlank(record)) return;
  useSettings.setState(record);
  const written = writeSettings(record);
  if (record.entitlement === before.entitlement) {
    // The next check writes the whole record again.
    written.catch(() => undefined);
    return;
  }
  if (record.entitlement === 'pro') announceLateUnlock(before);
  reportFailure(written, 'Your plan could not be saved for offline use.');
}

export function dismissLapseNotice(): void {
  keepRecord({ ...billingRecord(), lapseNoticeDismissed: true });
}
