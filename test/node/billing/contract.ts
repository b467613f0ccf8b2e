import type { Billing } from '@/services/billing/types';
import { PRODUCT_IDS, type ProductId } from '@/types/billing';

/** What a store's test environment must be able to do, so that its `Billing` can be checked. */
export interface StoreRig {
  billing: Billing;
  /** How the user answers the store's sheet from now on. At first he confirms. */
  answerSheets(answer: 'confirm' | 'cancel' | 'needApproval' | 'decline'): Promise<void>;
  cause(event: 'approve' | 'cancel' | 'grace' | 'hold' | 'expire' | 'refund'): Promise<void>;
  passOneMonth(): Promise<void>;
  goOffline(): Promise<void>;
  reinstall(): Promise<void>;
  switchAccount(): Promise<void>;
  charges(): Promise<ProductId[]>;
}

const NONE = { status: 'answered', entitlement: 'none' };
const pro = (source, plan = {}) => ({ status: 'answered', entitlement: 'pro', source, plan });

/** What any `Billing` must do. `createRig` gives a new install and an account that owns nothing. */
export function describeBilling(name: string, createRig: () => Promise<StoreRig>) {
  describe(`the Billing contract: ${name}`, () => {
    let rig: StoreRig;
    let billing: Billing;
    beforeEach(async () => {
      rig = await createRig();
      billing = rig.billing;
    });

    test('lists three priced products in one currency', async () => {
      const { products } = await billing.getProducts();
      expect(products).toHaveLength(3);
      expect(Object.fromEntries(products.map(({ id, period }) => [id, period]))).toEqual({
        monthly: 'month',
        yearly: 'year',
        lifetime: null,
      });
      expect(products[0].currency).toMatch(/^[A-Z]{3}$/);
      for (const { priceText, priceMicros, currency } of products) {
        expect(priceText).toMatch(/\p{Nd}/u);
        expect(Number.isInteger(priceMicros) && priceMicros > 0).toBe(true);
        expect(currency).toBe(products[0].currency);
      }
    });

    test('a new account has nothing, and nothing to restore', async () => {
      expect(await billing.current()).toMatchObject({ ...NONE, source: null, plan: null });
      expect(await billing.restore()).toMatchObject({ ...NONE, source: null, plan: null });
    });

    describe.each(PRODUCT_IDS)('%s', (id) => {
      const owned = pro(id, { state: 'active', renews: id !== 'lifetime' });

      test('is in force once bought, and buying it again charges nothing', async () => {
        expect(await billing.purchase(id)).toMatchObject(owned);
        expect(await billing.current()).toMatchObject(owned);
        await rig.reinstall();
        expect(await billing.purchase(id)).toMatchObject(owned);
        expect(await rig.charges()).toEqual([id]);
      });

      test('is restored after a reinstall, to its own account only', async () => {
        await billing.purchase(id);
        await rig.reinstall();
        expect(await billing.restore()).toMatchObject(owned);
        expect(await billing.current()).toMatchObject(owned);
        await rig.switchAccount();
        expect(await billing.restore()).toMatchObject({ ...NONE, source: null });
      });

      test('ends with a refund', async () => {
        await billing.purchase(id);
        await rig.cause('refund');
        expect(await billing.current()).toMatchObject(NONE);
        expect(await billing.restore()).toMatchObject(NONE);
      });
    });

    test.each([
      ['cancel', 'cancelled'],
      ['decline', 'failed'],
      ['needApproval', 'pending'],
    ])('a sheet that ends in "%s" gives %s, with no charge and no Pro', async (answer, status) => {
      await rig.answerSheets(answer);
      expect(await billing.purchase('yearly')).toMatchObject({ status });
      expect(await billing.current()).toMatchObject(NONE);
      expect(await rig.charges()).toEqual([]);
    });

    test('never denies a pending purchase, and delivers it on approval', async () => {
      await rig.answerSheets('needApproval');
      await billing.purchase('yearly');
      expect(['yearly', 'unknown']).toContain((await billing.current()).pending);
      await rig.cause('approve');
      expect(await billing.current()).toMatchObject(pro('yearly'));
    });

    test('offline, it never says that an owner has nothing', async () => {
      await billing.purchase('monthly');
      await rig.goOffline();
      expect(await billing.current()).not.toMatchObject(NONE);
      expect(await billing.restore()).not.toMatchObject(NONE);
      expect(await billing.purchase('lifetime')).toMatchObject({ status: 'failed' });
    });

    test('a canceled plan runs to the end of its period', async () => {
      await billing.purchase('monthly');
      await rig.cause('cancel');
      expect(await billing.current()).toMatchObject(pro('monthly', { renews: false }));
      await rig.passOneMonth();
      expect(await billing.current()).toMatchObject(NONE);
    });

    test('grace is entitled, and hold and expiry are not', async () => {
      await billing.purchase('monthly');
      await rig.cause('grace');
      const manageUrl = expect.stringMatching(/^https:/);
      expect(await billing.current()).toMatchObject(pro('monthly', { manageUrl }));
      await rig.cause('hold');
      expect(await billing.current()).toMatchObject(NONE);
      await rig.cause('expire');
      expect(await billing.current()).toMatchObject(NONE);
    });

    test('a change of subscription replaces the old one at its renewal', async () => {
      await billing.purchase('monthly');
      expect(await billing.purchase('yearly')).toMatchObject(pro('monthly', { queued: 'yearly' }));
      await rig.passOneMonth();
      await rig.passOneMonth();
      expect(await billing.current()).toMatchObject(pro('yearly', { queued: null }));
      expect(await rig.charges()).toEqual(['monthly', 'yearly']);
    });

    test('Lifetime wins, and names a subscription that still renews', async () => {
      await billing.purchase('monthly');
      expect(await billing.purchase('lifetime')).toMatchObject(
        pro('lifetime', { stillRenewing: 'monthly', manageUrl: expect.any(String) }),
      );
      await rig.cause('cancel');
      expect(await billing.current()).toMatchObject(pro('lifetime', { stillRenewing: null }));
    });

    test('sells no subscription to an owner of Lifetime', async () => {
      await billing.purchase('lifetime');
      expect(await billing.purchase('monthly')).toMatchObject(pro('lifetime'));
      expect(await rig.charges()).toEqual(['lifetime']);
    });
  });
}
