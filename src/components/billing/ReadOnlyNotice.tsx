import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { planStatus } from '@/engine/access/planStatus';
import { useBillingRecord } from '@/state/billing/record';

import { openPaywall, type PaywallReason } from './paywallLink';
import { remedyFor } from './planActions';
import { STATUS_WORDS } from './planWords';

interface ReadOnlyNoticeProps {
  reason: PaywallReason;
  /** What he can still do here. The notice itself says why the rest is locked. */
  message: string;
}

export function ReadOnlyNotice({ reason, message }: ReadOnlyNoticeProps): ReactNode {
  const record = useBillingRecord();
  const status = planStatus(record);
  const label = status === 'free' ? 'Restore or get Pro' : 'Renew Pro';
  return (
    <Notice
      icon="lock-closed-outline"
      title={STATUS_WORDS[status].title}
      message={message}
      action={remedyFor(record) ?? { label, onPress: () => openPaywall(reason) }}
    />
  );
}
