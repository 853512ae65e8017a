import { ErrorCode, getAvailablePurchases, initConnection, restorePurchases } from 'expo-iap';

import type { Entitlement } from '@/models/entitlement';
import { UserError } from '@/models/userError';
import type { Billing, PurchaseResult } from '@/services/billing';

import { fetchProProducts } from './products';
import { requestSubscription, settlePurchases } from './purchases';

const UNREACHABLE_MESSAGE =
  "The store couldn't be reached. Check your signal and that you're signed in to the store, then try again.";
const PURCHASE_FAILED_MESSAGE =
  "The purchase didn't go through. Check your signal and your payment method in the store, then try again.";

/** Runs `request` on an open connection, and turns any store error into `failureMessage`. */
async function callStore<T>(failureMessage: string, request: () => Promise<T>): Promise<T> {
  try {
    // Returns at once while the connection is open.
    await initConnection();
    return await request();
  } catch (error) {
    throw new UserError(failureMessage, { cause: error });
  }
}

async function fetchEntitlement(): Promise<Entitlement> {
  return settlePurchases(await getAvailablePurchases());
}

async function restoreEntitlement(): Promise<Entitlement> {
  await restorePurchases();
  return fetchEntitlement();
}

function createPurchasedResult(entitlement: Entitlement): PurchaseResult {
  if (!entitlement.isPro) throw new Error('The store reported a purchase that is not active');
  return { status: 'purchased', entitlement };
}

async function purchaseProduct(productId: string): Promise<PurchaseResult> {
  const product = (await fetchProProducts()).find(({ id }) => id === productId);
  if (!product) throw new Error(`The store does not offer productId=${productId}`);
  try {
    const purchase = await requestSubscription(product);
    if (purchase.purchaseState === 'pending') return { status: 'pending' };
    return createPurchasedResult(await settlePurchases([purchase]));
  } catch (error) {
    switch ((error as { code?: ErrorCode }).code) {
      case ErrorCode.UserCancelled:
        return { status: 'cancelled' };
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return { status: 'pending' };
      case ErrorCode.AlreadyOwned:
        return createPurchasedResult(await fetchEntitlement());
      default:
        throw error;
    }
  }
}

/** The App Store on iOS and Google Play on Android. */
export const storeBilling: Billing | null = {
  getProducts: () => callStore(UNREACHABLE_MESSAGE, fetchProProducts),
  purchase: (productId) => callStore(PURCHASE_FAILED_MESSAGE, () => purchaseProduct(productId)),
  restore: () => callStore(UNREACHABLE_MESSAGE, restoreEntitlement),
  getEntitlement: () => callStore(UNREACHABLE_MESSAGE, fetchEntitlement),
};
