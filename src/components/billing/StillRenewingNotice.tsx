import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Plan } from '@/types/billing';

import { storeLink } from './planActions';
import { PLAN_NAMES } from './planWords';

/** No store ends a subscription when Lifetime is bought, and no app can do it for him. */
export function StillRenewingNotice({ plan }: { plan: Plan | null }): ReactNode {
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
