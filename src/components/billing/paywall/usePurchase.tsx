import { useState, type ReactNode } from 'react';

import { refreshOffers } from '@/state/billing/products';
import { buy, type PurchaseFailure } from '@/state/billing/transactions';
import type { ProductId } from '@/types/billing';

import { OutcomeSheet } from '../OutcomeSheet';
import { FAILURE_WORDS } from '../outcomeWords';
import type { PlanAction } from '../planActions';

interface Failure {
  reason: PurchaseFailure;
  productId: ProductId;
}

interface Purchase {
  start: (productId: ProductId) => void;
  hasBought: boolean;
  /** Reports a failure until he closes it. */
  sheet: ReactNode;
}

export function usePurchase(restore: PlanAction): Purchase {
  const [hasBought, setBought] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  const start = (productId: ProductId): void =>
    void buy(productId).then((outcome) => {
      if (outcome === 'bought') setBought(true);
      else if (outcome && outcome !== 'pending' && outcome !== 'cancelled') {
        setFailure({ reason: outcome, productId });
      }
    });

  const nextStep = ({ reason, productId }: Failure): PlanAction | undefined => {
    if (reason === 'notAllowed') return undefined;
    if (reason === 'unverified') return restore;
    if (reason === 'productUnavailable') return { label: 'See plans', onPress: refreshOffers };
    return { label: 'Try again', onPress: () => start(productId) };
  };

  return {
    start,
    hasBought,
    sheet: failure && (
      <OutcomeSheet
        {...FAILURE_WORDS[failure.reason]}
        nextStep={nextStep(failure)}
        onClose={() => setFailure(null)}
      />
    ),
  };
}
