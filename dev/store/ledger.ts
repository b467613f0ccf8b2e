import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { takeTurns } from '@/engine/takeTurns';

import { storeTime } from '../clock';
import { catchUp, NEW_ACCOUNT, type Account, type AccountChange } from './account';
import { USUAL_CONDITIONS, type Conditions } from './conditions';
import { storeEvents, type StoreEventName } from './events';

/** The store's own books. Neither Delete all nor a simulated reinstall touches their key. */
export interface Ledger {
  accounts: Record<Conditions['account'], Account>;
  conditions: Conditions;
}

const LEDGER_KEY = 'practiceLedger';
const NEW_LEDGER: Ledger = {
  accounts: { first: NEW_ACCOUNT, second: NEW_ACCOUNT },
  conditions: USUAL_CONDITIONS,
};

/** The ledger as it was last read, for the panel and the sheet. */
export const useLedger = create<Ledger>(() => NEW_LEDGER);

export const signedIn = ({ accounts, conditions }: Ledger): Account => accounts[conditions.account];

const withAccount = (ledger: Ledger, change: AccountChange): Ledger => ({
  ...ledger,
  accounts: {
    ...ledger.accounts,
    [ledger.conditions.account]: change(signedIn(ledger), storeTime()),
  },
});

const inTurn = takeTurns();

function update(change: (ledger: Ledger) => Ledger): Promise<Ledger> {
  return inTurn(async () => {
    const stored = (await AsyncStorage.getItem(LEDGER_KEY)) ?? JSON.stringify(NEW_LEDGER);
    const ledger = withAccount(change(withAccount(JSON.parse(stored), catchUp)), catchUp);
    const text = JSON.stringify(ledger);
    if (text !== stored) await AsyncStorage.setItem(LEDGER_KEY, text);
    useLedger.setState(ledger);
    return ledger;
  });
}

export const readLedger = (): Promise<Ledger> => update((ledger) => ledger);
export const resetLedger = (): Promise<Ledger> => update(() => NEW_LEDGER);

export const changeAccount = (change: AccountChange): Promise<Ledger> =>
  update((ledger) => withAccount(ledger, change));

export const setConditions = (changes: Partial<Conditions>): Promise<Ledger> =>
  update((ledger) => ({ ...ledger, conditions: { ...ledger.conditions, ...changes } }));

/** The app is not told: it finds out when it next asks. */
export function happen(name: StoreEventName): Promise<Ledger> {
  const { canHappen, change } = storeEvents[name];
  return changeAccount((account, now) => (canHappen(account) ? change(account, now) : account));
}
