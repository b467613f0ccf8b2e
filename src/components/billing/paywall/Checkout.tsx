import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { space } from '@/constants/theme';
import { refreshOffers } from '@/state/billing/products';
import { useBilling } from '@/state/billing/useBilling';
import type { BillingSettings, Product, ProductId } from '@/types/billing';

import { offerWords } from './offerWords';

const OVERDUE =
  'The store is taking a long time. You can close this: Pro unlocks by itself if the payment goes through.';

interface CheckoutProps {
  record: BillingSettings;
  product: Product | undefined;
  onBuy: (id: ProductId) => void;
}

function MainButton({ record, product, onBuy }: CheckoutProps): ReactNode {
  const { products, purchase, isRestoring } = useBilling();
  const isWaiting = purchase !== 'idle' || !products;
  if (isWaiting || !product) {
    const label = isWaiting ? 'Waiting for the store' : 'Try again';
    return <Button label={label} busy={isWaiting} onPress={refreshOffers} />;
  }
  return (
    <Button
      label={offerWords(product, record).action}
      disabled={isRestoring}
      onPress={() => onBuy(product.id)}
    />
  );
}

export function Checkout(checkout: CheckoutProps): ReactNode {
  const { colors } = useTheme();
  const { product, record } = checkout;
  const isOverdue = useBilling(({ purchase }) => purchase === 'overdue');
  const smallPrint = isOverdue ? OVERDUE : product && offerWords(product, record).terms;
  return (
    <Column gap="sm" style={[styles.checkout, { borderColor: colors.hairline }]}>
      {smallPrint !== undefined && (
        <Text variant="caption" color="secondary" align="center" aria-live="polite">
          {smallPrint}
        </Text>
      )}
      <MainButton {...checkout} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // A rule along the footer's edge keeps the terms apart from text that scrolls beneath them.
  checkout: {
    marginHorizontal: -space.gutter,
    marginTop: -space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    borderTopWidth: 1,
  },
});
