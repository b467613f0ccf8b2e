import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { awaitedProduct } from '@/engine/access/deadlines';
import { planStatus, type PlanStatus } from '@/engine/access/planStatus';
import { useBillingRecord } from '@/state/billing/record';

import { pendingWords } from './outcomeWords';
import { remedyFor, storeLink } from './planActions';
import { describePlan, PLAN_NAMES, STATUS_WORDS } from './planWords';

const IN_TROUBLE: readonly PlanStatus[] = ['grace', 'onHold', 'paused', 'unconfirmed'];

export function TroubleNotice(): ReactNode {
  const record = useBillingRecord();
  const status = planStatus(record);
  if (!IN_TROUBLE.includes(status)) return null;
  const { title, tone } = STATUS_WORDS[status];
  return (
    <Notice tone={tone} title={title} message={describePlan(record)} action={remedyFor(record)} />
  );
}

export function PendingNotice(): ReactNode {
  const record = useBillingRecord();
  const { pendingPurchase } = record;
  const productId = pendingPurchase?.isListed ? pendingPurchase.productId : awaitedProduct(record);
  return productId && <Notice icon="hourglass-outline" {...pendingWords(productId)} />;
}

/** No store ends a subscription when Lifetime is bought, and no app can do it for him. */
export function StillRenewingNotice(): ReactNode {
  const { plan } = useBillingRecord();
  if (!plan?.stillRenewing) return null;
  return (
    <Notice
      tone="caution"
      title={`Cancel your ${PLAN_NAMES[plan.stillRenewing]} plan`}
      message="Lifetime does not replace it, so the store keeps charging until you cancel."
      action={storeLink(plan, 'Cancel in the store')}
    />
  );
}
