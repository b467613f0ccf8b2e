import { useState, type ReactNode } from 'react';

import { useBillingRecord } from '@/state/billing/record';
import { isFreeToRestore, useBilling } from '@/state/billing/store';
import { restore, type RestoreOutcome } from '@/state/billing/transactions';

import { OutcomeSheet } from './OutcomeSheet';
import { restoreWords } from './outcomeWords';
import type { PlanAction } from './planActions';

export interface RestoreControl extends PlanAction {
  busy: boolean;
  disabled: boolean;
}

interface Restore {
  control: RestoreControl;
  outcome: RestoreOutcome | null;
  /** Reports the outcome until he closes it. */
  sheet: ReactNode;
}

const WORTH_RETRYING: readonly RestoreOutcome[] = ['cancelled', 'offline', 'failed'];

export function useRestore(): Restore {
  const record = useBillingRecord();
  const busy = useBilling(({ isRestoring }) => isRestoring);
  const isFree = useBilling(isFreeToRestore);
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);
  const onPress = (): void => void restore().then(setOutcome);

  return {
    control: { label: 'Restore purchase', onPress, busy, disabled: !isFree && !busy },
    outcome,
    sheet: outcome && (
      <OutcomeSheet
        {...restoreWords(outcome, record)}
        nextStep={WORTH_RETRYING.includes(outcome) ? { label: 'Try again', onPress } : undefined}
        onClose={() => setOutcome(null)}
      />
    ),
  };
}
