import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { selectedProduct } from '@/engine/access/offers';
import { planStatus } from '@/engine/access/planStatus';
import { refreshOffers } from '@/state/billing/products';
import { useBilling } from '@/state/billing/store';
import type { BillingSettings, Product, ProductId } from '@/types/billing';

import type { Words } from '../outcomeWords';
import type { PaywallReason } from '../paywallLink';
import { storeLink } from '../planActions';
import { describePlan, PLAN_NAMES, STATUS_WORDS } from '../planWords';
import type { RestoreControl } from '../useRestore';
import { FooterLinks } from './FooterLinks';
import { offerWords } from './offerWords';
import { PaywallHero } from './PaywallHero';
import { PITCHES } from './pitches';
import { PlanList } from './PlanList';
import { ProChecklist, ProContents } from './ProContents';
import { useIsShort } from './useIsShort';
import { useScanCaveat } from './useScanCaveat';

const OVERDUE =
  'The store is taking a long time. You can close this: Pro unlocks by itself if the payment goes through.';

function headline(reason: PaywallReason, record: BillingSettings): Words {
  const status = planStatus(record);
  if (status === 'free' || !record.entitlementSource) return PITCHES[reason];
  const message = describePlan(record);
  if (status === 'unconfirmed') return { title: STATUS_WORDS[status].title, message };
  return record.entitlement === 'pro'
    ? {
        title: 'Change your plan',
        message: `You have ${PLAN_NAMES[record.entitlementSource]}. ${message}`,
      }
    : { title: 'Pick up where you left off', message: `${message} Any plan unlocks Pro again.` };
}

interface BuyProps {
  record: BillingSettings;
  onBuy: (id: ProductId) => void;
}

function Checkout({ record, product, onBuy }: BuyProps & { product?: Product }): ReactNode {
  const { products, purchase, isRestoring } = useBilling();
  const words = product && offerWords(product, record);
  const smallPrint = purchase === 'overdue' ? OVERDUE : words?.terms;

  const button = (): ReactNode => {
    if (product && words && purchase === 'idle') {
      return (
        <Button label={words.action} disabled={isRestoring} onPress={() => onBuy(product.id)} />
      );
    }
    const isWaiting = purchase !== 'idle' || !products;
    const label = isWaiting ? 'Waiting for the store' : 'Try again';
    return <Button label={label} busy={isWaiting} onPress={refreshOffers} />;
  };
  return (
    <Column gap="sm">
      {smallPrint !== undefined && (
        <Text variant="caption" color="secondary" align="center" aria-live="polite">
          {smallPrint}
        </Text>
      )}
      {button()}
    </Column>
  );
}

interface OffersProps extends BuyProps {
  reason: PaywallReason;
  restore: RestoreControl;
}

export function Offers({ reason, record, restore, onBuy }: OffersProps): ReactNode {
  const isShort = useIsShort();
  const products = useBilling((billing) => billing.products);
  const caveat = useScanCaveat();
  const [choice, setChoice] = useState<ProductId | null>(null);
  const product = selectedProduct(record, products ?? [], choice);
  const isNew = record.entitlement === 'none';

  return (
    <Screen
      header={<TopBar leave="Close" title="Chairnote Pro" />}
      hero={<PaywallHero reason={reason} isShort={isShort} {...headline(reason, record)} />}
      footer={
        <>
          <Checkout record={record} product={product} onBuy={onBuy} />
          <FooterLinks restore={restore} />
        </>
      }
    >
      <Column gap="lg">
        {isNew && caveat !== null && <Notice tone="caution" message={caveat} />}
        {isNew && caveat === null && !isShort && <ProChecklist />}
        <PlanList
          record={record}
          products={products}
          selectedId={product?.id}
          onSelect={setChoice}
        />
        {product?.id === 'lifetime' && record.plan?.renews && (
          <Notice
            tone="caution"
            message="Lifetime does not cancel your subscription. You need to do that yourself."
            action={storeLink(record.plan, 'Cancel in the store')}
          />
        )}
      </Column>
      <ProContents />
    </Screen>
  );
}
