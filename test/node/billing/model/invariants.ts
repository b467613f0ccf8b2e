import { query } from '@/services/database/connection';
import { readSettings } from '@/services/database/settings';
import { currentTier } from '@/state/access';
import { restore } from '@/state/billing/transactions';
import { useBilling } from '@/state/billing/useBilling';
import { useSettings } from '@/state/settings';

import { resumeApp, storeTime } from '../../../../dev/clock';
import { isRunning } from '../../../../dev/store/account';
import { NO_FAULTS } from '../../../../dev/store/conditions';
import { deliverLateAnswers, useCounter } from '../../../../dev/store/counter';
import { readLedger, setConditions, signedIn } from '../../../../dev/store/ledger';
import { hasReceipt } from '../../../../dev/store/receipt';
import { unseenNews } from './reader';
import { wait } from './world';

const A_MINUTE = 60_000;

function hold(isTrue, invariant) {
  if (!isTrue) throw new Error(invariant);
}

const isPro = () => currentTier() === 'pro';
const hasPaid = (account) => account.lifetime === 'active' || isRunning(account);

function chargesOverlap({ charges }) {
  const isLifetime = ({ productId }) => productId === 'lifetime';
  return charges.some((earlier, index) =>
    charges
      .slice(index + 1)
      .some(
        (later) =>
          isLifetime(later) === isLifetime(earlier) && later.at < (earlier.until ?? Infinity),
      ),
  );
}

/** What must hold after every step, however the store is behaving. */
export async function checkAlways({ witness, saved }) {
  const ledger = await readLedger();
  const isOwed = witness.isOwedPro && hasPaid(signedIn(ledger));
  hold(isPro() || !isOwed, 'LOCKED OUT after the store confirmed his plan');
  hold(!witness.sawUngrantedPro, 'UNPAID PRO that the store never granted');
  if (isPro()) {
    hold(storeTime() <= witness.justifiedUntil + A_MINUTE, 'UNPAID PRO past the end of his plan');
  }

  const [double] = witness.doublePurchases;
  hold(!double, `CHARGED TWICE: a purchase began ${double}`);
  hold(!Object.values(ledger.accounts).some(chargesOverlap), 'CHARGED TWICE for the same time');

  const { days } = await query((db) =>
    db.getFirstAsync('SELECT count(*) AS days FROM routineDays'),
  );
  const copies = [useSettings.getState(), await readSettings()];
  const isKept = copies.every(
    ({ cloudConsentAt = null }) => cloudConsentAt === saved.cloudConsentAt,
  );
  hold(days === saved.days && isKept, 'DATA LOST');

  const { faults, refusal, isOwedRestoreOutcome } = witness.reader;
  const { purchase, isRestoring } = useBilling.getState();
  hold(faults.length === 0, faults[0]);
  hold(!refusal || purchase !== 'idle', 'NOT TOLD that his purchase was refused');
  hold(!isOwedRestoreOutcome || isRestoring, 'NOT TOLD what Restore found');
  hold(isPro() || unseenNews().every(({ about }) => about !== 'plan'), 'TOLD FALSELY of Pro');
  const [shown, stored] = copies.map(({ billingNews = [] }) => JSON.stringify(billingNews));
  hold(shown === stored, 'NOT TOLD, or TOLD TWICE, after a restart');
}

/** Once the store behaves again, the app must come to agree with it. */
export async function checkRecovery({ witness }) {
  await setConditions(NO_FAULTS);
  useCounter.getState().request?.answer(false);
  do {
    deliverLateAnswers();
    await wait();
  } while (useCounter.getState().held.length > 0);

  if (!hasReceipt() && !(await readLedger()).conditions.syncsByItself) {
    await wait(2 * A_MINUTE);
    void restore();
  } else {
    resumeApp();
  }
  await wait(5000);

  if (hasPaid(signedIn(await readLedger()))) hold(isPro(), 'LOCKED OUT although the store answers');
  else hold(!isPro(), 'UNPAID PRO although the store answers');

  witness.reader.readAll();
  resumeApp();
  await wait(5000);
  hold(unseenNews().length === 0, 'TOLD TWICE although nothing has changed');
}
