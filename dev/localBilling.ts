import { readSetting, writeSetting } from '@/device/settings';
import { FREE_ENTITLEMENT, type Entitlement } from '@/models/entitlement';
import { UserError } from '@/models/userError';
import type { Billing, BillingProduct } from '@/services/billing';

export type PurchaseOutcome = 'succeed' | 'cancel' | 'fail';

/** The setting that stands in for the store's record of a purchase. */
const LOCAL_PURCHASE_KEY = 'localPurchase';

const PRODUCTS: BillingProduct[] = [
  { id: 'local_pro_yearly', period: 'year', displayPrice: '$79.99' },
  { id: 'local_pro_monthly', period: 'month', displayPrice: '$9.99' },
];

async function readEntitlement(): Promise<Entitlement> {
  return (await readSetting<Entitlement>(LOCAL_PURCHASE_KEY)) ?? FREE_ENTITLEMENT;
}

/** A store that takes no money. `chooseOutcome` decides how each purchase ends. */
export function createLocalBilling(chooseOutcome: () => Promise<PurchaseOutcome>): Billing {
  return {
    getProducts: async () => PRODUCTS,
    getEntitlement: readEntitlement,
    restore: readEntitlement,
    async purchase(productId) {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'fail') throw new UserError('The test store declined the payment.');
      const entitlement = { isPro: true, productId, expiresAt: null };
      await writeSetting(LOCAL_PURCHASE_KEY, entitlement);
      return { status: 'purchased', entitlement };
    },
  };
}
