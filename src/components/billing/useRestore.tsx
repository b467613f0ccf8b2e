import { useState, type ReactNode } from 'react';

import { useBillingRecord } from '@/state/billing/record';
import { isFreeToRestore, useBilling } from '@/state/billing/useBilling';
import { restore, type RestoreOutcome } from '@/state/billing/transactions';

import { OutcomeSheet } from './OutcomeSheet';
import { restoreWords } from './outcomeWords';
import { openPaywall } from './paywallLink';
import { remedyFor, type PlanAction } from './planActions';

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

function showPlans(): void {
  if (!useBilling.getState().isPaywallOpen) openPaywall('plan');
}

export function useRestore(): Restore {
  const record = useBillingRecord();
  const busy = useBilling(({ isRestoring }) => isRestoring);
  const isFree = useBilling(isFreeToRestore);
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);
  const onPress = (): void => void restore().then(setOutcome);

  const nextStep = (after: RestoreOutcome): PlanAction | undefined => {
    if (WORTH_RETRYING.includes(after)) return { label: 'Try again', onPress };
    if (after !== 'found' || record.entitlement === 'pro') return undefined;
    return remedyFor(record) ?? { label: 'See plans', onPress: showPlans };
  };

  return {
    control: { label: 'Restore purchase', onPress, busy, disabled: !isFree && !busy },
    outcome,
    sheet: outcome && (
      <OutcomeSheet
        {...restoreWords(outcome, record)}
        nextStep={nextStep(outcome)}
        onClose={() => setOutcome(null)}
      />
    ),
  };
}
