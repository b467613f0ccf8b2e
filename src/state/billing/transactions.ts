import {
  isDelivered,
  unlocksAtOnce,
  withAnswer,
  withPendingPurchase,
  withPurchase,
} from '@/engine/access/entitlement';
import { newsOfWaiting } from '@/engine/access/news';
import { mayBuy } from '@/engine/access/offers';
import type { Failed, PurchaseResult, RestoreResult } from '@/services/billing/types';
import { services } from '@/services/chosen';
import type { ProductId, PurchaseOutcome, RestoreOutcome } from '@/types/billing';

import { accept, checkEntitlement, numberQuestion } from './check';
import { tell } from './news';
import { billingRecord } from './record';
import type { StoreLine } from './storeLine';
import { billingStarted, isFreeToBuy, isFreeToRestore, useBilling } from './useBilling';

/** How long a call that may show the store's own sheet keeps blocking Restore. */
const PROMPT_LIMIT = 120_000;
const THROWN: Failed = { status: 'failed', reason: 'unknown' };

/** Good news counts as the newest answer: a check made while the sheet was up may have missed it. */
function unlockFrom(result: PurchaseResult | RestoreResult, rule: typeof withAnswer): boolean {
  if (result.status !== 'answered') return false;
  if (!unlocksAtOnce(billingRecord(), result, services.clock.now().getTime())) return false;
  accept(numberQuestion(), (record, now) => rule(record, result, now));
  void checkEntitlement();
  return true;
}

async function runPurchase(line: StoreLine, productId: ProductId): Promise<void> {
  const before = billingRecord();
  const hasArrived = (): boolean => isDelivered(before, billingRecord(), productId);
  const tellUnlessArrived = (outcome: PurchaseOutcome): void => {
    if (!hasArrived()) tell({ about: 'purchase', outcome, productId });
  };

  const result = await line.ask((billing) => billing.purchase(productId), THROWN);
  if (unlockFrom(result, withPurchase) && hasArrived()) return;
  if (result.status === 'failed') tellUnlessArrived(result.reason);
  if (result.status === 'pending') {
    accept(numberQuestion(), (record, now) => withPendingPurchase(record, productId, now));
  }
  // Whatever the store said, he may have been charged.
  const isChecked = await checkEntitlement();
  if (result.status === 'answered') tellUnlessArrived(isChecked ? 'notDelivered' : 'unverified');
}

/** Does not ask the store when this purchase must not start. */
export async function buy(productId: ProductId): Promise<void> {
  const state = useBilling.getState();
  if (!state.line || !isFreeToBuy(state) || !mayBuy(billingRecord(), productId)) return;
  useBilling.setState({ purchase: 'running' });
  const cancel = state.line.after(PROMPT_LIMIT, () => useBilling.setState({ purchase: 'overdue' }));
  await runPurchase(state.line, productId);
  cancel();
  useBilling.setState({ purchase: 'idle' });
}

const tellRestored = (): void => tell({ about: 'plan', outcome: 'restored' });
const tellOfRestore = (outcome: RestoreOutcome): void => tell({ about: 'restore', outcome });

async function runRestore(line: StoreLine): Promise<void> {
  const question = numberQuestion();
  const result = await line.ask((billing) => billing.restore(), THROWN);
  if (result.status === 'cancelled') return tellOfRestore('cancelled');
  if (result.status === 'failed') {
    return tellOfRestore(result.reason === 'offline' ? 'offline' : 'failed');
  }
  if (unlockFrom(result, withAnswer)) return tellRestored();

  // A restore never takes Pro away on its own word: the check does that, with its second ask.
  if (result.plan && billingRecord().entitlement === 'none') {
    accept(question, (record, now) => withAnswer(record, result, now));
  }
  await checkEntitlement();
  const { entitlement, plan, pendingPurchase } = billingRecord();
  if (entitlement === 'pro') tellRestored();
  else if (result.plan && plan && !pendingPurchase?.isListed) tellOfRestore('lapsed');
  else if (pendingPurchase) tell(newsOfWaiting(pendingPurchase));
  else tellOfRestore('nothing');
}

/** Does not ask the store while another purchase or restore is running. */
export async function restore(): Promise<void> {
  // Onboarding offers Restore before the database has opened.
  if (!useBilling.getState().hasStarted) await billingStarted();
  const state = useBilling.getState();
  if (!state.line) return tellOfRestore('noStore');
  if (!isFreeToRestore(state)) return;
  useBilling.setState({ isRestoring: true });
  const isOverdue = (await state.line.within(PROMPT_LIMIT, runRestore(state.line))) === null;
  useBilling.setState({ isRestoring: false });
  if (isOverdue) tellOfRestore('failed');
}
