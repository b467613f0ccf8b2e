import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';

import { openPaywall, type PaywallReason } from './paywallLink';

/** Shown above what a lapsed user can still read. */
export function ReadOnlyNotice({
  reason,
  message,
}: {
  reason: PaywallReason;
  message: string;
}): ReactNode {
  return (
    <Notice
      icon="lock-closed-outline"
      message={message}
      action={{ label: 'Renew Pro', onPress: () => openPaywall(reason) }}
    />
  );
}
