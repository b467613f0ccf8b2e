import { Linking } from 'react-native';

import { planStatus, type PlanStatus } from '@/engine/access/planStatus';
import { checkEntitlement } from '@/state/billing/check';
import { billingRecord } from '@/state/billing/record';
import { reportFailure, showToast } from '@/state/toast';
import type { BillingSettings, Plan } from '@/types/billing';

export interface PlanAction {
  label: string;
  onPress: () => void;
}

const FIXED_IN_STORE: Partial<Record<PlanStatus, string>> = {
  grace: 'Update payment',
  onHold: 'Update payment',
  paused: 'Resume in the store',
};

/** Opens the store's page for his subscription, if the store gave one. */
export function storeLink(plan: Plan | null, label: string): PlanAction | undefined {
  const url = plan?.manageUrl;
  if (!url) return undefined;
  return {
    label,
    onPress: () => reportFailure(Linking.openURL(url), 'The store could not be opened.'),
  };
}

async function checkAgain(): Promise<void> {
  await checkEntitlement();
  if (planStatus(billingRecord()) === 'unconfirmed') showToast('The store is still out of reach.');
}

/** The step that mends a plan in trouble. */
export function remedyFor(record: BillingSettings): PlanAction | undefined {
  const status = planStatus(record);
  if (status === 'unconfirmed') return { label: 'Check again', onPress: () => void checkAgain() };
  const label = FIXED_IN_STORE[status];
  return label === undefined ? undefined : storeLink(record.plan, label);
}
