import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { holds } from '@/engine/access/entitlement';
import { yearlySaving } from '@/engine/access/offers';
import { refreshOffers } from '@/state/billing/products';
import { isFreeToBuy, useBilling } from '@/state/billing/useBilling';
import { PRODUCT_IDS, type BillingSettings, type Product, type ProductId } from '@/types/billing';

import { BlankPlanRow, PlanRow } from './PlanRow';

interface PlanListProps {
  record: BillingSettings;
  products: Product[] | null;
  selectedId: ProductId | undefined;
  onSelect: (id: ProductId) => void;
}

export function PlanList({ record, products, selectedId, onSelect }: PlanListProps): ReactNode {
  const isBusy = !useBilling(isFreeToBuy);
  if (!products) {
    return (
      <Column gap="sm" accessible role="progressbar" aria-label="Loading plans">
        {PRODUCT_IDS.map((id) => (
          <BlankPlanRow key={id} />
        ))}
      </Column>
    );
  }
  if (products.length === 0) {
    return (
      <Notice
        tone="caution"
        icon="cloud-offline-outline"
        title="Plans could not be loaded"
        message="The store sent no prices. Check your connection, then try again."
      />
    );
  }

  const saving = yearlySaving(products);
  const badgeOf = (id: ProductId): string | null => {
    if (record.entitlement === 'pro' && id === record.entitlementSource) return 'Your plan';
    if (holds(record, id)) return 'Starts next';
    return id === 'yearly' && saving !== null ? `Save ${saving}%` : null;
  };
  return (
    <Column gap="sm">
      <Column gap="sm" role="radiogroup" aria-label="Plans">
        {products.map((product) => (
          <PlanRow
            key={product.id}
            product={product}
            badge={badgeOf(product.id)}
            isSelected={product.id === selectedId}
            isHeld={holds(record, product.id)}
            isBusy={isBusy}
            onSelect={() => onSelect(product.id)}
          />
        ))}
      </Column>
      {products.length < PRODUCT_IDS.length && (
        <Notice
          message="The store did not send every plan."
          action={{ label: 'Try again', onPress: refreshOffers }}
        />
      )}
    </Column>
  );
}
