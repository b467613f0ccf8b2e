import { subYears } from 'date-fns/subYears';

import type {
  Answered,
  Billing,
  CurrentResult,
  Failed,
  ProductsResult,
  PurchaseResult,
  RestoreResult,
} from '@/services/billing/types';
import { FAILURE_REASONS, type ProductId } from '@/types/billing';

import { storeTime } from '../clock';
import { catchUp, NEW_ACCOUNT, amend, sell, startPeriod } from './account';
import { catalogOf } from './catalog';
import type { Conditions } from './conditions';
import { askToConfirm, hang, killBeforeAnswering } from './counter';
import { changeAccount, readLedger, setConditions, signedIn, type Ledger } from './ledger';
import { hasReceipt, issueReceipt } from './receipt';
import { statementOf } from './statement';

const OFFLINE: Failed = { status: 'failed', reason: 'offline' };
const THROWN_ON_PURPOSE = 'The practice store was set to throw.';

const statement = (ledger: Ledger): Answered => statementOf(signedIn(ledger), ledger.conditions);

/** An old transaction, handed back as if it were a new purchase. */
function replayedPurchase(conditions: Conditions): Answered {
  const old = startPeriod(NEW_ACCOUNT, 'monthly', subYears(storeTime(), 1).getTime());
  const expired = catchUp(amend(old, { renews: false }), storeTime());
  return { ...statementOf(expired, { ...conditions, givesDates: true }), entitlement: 'pro' };
}

async function getProducts({ conditions }: Ledger): Promise<ProductsResult> {
  return { status: 'answered', products: catalogOf(conditions) };
}

async function purchase({ conditions }: Ledger, productId: ProductId): Promise<PurchaseResult> {
  const product = catalogOf(conditions).find(({ id }) => id === productId);
  if (!product) return { status: 'failed', reason: 'productUnavailable' };
  if (!(await askToConfirm(product))) return { status: 'cancelled' };

  const behavior = conditions.purchase;
  const reason = FAILURE_REASONS.find((failure) => failure === behavior);
  if (reason) return { status: 'failed', reason };
  if (behavior === 'throws') throw new Error(THROWN_ON_PURPOSE);
  if (behavior === 'replaysExpired') return replayedPurchase(conditions);
  if (behavior === 'hangs') await hang();

  await issueReceipt();
  if (behavior === 'pending') {
    await changeAccount((account) => ({ ...account, pending: productId }));
    return { status: 'pending' };
  }
  const ledger = await changeAccount((account, now) => sell(account, productId, now));
  if (behavior === 'killsApp') return killBeforeAnswering();
  return behavior === 'chargesButCancels' ? { status: 'cancelled' } : statement(ledger);
}

async function restore(ledger: Ledger): Promise<RestoreResult> {
  if (ledger.conditions.restore === 'cancelled') return { status: 'cancelled' };
  if (ledger.conditions.restore === 'throws') throw new Error(THROWN_ON_PURPOSE);
  await issueReceipt();
  return statement(ledger);
}

async function current(ledger: Ledger): Promise<CurrentResult> {
  const { nextCheck, syncsByItself } = ledger.conditions;
  if (nextCheck !== 'truthful') await setConditions({ nextCheck: 'truthful' });
  if (nextCheck === 'throws') throw new Error(THROWN_ON_PURPOSE);
  const isKnown = (hasReceipt() || syncsByItself) && nextCheck !== 'empty';
  const answer = isKnown ? statement(ledger) : statementOf(NEW_ACCOUNT, ledger.conditions);
  if (nextCheck === 'slow') await hang();
  return answer;
}

/** A hanging connection holds the finished answer, so it is out of date when it arrives. */
async function overConnection<Result>(
  answer: (ledger: Ledger) => Promise<Result>,
  ifOffline: Result,
): Promise<Result> {
  const ledger = await readLedger();
  if (ledger.conditions.connection === 'offline') return ifOffline;
  const result = await answer(ledger);
  if (ledger.conditions.connection === 'hanging') await hang();
  return result;
}

export const practiceBilling: Billing = {
  getProducts: () => overConnection(getProducts, OFFLINE),
  purchase: (productId) => overConnection((ledger) => purchase(ledger, productId), OFFLINE),
  restore: () => overConnection(restore, OFFLINE),
  current: () => overConnection(current, { status: 'couldNotAsk' }),
};
