import { nextCheckDelay, withoutAnswer } from '@/engine/access/deadlines';
import { needsSecondAsk, withAnswer } from '@/engine/access/entitlement';
import { newsAfter } from '@/engine/access/news';
import { services } from '@/services/chosen';
import type { BillingSettings } from '@/types/billing';

import { billingRecord, keepRecord } from './record';
import { useBilling } from './useBilling';
import type { StoreLine } from './storeLine';

/** How long a question that needs nothing from the user may go unanswered. */
export const SILENT_LIMIT = 15_000;
const PAUSE_BEFORE_SECOND_ASK = 2000;

type Rule = (record: BillingSettings, now: number) => BillingSettings;

function apply(rule: Rule): void {
  const { line, cancelNextCheck } = useBilling.getState();
  if (!line) return;
  const now = services.clock.now().getTime();
  const before = billingRecord();
  const record = rule(before, now);
  keepRecord({ ...record, billingNews: newsAfter(before, record) });

  cancelNextCheck?.();
  const delay = nextCheckDelay(record, now);
  useBilling.setState({
    cancelNextCheck: delay === null ? null : line.after(delay, () => void checkEntitlement()),
  });
}

export function numberQuestion(): number {
  useBilling.setState(({ lastAsked }) => ({ lastAsked: lastAsked + 1 }));
  return useBilling.getState().lastAsked;
}

const isOutdated = (question: number): boolean => question < useBilling.getState().lastAccepted;

/** Applies what the store said, unless it has since answered a later question. */
export function accept(question: number, rule: Rule): void {
  if (isOutdated(question)) return;
  useBilling.setState({ lastAccepted: question });
  apply(rule);
}

/** Gives whether the store answered. `doubted` is the question whose empty answer this repeats. */
async function askCurrent(line: StoreLine, doubted?: number): Promise<boolean> {
  const question = numberQuestion();
  const answer = await line.ask((billing) => billing.current(), { status: 'couldNotAsk' });
  if (answer.status === 'couldNotAsk') return isOutdated(question);
  if (isOutdated(question)) {
    // It is dropped, but if it alone says Pro, the newer answer may have been the wrong one.
    const isDisputed = answer.entitlement === 'pro' && billingRecord().entitlement === 'none';
    return isDisputed ? askCurrent(line) : true;
  }

  const isRepeated = doubted !== undefined && !isOutdated(doubted);
  if (needsSecondAsk(billingRecord(), answer) && !isRepeated) {
    await new Promise<void>((resolve) => line.after(PAUSE_BEFORE_SECOND_ASK, resolve));
    return askCurrent(line, question);
  }
  accept(question, (record, now) => withAnswer(record, answer, now));
  return true;
}

/** Brings the record up to date, and gives whether the store answered. */
export async function checkEntitlement(): Promise<boolean> {
  const { line } = useBilling.getState();
  if (line && (await line.within(SILENT_LIMIT, askCurrent(line)))) return true;
  apply(withoutAnswer);
  return false;
}
