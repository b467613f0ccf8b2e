import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

import { openPaywall, type PaywallReason } from './paywallLink';

interface LockedStateProps {
  reason: PaywallReason;
  drawing: ReactNode;
  title: string;
  message: string;
}

/** What a free user sees in place of a Pro screen. */
export function LockedState({ reason, ...state }: LockedStateProps): ReactNode {
  return (
    <EmptyState {...state}>
      <Button
        label="Unlock with Pro"
        icon="lock-open-outline"
        onPress={() => openPaywall(reason)}
      />
    </EmptyState>
  );
}
