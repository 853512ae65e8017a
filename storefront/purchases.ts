import {
  finishTransaction,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
  type PurchaseAndroid,
  type PurchaseIOS,
} from 'expo-iap';

import { FREE_ENTITLEMENT, type Entitlement } from '@/models/entitlement';
import type { Timestamp } from '@/models/fields';

import { PRO_PRODUCT_IDS, type StoreProduct } from './products';

/** A subscription that is set to renew stays valid this long on a device that has no signal. */
const OFFLINE_RENEWAL_GRACE_MS = 7 * 24 * 60 * 60_000;

/** Null on Android: Google Play gives no date, and stops listing a subscription that has ended. */
function getPaidPeriodEnd(purchase: Purchase): Timestamp | null {
  const { expirationDateIOS, renewalInfoIOS } = purchase as PurchaseIOS;
  if (!expirationDateIOS) return null;
  return Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
}

function isActive(purchase: Purchase): boolean {
  return (
    !(purchase as PurchaseAndroid).isSuspendedAndroid &&
    !(purchase as PurchaseIOS).revocationDateIOS &&
    (getPaidPeriodEnd(purchase) ?? Infinity) > Date.now()
  );
}

/** Finishes the paid Pro purchases among `purchases`, and returns what they entitle the user to. */
export async function settlePurchases(purchases: Purchase[]): Promise<Entitlement> {
  const paidPurchases = purchases.filter(
    (purchase) =>
      PRO_PRODUCT_IDS.includes(purchase.productId) && purchase.purchaseState === 'purchased',
  );
  // Google Play refunds a purchase that stays unfinished. A failure here is retried by the next
  // refresh, and must not withhold what the user has paid for.
  await Promise.allSettled(
    paidPurchases
      .filter((purchase) => !(purchase as PurchaseAndroid).isAcknowledgedAndroid)
      .map((purchase) => finishTransaction({ purchase, isConsumable: false })),
  );

  const purchase = paidPurchases.find(isActive);
  if (!purchase) return FREE_ENTITLEMENT;
  const periodEnd = getPaidPeriodEnd(purchase);
  const graceMs = purchase.isAutoRenewing ? OFFLINE_RENEWAL_GRACE_MS : 0;
  const expiresAt = periodEnd === null ? null : periodEnd + graceMs;
  return { isPro: true, productId: purchase.productId, expiresAt };
}

/**
 * Opens the store's payment sheet. expo-iap reports the outcome through its listeners, but on iOS
 * they skip a transaction that they have seen before, so the returned value counts too.
 */
export function requestSubscription({ id: sku, offerToken }: StoreProduct): Promise<Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    function handlePurchase(purchase: Purchase): void {
      if (PRO_PRODUCT_IDS.includes(purchase.productId)) resolve(purchase);
    }
    listeners.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
    const google = { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] };
    requestPurchase({ type: 'subs', request: { apple: { sku }, google } }).then(
      (result) => [result ?? []].flat().forEach(handlePurchase),
      reject,
    );
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}
