import { PRODUCT_IDS, type Product, type ProductId } from '@/types/billing';

import type { Conditions } from './conditions';

type Prices = Record<ProductId, [text: string, amount: number]>;

const storefronts: Record<Conditions['storefront'], Prices> = {
  USD: { monthly: ['$4.99', 4.99], yearly: ['$19.99', 19.99], lifetime: ['$39.99', 39.99] },
  EUR: { monthly: ['5,99 €', 5.99], yearly: ['22,99 €', 22.99], lifetime: ['44,99 €', 44.99] },
  JPY: { monthly: ['¥700', 700], yearly: ['¥3,000', 3000], lifetime: ['¥6,000', 6000] },
};

const onSale: Record<Conditions['catalog'], readonly ProductId[]> = {
  all: PRODUCT_IDS,
  some: ['monthly', 'lifetime'],
  none: [],
};

const periods = { monthly: 'month', yearly: 'year', lifetime: null } as const;

export function catalogOf({ catalog, storefront }: Conditions): Product[] {
  return onSale[catalog].map((id) => {
    const [priceText, amount] = storefronts[storefront][id];
    const priceMicros = Math.round(amount * 1e6);
    return { id, period: periods[id], priceText, priceMicros, currency: storefront };
  });
}
