import { useShallow } from 'zustand/react/shallow';

import { tierOf } from '@/engine/access/planStatus';
import { writeSettings } from '@/services/database/settings';
import type { BillingSettings } from '@/types/billing';

import { useSettings } from '../settings';
import { reportFailure } from '../toast';

const billingPart = (settings: BillingSettings): BillingSettings => ({
  entitlement: settings.entitlement,
  entitlementSource: settings.entitlementSource,
  plan: settings.plan,
  planConfirmedAt: settings.planConfirmedAt,
  planBoughtAt: settings.planBoughtAt,
  planCanceledAt: settings.planCanceledAt,
  pendingPurchase: settings.pendingPurchase,
  billingClock: settings.billingClock,
  lapseNoticeDismissed: settings.lapseNoticeDismissed,
  billingNews: settings.billingNews,
});

export const useBillingRecord = (): BillingSettings => useSettings(useShallow(billingPart));
export const billingRecord = (): BillingSettings => billingPart(useSettings.getState());

const isBlank = (record: BillingSettings): boolean =>
  tierOf(record) === 'free' && !record.pendingPurchase && record.billingNews.length === 0;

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
  reportFailure(written, 'Your plan could not be saved for offline use.');
}

export function dismissLapseNotice(): void {
  keepRecord({ ...billingRecord(), lapseNoticeDismissed: true });
}
