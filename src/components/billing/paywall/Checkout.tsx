import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { refreshOffers } from '@/state/billing/products';
import { buy } from '@/state/billing/transactions';
import { useBilling } from '@/state/billing/useBilling';
import type { BillingSettings, Product } from '@/types/billing';

import { storeLink } from '../planActions';
import { offerWords } from './offerWords';
import { SmallLink } from './SmallLink';

const OVERDUE =
  'The store is taking a long time. You can close this: Pro unlocks by itself if the payment goes through.';

interface CheckoutProps {
  record: BillingSettings;
  product: Product | undefined;
}

function MainButton({ record, product }: CheckoutProps): ReactNode {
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
      onPress={() => void buy(product.id)}
    />
  );
}

export function Checkout(checkout: CheckoutProps): ReactNode {
  const { product, record } = checkout;
  const isOverdue = useBilling(({ purchase }) => purchase === 'overdue');
  const smallPrint = isOverdue ? OVERDUE : product && offerWords(product, record).terms;
  const mustCancel = product?.id === 'lifetime' && record.plan?.renews;
  const cancel = mustCancel && storeLink(record.plan, 'Cancel in the store');
  return (
    <Column gap="sm">
      {smallPrint !== undefined && (
        <Text variant="caption" color="secondary" align="center" aria-live="polite">
          {smallPrint}
        </Text>
      )}
      {cancel && (
        <View style={styles.cancel}>
          <SmallLink {...cancel} />
        </View>
      )}
      <MainButton {...checkout} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cancel: { marginVertical: -space.sm },
});
