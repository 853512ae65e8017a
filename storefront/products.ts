import { fetchProducts, type ProductSubscription, type SubscriptionOffer } from 'expo-iap';

import type { BillingProduct } from '@/services/billing';

/** The subscriptions as they are named in App Store Connect and the Play Console. */
const PRO_PRODUCTS = [
  { id: 'chalkbid_pro_yearly', period: 'year' },
  { id: 'chalkbid_pro_monthly', period: 'month' },
] as const;

export const PRO_PRODUCT_IDS: string[] = PRO_PRODUCTS.map((product) => product.id);

export interface StoreProduct extends BillingProduct {
  /** Google Play's token for the base plan. */
  offerToken: string | null;
}

/** Google Play lists trials and discounts too. Only the base plan has a single pricing phase. */
function findBasePlan({ subscriptionOffers }: ProductSubscription): SubscriptionOffer | undefined {
  return subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export async function fetchProProducts(): Promise<StoreProduct[]> {
  const result = await fetchProducts({ skus: PRO_PRODUCT_IDS, type: 'subs' });
  const subscriptions = (result ?? []).filter((product) => product.type === 'subs');
  return PRO_PRODUCTS.flatMap(({ id, period }) => {
    const subscription = subscriptions.find((candidate) => candidate.id === id);
    if (!subscription) return [];
    const basePlan = findBasePlan(subscription);
    const { displayPrice } = basePlan ?? subscription;
    return [{ id, period, displayPrice, offerToken: basePlan?.offerTokenAndroid ?? null }];
  });
}
