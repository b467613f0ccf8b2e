import { millisecondsInDay } from 'date-fns/constants';

import { withAnswer } from '@/engine/access/entitlement';
import { query } from '@/services/database/connection';
import { checkEntitlement } from '@/state/billing/check';
import { billingRecord } from '@/state/billing/record';
import { saveSettings } from '@/state/settings';
import type { ProductId } from '@/types/billing';

import { practiceClock, resumeApp, skipTime } from '../clock';
import { NEW_ACCOUNT, sell, type AccountChange } from '../store/account';
import type { Conditions } from '../store/conditions';
import { storeEvents, type StoreEventName } from '../store/events';
import { changeAccount, happen, setConditions, signedIn } from '../store/ledger';
import { issueReceipt } from '../store/receipt';
import { statementOf } from '../store/statement';

/** Writes the app's record as well as the ledger, so that it also works before launch. */
async function givenAccount(change: AccountChange): Promise<void> {
  const ledger = await changeAccount(change);
  await issueReceipt();
  const answer = statementOf(signedIn(ledger), { ...ledger.conditions, givesDates: true });
  await saveSettings(withAnswer(billingRecord(), answer, practiceClock.now().getTime()));
  void checkEntitlement();
}

export const givenPro = (plan: ProductId = 'yearly'): Promise<void> =>
  givenAccount((_, now) => sell(NEW_ACCOUNT, plan, now));

export const givenLapsed = (): Promise<void> =>
  givenAccount((_, now) => storeEvents.expire.change(sell(NEW_ACCOUNT, 'yearly', now), now));

export async function givenStore(conditions: Partial<Conditions>): Promise<void> {
  await setConditions(conditions);
}

/** Something happens at the store, and he then returns to the app. */
export async function givenStoreEvent(name: StoreEventName): Promise<void> {
  await happen(name);
  resumeApp();
}

export const givenDaysPassed = (days: number): void => skipTime(days * millisecondsInDay);

/** Waits for the writes under way, which a reload would cut off. */
export const givenSaved = (): Promise<void> => query(async () => undefined);
