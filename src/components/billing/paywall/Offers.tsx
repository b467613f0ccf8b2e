import { useState, type ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { space } from '@/constants/theme';
import { selectedProduct } from '@/engine/access/offers';
import { planStatus } from '@/engine/access/planStatus';
import { useMissingGuidance } from '@/state/billing/missingGuidance';
import { useBilling } from '@/state/billing/useBilling';
import type { BillingSettings, ProductId } from '@/types/billing';

import type { Words } from '../outcomeWords';
import type { PaywallReason } from '../paywallLink';
import { describePlan, PLAN_NAMES, STATUS_WORDS } from '../planWords';
import { PendingNotice } from '../standingNotices';
import { Checkout } from './Checkout';
import { FooterLinks } from './FooterLinks';
import { PaywallHero } from './PaywallHero';
import { PITCHES } from './pitches';
import { PlanList } from './PlanList';
import { ProChecklist, ProContents } from './ProContents';
import { useSpareRoom } from './Room';

const MISSING_NAMES = { skin: 'Skin', color: 'Colors' };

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
    : { title: 'Come back to Pro', message: `${message} Any plan unlocks Pro again.` };
}

interface OffersProps {
  reason: PaywallReason;
  record: BillingSettings;
}

export function Offers({ reason, record }: OffersProps): ReactNode {
  const { drawing, fitsChecklist } = useSpareRoom();
  const products = useBilling((billing) => billing.products);
  const missing = useMissingGuidance().map((kind) => MISSING_NAMES[kind]);
  const [choice, setChoice] = useState<ProductId | null>(null);
  const product = selectedProduct(record, products ?? [], choice);
  const isNew = record.entitlement === 'none';

  return (
    <Screen
      header={<TopBar leave="Close" title="Chairnote Pro" />}
      hero={<PaywallHero reason={reason} {...headline(reason, record)} />}
      footer={
        <>
          <Checkout record={record} product={product} />
          <FooterLinks />
        </>
      }
    >
      <Column gap="lg" style={{ marginTop: drawing === null ? -space.md : -space.xs }}>
        <PendingNotice />
        {isNew && missing.length > 0 && (
          <Notice
            tone="caution"
            message={`${missing.join(' and ')} will need a better scan than your latest. Pro includes rescans.`}
          />
        )}
        {isNew && missing.length === 0 && fitsChecklist && !record.pendingPurchase && (
          <ProChecklist />
        )}
        <PlanList
          record={record}
          products={products}
          selectedId={product?.id}
          onSelect={setChoice}
        />
      </Column>
      <ProContents />
    </Screen>
  );
}
