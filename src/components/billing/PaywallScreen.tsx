import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { awaitedProduct } from '@/engine/access/deadlines';
import { ownsLifetime } from '@/engine/access/entitlement';
import { isConfirmation } from '@/engine/access/news';
import { isSuspended } from '@/engine/access/offers';
import { enterPaywall } from '@/state/billing/products';
import { useBillingRecord } from '@/state/billing/record';
import { useBilling } from '@/state/billing/useBilling';

import { Awaiting, NoStore, Suspended, Unlocked } from './paywall/messages';
import { Offers } from './paywall/Offers';
import { isPaywallReason } from './paywall/pitches';
import { Room } from './paywall/Room';
import { continueFromPaywall } from './paywallLink';

function Paywall(): ReactNode {
  const params = useLocalSearchParams();
  const reason = isPaywallReason(params.reason) ? params.reason : 'plan';
  const record = useBillingRecord();
  const hasStore = useBilling(({ line }) => line !== null);
  useEffect(() => enterPaywall(), []);

  if (!hasStore) return <NoStore />;
  const news = record.billingNews.find(isConfirmation);
  const cameToChangePlan = reason === 'plan' && !ownsLifetime(record) && !news;
  if (record.entitlement === 'pro' && !cameToChangePlan) {
    const goOn = (): void => continueFromPaywall(params.next);
    return <Unlocked record={record} news={news} onContinue={goOn} />;
  }
  const awaited = awaitedProduct(record);
  if (awaited) return <Awaiting productId={awaited} />;
  if (isSuspended(record)) return <Suspended record={record} />;
  return <Offers reason={reason} record={record} />;
}

export function PaywallScreen(): ReactNode {
  return (
    <Room>
      <Paywall />
    </Room>
  );
}
