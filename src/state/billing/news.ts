import { isConfirmation, withLatest } from '@/engine/access/news';
import type { BillingNews } from '@/types/billing';

import { useSettings } from '../settings';
import { billingRecord, keepRecord } from './record';
import { useBilling } from './useBilling';

/** The oldest news that no screen is showing. */
export function useUntoldNews(): BillingNews | undefined {
  const isPaywallOpen = useBilling((billing) => billing.isPaywallOpen);
  return useSettings(({ billingNews }) =>
    billingNews.find((news) => !(isPaywallOpen && isConfirmation(news))),
  );
}

function changeNews(change: (unseen: BillingNews[]) => BillingNews[]): void {
  const record = billingRecord();
  keepRecord({ ...record, billingNews: change(record.billingNews) });
}

/** For an answer to his own tap that leaves no mark on the record. */
export const tell = (news: BillingNews): void => changeNews((unseen) => withLatest(unseen, news));

export const markSeen = (news: BillingNews): void =>
  changeNews((unseen) => unseen.filter((other) => other !== news));
