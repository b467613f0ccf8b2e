import { awaitedProduct } from '@/engine/access/deadlines';
import { holds, unlocksAtOnce, withAnswer, withPendingPurchase } from '@/engine/access/entitlement';
import { mayBuy } from '@/engine/access/offers';
import type { Failed, PurchaseResult, RestoreResult } from '@/services/billing/types';
import { services } from '@/services/chosen';
import type { FailureReason, ProductId } from '@/types/billing';

import { accept, checkEntitlement, numberQuestion } from './check';
import { billingRecord } from './record';
import { isFreeToBuy, isFreeToRestore, lineOpened, useBilling } from './useBilling';
import type { StoreLine } from './storeLine';

/** How long a call that may show the store's own sheet keeps blocking Restore. */
const PROMPT_LIMIT = 120_000;
const THROWN: Failed = { status: 'failed', reason: 'unknown' };

/** "notDelivered" is a reported success that carried no plan in force. */
export type PurchaseFailure = FailureReason | 'notDelivered';
type PurchaseOutcome = 'bought' | 'pending' | 'cancelled' | PurchaseFailure;

/** After "found", the record holds the plan, which may be one that has ended. */
export type RestoreOutcome =
  'found' | 'pending' | 'nothing' | 'cancelled' | 'offline' | 'failed' | 'noStore';

/** Good news counts as the newest answer: a check made while the sheet was up may have missed it. */
function unlockFrom(result: PurchaseResult | RestoreResult): boolean {
  if (result.status !== 'answered') return false;
  if (!unlocksAtOnce(billingRecord(), result, services.clock.now().getTime())) return false;
  accept(numberQuestion(), (record, now) => withAnswer(record, result, now));
  void checkEntitlement();
  return true;
}

async function runPurchase(line: StoreLine, productId: ProductId): Promise<PurchaseOutcome> {
  const result = await line.ask((billing) => billing.purchase(productId), THROWN);
  if (unlockFrom(result)) return 'bought';
  if (result.status === 'pending') {
    accept(numberQuestion(), (record, now) => withPendingPurchase(record, productId, now));
  }
  // Whatever the store said, he may have been charged.
  await checkEntitlement();
  if (holds(billingRecord(), productId)) return 'bought';
  if (result.status === 'answered') return 'notDelivered';
  return result.status === 'failed' ? result.reason : result.status;
}

/** Gives null, without asking the store, when this purchase must not start. */
export async function buy(productId: ProductId): Promise<PurchaseOutcome | null> {
  const state = useBilling.getState();
  if (!state.line || !isFreeToBuy(state) || !mayBuy(billingRecord(), productId)) return null;
  useBilling.setState({ purchase: 'running' });
  const cancel = state.line.after(PROMPT_LIMIT, () => useBilling.setState({ purchase: 'overdue' }));
  const outcome = await runPurchase(state.line, productId);
  cancel();
  useBilling.setState({ purchase: 'idle' });
  return outcome;
}

async function runRestore(line: StoreLine): Promise<RestoreOutcome> {
  const question = numberQuestion();
  const result = await line.ask((billing) => billing.restore(), THROWN);
  if (result.status === 'cancelled') return 'cancelled';
  if (result.status === 'failed') return result.reason === 'offline' ? 'offline' : 'failed';
  if (unlockFrom(result)) return 'found';

  // A restore never takes Pro away on its own word: the check does that, with its second ask.
  if (result.plan && billingRecord().entitlement === 'none') {
    accept(question, (record, now) => withAnswer(record, result, now));
  }
  await checkEntitlement();
  const record = billingRecord();
  if (record.entitlement === 'pro') return 'found';
  if (awaitedProduct(record)) return 'pending';
  return result.plan && record.plan ? 'found' : 'nothing';
}

/** Gives null, without asking the store, while another purchase or restore is running. */
export async function restore(): Promise<RestoreOutcome | null> {
  if (!services.billing) return 'noStore';
  // Onboarding offers Restore before the database has opened.
  if (!useBilling.getState().line) await lineOpened();
  const state = useBilling.getState();
  if (!state.line || !isFreeToRestore(state)) return null;
  useBilling.setState({ isRestoring: true });
  const outcome = await state.line.within(PROMPT_LIMIT, runRestore(state.line));
  useBilling.setState({ isRestoring: false });
  return outcome ?? 'failed';
}
