import type { Product } from '@/types/billing';

import { createStore } from '../createStore';
import type { StoreLine } from './storeLine';

export interface BillingState {
  hasStarted: boolean;
  /** Null in a build with no store. */
  line: StoreLine | null;
  /** Questions are numbered as they are asked, so that an older answer never undoes a newer one. */
  lastAsked: number;
  lastAccepted: number;
  cancelNextCheck: (() => void) | null;
  /** Null while they load. */
  products: Product[] | null;
  purchase: 'idle' | 'running' | 'overdue';
  isRestoring: boolean;
  isPaywallOpen: boolean;
}

export const useBilling = createStore<BillingState>({
  hasStarted: false,
  line: null,
  lastAsked: 0,
  lastAccepted: 0,
  cancelNextCheck: null,
  products: null,
  purchase: 'idle',
  isRestoring: false,
  isPaywallOpen: false,
});

/** An overdue purchase may still charge him, so it keeps blocking another. */
export const isFreeToBuy = ({ purchase, isRestoring }: BillingState): boolean =>
  purchase === 'idle' && !isRestoring;

export const isFreeToRestore = ({ purchase, isRestoring }: BillingState): boolean =>
  purchase !== 'running' && !isRestoring;

export function billingStarted(): Promise<void> {
  return new Promise((resolve) => {
    const stopListening = useBilling.subscribe(({ hasStarted }) => {
      if (!hasStarted) return;
      stopListening();
      resolve();
    });
  });
}
