import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { awaitedProduct } from '@/engine/access/deadlines';
import { ownsLifetime } from '@/engine/access/entitlement';
import { isSuspended } from '@/engine/access/offers';
import { services } from '@/services/chosen';
import { enterPaywall } from '@/state/billing/products';
import { useBillingRecord } from '@/state/billing/record';
import type { BillingSettings, ProductId } from '@/types/billing';

import { RESTORED_TITLE } from './outcomeWords';
import { Awaiting, NoStore, Suspended, Unlocked } from './paywall/messages';
import { Offers } from './paywall/Offers';
import { isPaywallReason } from './paywall/pitches';
import { Room } from './paywall/Room';
import { usePurchase } from './paywall/usePurchase';
import { continueFromPaywall } from './paywallLink';
import { useRestore } from './useRestore';

const planInForce = ({ entitlement, entitlementSource }: BillingSettings): ProductId | null =>
  entitlement === 'pro' ? entitlementSource : null;

function Paywall(): ReactNode {
  const params = useLocalSearchParams();
  const reason = isPaywallReason(params.reason) ? params.reason : 'plan';
  const record = useBillingRecord();
  const restore = useRestore();
  const purchase = usePurchase(restore.control);
  const plan = planInForce(record);
  const [planAtOpening] = useState(plan);
  useEffect(() => enterPaywall(), []);

  const isRestored = plan !== null && restore.outcome === 'found';
  const news = (): string | null => {
    if (isRestored) return RESTORED_TITLE;
    if (plan === planAtOpening && !purchase.hasBought) return null;
    return planAtOpening ? 'Your plan is updated' : 'Pro is unlocked';
  };

  if (!services.billing) return <NoStore />;
  const cameToChangePlan = reason === 'plan' && !ownsLifetime(record) && news() === null;
  if (plan && !cameToChangePlan) {
    const goOn = (): void => continueFromPaywall(params.next);
    return <Unlocked record={record} news={news()} onContinue={goOn} />;
  }

  const page = (): ReactNode => {
    const awaited = awaitedProduct(record);
    if (awaited) return <Awaiting productId={awaited} restore={restore.control} />;
    if (isSuspended(record)) return <Suspended record={record} restore={restore.control} />;
    return (
      <Offers reason={reason} record={record} restore={restore.control} onBuy={purchase.start} />
    );
  };
  return (
    <>
      {page()}
      {purchase.sheet}
      {restore.sheet}
    </>
  );
}

export function PaywallScreen(): ReactNode {
  return (
    <Room>
      <Paywall />
    </Room>
  );
}
