import './device';

import { millisecondsInDay } from 'date-fns/constants';

import { resetStores } from '@/state/createStore';

import { skipTime } from '../../../dev/clock';
import { useCounter } from '../../../dev/store/counter';
import {
  happen,
  readLedger,
  resetLedger,
  setConditions,
  signedIn,
} from '../../../dev/store/ledger';
import { practiceBilling } from '../../../dev/store/practiceBilling';
import { describeBilling } from './contract';

const BEHAVIORS = { needApproval: 'pending', decline: 'declined' };

let confirms = true;
useCounter.subscribe(({ request }) => request?.answer(confirms));

const practiceRig = (kindOfStore) => async () => {
  confirms = true;
  resetStores();
  await resetLedger();
  await setConditions(kindOfStore);
  return {
    billing: practiceBilling,
    async answerSheets(answer) {
      confirms = answer !== 'cancel';
      await setConditions({ purchase: BEHAVIORS[answer] ?? 'succeeds' });
    },
    cause: happen,
    passOneMonth: async () => skipTime(32 * millisecondsInDay),
    goOffline: () => setConditions({ connection: 'offline' }),
    reinstall: async () => resetStores(),
    switchAccount: () => setConditions({ account: 'second' }),
    charges: async () => signedIn(await readLedger()).charges.map(({ productId }) => productId),
  };
};

describeBilling('the practice store', practiceRig({}));
describeBilling(
  'set like the App Store',
  practiceRig({ reportsPending: false, syncsByItself: true }),
);
describeBilling('set like Play', practiceRig({ givesDates: false, syncsByItself: true }));
